import { findCity } from '@marketplace/contract/cities';
import { SORT_IDS, type Sort } from '@marketplace/contract/search/searchFilters';
import { mdiMapMarkerOutline, mdiSwapVertical } from '@mdi/js';
import { useState } from 'react';
import { MyCitySheet } from '../../components/forms/MyCitySheet';
import { OptionSheet } from '../../components/forms/OptionSheet';
import { Button } from '../../components/ui/Button';
import type { Results } from '../../hooks/search/useResults';
import { useWords } from '../../hooks/useWords';

export function SortButton({ results: { sort, filters, near, myCommune, change } }: { results: Results }) {
  const { t } = useWords();
  const [open, setOpen] = useState<'sort' | 'city' | 'commune'>();
  const close = () => setOpen(undefined);
  const order = t(`search.sort.${sort}`);
  const options = SORT_IDS.filter(id => id !== 'relevance' || filters.q).map(value => ({ value, label: t(`search.sort.${value}`) }));
  const choose = (chosen: Sort) => (chosen === 'nearest' && !near ? setOpen('city') : change({ sort: chosen }));
  const communes = (findCity(near ?? '')?.communes ?? []).map(({ id, name }) => ({ value: id, label: name }));
  const commune = communes.find(({ value }) => value === myCommune.commune);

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
      {sort === 'nearest' && communes.length > 0 && (
        <Button
          compact
          variant="plain"
          icon={mdiMapMarkerOutline}
          label={commune ? t('search.sort.from', { place: commune.label }) : t('search.sort.myCommune')}
          onPress={() => setOpen('commune')}
        />
      )}
      {open === 'commune' && (
        <OptionSheet
          title={t('search.sort.myCommune')}
          options={communes}
          value={commune?.value}
          onChoose={myCommune.choose}
          onClose={close}
        />
      )}
      {open === 'sort' && <OptionSheet title={t('search.sort.title')} options={options} value={sort} onChoose={choose} onClose={close} />}
      {open === 'city' && <MyCitySheet onClose={close} onChosen={() => change({ sort: 'nearest' })} />}
    </>
  );
}
