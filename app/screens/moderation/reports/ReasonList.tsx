import { REPORT_REASONS, type ReportReason, type TargetType } from '@marketplace/contract/moderation/reporting';
import { mdiRefresh } from '@mdi/js';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { IconDisc } from '../../../components/ui/IconDisc';
import { Column } from '../../../components/ui/Layout';
import { ListRow } from '../../../components/ui/ListRow';
import { Spinner } from '../../../components/ui/Spinner';
import type { ReportSheetModel } from '../../../hooks/moderation/reports/useReportSheet';
import { useWords } from '../../../hooks/useWords';
import { SPACE } from '../../../utils/theme';
import { REASON_LOOKS } from './reasonLooks';

/** The others, and the hints, speak of goods. */
const FEWER_REASONS: Partial<Record<TargetType, ReportReason[]>> = { phone: ['scam', 'other'], review: ['wrong_info', 'other'] };

/** Tapping a reason sends the report: there is no separate submit button. */
export function ReasonList({ sheet, type, subject }: { sheet: ReportSheetModel; type: TargetType; subject?: string }) {
  const { t } = useWords();
  const { chosen, isSending, sendError, send } = sheet;
  return (
    <>
      <Column gap="xs" style={styles.intro}>
        {subject && (
          <AppText variant="label" numberOfLines={1}>
            {subject}
          </AppText>
        )}
        {sheet.wasDismissed && (
          <Callout tone="warning" text={t('reports.dismissedAlready')}>
            <Button label={t('reports.addDetails')} variant="secondary" compact onPress={() => sheet.setWriting(true)} />
          </Callout>
        )}
        {chosen && sendError ? (
          <Column gap="sm">
            <Callout tone="danger" title={t('reports.notSent')} text={sendError} />
            <Button label={t('reports.retry', { reason: t(`reports.reason.${chosen}`) })} icon={mdiRefresh} onPress={() => send(chosen)} />
          </Column>
        ) : (
          <AppText variant="small" colour="muted">
            {t('reports.prompt')}
          </AppText>
        )}
      </Column>
      {(FEWER_REASONS[type] ?? REPORT_REASONS).map(reason => {
        const isOnItsWay = isSending && reason === chosen;
        return (
          <ListRow
            key={reason}
            title={t(`reports.reason.${reason}`)}
            subtitle={isOnItsWay ? t('reports.sending') : type === 'review' ? undefined : t(`reports.reasonHint.${reason}`)}
            leading={<IconDisc {...REASON_LOOKS[reason]} />}
            trailing={isOnItsWay && <Spinner />}
            chevron={false}
            aria-busy={isOnItsWay}
            disabled={isSending && !isOnItsWay}
            style={styles.reason}
            onPress={() => send(reason)}
          />
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({ intro: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm }, reason: { minHeight: 68 } });
