import { LIMITS } from '@marketplace/contract/limits';
import { TextField } from '../../../components/forms/TextField';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { Column } from '../../../components/ui/Layout';
import type { ReportSheetModel } from '../../../hooks/moderation/reports/useReportSheet';
import { useWords } from '../../../hooks/useWords';
import { deferredPart } from '../../deferred';

const ProofFields = deferredPart(() => import('./ProofFields'), 'ProofFields');

export function ReportDetails({ sheet }: { sheet: ReportSheetModel }) {
  const { t } = useWords();
  return (
    <>
      {!sheet.report && <Callout text={t(sheet.wasDismissed ? 'reports.dismissedAlready' : 'reports.decidedMeanwhile')} />}
      <TextField
        label={t('reports.details')}
        hint={t('reports.detailsHint')}
        error={sheet.sendError ?? undefined}
        value={sheet.note}
        onChangeText={sheet.setNote}
        maxLength={LIMITS.noteMax}
        multiline
        autoFocus
      />
      <ProofFields sheet={sheet} />
      <Column gap="sm">
        <Button label={t('reports.sendDetails')} busy={sheet.isSending} onPress={sheet.sendNote} />
        <Button label={t('common.back')} variant="plain" onPress={() => sheet.setWriting(false)} />
      </Column>
    </>
  );
}
