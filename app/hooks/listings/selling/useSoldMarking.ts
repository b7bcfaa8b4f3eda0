import { showToast } from '../../../contexts/toasts';
import { useMarkSoldMutation, useRelistMutation } from '../../../queries/ownListings';
import { useWords } from '../../useWords';

/** Marking sold asks no question, so its toast offers to undo it. */
export function useSoldMarking() {
  const { t } = useWords();
  const relist = useRelistMutation({ onSuccess: () => showToast({ text: t('selling.mine.relisted') }) });
  const markSold = useMarkSoldMutation({
    onSuccess: ({ id }) =>
      showToast({
        text: t('selling.mine.markedSold'),
        actions: [{ label: t('common.undo'), onPress: () => relist.mutate({ params: { id } }) }],
      }),
  });
  return { markSold, relist };
}
