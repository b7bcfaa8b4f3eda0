import { placeText } from '@marketplace/contract/cities';
import { LIMITS } from '@marketplace/contract/limits';
import type { FilterGroup } from '@marketplace/contract/search/filterGroups';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { ChoiceRow } from '../../components/forms/ChoiceRow';
import { MyCitySheet } from '../../components/forms/MyCitySheet';
import { TextField } from '../../components/forms/TextField';
import { AppText } from '../../components/ui/AppText';
import { Column } from '../../components/ui/Layout';
import type { Results } from '../../hooks/search/useResults';
import { useInstantChoice } from '../../hooks/useInstantChoice';
import { useWords } from '../../hooks/useWords';
import { OptionChips } from './OptionChips';
import { PriceFilter } from './PriceFilter';

interface Props {
  results: Results;
  /** The name of the one filter to show. */
  only?: string;
}

/** Every change applies at once, so the counts always say what the next tap gives. */
export function FilterForm({ results, only }: Props) {
  const { t } = useWords();
  const price = (
    <Section label={t('search.filters.price')} bare={only === 'price'}>
      <PriceFilter results={results} />
    </Section>
  );
  const section = (group: FilterGroup) => (
    <Section key={group.name} label={group.label} bare={Boolean(only)}>
      <OptionChips group={group} results={results} whole={Boolean(only)} />
      {group.name === 'brand' && results.total === undefined && <OtherBrand results={results} />}
    </Section>
  );

  if (only) return only === 'price' ? price : results.groups.filter(group => group.name === only).map(section);
  return (
    <>
      <Switches results={results} />
      {results.groups.filter(group => group.leading).map(section)}
      {price}
      {results.groups.filter(group => !group.leading).map(section)}
    </>
  );
}

function Section({ label, bare, children }: { label: string; bare: boolean; children: ReactNode }) {
  return (
    <Column gap="xs" role="group" aria-label={label}>
      {!bare && <AppText variant="strong">{label}</AppText>}
      {children}
    </Column>
  );
}

/** Without counts, only the leading brands can be listed. */
function OtherBrand({ results }: { results: Results }) {
  const { t } = useWords();
  const [brand, setBrand] = useState('');

  function apply() {
    if (brand.trim()) results.change({ brand });
    setBrand('');
  }

  const label = t('search.filters.otherBrand');
  return (
    <TextField
      label={label}
      hideLabel
      placeholder={label}
      maxLength={LIMITS.brandMax}
      value={brand}
      onChangeText={setBrand}
      onBlur={apply}
    />
  );
}

function FilterSwitch({ checked, onChange, ...words }: Pick<ComponentProps<typeof ChoiceRow>, 'label' | 'hint' | 'checked' | 'onChange'>) {
  const [isOn, choose] = useInstantChoice(checked, onChange);
  return <ChoiceRow flush kind="switch" {...words} checked={isOn} onChange={choose} />;
}

function Switches({ results: { filters, myCity, change } }: { results: Results }) {
  const { t } = useWords();
  const [isAskingCity, setAskingCity] = useState(false);
  return (
    <View>
      <FilterSwitch
        label={t('search.filters.myCity')}
        hint={myCity && placeText(myCity)}
        checked={myCity !== undefined && filters.city === myCity}
        onChange={isOn => (myCity ? change({ city: isOn ? myCity : undefined }) : setAskingCity(true))}
      />
      <FilterSwitch
        label={t('search.filters.discounted')}
        checked={Boolean(filters.discounted)}
        onChange={isOn => change({ discounted: isOn ? 'true' : undefined })}
      />
      {isAskingCity && <MyCitySheet onClose={() => setAskingCity(false)} onChosen={city => change({ city })} />}
    </View>
  );
}
