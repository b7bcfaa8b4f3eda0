import type { ListingCard } from '@marketplace/contract/api/listings';
import { memo } from 'react';
import { View } from 'react-native';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { useListingPreview } from '../../hooks/listings/useListingPreview';
import { useShownPrice } from '../../hooks/listings/useShownPrice';
import { ListingHeadline } from './ListingHeadline';
import { ListingLayout } from './ListingLayout';
import { PhotoStage } from './PhotoStage';

/** A tapped card's photo, price and title, where its listing's screen is about to draw them. A tap redraws those and not the frame. */
export const ListingPreview = memo(function ListingPreview() {
  return (
    <ScreenFrame width="wide" flush bar={<View />}>
      <ListingLayout photos={<PreviewPhoto />} offer={<PreviewOffer />} />
    </ScreenFrame>
  );
});

function PreviewPhoto() {
  return <PhotoStage cover={useListingPreview().card?.photo} coverSize="thumb" />;
}

function PreviewOffer() {
  const { card } = useListingPreview();
  return card && <CardHeadline card={card} />;
}

function CardHeadline({ card }: { card: ListingCard }) {
  return <ListingHeadline listing={card} price={useShownPrice(card)} isSold={card.sold} />;
}
