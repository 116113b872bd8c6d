import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { callEndpoint } from '@/api/client';
import { useFeed } from '@/api/posts';
import { queryClient } from '@/api/queryClient';
import { useNoticeStore } from '@/components/notices';
import { ApiError } from '@/utils/apiError';
import { getErrorMessage } from '@/utils/errorMessage';
import { renderStack } from '../../dev/testing/renderWithProviders';
import { useRefreshControl } from './useRefreshControl';

jest.mock('@/api/client', () => ({ callEndpoint: jest.fn() }));
jest.useFakeTimers();

const FeedRefreshControl = () => useRefreshControl(useFeed().refetch);

test('a failed pull to refresh shows a notice, and a failed background refetch does not', async () => {
  const error = new ApiError('unreachable', { message: 'timeout' });
  callEndpoint.mockResolvedValueOnce({ items: [], nextCursor: null }).mockRejectedValue(error);
  renderStack({ FeedRefreshControl });
  const advancePastRetries = () => act(() => jest.advanceTimersByTimeAsync(3500));
  await advancePastRetries();

  void queryClient.invalidateQueries();
  await advancePastRetries();
  expect(useNoticeStore.getState().notice).toBeNull();

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advancePastRetries();
  expect(useNoticeStore.getState().notice.message).toBe(getErrorMessage(error));
});
