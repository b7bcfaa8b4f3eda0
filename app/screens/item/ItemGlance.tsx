import type { ListingCard } from '@marketplace/contract/api/listings';
import { memo } from 'react';
import { View } from 'react-native';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useGlance } from '../../hooks/browse/useGlance';
import { useShownPrice } from '../../hooks/browse/useShownPrice';
import { ItemHeadline } from './ItemHeadline';
import { ItemLayout } from './ItemLayout';
import { PhotoStage } from './PhotoStage';

/** A tapped card's photo, price and title, where its listing's screen is about to draw them. A tap redraws those and not the frame. */
export const ItemGlance = memo(function ItemGlance() {
  return (
    <ScreenFrame width="wide" flush bar={<View />}>
      <ItemLayout photos={<GlancePhoto />} offer={<GlanceOffer />} />
    </ScreenFrame>
  );
});

function GlancePhoto() {
  return <PhotoStage cover={useGlance().card?.photo} coverSize="thumb" />;
}

function GlanceOffer() {
  const { card } = useGlance();
  return card && <CardHeadline card={card} />;
}

function CardHeadline({ card }: { card: ListingCard }) {
  return <ItemHeadline item={card} price={useShownPrice(card)} isSold={card.sold} />;
}
