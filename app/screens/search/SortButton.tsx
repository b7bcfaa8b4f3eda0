import { mdiSwapVertical } from '@mdi/js';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { MyCitySheet } from '../../components/MyCitySheet';
import { OptionSheet } from '../../components/OptionSheet';
import type { Results } from '../../hooks/browse/useResults';
import { useWords } from '../../hooks/useWords';
import { SORT_IDS, type Sort } from '../../utils/searchFilters';

export function SortButton({ results: { sort, filters, myCity, change } }: { results: Results }) {
  const { t } = useWords();
  const [open, setOpen] = useState<'sort' | 'city'>();
  const close = () => setOpen(undefined);
  const order = t(`browse.sort.${sort}`);
  const options = SORT_IDS.filter(id => id !== 'relevance' || filters.q).map(value => ({ value, label: t(`browse.sort.${value}`) }));
  const choose = (chosen: Sort) => (chosen === 'nearest' && !myCity ? setOpen('city') : change({ sort: chosen, near: myCity }));

  return (
    <>
      <Button
        compact
        variant="plain"
        icon={mdiSwapVertical}
        label={order}
        aria-label={t('browse.sort.by', { order })}
        onPress={() => setOpen('sort')}
      />
      {open === 'sort' && <OptionSheet title={t('browse.sort.title')} options={options} value={sort} onChoose={choose} onClose={close} />}
      {open === 'city' && <MyCitySheet onClose={close} onChosen={near => change({ sort: 'nearest', near })} />}
    </>
  );
}
