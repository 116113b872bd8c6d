import { IDEMPOTENCY_KEY_HEADER } from '@carnation/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { callEndpoint } from '@/api/client';
import { i18n } from '@/i18n';
import { SignInEmailScreen } from '@/screens/auth/SignInEmailScreen';
import { CommentComposer } from '@/screens/feed/CommentComposer';
import { ChangeEmailScreen } from '@/screens/safety/ChangeEmailScreen';
import { ApiError } from '@/utils/apiError';
import { renderStack } from '../../dev/testing/renderWithProviders';

jest.mock('@/api/client', () => ({ callEndpoint: jest.fn() }));
jest.useFakeTimers();

const CommentScreen = () => <CommentComposer post={{ id: 'post' }} onSent={() => {}} />;

test.each([
  [CommentScreen, 'feed.comments.label', 'feed.comments.send'],
  [SignInEmailScreen, 'auth.email.label', 'auth.email.submit'],
  [ChangeEmailScreen, 'safety.email.label', 'auth.email.submit'],
])('%p sends one request for submits within one render', async (Form, fieldKey, buttonKey) => {
  callEndpoint.mockReset().mockReturnValue(new Promise(() => {}));
  renderStack({ Form });
  const field = screen.getByLabelText(i18n.t(fieldKey));
  await act(async () => fireEvent.changeText(field, 'sam@example.com'));
  const button = screen.getByRole('button', { name: i18n.t(buttonKey) });

  await act(async () => {
    fireEvent(field, 'submitEditing');
    fireEvent.press(button);
    fireEvent.press(button);
    await jest.advanceTimersByTimeAsync(100);
  });

  expect(callEndpoint).toHaveBeenCalledTimes(1);
});

test('a creation keeps its idempotency key after a failure, and not after a success', async () => {
  callEndpoint
    .mockReset()
    .mockRejectedValueOnce(new ApiError('unreachable', { message: 'the response was lost' }))
    .mockResolvedValue({ id: 'comment', postId: 'post' });
  renderStack({ CommentScreen });

  for (let attemptIndex = 0; attemptIndex < 3; attemptIndex += 1) {
    const field = screen.getByLabelText(i18n.t('feed.comments.label'));
    await act(async () => fireEvent.changeText(field, 'On my way'));
    await act(async () => {
      fireEvent.press(screen.getByRole('button', { name: i18n.t('feed.comments.send') }));
      await jest.advanceTimersByTimeAsync(100);
    });
  }

  const keys = callEndpoint.mock.calls.map(call => call[2].headers[IDEMPOTENCY_KEY_HEADER]);
  expect(keys.map(key => keys.indexOf(key))).toEqual([0, 0, 2]);
});
