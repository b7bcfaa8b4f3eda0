import { Button } from '../../../../components/ui/Button';
import { ListRow } from '../../../../components/ui/ListRow';
import { Sheet } from '../../../../components/ui/Sheet';
import type { BatchState } from '../../../../hooks/listings/selling/batch/useBatchScreen';
import { useWords } from '../../../../hooks/useWords';

/** One question for all the amounts of a batch that look like the other currency. */
export function DoubtSheet({ doubts, check, keep }: NonNullable<BatchState['question']>) {
  const { t } = useWords();
  const footer = (
    <>
      <Button label={t('selling.submitWarning.change')} onPress={check} />
      <Button label={t('selling.batch.keepAmounts')} variant="plain" onPress={keep} />
    </>
  );
  return (
    <Sheet visible flush title={t('selling.batch.doubt', { count: doubts.length })} onClose={check} footer={footer}>
      {doubts.map(({ id, title, text }) => (
        <ListRow key={id + text} title={title} subtitle={text} />
      ))}
    </Sheet>
  );
}
