import { useMyCity } from '../../hooks/search/useMyCity';
import { useWords } from '../../hooks/useWords';
import { CITY_OPTIONS } from './CityPicker';
import { NearestCityRow } from './NearestCityRow';
import { OptionSheet } from './OptionSheet';

/** Chooses the city that browsing starts from. Mount it to open it. */
export function MyCitySheet({ onClose, onChosen }: { onClose: () => void; onChosen?: (city: string) => void }) {
  const { t } = useWords();
  const myCity = useMyCity();

  function choose(city: string) {
    myCity.choose(city);
    onClose();
    onChosen?.(city);
  }

  return (
    <OptionSheet
      title={t('search.city.choose')}
      options={CITY_OPTIONS}
      value={myCity.city}
      onChoose={choose}
      onClose={onClose}
      header={<NearestCityRow onFound={choose} />}
    />
  );
}
