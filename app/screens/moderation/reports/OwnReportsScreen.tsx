import type { Report } from '@marketplace/contract/api/reports';
import { actionOf } from '@marketplace/contract/moderation/reporting';
import { mdiFlagOutline } from '@mdi/js';
import { AppText } from '../../../components/ui/AppText';
import { PagedList } from '../../../components/ui/PagedList';
import { Panel } from '../../../components/ui/Panel';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { StatusPill } from '../../../components/ui/StatusPill';
import { Touchable } from '../../../components/ui/Touchable';
import { startReport } from '../../../hooks/moderation/reports/useReportTarget';
import { useWords } from '../../../hooks/useWords';
import { useOwnReportsQuery } from '../../../queries/reports';
import { ageText } from '../../../utils/time';
import { ProofView } from './ProofView';
import { TargetHeading } from './TargetHeading';

export function OwnReportsScreen() {
  const { t } = useWords();
  const pages = useOwnReportsQuery();
  return (
    <ScreenFrame title={t('reports.mine')} scrolls={false}>
      <PagedList
        pages={pages}
        empty={{ icon: mdiFlagOutline, title: t('reports.none'), hint: t('reports.noneHint') }}
        renderItem={report => <OwnReport report={report} />}
      />
    </ScreenFrame>
  );
}

function OwnReport({ report }: { report: Report }) {
  const { t } = useWords();
  const { targetType: type, targetId: id, shopId, title, outcome } = report;
  const heading = (
    <TargetHeading target={report} caption={`${t(`reports.reason.${report.reason}`)} · ${ageText(report.createdAt)}`}>
      {outcome ? (
        <StatusPill
          label={t(`reports.outcome.${actionOf(outcome, type)}`)}
          tone={outcome === 'dismiss' || report.reversed ? 'neutral' : 'success'}
        />
      ) : (
        <StatusPill label={t('reports.waiting')} tone="warning" />
      )}
      {report.reversed && <StatusPill label={t('reports.reversed')} tone="info" />}
    </TargetHeading>
  );
  return (
    <Panel gap="sm">
      {outcome ? heading : <Touchable onPress={() => startReport({ type, id, shopId: shopId ?? undefined, title })}>{heading}</Touchable>}
      {report.note && <AppText variant="small">{report.note}</AppText>}
      <ProofView proof={report} />
    </Panel>
  );
}
