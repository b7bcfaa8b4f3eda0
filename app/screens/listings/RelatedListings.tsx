import type { Listing } from '@marketplace/contract/api/listings';
import { Platform, View } from 'react-native';
import { CardStrip } from '../../components/listing/CardStrip';
import { SectionHeading } from '../../components/listing/SectionHeading';
import { AboutLinks } from '../../components/ui/AboutLinks';
import { Button } from '../../components/ui/Button';
import { useRelatedCards } from '../../hooks/listings/useListingScreen';
import { useGo } from '../../hooks/useGo';
import { useWords } from '../../hooks/useWords';

/** The end of a listing's page: other goods, and on the website its footer. */
export function RelatedListings({ listing: { id, shopId } }: { listing: Listing }) {
  const { t } = useWords();
  const go = useGo();
  const { fromShop, similar } = useRelatedCards(id, shopId);
  return (
    <>
      {fromShop.length > 0 && (
        <View role="region" aria-label={t('listings.moreFromShop')}>
          <SectionHeading title={t('listings.moreFromShop')}>
            <Button compact variant="plain" label={t('common.seeAll')} onPress={() => go.to('Shop', { id: shopId })} />
          </SectionHeading>
          <CardStrip cards={fromShop} />
        </View>
      )}
      {similar.length > 0 && (
        <View role="region" aria-label={t('listings.similar')}>
          <SectionHeading title={t('listings.similar')} />
          <CardStrip cards={similar} />
        </View>
      )}
      {Platform.OS === 'web' && <AboutLinks />}
    </>
  );
}
