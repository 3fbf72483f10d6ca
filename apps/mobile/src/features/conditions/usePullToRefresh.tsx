import { type ReactElement, useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { useThemeColors } from "../../theme";

/** Returns a scroll view's `refreshControl`, which spins only for a refresh that the rider pulled. */
export function usePullToRefresh(
  refresh: () => Promise<unknown> | undefined,
): ReactElement<RefreshControlProps> {
  const colors = useThemeColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await refresh();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.progress}
      colors={[colors.progress]}
    />
  );
}
