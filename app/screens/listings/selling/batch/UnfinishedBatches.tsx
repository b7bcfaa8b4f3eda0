import { mdiImageMultipleOutline } from '@mdi/js';
import { ListRow } from '../../../../components/ui/ListRow';
import { Panel } from '../../../../components/ui/Panel';
import { useUnfinishedBatches } from '../../../../hooks/listings/selling/batch/useUnfinishedBatches';
import { useGo } from '../../../../hooks/useGo';
import { useWords } from '../../../../hooks/useWords';

/** The way back, from the Sell tab, to each batch that was left. */
export function UnfinishedBatches() {
  const { t } = useWords();
  const go = useGo();
  const batches = useUnfinishedBatches();
  if (batches.length === 0) return null;
  return (
    <Panel rows>
      {batches.map(({ id, count }) => (
        <ListRow
          key={id}
          icon={mdiImageMultipleOutline}
          title={t('selling.batch.resume', { count })}
          onPress={() => go.to('Batch', { id })}
        />
      ))}
    </Panel>
  );
}
