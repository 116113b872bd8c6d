import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { queryClient } from '@/api/queryClient';
import { showErrorNotice } from '@/components/notices';
import { useTheme } from '@/theme';
import { isTransientError } from '@/utils/apiError';
import { useIsOnline } from './useIsOnline';

/** A query that has data keeps showing it after a server failure, so only a notice reports one. */
async function refreshWithErrorNotice(refresh: () => Promise<unknown>): Promise<void> {
  const unsubscribe = queryClient.getQueryCache().subscribe(event => {
    if (
      event.type === 'updated' &&
      event.action.type === 'error' &&
      event.query.state.data !== undefined &&
      isTransientError(event.action.error)
    ) {
      showErrorNotice(event.action.error);
    }
  });
  await refresh().finally(unsubscribe);
}

/** Returns a themed pull-to-refresh control that spins until `onRefresh` settles. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      // A refetch stays pending for as long as the device is offline.
      refreshing={isRefreshing && isOnline}
      onRefresh={() => {
        setIsRefreshing(true);
        void refreshWithErrorNotice(onRefresh).finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.primaryText}
      colors={[colors.primaryText]}
      progressBackgroundColor={colors.surface}
    />
  );
}
