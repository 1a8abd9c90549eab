import { useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';

type RefreshHandler = (() => Promise<unknown>) | undefined;

/** Returns the props of a `RefreshControl` that spins until `onRefresh` settles. */
export function useRefreshProps(onRefresh: RefreshHandler) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = () => {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  };

  return {
    refreshing: isRefreshing,
    onRefresh: handleRefresh,
    tintColor: colors.primary,
    colors: [colors.primary],
    progressBackgroundColor: colors.surface,
  } satisfies RefreshControlProps;
}

/** Returns the `refreshControl` of a scroll view or list, or undefined without `onRefresh`. */
export function useRefreshControl(onRefresh: RefreshHandler) {
  const refreshProps = useRefreshProps(onRefresh);
  return onRefresh && <RefreshControl {...refreshProps} />;
}
