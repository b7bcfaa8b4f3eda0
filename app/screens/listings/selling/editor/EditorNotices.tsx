import { priceText, type Currency } from '@marketplace/contract/money';
import { AppText } from '../../../../components/ui/AppText';
import { Button } from '../../../../components/ui/Button';
import { Callout } from '../../../../components/ui/Callout';
import type { DraftFormState } from '../../../../hooks/listings/selling/useDraftForm';
import { useDraftStore } from '../../../../hooks/listings/selling/useDraftSync';
import type { SubmissionState } from '../../../../hooks/listings/selling/useSubmission';
import { useIsSuspended } from '../../../../hooks/moderation/reports/useIsSuspended';
import { useWords } from '../../../../hooks/useWords';
import { SuspensionNotice } from '../../../moderation/reports/SuspensionNotice';

const CHOICES = ['both', 'mine', 'theirs'] as const;

/** What the seller should read before editing: the moderator's note, what submitting will do, another device's version. */
export function EditorNotices({ editor, submission }: { editor: DraftFormState; submission: SubmissionState }) {
  const { t, language } = useWords();
  const isSuspended = useIsSuspended();
  const followsEndedDraft = useDraftStore(draftStore => draftStore.sellTabEndedElsewhere) && !editor.draft;
  const { state, modNote, conflict, saveError } = submission;
  const summary = ({ title, priceMinor, currency }: { title: string; priceMinor: number | null; currency: Currency }) =>
    [title || t('selling.mine.untitled'), priceMinor && priceText(priceMinor, currency, language)].filter(Boolean).join(' · ');

  return (
    <>
      {isSuspended && <SuspensionNotice />}
      {followsEndedDraft && <Callout text={t('selling.endedElsewhere')} />}
      {saveError && <Callout tone="danger" text={saveError} />}
      {conflict && (
        <Callout tone="warning" title={t('selling.conflict.title')} text={t('selling.conflict.text')}>
          <AppText variant="label">{t('selling.conflict.here', { summary: summary(editor.fields) })}</AppText>
          <AppText variant="label">{t('selling.conflict.there', { summary: summary(conflict.theirs) })}</AppText>
          <AppText variant="small">
            {t('selling.conflict.differs', { fields: conflict.fields.map(name => t(`selling.field.${name}`)).join(', ') })}
          </AppText>
          {CHOICES.map(choice => (
            <Button
              key={choice}
              label={t(`selling.conflict.${choice}`)}
              variant="secondary"
              compact
              onPress={() => submission.resolve(choice)}
            />
          ))}
        </Callout>
      )}
      {modNote && <Callout tone="warning" title={t('selling.moderatorNote')} text={modNote} />}
      {state !== 'draft' && !isSuspended && <Callout title={t(`selling.state.${state}`)} text={t(`selling.effect.${state}`)} />}
      {editor.draft?.listing?.staysSold && <Callout text={t('selling.staysSold')} />}
    </>
  );
}
