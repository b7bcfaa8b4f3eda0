import type { ListingCard } from '@marketplace/contract/api/listings';
import { CATEGORY_ICONS } from '@marketplace/contract/catalogue/icons';
import { CATALOGUE, CATEGORY_IDS } from '@marketplace/contract/catalogue/table';
import { placeText } from '@marketplace/contract/cities';
import { mdiFire, mdiMapMarkerOutline } from '@mdi/js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MyCitySheet } from '../../../components/forms/MyCitySheet';
import { CardStrip } from '../../../components/listing/CardStrip';
import { SectionHeading } from '../../../components/listing/SectionHeading';
import { Button } from '../../../components/ui/Button';
import { Chip, ChipRow } from '../../../components/ui/Chip';
import { Icon } from '../../../components/ui/Icon';
import { useMyCity } from '../../../hooks/search/useMyCity';
import { useGo } from '../../../hooks/useGo';
import { useWords } from '../../../hooks/useWords';
import { linkTo } from '../../../utils/linkTo';
import { SPACE } from '../../../utils/theme';

export function CategoryChips() {
  const { t, language } = useWords();
  const go = useGo();
  return (
    <View role="navigation" aria-label={t('search.categories')} style={styles.chips}>
      <ChipRow scrolls inset>
        {CATEGORY_IDS.map(category => (
          <Chip
            key={category}
            label={CATALOGUE[category].label[language]}
            leading={<Icon path={CATEGORY_ICONS[category]} size={20} colour="primary" />}
            {...linkTo(`/browse/${category}`, () => go.to('Category', { category }))}
          />
        ))}
      </ChipRow>
    </View>
  );
}

export function DealsStrip({ deals }: { deals: ListingCard[] }) {
  const { t } = useWords();
  const go = useGo();
  if (deals.length === 0) return null;
  return (
    <View role="region" aria-label={t('search.deals')}>
      <SectionHeading title={t('search.deals')} icon={{ path: mdiFire, colour: 'deal' }}>
        <Button
          compact
          variant="plain"
          label={t('common.seeAll')}
          aria-label={t('search.allDeals')}
          onPress={() => go.to('Search', { discounted: 'true' })}
        />
      </SectionHeading>
      <CardStrip cards={deals} />
    </View>
  );
}

export function FeedHeading() {
  const { t } = useWords();
  const { city } = useMyCity();
  const [isChoosing, setChoosing] = useState(false);
  const label = city ? placeText(city) : t('search.city.choose');
  return (
    <View style={styles.feedHeading}>
      <SectionHeading title={t('search.forYou')}>
        <Button
          compact
          variant="plain"
          icon={mdiMapMarkerOutline}
          label={label}
          aria-label={city ? t('search.city.current', { city: label }) : label}
          onPress={() => setChoosing(true)}
        />
      </SectionHeading>
      {isChoosing && <MyCitySheet onClose={() => setChoosing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { marginHorizontal: -SPACE.md, marginVertical: -SPACE.sm },
  feedHeading: { marginBottom: -SPACE.sm },
});
