import type { LoggedDecision } from '@marketplace/contract/api/moderationFields';
import { canReverse } from '@marketplace/contract/moderation/reporting';
import { mdiHistory, mdiLockOutline } from '@mdi/js';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { PagedList } from '../../components/ui/PagedList';
import { Panel } from '../../components/ui/Panel';
import { FrameWidthContext } from '../../contexts/screenPlace';
import { useReversal } from '../../hooks/moderation/useDecisions';
import { useGo } from '../../hooks/useGo';
import { useWords } from '../../hooks/useWords';
import { useDecisionLogQuery } from '../../queries/moderation';
import { dateTimeText } from '../../utils/time';
import { DecisionBar } from './DecisionBar';
import { DecisionSummary } from './reports/DecisionSummary';

export function DecisionLog() {
  const { t } = useWords();
  const pages = useDecisionLogQuery();
  return (
    <FrameWidthContext value="medium">
      <PagedList
        pages={pages}
        empty={{ icon: mdiHistory, title: t('moderation.noDecisions'), hint: t('moderation.noDecisionsHint') }}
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
        caption={t('moderation.by', { name: moderator.name || moderator.id, date: dateTimeText(decision.createdAt) })}
        answerTitle={t(decision.shopId ? 'moderation.sellerAnswer' : 'moderation.personAnswer')}
      />
      {privateNote && <Callout tone="neutral" icon={mdiLockOutline} title={t('moderation.note.privateNote.label')} text={privateNote} />}
      {canReverse(decision) && !decision.reversed && <DecisionBar {...reversal} />}
      {linksToCase && caseId && (
        <Button
          label={t('moderation.openCase')}
          variant="plain"
          compact
          onPress={() => go.to('Moderation', { section: 'cases', id: caseId })}
        />
      )}
    </Panel>
  );
}
