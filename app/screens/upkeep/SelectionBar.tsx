import { mdiCheckCircleOutline, mdiPercentOutline, mdiTrashCanOutline, mdiWhatsapp } from '@mdi/js';
import { useState } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { Column, Row } from '../../components/ui/Layout';
import { useBulkRemoval } from '../../hooks/upkeep/useBulkRemoval';
import type { Selection } from '../../hooks/upkeep/useSelection';
import { useGo } from '../../hooks/useGo';
import { useWords } from '../../hooks/useWords';
import { failureText } from '../../utils/failure';
import { ActionButton } from './ActionButton';
import { RepriceSheet } from './RepriceSheet';

/** What a seller can do to the listings that they have ticked. */
export function SelectionBar({ selection }: { selection: Selection }) {
  const { t } = useWords();
  const go = useGo();
  const { ids, stop } = selection;
  const [isRepricing, setRepricing] = useState(false);
  const { asked, ask, change, confirm } = useBulkRemoval(ids, stop);
  const count = ids.length;
  const disabled = count === 0;

  return (
    <Column gap="none">
      <Row wrap justify="space-between">
        <AppText variant="label" aria-live="polite">
          {t('upkeep.selection.count', { count })}
        </AppText>
        <Button label={t('upkeep.selection.all')} variant="tonal" compact busy={selection.isAddingAll} onPress={selection.addAll} />
      </Row>
      <Row wrap gap="none" align="stretch">
        <ActionButton icon={mdiPercentOutline} label={t('upkeep.reprice.title')} disabled={disabled} onPress={() => setRepricing(true)} />
        <ActionButton
          icon={mdiCheckCircleOutline}
          label={t('selling.mine.action.markSold')}
          disabled={disabled}
          onPress={() => ask('sold')}
        />
        <ActionButton
          icon={mdiWhatsapp}
          label={t('sharing.short')}
          disabled={disabled}
          onPress={() => go.to('Status', { refs: ids.join() })}
        />
        <ActionButton icon={mdiTrashCanOutline} label={t('common.delete')} danger disabled={disabled} onPress={() => ask('deleted')} />
      </Row>
      {isRepricing && <RepriceSheet ids={ids} onDone={stop} onClose={() => setRepricing(false)} />}
      {asked && (
        <ConfirmSheet
          visible
          danger={asked === 'deleted'}
          title={t(`upkeep.question.${asked}`, { count })}
          message={t(`upkeep.consequence.${asked}`)}
          confirmLabel={t(asked === 'sold' ? 'selling.mine.action.markSold' : 'common.delete')}
          busy={change.isPending}
          error={change.error ? failureText(change.error) : undefined}
          onConfirm={confirm}
          onClose={() => ask(undefined)}
        />
      )}
    </Column>
  );
}
