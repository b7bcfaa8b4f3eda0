import { useDesk, useShelf } from './useDesk';
import { useOpenedDraft } from './useOpenedDraft';

/** The draft that the Sell tab resumes, or the id that the next one will have. */
export function useSellTab() {
  const desk = useDesk();
  const draftId = useShelf(state => (state.loaded ? state.sellTabId : undefined));
  const isOnServer = useShelf(state => Boolean(state.drafts[state.sellTabId]?.listing));
  const isStarted = useShelf(state => state.sellTabId in state.drafts);
  useOpenedDraft(isOnServer ? draftId : undefined);
  return { draftId, isStarted, startAnother: desk.clearSellTab };
}
