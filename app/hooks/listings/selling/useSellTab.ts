import { useDraftSync, useDraftStore } from './useDraftSync';
import { useOpenedDraft } from './useOpenedDraft';
import { useSharedPostDrafts } from './useSharedPostDrafts';

/** The draft that the Sell tab resumes, or the id that the next one will have. */
export function useSellTab() {
  const draftSync = useDraftSync();
  const draftId = useDraftStore(state => (state.loaded ? state.sellTabId : undefined));
  const isOnServer = useDraftStore(state => Boolean(state.drafts[state.sellTabId]?.listing));
  const isStarted = useDraftStore(state => state.sellTabId in state.drafts);
  useOpenedDraft(isOnServer ? draftId : undefined);
  useSharedPostDrafts(draftId !== undefined && !isStarted);
  return { draftId, isStarted, startAnother: draftSync.clearSellTab };
}
