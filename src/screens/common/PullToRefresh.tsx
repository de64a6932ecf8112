import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useAppTheme } from '../../contexts/ThemeContext';
import { useManualRefresh } from '../../hooks/useManualRefresh';

/** The `refreshControl` of a list. Android passes the list itself as `children`, so props are forwarded. */
export const PullToRefresh = (props: Partial<RefreshControlProps>) => {
  const { colors } = useAppTheme();
  const { canRefresh, isRefreshing, refresh } = useManualRefresh();
  return (
    <RefreshControl
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
      tintColor={colors.secondaryText}
      {...props}
      enabled={canRefresh}
      refreshing={isRefreshing}
      onRefresh={refresh}
    />
  );
};
