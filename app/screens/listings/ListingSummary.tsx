import type { Listing, ListingCard } from '@marketplace/contract/api/listings';
import { CONDITIONS } from '@marketplace/contract/catalogue/conditions';
import { placeText } from '@marketplace/contract/cities';
import { priceText } from '@marketplace/contract/money';
import { mdiClockOutline, mdiMapMarkerOutline, mdiPackageVariantClosed, mdiTimerSand, mdiTruckOutline } from '@mdi/js';
import { RatingMark } from '../../components/listing/RatingMark';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { Column, Row } from '../../components/ui/Layout';
import { StatusPill } from '../../components/ui/StatusPill';
import { useShownPrice } from '../../hooks/listings/useShownPrice';
import { useWords } from '../../hooks/useWords';
import type { Tint } from '../../utils/theme';
import { ageText, dateText } from '../../utils/time';
import { ListingHeadline } from './ListingHeadline';

function Fact({ icon, text, colour = 'muted' }: { icon: string; text: string; colour?: Tint }) {
  return (
    <Row align="flex-start">
      <Icon path={icon} size={20} colour={colour} />
      <AppText variant="small" colour={colour === 'muted' ? 'text' : colour} grow>
        {text}
      </AppText>
    </Row>
  );
}

/** Price, title and place, which a card already holds. Details that load later are placed after them, so that nothing moves. */
export function ListingSummary({ item }: { item: Listing | ListingCard }) {
  const { t, language } = useWords();
  const listing = 'state' in item ? item : undefined;
  const isSold = 'state' in item ? item.state === 'sold' : item.sold;
  const price = useShownPrice({ ...item, priceMinor: item.priceMinor ?? 0 });
  const discount = isSold ? undefined : price.discount;

  return (
    <Column gap="sm">
      <ListingHeadline item={item} price={price} isSold={isSold} />
      {(item.condition || discount?.endsAt || listing?.negotiable || Boolean(listing?.ratingCount)) && (
        <Row gap="xs" wrap>
          {item.condition && (
            <StatusPill tone={item.condition === 'used' ? 'neutral' : 'success'} label={CONDITIONS[item.condition][language]} />
          )}
          {discount?.endsAt && (
            <StatusPill
              tone="deal"
              icon={mdiTimerSand}
              label={discount.timeLeft ?? t('listings.endsOn', { date: dateText(discount.endsAt) })}
            />
          )}
          {listing?.negotiable && <StatusPill tone="info" label={t('listings.negotiable')} />}
          {listing && <RatingMark of={listing} />}
        </Row>
      )}
      {item.city && <Fact icon={mdiMapMarkerOutline} text={placeText(item.city, item.commune)} />}
      {listing && <Terms listing={listing} />}
    </Column>
  );
}

function Terms({ listing: { state, stock, deliveryMode, deliveryFeeMinor, currency, publishedAt } }: { listing: Listing }) {
  const { t, language } = useWords();
  return (
    <>
      {deliveryMode === 'free' ? (
        <Fact icon={mdiTruckOutline} colour="success" text={t('listings.freeDelivery')} />
      ) : (
        <Fact icon={mdiTruckOutline} text={t('listings.paidDelivery', { fee: priceText(deliveryFeeMinor, currency, language) })} />
      )}
      {state === 'live' && stock > 1 && <Fact icon={mdiPackageVariantClosed} text={t('listings.inStock', { count: stock })} />}
      {publishedAt && <Fact icon={mdiClockOutline} text={t('listings.posted', { age: ageText(publishedAt) })} />}
    </>
  );
}
