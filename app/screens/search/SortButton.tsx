import { mdiSwapVertical } from '@mdi/js';
import { useState } from 'react';
import { MyCitySheet } from '../../components/forms/MyCitySheet';
import { OptionSheet } from '../../components/forms/OptionSheet';
import { Button } from '../../components/ui/Button';
import { SORT_IDS, type Sort } from '../../domain/search/searchFilters';
import type { Results } from '../../hooks/search/useResults';
import { useWords } from '../../hooks/useWords';

export function SortButton({ results: { sort, filters, myCity, change } }: { results: Results }) {
  const { t } = useWords();
  const [open, setOpen] = useState<'sort' | 'city'>();
  const close = () => setOpen(undefined);
  const order = t(`search.sort.${sort}`);
  const options = SORT_IDS.filter(id => id !== 'relevance' || filters.q).map(value => ({ value, label: t(`search.sort.${value}`) }));
  const choose = (chosen: Sort) => (chosen === 'nearest' && !myCity ? setOpen('city') : change({ sort: chosen, near: myCity }));

  return (
    <>
      <Button
        compact
        variant="plain"
        icon={mdiSwapVertical}
        label={order}
        aria-label={t('search.sort.by', { order })}
        onPress={() => setOpen('sort')}
      />
      {open === 'sort' && <OptionSheet title={t('search.sort.title')} options={options} value={sort} onChoose={choose} onClose={close} />}
      {open === 'city' && <MyCitySheet onClose={close} onChosen={near => change({ sort: 'nearest', near })} />}
    </>
  );
}
