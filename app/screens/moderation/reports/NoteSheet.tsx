import { LIMITS } from '@marketplace/contract/limits';
import { mdiPlus } from '@mdi/js';
import { useState, type ComponentProps, type ReactNode } from 'react';
import type { TextInputKeyPressEvent } from 'react-native';
import { TextField } from '../../../components/forms/TextField';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { Sheet } from '../../../components/ui/Sheet';
import { useWords } from '../../../hooks/useWords';
import { failureText, problemText } from '../../../utils/failure';

interface NoteField<Name extends string> {
  name: Name;
  label: string;
  hint?: string;
}

interface Props<Name extends string> extends Pick<ComponentProps<typeof Sheet>, 'visible' | 'title' | 'onClose'> {
  message: string;
  field: NoteField<Name> & { required?: boolean };
  /** A second text, for another reader. A button with its `addLabel` opens it. */
  extra?: NoteField<Name> & { addLabel: string };
  /** Other things to choose, above the text. */
  children?: ReactNode;
  confirmLabel: string;
  danger?: boolean;
  write: { isPending: boolean; error: unknown };
  onConfirm: (texts: Partial<Record<Name, string>>) => void;
}

/** Confirms an action with a few words. They stay through a failure and through closing, for as long as this is mounted. */
export function NoteSheet<Name extends string>({
  message,
  field,
  extra,
  children,
  confirmLabel,
  danger,
  write,
  onConfirm,
  ...sheet
}: Props<Name>) {
  const { t } = useWords();
  const [texts, setTexts] = useState<Partial<Record<Name, string>>>({});
  const [wasTried, setTried] = useState(false);
  const isMissing = Boolean(field.required) && !texts[field.name]?.trim();
  const type = (name: Name, text: string) => setTexts(before => ({ ...before, [name]: text }));

  function confirm() {
    setTried(true);
    if (!isMissing && !write.isPending) onConfirm(texts);
  }

  function confirmOnControlEnter({ nativeEvent }: TextInputKeyPressEvent) {
    const { key, ctrlKey, metaKey } = nativeEvent as Partial<KeyboardEvent>;
    if (key === 'Enter' && (ctrlKey || metaKey)) confirm();
  }

  const input = ({ name, label, hint }: NoteField<Name>) => ({
    ...{ label, hint, value: texts[name] ?? '', maxLength: LIMITS.noteMax, multiline: true, autoFocus: true },
    onChangeText: (text: string) => type(name, text),
    onKeyPress: confirmOnControlEnter,
  });

  return (
    <Sheet {...sheet}>
      <AppText colour="muted">{message}</AppText>
      {children}
      <TextField {...input(field)} optional={!field.required} error={wasTried && isMissing ? problemText('required') : undefined} />
      {extra &&
        (extra.name in texts ? (
          <TextField {...input(extra)} optional />
        ) : (
          <Button label={extra.addLabel} icon={mdiPlus} variant="plain" compact onPress={() => type(extra.name, '')} />
        ))}
      {write.error ? <Callout tone="danger" text={failureText(write.error)} /> : null}
      <Button label={confirmLabel} variant={danger ? 'danger' : 'primary'} busy={write.isPending} onPress={confirm} />
      <Button label={t('common.cancel')} variant="plain" onPress={() => sheet.onClose()} />
    </Sheet>
  );
}
