import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '@/theme';
import { useIsOnline } from './useIsOnline';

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
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.primaryText}
      colors={[colors.primaryText]}
      progressBackgroundColor={colors.surface}
    />
  );
}
