import type { SellerDecision } from '@marketplace/contract/api/reports';
import { mdiReplyOutline } from '@mdi/js';
import { AppText } from '../../../components/ui/AppText';
import { Callout } from '../../../components/ui/Callout';
import { StatusPill } from '../../../components/ui/StatusPill';
import { useWords } from '../../../hooks/useWords';
import { PhotoStrip } from '../PhotoStrip';
import { ACTION_TONES } from './reasonLooks';
import { TargetHeading } from './TargetHeading';

interface Props {
  decision: Omit<SellerDecision, 'canAnswer'>;
  caption: string;
  answerTitle: string;
}

export function DecisionSummary({ decision, caption, answerTitle }: Props) {
  const { t } = useWords();
  const { action, reason, note, answer, answerPhotoKey, reversed } = decision;
  return (
    <>
      <TargetHeading target={decision} caption={caption}>
        <StatusPill label={t(`reports.action.${action}`)} tone={reversed ? 'neutral' : ACTION_TONES[action]} />
        {reversed && <StatusPill label={t('reports.reversed')} tone="info" />}
      </TargetHeading>
      {reason && <AppText variant="label">{t('reports.because', { reason: t(`reports.reason.${reason}`) })}</AppText>}
      {note && <AppText variant="small">{note}</AppText>}
      {answer && (
        <Callout tone="neutral" icon={mdiReplyOutline} title={answerTitle} text={answer}>
          {answerPhotoKey && <PhotoStrip photos={[{ key: answerPhotoKey }]} />}
        </Callout>
      )}
    </>
  );
}
