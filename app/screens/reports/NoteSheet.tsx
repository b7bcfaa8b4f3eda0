import { LIMITS } from '@marketplace/contract/limits';
import { useState, type ComponentProps } from 'react';
import type { TextInputKeyPressEvent } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useWords } from '../../hooks/useWords';
import { failureText, problemText } from '../../utils/failure';

interface Props extends Pick<ComponentProps<typeof Sheet>, 'visible' | 'title' | 'onClose'> {
  message: string;
  label: string;
  hint?: string;
  required?: boolean;
  confirmLabel: string;
  danger?: boolean;
  write: { isPending: boolean; error: unknown };
  onConfirm: (note: string) => void;
}

/** Confirms an action with a few words. They stay through a failure and through closing, for as long as this is mounted. */
export function NoteSheet({ message, label, hint, required, confirmLabel, danger, write, onConfirm, ...sheet }: Props) {
  const { t } = useWords();
  const [note, setNote] = useState('');
  const [wasTried, setTried] = useState(false);
  const isMissing = Boolean(required) && note.trim() === '';

  function confirm() {
    setTried(true);
    if (!isMissing && !write.isPending) onConfirm(note);
  }

  function confirmOnControlEnter({ nativeEvent }: TextInputKeyPressEvent) {
    const { key, ctrlKey, metaKey } = nativeEvent as Partial<KeyboardEvent>;
    if (key === 'Enter' && (ctrlKey || metaKey)) confirm();
  }

  return (
    <Sheet {...sheet}>
      <AppText colour="muted">{message}</AppText>
      <TextField
        label={label}
        hint={hint}
        optional={!required}
        error={wasTried && isMissing ? problemText('required') : undefined}
        value={note}
        onChangeText={setNote}
        onKeyPress={confirmOnControlEnter}
        maxLength={LIMITS.noteMax}
        multiline
        autoFocus
      />
      {write.error ? <Callout tone="danger" text={failureText(write.error)} /> : null}
      <Button label={confirmLabel} variant={danger ? 'danger' : 'primary'} busy={write.isPending} onPress={confirm} />
      <Button label={t('common.cancel')} variant="plain" onPress={() => sheet.onClose()} />
    </Sheet>
  );
}
