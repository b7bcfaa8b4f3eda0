import type { LoggedDecision } from '@marketplace/contract/api/moderation';
import { isReversible } from '@marketplace/contract/reporting';
import { mdiHistory, mdiLockOutline } from '@mdi/js';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { PagedList } from '../../components/PagedList';
import { Panel } from '../../components/Panel';
import { FrameWidthContext } from '../../contexts/screenPlace';
import { usePages } from '../../hooks/api/usePages';
import { useReversal } from '../../hooks/staff/useDecisions';
import { useGo } from '../../hooks/useGo';
import { useWords } from '../../hooks/useWords';
import { dateTimeText } from '../../utils/time';
import { DecisionSummary } from '../reports/DecisionSummary';
import { DecisionBar } from './DecisionBar';

export function DecisionLog() {
  const { t } = useWords();
  const pages = usePages('GET /moderation/decisions');
  return (
    <FrameWidthContext value="medium">
      <PagedList
        pages={pages}
        empty={{ icon: mdiHistory, title: t('staff.noDecisions'), hint: t('staff.noDecisionsHint') }}
        renderItem={decision => <LogEntry key={decision.id} decision={decision} linksToCase />}
      />
    </FrameWidthContext>
  );
}

export function LogEntry({ decision, linksToCase }: { decision: LoggedDecision; linksToCase?: boolean }) {
  const { t } = useWords();
  const go = useGo();
  const reversal = useReversal(decision);
  const { caseId, moderator, message, privateNote } = decision;
  return (
    <Panel gap="sm">
      <DecisionSummary
        decision={{ ...decision, note: message }}
        caption={t('staff.by', { name: moderator.name || moderator.id, date: dateTimeText(decision.createdAt) })}
        answerTitle={t(decision.targetType === 'account' ? 'staff.personAnswer' : 'staff.sellerAnswer')}
      />
      {privateNote && <Callout tone="neutral" icon={mdiLockOutline} title={t('staff.note.privateNote.label')} text={privateNote} />}
      {isReversible(decision.action) && !decision.reversed && <DecisionBar {...reversal} />}
      {linksToCase && caseId && (
        <Button label={t('staff.openCase')} variant="plain" compact onPress={() => go.to('Staff', { section: 'cases', id: caseId })} />
      )}
    </Panel>
  );
}
