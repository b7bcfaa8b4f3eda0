import { LIMITS } from '@marketplace/contract/limits';
import { mdiDeleteOutline } from '@mdi/js';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { useAccountDeletion } from '../../hooks/session/useAccountDeletion';
import { useWords } from '../../hooks/useWords';

export function AccountDeletionRow() {
  const { t } = useWords();
  const deletion = useAccountDeletion();
  return (
    <>
      <ListRow icon={mdiDeleteOutline} title={t('account.delete')} danger chevron={false} onPress={deletion.ask} />
      <ConfirmSheet
        visible={deletion.isAsking}
        title={t('account.deleteQuestion')}
        message={t('account.deleteHint', { days: LIMITS.evidenceDays })}
        confirmLabel={t('account.deleteForGood')}
        danger
        busy={deletion.isDeleting}
        error={deletion.error}
        onConfirm={deletion.confirm}
        onClose={deletion.cancel}
      />
    </>
  );
}
