import type { CaseFile, CaseSummary } from '@marketplace/contract/api/moderationFields';
import { mdiCheckAll, mdiReplyOutline } from '@mdi/js';
import { useState } from 'react';
import { Button } from '../../components/ui/Button';
import { Panel } from '../../components/ui/Panel';
import { QueryView } from '../../components/ui/QueryView';
import { StatusPill } from '../../components/ui/StatusPill';
import { useCaseDecision } from '../../hooks/moderation/useDecisions';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { useCaseQuery, useCasesQuery } from '../../queries/moderation';
import { spanText } from '../../utils/time';
import { CaseReports } from './CaseReports';
import { ColleagueNotice } from './ColleagueNotice';
import { Comparison } from './Comparison';
import { DecisionBar } from './DecisionBar';
import { LogEntry } from './DecisionLog';
import { evidenceFacts } from './facts';
import { MasterDetail, DetailPane, type DetailProps } from './MasterDetail';
import { RecordLink } from './RecordLink';
import { REASON_LOOKS } from './reports/reasonLooks';
import { TargetHeading } from './reports/TargetHeading';
import { ShopRecordPanel } from './ShopDirectory';

export function CaseQueue() {
  const { t } = useWords();
  return (
    <MasterDetail
      pages={useCasesQuery()}
      empty={{ icon: mdiCheckAll, tone: 'success', title: t('moderation.noCases'), hint: t('moderation.liveHint') }}
      renderRow={summary => <CaseHeading summary={summary} />}
      renderDetail={props => <CaseDetail {...props} />}
    />
  );
}

function CaseHeading({ summary }: { summary: CaseSummary }) {
  const { t } = useWords();
  const now = useNow();
  const { reason, reporterCount, provenCount, answered, openedAt } = summary;
  const caption = [
    t(`moderation.target.${summary.targetType}`),
    reporterCount > 0 && t('moderation.reporters', { count: reporterCount }),
    provenCount > 0 && t('moderation.dealt', { count: provenCount }),
  ];
  return (
    <TargetHeading target={summary} caption={caption.filter(Boolean).join(' · ')}>
      <StatusPill label={t(`reports.reason.${reason}`)} {...REASON_LOOKS[reason]} />
      {answered && <StatusPill label={t('moderation.answered')} tone="info" icon={mdiReplyOutline} />}
      <StatusPill label={openedAt ? t('moderation.waited', { span: spanText(now - Date.parse(openedAt)) }) : t('moderation.settled')} />
    </TargetHeading>
  );
}

function CaseDetail({ id, onDone }: DetailProps) {
  // Never from the cache: the version first shown is the one that the decision names.
  const query = useCaseQuery(id);
  return <QueryView query={query}>{file => <CaseFileView file={file} onDone={onDone} />}</QueryView>;
}

function CaseFileView({ file, onDone }: { file: CaseFile; onDone: () => void }) {
  const { t, language } = useWords();
  const deciding = useCaseDecision(file, onDone);
  const [chosen, setChosen] = useState<CaseFile['now']>();
  const evidence = chosen ?? file.reports[0]?.evidence;
  const history = file.decisions.map(decision => <LogEntry key={decision.id} decision={decision} />);

  return (
    <DetailPane
      footer={
        file.status === 'open' ? <DecisionBar {...deciding} /> : <Button label={t('moderation.next')} variant="tonal" onPress={onDone} />
      }
    >
      {file.status === 'open' && <ColleagueNotice id={file.id} onDone={onDone} />}
      <Panel>
        <CaseHeading summary={file} />
        <CaseReports file={file} shown={evidence} onShow={setChosen} />
      </Panel>
      {file.answered && history}
      <Panel
        title={t('moderation.evidence')}
        action={file.listingState && <StatusPill label={t(`moderation.state.${file.listingState}`)} tone="info" />}
      >
        <Comparison
          before={evidence && evidenceFacts(evidence, language)}
          after={evidenceFacts(file.now, language)}
          captions={[t('moderation.asReported'), t('moderation.now')]}
        />
        {file.now.shownBy?.map(({ id, name }) => (
          <RecordLink key={id} label={name} section="shops" id={id} />
        ))}
        {file.now.review && <RecordLink label={t('moderation.openAccount')} section="accounts" id={file.now.review.authorId} />}
      </Panel>
      {file.shop && (
        <ShopRecordPanel record={file.shop}>
          <RecordLink label={t('moderation.openShop')} section="shops" id={file.shop.id} />
        </ShopRecordPanel>
      )}
      {!file.answered && history}
    </DetailPane>
  );
}
