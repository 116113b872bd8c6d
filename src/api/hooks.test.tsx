import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';
import { Screen } from '@/components/Screen';
import { IsContentMountedContext } from '@/navigation/DeferredContent';
import { renderStack } from '../../dev/testing/renderWithProviders';
import { callEndpoint } from './client';
import { usePostDestinations, useStories } from './posts';

jest.mock('@/api/client', () => ({ callEndpoint: jest.fn() }));
jest.useFakeTimers();

const QueryStatus = ({ query }) => <Text>{query.status}</Text>;

function QueryScreen({ useQueryHook }) {
  const query = useQueryHook();
  return (
    <Screen onRefresh={query.refetch}>
      <QueryStatus query={query} />
    </Screen>
  );
}

test.each([usePostDestinations, useStories])(
  'deferred content mounts with a response of %p that preceded it',
  async useQueryHook => {
    callEndpoint.mockResolvedValue({ items: [], nextCursor: null });
    const element = <QueryScreen useQueryHook={useQueryHook} />;
    let mountContent;
    function Route() {
      const [isMounted, setIsMounted] = useState(false);
      mountContent = () => setIsMounted(true);
      return <IsContentMountedContext value={isMounted}>{element}</IsContentMountedContext>;
    }
    renderStack({ Route });
    await act(() => jest.advanceTimersByTimeAsync(100));

    act(() => mountContent());

    expect(screen.getByText('success')).toBeTruthy();
  },
);
