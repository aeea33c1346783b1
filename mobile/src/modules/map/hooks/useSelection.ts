import { useCallback } from 'react';
import { useSetStored, useStored } from '@/hooks/useStored';
import { focusStore, type RecordSelection, type Selection } from '../stores';

export function useSelection(): Selection | null {
  return useStored(focusStore, ({ selection }) => selection);
}

export function useSelectedId(kind: RecordSelection['kind']): string | null {
  return useStored(focusStore, ({ selection }) => (selection?.kind === kind ? selection.id : null));
}

/** Opens the home map's sheet, or with null closes it. */
export function useSelect(): (selection: Selection | null) => void {
  const setFocus = useSetStored(focusStore);
  return useCallback((selection) => setFocus({ selection }), [setFocus]);
}
