import type { Listing } from '@marketplace/contract/api/listings';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { SectionHeading } from '../../components/listing/SectionHeading';
import { TileStrip } from '../../components/listing/TileStrip';
import { useRelatedCards } from '../../hooks/browse/useItemScreen';
import { useGo } from '../../hooks/useGo';
import { useWords } from '../../hooks/useWords';

export function RelatedItems({ listing: { id, shopId } }: { listing: Listing }) {
  const { t } = useWords();
  const go = useGo();
  const { fromShop, similar } = useRelatedCards(id, shopId);
  return (
    <>
      {fromShop.length > 0 && (
        <View role="region" aria-label={t('browse.item.moreFromShop')}>
          <SectionHeading title={t('browse.item.moreFromShop')}>
            <Button compact variant="plain" label={t('common.seeAll')} onPress={() => go.to('Shop', { id: shopId })} />
          </SectionHeading>
          <TileStrip cards={fromShop} />
        </View>
      )}
      {similar.length > 0 && (
        <View role="region" aria-label={t('browse.item.similar')}>
          <SectionHeading title={t('browse.item.similar')} />
          <TileStrip cards={similar} />
        </View>
      )}
    </>
  );
}
