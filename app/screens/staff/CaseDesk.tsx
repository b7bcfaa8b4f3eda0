import type { CaseFile, CaseSummary } from '@marketplace/contract/api/moderation';
import { mdiCheckAll, mdiReplyOutline } from '@mdi/js';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Panel } from '../../components/Panel';
import { QueryView } from '../../components/QueryView';
import { StatusPill } from '../../components/StatusPill';
import { usePages } from '../../hooks/api/usePages';
import { useReply } from '../../hooks/api/useReply';
import { useCaseDecision } from '../../hooks/staff/useDecisions';
import { useGo } from '../../hooks/useGo';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { spanText } from '../../utils/time';
import { REASON_LOOKS } from '../reports/reasonLooks';
import { TargetHeading } from '../reports/TargetHeading';
import { CaseReports } from './CaseReports';
import { Comparison } from './Comparison';
import { DecisionBar } from './DecisionBar';
import { LogEntry } from './DecisionLog';
import { Desk, DeskPane, type DetailProps } from './Desk';
import { evidenceFacts } from './facts';
import { ShopRecordPanel } from './ShopDesk';

export function CaseDesk() {
  const { t } = useWords();
  return (
    <Desk
      pages={usePages('GET /moderation/cases')}
      empty={{ icon: mdiCheckAll, tone: 'success', title: t('staff.noCases'), hint: t('staff.liveHint') }}
      renderRow={summary => <CaseHeading summary={summary} />}
      renderDetail={props => <CaseDetail {...props} />}
    />
  );
}

function CaseHeading({ summary }: { summary: CaseSummary }) {
  const { t } = useWords();
  const now = useNow();
  const { reason, reporterCount, dealtCount, answered, openedAt } = summary;
  const caption = [
    t(summary.targetType === 'shop' ? 'staff.detail.shops' : 'staff.listing'),
    reporterCount > 0 && t('staff.reporters', { count: reporterCount }),
    dealtCount > 0 && t('staff.dealt', { count: dealtCount }),
  ];
  return (
    <TargetHeading target={summary} caption={caption.filter(Boolean).join(' · ')}>
      <StatusPill label={t(`reports.reason.${reason}`)} {...REASON_LOOKS[reason]} />
      {answered && <StatusPill label={t('staff.answered')} tone="info" icon={mdiReplyOutline} />}
      <StatusPill label={openedAt ? t('staff.waited', { span: spanText(now - Date.parse(openedAt)) }) : t('staff.settled')} />
    </TargetHeading>
  );
}

function CaseDetail({ id, onDone }: DetailProps) {
  // Never from the cache: the version first shown is the one that the decision names.
  const query = useReply('GET /moderation/cases/:id', { params: { id }, gcTime: 0 });
  return <QueryView query={query}>{file => <CaseFileView file={file} onDone={onDone} />}</QueryView>;
}

function CaseFileView({ file, onDone }: { file: CaseFile; onDone: () => void }) {
  const { t, language } = useWords();
  const go = useGo();
  const deciding = useCaseDecision(file, onDone);
  const [chosen, setChosen] = useState<CaseFile['now']>();
  const evidence = chosen ?? file.reports[0]?.evidence;
  const history = file.decisions.map(decision => <LogEntry key={decision.id} decision={decision} />);

  return (
    <DeskPane
      footer={file.status === 'open' ? <DecisionBar {...deciding} /> : <Button label={t('staff.next')} variant="tonal" onPress={onDone} />}
    >
      <Panel>
        <CaseHeading summary={file} />
        <CaseReports file={file} shown={evidence} onShow={setChosen} />
      </Panel>
      {file.answered && history}
      <Panel
        title={t('staff.evidence')}
        action={file.listingState && <StatusPill label={t(`staff.state.${file.listingState}`)} tone="info" />}
      >
        <Comparison
          before={evidence && evidenceFacts(evidence, language)}
          after={evidenceFacts(file.now, language)}
          captions={[t('staff.asReported'), t('staff.now')]}
        />
      </Panel>
      <ShopRecordPanel record={file.shop}>
        <Button label={t('staff.openShop')} variant="plain" compact onPress={() => go.to('Staff', { section: 'shops', id: file.shopId })} />
      </ShopRecordPanel>
      {!file.answered && history}
    </DeskPane>
  );
}
