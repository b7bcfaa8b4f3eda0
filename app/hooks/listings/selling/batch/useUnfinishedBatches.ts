import { useShallow } from 'zustand/react/shallow';
import { useDraftStore } from '../useDraftSync';

/** The batches on this device, with how many rows each has left. */
export function useUnfinishedBatches(): { id: string; count: number }[] {
  const ids = useDraftStore(useShallow(state => Object.values(state.drafts).flatMap(({ batch }) => batch?.id ?? [])));
  return [...new Set(ids)].sort().map(id => ({ id, count: ids.filter(other => other === id).length }));
}
