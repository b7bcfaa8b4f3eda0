import { READY_NOTES_FOR, REASON_OF_NOTE, type ReadyNote } from '@marketplace/contract/moderation/readyNotes';
import { phoneText } from '@marketplace/contract/phone';
import { useState, type ComponentProps } from 'react';
import { ChoiceRow } from '../../components/forms/ChoiceRow';
import { Callout } from '../../components/ui/Callout';
import { Chip, ChipRow } from '../../components/ui/Chip';
import type { Choice, ChoiceName } from '../../hooks/moderation/useDecisions';
import { useWords } from '../../hooks/useWords';
import { NoteSheet } from './reports/NoteSheet';

const NEED_MESSAGE: ChoiceName[] = ['needs_fix', 'reject', 'suspend_account', 'reverse', 'accept', 'take_back', 'stop_reports'];

interface Props extends Pick<ComponentProps<typeof NoteSheet>, 'visible' | 'danger' | 'write' | 'onClose'> {
  choice: Choice & { action: Exclude<ChoiceName, 'approve'> };
  isAboutAccount?: boolean;
}

/** Says what a decision does, and asks for its notes. */
export function DecisionSheet({
  choice: { action, effect, upholds, suspendsShop = action === 'suspend', decide },
  isAboutAccount,
  ...sheet
}: Props) {
  const { t } = useWords();
  const [readyNote, setReadyNote] = useState<ReadyNote>();
  const [ticked, setTicked] = useState<string[]>([]);
  const offered = READY_NOTES_FOR[suspendsShop ? 'suspend' : action];
  const isScam = ((readyNote && REASON_OF_NOTE[readyNote]) ?? upholds?.reason) === 'scam';

  function noteField(name: 'message' | 'privateNote') {
    const words = name === 'message' && isAboutAccount ? 'toPerson' : name;
    return {
      name,
      label: t(`moderation.note.${words}.label`),
      hint: t(`moderation.note.${words}.hint`),
      addLabel: t(`moderation.note.${name}.add`),
    };
  }

  return (
    <NoteSheet
      {...sheet}
      title={t(`moderation.do.${action}`)}
      message={t(`moderation.effect.${effect ?? action}`)}
      {...(action === 'dismiss' || action === 'dismiss_all'
        ? { field: noteField('privateNote'), extra: effect === 'dismissAnswered' ? noteField('message') : undefined }
        : { field: { ...noteField('message'), required: NEED_MESSAGE.includes(action) && !readyNote }, extra: noteField('privateNote') })}
      confirmLabel={t(`moderation.do.${action}`)}
      onConfirm={texts => decide({ ...texts, readyNote, markNumbers: isScam ? ticked : undefined })}
    >
      {offered && (
        <ChipRow>
          {offered.map(note => (
            <Chip
              key={note}
              label={t(`readyNotes.${note}.label`)}
              selected={note === readyNote}
              onPress={() => setReadyNote(note === readyNote ? undefined : note)}
            />
          ))}
        </ChipRow>
      )}
      {readyNote && <Callout tone="neutral" title={t('moderation.inTheirLanguage')} text={t(`readyNotes.${readyNote}.text`)} />}
      {isScam && offered && (upholds || suspendsShop) && <Callout tone="warning" text={t('moderation.asScam')} />}
      {isScam &&
        upholds?.paidPhones.map(phone => (
          <ChoiceRow
            key={phone}
            kind="checkbox"
            flush
            label={t('moderation.markPaid', { number: phoneText(phone) })}
            checked={ticked.includes(phone)}
            onChange={isTicked => setTicked(isTicked ? [...ticked, phone] : ticked.filter(other => other !== phone))}
          />
        ))}
    </NoteSheet>
  );
}
