import {useCallback, useState} from 'react';

export interface Selection {
  /** Null outside selection mode. */
  ids: ReadonlySet<string> | null;
  /** Enters selection mode with exactly `ids` selected. */
  selectIds(ids: readonly string[]): void;
  toggleId(id: string): void;
  endSelection(): void;
}

export function useSelection(): Selection {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const toggleId = useCallback((id: string) => {
    setIds(previousIds => {
      const nextIds = new Set(previousIds);
      if (!nextIds.delete(id)) {
        nextIds.add(id);
      }
      return nextIds;
    });
  }, []);
  return {
    ids,
    selectIds: nextIds => setIds(new Set(nextIds)),
    toggleId,
    endSelection: () => setIds(null),
  };
}
