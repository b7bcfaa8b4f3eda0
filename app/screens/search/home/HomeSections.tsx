import type { ListingCard } from '@marketplace/contract/api/listings';
import { placeText } from '@marketplace/contract/cities';
import { mdiFire, mdiMapMarkerOutline } from '@mdi/js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MyCitySheet } from '../../../components/forms/MyCitySheet';
import { CardStrip } from '../../../components/listing/CardStrip';
import { SectionHeading } from '../../../components/listing/SectionHeading';
import { Button } from '../../../components/ui/Button';
import { useMyCity } from '../../../hooks/search/useMyCity';
import { useGo } from '../../../hooks/useGo';
import { useWords } from '../../../hooks/useWords';
import { SPACE } from '../../../utils/theme';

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
  feedHeading: { marginBottom: -SPACE.sm },
});
