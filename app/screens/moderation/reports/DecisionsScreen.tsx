import type { SellerDecision } from '@marketplace/contract/api/reports';
import { mdiReplyOutline, mdiShieldCheckOutline } from '@mdi/js';
import { Button } from '../../../components/ui/Button';
import { PagedList } from '../../../components/ui/PagedList';
import { Panel } from '../../../components/ui/Panel';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { useAnswer } from '../../../hooks/moderation/reports/useAnswer';
import { useIsAttaching } from '../../../hooks/moderation/reports/useIsAttaching';
import { useWords } from '../../../hooks/useWords';
import { useOwnDecisionsQuery } from '../../../queries/decisions';
import { dateTimeText } from '../../../utils/time';
import { Attachments } from './Attachments';
import { DecisionSummary } from './DecisionSummary';
import { NoteSheet } from './NoteSheet';

export function DecisionsScreen() {
  const { t } = useWords();
  const pages = useOwnDecisionsQuery();
  return (
    <ScreenFrame title={t('reports.decisions')} scrolls={false}>
      <PagedList
        pages={pages}
        empty={{ icon: mdiShieldCheckOutline, title: t('reports.noDecisions'), hint: t('reports.noDecisionsHint') }}
        renderItem={decision => (
          <Panel gap="sm">
            <DecisionSummary decision={decision} caption={dateTimeText(decision.createdAt)} answerTitle={t('reports.yourAnswer')} />
            {decision.canAnswer && <AnswerButton key={decision.id} decision={decision} />}
          </Panel>
        )}
      />
    </ScreenFrame>
  );
}

function AnswerButton({ decision }: { decision: SellerDecision }) {
  const { t } = useWords();
  const { isAsking, setAsking, photoKeys, setPhotoKeys, write, send } = useAnswer(decision.id);
  const isAttaching = useIsAttaching();
  return (
    <>
      <Button label={t('reports.answer')} icon={mdiReplyOutline} variant="tonal" onPress={() => setAsking(true)} />
      <NoteSheet
        visible={isAsking}
        title={decision.title}
        message={t('reports.answerHint')}
        field={{ name: 'answer', label: t('reports.yourAnswer'), required: true }}
        confirmLabel={t('reports.sendAnswer')}
        write={{ error: write.error, isPending: write.isPending || isAttaching }}
        onConfirm={({ answer = '' }) => send(answer)}
        onClose={() => setAsking(false)}
      >
        <Attachments keys={photoKeys} most={1} addLabel={t('reports.addPhoto')} onChange={setPhotoKeys} />
      </NoteSheet>
    </>
  );
}
