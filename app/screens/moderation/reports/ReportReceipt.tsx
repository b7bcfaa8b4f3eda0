import { mdiAccountCancelOutline, mdiCheck, mdiPencilOutline, mdiUndo } from '@mdi/js';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { IconDisc } from '../../../components/ui/IconDisc';
import { Column, Row } from '../../../components/ui/Layout';
import type { ReportSheetModel } from '../../../hooks/moderation/reports/useReportSheet';
import { useWords } from '../../../hooks/useWords';
import type { OpenReport } from '../../../queries/reports';
import { MoneyAdvice } from './MoneyAdvice';

export function ReportReceipt({ sheet, report }: { sheet: ReportSheetModel; report: OpenReport }) {
  const { t } = useWords();
  const { blocking } = sheet;
  const hasDetails = report.note || report.paidMinor || report.paidPhone || report.screenshotKeys?.length;
  return (
    <>
      <Row gap="md" role="alert">
        <IconDisc icon={mdiCheck} tone="success" size={48} />
        <Column gap="xxs" grow>
          <AppText variant="strong">{t(`reports.reason.${report.reason}`)}</AppText>
          <AppText variant="small" colour="muted">
            {t('reports.sentHint')}
          </AppText>
        </Column>
      </Row>
      {report.note && <Callout tone="neutral" icon={mdiPencilOutline} text={report.note} />}
      {report.reason === 'scam' && <MoneyAdvice />}
      {sheet.followUpError && <Callout tone="danger" text={sheet.followUpError} />}
      <Column gap="sm">
        <Button
          label={t(hasDetails ? 'reports.editDetails' : 'reports.addDetails')}
          icon={mdiPencilOutline}
          variant="tonal"
          onPress={() => sheet.setWriting(true)}
        />
        <Row wrap justify="space-around">
          <Button label={t('reports.undo')} icon={mdiUndo} variant="plain" compact busy={sheet.isUndoing} onPress={sheet.undo} />
          {report.shopId && !blocking.blocked && (
            <Button
              label={t('reports.block')}
              icon={mdiAccountCancelOutline}
              variant="dangerPlain"
              compact
              busy={blocking.busy}
              onPress={blocking.block}
            />
          )}
        </Row>
      </Column>
    </>
  );
}
