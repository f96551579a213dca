import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { usePalette } from '@/design-system';

/** Pull to refresh. It refetches every mounted query, so totals and rows never disagree. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const palette = usePalette();
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQueries() {
    setIsRefreshing(true);
    await queryClient.invalidateQueries();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshQueries}
      tintColor={palette.secondaryText}
      colors={[palette.info]}
      progressBackgroundColor={palette.raised}
    />
  );
}
