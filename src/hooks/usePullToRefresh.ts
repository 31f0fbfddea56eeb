import {useState} from 'react';
import {colors, textColors} from '../styles/theme';
import {useToast} from './useToast';

/** Returns `RefreshControl` props that spin for a pull only, not for a background refetch. */
export function usePullToRefresh(refetch: () => Promise<{error: unknown}>) {
  const [refreshing, setRefreshing] = useState(false);
  const {showError} = useToast();

  async function refresh() {
    setRefreshing(true);
    const {error} = await refetch();
    setRefreshing(false);
    if (error) {
      showError(error);
    }
  }

  return {
    refreshing,
    onRefresh: refresh,
    tintColor: textColors.primary,
    colors: [textColors.primary],
    progressBackgroundColor: colors.surface,
  };
}
