import { CATALOGUE, CATEGORY_IDS } from '@marketplace/contract/catalogue/table';
import type { Language } from '@marketplace/contract/language';
import { LIMITS } from '@marketplace/contract/limits';
import { FLAG_FILTERS } from '@marketplace/contract/moderation/flagKinds';
import { mdiMagnify, mdiViewGridOutline } from '@mdi/js';
import { TextField } from '../../../components/forms/TextField';
import { Button } from '../../../components/ui/Button';
import { ChipRow } from '../../../components/ui/Chip';
import { Column } from '../../../components/ui/Layout';
import { filterQueue, useQueueFilter } from '../../../hooks/moderation/useQueueFilter';
import { useScreenParams } from '../../../hooks/useGo';
import { useWords } from '../../../hooks/useWords';
import { ChoiceChip } from './ChoiceChip';

export const categoryOptions = (language: Language) => CATEGORY_IDS.map(value => ({ value, label: CATALOGUE[value].label[language] }));

export function QueueFilters({ onShowGrid }: { onShowGrid: () => void }) {
  const { t, language } = useWords();
  const [, setParams] = useScreenParams('Moderation');
  const { q = '', flag, category } = useQueueFilter();
  const all = { value: undefined, label: t('moderation.filter.all') };

  const narrow: typeof filterQueue = change => {
    filterQueue(change);
    // Closes the open listing, which may not be among the new results.
    setParams({ id: undefined });
  };

  return (
    <Column gap="xs">
      <TextField
        label={t('moderation.findShop')}
        hideLabel
        placeholder={t('moderation.findShop')}
        icon={mdiMagnify}
        value={q}
        maxLength={LIMITS.queryMax}
        onChangeText={typed => narrow({ q: typed || undefined })}
      />
      <ChipRow>
        <ChoiceChip
          title={t('moderation.filter.flag')}
          options={[all, ...FLAG_FILTERS.map(value => ({ value, label: t(`flags.filter.${value}`) }))]}
          value={flag}
          onChoose={chosen => narrow({ flag: chosen })}
        />
        <ChoiceChip
          title={t('moderation.fact.category')}
          options={[all, ...categoryOptions(language)]}
          value={category}
          onChoose={chosen => narrow({ category: chosen })}
        />
      </ChipRow>
      <Button label={t('moderation.batch.open')} icon={mdiViewGridOutline} variant="tonal" compact onPress={onShowGrid} />
    </Column>
  );
}
