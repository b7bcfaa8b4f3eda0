import type { Listing, ListingCard } from '@marketplace/contract/api/listings';
import { AppText } from '../../components/ui/AppText';
import { Column, Row } from '../../components/ui/Layout';
import { useShownPrice } from '../../hooks/listings/useShownPrice';
import { usePriceWithFrancs } from '../../hooks/usePriceWithFrancs';
import { useWidth } from '../../hooks/useWidth';
import { ContactBar } from '../contact/ContactBar';
import { useStageSize } from './PhotoStage';

/** Call and WhatsApp. A desktop keeps them under the offer, with a reminder of the item under the photos. */
export function ListingFooter({ listing, size }: { listing: Listing | ListingCard; size?: string }) {
  const { isDesktop } = useWidth();
  const stageWidth = { width: useStageSize().width };
  const { minor } = useShownPrice({ ...listing, priceMinor: listing.priceMinor ?? 0 });
  const price = usePriceWithFrancs()(minor, listing.currency);
  const bar = <ContactBar listing={listing} size={size} />;
  if (!isDesktop) return bar;
  return (
    <Row gap="lg">
      <AppText aria-hidden variant="strong" style={stageWidth}>{`${listing.title} · ${price}`}</AppText>
      <Column grow>{bar}</Column>
    </Row>
  );
}
