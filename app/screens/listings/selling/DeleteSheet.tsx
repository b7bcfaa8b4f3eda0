import type { ListingState } from '@marketplace/contract/listings/listingStates';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet';
import { useWords } from '../../../hooks/useWords';
import { failureText } from '../../../utils/failure';

interface Props {
  state: ListingState;
  deletion: { isPending: boolean; error: unknown };
  onConfirm: () => void;
  onClose: () => void;
}

export function DeleteSheet({ state, deletion, ...sheet }: Props) {
  const { t } = useWords();
  const what = state === 'draft' ? 'draft' : 'listing';
  return (
    <ConfirmSheet
      {...sheet}
      visible
      danger
      title={t(`selling.deleteQuestion.${what}`)}
      message={t(`selling.deleteHint.${what}`)}
      confirmLabel={t('common.delete')}
      busy={deletion.isPending}
      error={deletion.error ? failureText(deletion.error) : undefined}
    />
  );
}
