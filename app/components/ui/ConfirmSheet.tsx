import { useWords } from '../../hooks/useWords';
import { AppText } from './AppText';
import { Button } from './Button';
import { Callout } from './Callout';
import { Column } from './Layout';
import { Sheet } from './Sheet';

interface Props {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  /** For where "Cancel" could be read as the action itself. */
  cancelLabel?: string;
  danger?: boolean;
  busy?: boolean;
  error?: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({ message, confirmLabel, cancelLabel, danger, busy, error, onConfirm, ...sheet }: Props) {
  const { t } = useWords();
  return (
    <Sheet {...sheet}>
      {message && <AppText colour="muted">{message}</AppText>}
      {error && <Callout tone="danger" text={error} />}
      <Column gap="sm">
        <Button label={confirmLabel} variant={danger ? 'danger' : 'primary'} busy={busy} onPress={() => onConfirm()} />
        <Button label={cancelLabel ?? t('common.cancel')} variant="plain" onPress={() => sheet.onClose()} />
      </Column>
    </Sheet>
  );
}
