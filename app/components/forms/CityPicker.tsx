import { CITIES } from '@marketplace/contract/cities';
import { mdiMapMarkerOutline } from '@mdi/js';
import { useWords } from '../../hooks/useWords';
import type { Option } from './OptionSheet';
import { SelectField, type SelectFieldProps } from './SelectField';

export const CITY_OPTIONS: Option<string>[] = CITIES.map(({ id, name, province, aliases }) => ({
  value: id,
  label: name,
  hint: province === name ? undefined : province,
  aliases,
}));

type Props = Omit<SelectFieldProps<string>, 'options' | 'label'> & { label?: string };

export function CityPicker(props: Props) {
  const { t } = useWords();
  return <SelectField label={t('common.city')} icon={mdiMapMarkerOutline} options={CITY_OPTIONS} {...props} />;
}
