import type { CaseFile, CaseReport, Evidence } from '@marketplace/contract/api/moderationFields';
import { mdiEyeOutline } from '@mdi/js';
import { Fragment, useState } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { IconDisc } from '../../components/ui/IconDisc';
import { Column, Divider, Row } from '../../components/ui/Layout';
import { StatusPill } from '../../components/ui/StatusPill';
import { useWords } from '../../hooks/useWords';
import { useCaseReportsQuery } from '../../queries/moderation';
import { ageText, spanText } from '../../utils/time';
import { RecordLink } from './RecordLink';
import { ProofView } from './reports/ProofView';
import { REASON_LOOKS } from './reports/reasonLooks';

interface Props {
  file: CaseFile;
  /** The evidence in the comparison. A report that saw something else offers to show it. */
  shown?: Evidence;
  onShow: (evidence: Evidence) => void;
}

export function CaseReports({ file, shown, onShow }: Props) {
  const { t } = useWords();
  const [wantsAll, setWantsAll] = useState(false);
  const all = useCaseReportsQuery(file.id, wantsAll);
  const reports = [...new Map([...file.reports, ...all.items].map(report => [report.id, report])).values()];
  const shownText = JSON.stringify(shown);

  return (
    <>
      {reports.map(({ id, reason, reporter, dealing, dealingProven, status, note, evidence, createdAt, ...proof }) => (
        <Fragment key={id}>
          <Divider />
          <Row align="flex-start">
            <IconDisc {...REASON_LOOKS[reason]} size={32} />
            <Column gap="xs" grow align="flex-start">
              <Row wrap gap="xs">
                <AppText variant="label">{t(`reports.reason.${reason}`)}</AppText>
                <AppText variant="small" colour="muted">
                  {[reporter.name, ageText(createdAt)].filter(Boolean).join(' · ')}
                </AppText>
                {dealing !== 'none' && (
                  <StatusPill
                    label={t(`moderation.dealing.${dealingProven ? dealing : 'claimed'}`)}
                    tone={dealingProven ? 'info' : 'neutral'}
                  />
                )}
                {reporter.sellsSameGoods && <StatusPill label={t('moderation.reporter.rival')} tone="warning" />}
                {status === 'resolved' && <StatusPill label={t('moderation.settled')} />}
              </Row>
              {note && <AppText variant="small">{note}</AppText>}
              <ProofView proof={proof} />
              <ReporterRecord reporter={reporter} reportedAt={createdAt} />
              {JSON.stringify(evidence) !== shownText && (
                <Button
                  label={t('moderation.showEvidence')}
                  icon={mdiEyeOutline}
                  variant="tonal"
                  compact
                  onPress={() => onShow(evidence)}
                />
              )}
            </Column>
          </Row>
        </Fragment>
      ))}
      {reports.length < file.reportCount && (
        <Button
          label={t('moderation.allReports', { count: file.reportCount })}
          variant="plain"
          busy={all.isFetching}
          onPress={() => (wantsAll ? all.fetchNextPage() : setWantsAll(true))}
        />
      )}
    </>
  );
}

function ReporterRecord({ reporter, reportedAt }: { reporter: CaseReport['reporter']; reportedAt: string }) {
  const { t } = useWords();
  const { id, createdAt, upheldReports: upheld, dismissedReports: dismissed, openReports: open } = reporter;
  const span = spanText(Date.parse(reportedAt) - Date.parse(createdAt));
  return (
    <Row wrap gap="none">
      <AppText variant="caption" colour="muted">
        {t('moderation.reporter.record', { span, upheld, dismissed, open })}
      </AppText>
      <RecordLink label={t('moderation.reporter.open')} section="accounts" id={id} />
    </Row>
  );
}
