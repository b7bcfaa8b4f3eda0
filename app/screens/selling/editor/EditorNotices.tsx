import { priceText, type Currency } from '@marketplace/contract/money';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { useIsSuspended } from '../../../hooks/reports/useIsSuspended';
import { useShelf } from '../../../hooks/selling/useDesk';
import type { DraftFormState } from '../../../hooks/selling/useDraftForm';
import type { SubmissionState } from '../../../hooks/selling/useSubmission';
import { useWords } from '../../../hooks/useWords';
import { SuspensionNotice } from '../../reports/SuspensionNotice';

const CHOICES = ['both', 'mine', 'theirs'] as const;

/** What the seller should read before editing: the moderator's note, what submitting will do, another device's version. */
export function EditorNotices({ editor, submission }: { editor: DraftFormState; submission: SubmissionState }) {
  const { t, language } = useWords();
  const isSuspended = useIsSuspended();
  const followsEndedDraft = useShelf(shelf => shelf.sellTabEndedElsewhere) && !editor.draft;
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
      {state !== 'draft' && <Callout title={t(`selling.state.${state}`)} text={t(`selling.effect.${state}`)} />}
      {editor.draft?.listing?.staysSold && <Callout text={t('selling.staysSold')} />}
    </>
  );
}
