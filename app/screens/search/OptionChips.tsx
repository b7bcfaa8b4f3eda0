import { COLOUR_IDS } from '@marketplace/contract/catalogue/colours';
import { CATEGORY_ICONS } from '@marketplace/contract/catalogue/icons';
import { CATEGORY_IDS } from '@marketplace/contract/catalogue/table';
import type { FilterGroup } from '@marketplace/contract/search/filterGroups';
import { oneOf, toggled } from '@marketplace/contract/search/searchFilters';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ColourSwatch } from '../../components/listing/ColourSwatch';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Chip, ChipRow } from '../../components/ui/Chip';
import type { Results } from '../../hooks/search/useResults';
import { useInstantChoice } from '../../hooks/useInstantChoice';
import { useLatest } from '../../hooks/useLatest';
import { useWords } from '../../hooks/useWords';

const SHOWN_AT_FIRST = 8;

interface Props {
  group: FilterGroup;
  results: Results;
  /** One line from edge to edge that starts with the filter's name, in place of wrapping. */
  scrolls?: boolean;
  /** Holds nothing back behind "more". */
  whole?: boolean;
}

type ChipProps = FilterGroup['options'][number] & { name: string; onTap: (value: string) => void; onToggle: (value: string) => void };

// Memoised, so that a tap re-renders one chip and not all of them.
const OptionChip = memo(function OptionChip({ name, value, selected, onTap, onToggle, ...option }: ChipProps) {
  const [isOn, choose] = useInstantChoice(selected, () => onToggle(value));
  const colour = name === 'colour' ? oneOf(COLOUR_IDS, value) : undefined;
  const category = name === 'category' ? oneOf(CATEGORY_IDS, value) : undefined;
  return (
    <Chip
      {...option}
      icon={category && CATEGORY_ICONS[category]}
      leading={colour && <ColourSwatch colour={colour} />}
      selected={isOn}
      onPress={() => {
        onTap(value);
        choose(!isOn);
      }}
    />
  );
});

export function OptionChips({ group: { name, label, options }, results, scrolls, whole }: Props) {
  const { t } = useWords();
  const [isUnfolded, setUnfolded] = useState(false);
  const showsAll = whole || isUnfolded || options.length <= SHOWN_AT_FIRST + 1;
  const shown = options.filter((option, index) => showsAll || index < SHOWN_AT_FIRST || option.selected);
  const prefetch = useLatest((value: string) => results.prefetch(toggled(results.filters, name, value)));
  const toggle = useLatest((value: string) => results.change(toggled(results.filters, name, value)));

  return (
    <ChipRow scrolls={scrolls} inset={scrolls}>
      {scrolls && (
        <AppText aria-hidden variant="small" colour="muted" style={styles.name}>
          {label}
        </AppText>
      )}
      {shown.map(option => (
        <OptionChip key={option.value} name={name} {...option} onTap={prefetch} onToggle={toggle} />
      ))}
      {shown.length < options.length && (
        <Button
          compact
          variant="plain"
          label={t('search.filters.more', { count: options.length - shown.length })}
          onPress={() => setUnfolded(true)}
        />
      )}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ name: { minWidth: 50 } });
