import { isSameSearch, savedQueryOf } from '@marketplace/contract/alerts/savedQuery';
import type { SavedSearch } from '@marketplace/contract/api/alerts';
import type { Filters } from '@marketplace/contract/search/searchFilters';
import { showToast } from '../../contexts/toasts';
import { useRemoveSearchMutation, useSavedSearchesQuery, useSaveSearchMutation } from '../../queries/alerts';
import { useUser } from '../accounts/useUser';
import { useWithAccount } from '../accounts/useWithAccount';
import { useGo } from '../useGo';
import { useWords } from '../useWords';

export function useSearchRemoval(search: SavedSearch | undefined) {
  const { t } = useWords();
  const saving = useSaveSearchMutation();
  const removing = useRemoveSearchMutation();
  function remove() {
    if (!search) return;
    const undo = { label: t('common.undo'), onPress: () => saving.mutate({ body: { query: search.query } }) };
    removing.mutate({ params: { id: search.id } }, { onSuccess: () => showToast({ text: t('alerts.removed'), actions: [undo] }) });
  }
  return { remove, isRemoving: removing.isPending };
}

/** Whether the search on screen is saved, and the tap that changes that. */
export function useSavedSearch(filters: Filters) {
  const { t } = useWords();
  const go = useGo();
  const withAccount = useWithAccount();
  const query = savedQueryOf(filters);
  const saved = useSavedSearchesQuery(useUser() !== null).data?.items.find(search => isSameSearch(search.query, query));
  const { remove, isRemoving } = useSearchRemoval(saved);
  const saving = useSaveSearchMutation({
    onSuccess: () =>
      showToast({ text: t('alerts.saved'), tone: 'success', actions: [{ label: t('alerts.title'), onPress: () => go.to('Alerts') }] }),
  });
  return {
    isSaved: Boolean(saved),
    isBusy: saving.isPending || isRemoving,
    toggle: saved ? remove : () => withAccount(() => saving.mutate({ body: { query } })),
  };
}
