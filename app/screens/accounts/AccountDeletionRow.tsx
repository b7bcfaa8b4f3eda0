import { LIMITS } from '@marketplace/contract/limits';
import { mdiDeleteOutline } from '@mdi/js';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { ListRow } from '../../components/ui/ListRow';
import { useAccountDeletion } from '../../hooks/accounts/useAccountDeletion';
import { useWords } from '../../hooks/useWords';

export function AccountDeletionRow() {
  const { t } = useWords();
  const deletion = useAccountDeletion();
  return (
    <>
      <ListRow icon={mdiDeleteOutline} title={t('accounts.delete')} danger chevron={false} onPress={deletion.ask} />
      <ConfirmSheet
        visible={deletion.isAsking}
        title={t('accounts.deleteQuestion')}
        message={t('accounts.deleteHint', { days: LIMITS.evidenceDays })}
        confirmLabel={t('accounts.deleteForGood')}
        danger
        busy={deletion.isDeleting}
        error={deletion.error}
        onConfirm={deletion.confirm}
        onClose={deletion.cancel}
      />
    </>
  );
}
