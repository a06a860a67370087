import { useCallback, useState } from 'react';
import type { ViewToken } from 'react-native';

interface VisibleIds {
  /** The keys of the list's viewable items. */
  visibleIds: string[];
  onViewableItemsChanged(change: { viewableItems: ViewToken[] }): void;
}

export function useVisibleIds(): VisibleIds {
  const [visibleIds, setVisibleIds] = useState<string[]>([]);
  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) =>
      setVisibleIds(viewableItems.map(({ key }) => key)),
    [],
  );
  return { visibleIds, onViewableItemsChanged };
}
