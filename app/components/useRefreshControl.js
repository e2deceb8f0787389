import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useColors } from '../theme/useColors.js';

/**
 * @param {() => Promise<unknown>} [onRefresh]
 * @returns {import('react').ReactElement | undefined} A `refreshControl` that spins until `onRefresh` settles.
 */
export function useRefreshControl(onRefresh) {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshContent}
        colors={[colors.primary]}
        tintColor={colors.placeholderText}
        style={{ zIndex: 1 }}
      />
    )
  );
}
