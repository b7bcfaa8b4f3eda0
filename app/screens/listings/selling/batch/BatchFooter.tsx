import { AppText } from '../../../../components/ui/AppText';
import { Button } from '../../../../components/ui/Button';
import type { BatchState } from '../../../../hooks/listings/selling/batch/useBatchScreen';
import { useKeyboardShown } from '../../../../hooks/useKeyboardShown';
import { useWords } from '../../../../hooks/useWords';

const COUNTED = ['preparing', 'sending', 'unfinished'] as const;

export function BatchFooter({ batch: { counts, open, online, isStalled, submit, retry } }: { batch: BatchState }) {
  const { t } = useWords();
  const isTyping = useKeyboardShown();
  const status = COUNTED.flatMap(name => (counts[name] > 0 ? t(`selling.batch.count.${name}`, { count: counts[name] }) : [])).join(' · ');
  const note =
    counts.sending > 0 && (isStalled || !online)
      ? t('selling.batch.stalled')
      : t(online ? 'selling.checkedFirst' : 'selling.submitOffline');

  return (
    <>
      {!isTyping && (
        <AppText variant="caption" colour="muted" centred>
          {status ? <AppText variant="label">{`${status}\n`}</AppText> : null}
          {note}
        </AppText>
      )}
      {open.length > 0 ? (
        <Button
          label={counts.ready > 0 ? t('selling.batch.submit', { count: counts.ready }) : t('selling.submit')}
          disabled={!online}
          onPress={submit}
        />
      ) : (
        isStalled && <Button label={t('common.retry')} variant="secondary" disabled={!online} onPress={retry} />
      )}
    </>
  );
}
