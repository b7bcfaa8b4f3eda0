import { LIMITS } from '@marketplace/contract/limits';
import { mdiMagnify } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { TextField } from '../../components/forms/TextField';
import { Chip, ChipRow } from '../../components/ui/Chip';
import type { GoodsFinder } from '../../hooks/shops/useShopScreen';
import { useWords } from '../../hooks/useWords';
import { SPACE } from '../../utils/theme';

/** Search and categories within one shop. */
export function ShopFinder({ finder: { hasSearch, typed, type, sections, filters, choose } }: { finder: GoodsFinder }) {
  const { t } = useWords();
  const label = t('shops.page.search');
  return (
    <>
      {hasSearch && (
        <TextField
          hideLabel
          label={label}
          placeholder={label}
          icon={mdiMagnify}
          enterKeyHint="search"
          maxLength={LIMITS.queryMax}
          value={typed}
          onChangeText={type}
        />
      )}
      {sections.length > 0 && (
        <View style={styles.edgeToEdge}>
          <ChipRow scrolls inset>
            <Chip label={t('shops.page.all')} selected={!filters.category} onPress={() => choose()} />
            {sections.map(section => (
              <Chip
                key={section.label}
                label={section.label}
                count={section.count}
                selected={section.filter.category === filters.category && section.filter.kind === filters.kind}
                onPress={() => choose(section)}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -SPACE.md } });
