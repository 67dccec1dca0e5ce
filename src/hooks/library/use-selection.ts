import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useBackButton } from '@/hooks/use-back-button';

export interface Selection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** Also enters selection mode. */
  toggleId: (id: string) => void;
  selectIds: (ids: readonly string[]) => void;
  endSelection: () => void;
}

export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isFocused = useIsFocused();
  const toggleId = useCallback((id: string) => {
    setSelectedIds((current) => {
      const next = new Set(current);
      if (!next.delete(id)) next.add(id);
      return next;
    });
  }, []);
  const endSelection = useCallback(() => setSelectedIds(null), []);

  useBackButton(endSelection, isFocused && selectedIds !== null);

  return { selectedIds, toggleId, selectIds: (ids) => setSelectedIds(new Set(ids)), endSelection };
}
