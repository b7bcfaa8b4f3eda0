import type { Listing, ListingCard } from '@marketplace/contract/api/listings';
import { CONDITIONS } from '@marketplace/contract/catalogue/conditions';
import { placeText } from '@marketplace/contract/cities';
import { priceText } from '@marketplace/contract/money';
import { mdiClockOutline, mdiMapMarkerOutline, mdiPackageVariantClosed, mdiTimerSand, mdiTruckOutline } from '@mdi/js';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { RatingMark } from '../../components/listing/RatingMark';
import { StatusPill } from '../../components/StatusPill';
import { useShownPrice } from '../../hooks/browse/useShownPrice';
import { useWords } from '../../hooks/useWords';
import type { Tint } from '../../utils/theme';
import { ageText, dateText } from '../../utils/time';
import { ItemHeadline } from './ItemHeadline';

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

/** Price, title and place. A card has all of these, and what only the listing has comes after, so that they never move. */
export function ItemSummary({ item }: { item: Listing | ListingCard }) {
  const { t, language } = useWords();
  const listing = 'state' in item ? item : undefined;
  const isSold = 'state' in item ? item.state === 'sold' : item.sold;
  const price = useShownPrice({ ...item, priceMinor: item.priceMinor ?? 0 });
  const discount = isSold ? undefined : price.discount;

  return (
    <Column gap="sm">
      <ItemHeadline item={item} price={price} isSold={isSold} />
      {(item.condition || discount?.endsAt || listing?.negotiable || Boolean(listing?.ratingCount)) && (
        <Row gap="xs" wrap>
          {item.condition && (
            <StatusPill tone={item.condition === 'used' ? 'neutral' : 'success'} label={CONDITIONS[item.condition][language]} />
          )}
          {discount?.endsAt && (
            <StatusPill
              tone="deal"
              icon={mdiTimerSand}
              label={discount.timeLeft ?? t('browse.endsOn', { date: dateText(discount.endsAt) })}
            />
          )}
          {listing?.negotiable && <StatusPill tone="info" label={t('browse.item.negotiable')} />}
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
        <Fact icon={mdiTruckOutline} colour="success" text={t('browse.item.freeDelivery')} />
      ) : (
        <Fact icon={mdiTruckOutline} text={t('browse.item.paidDelivery', { fee: priceText(deliveryFeeMinor, currency, language) })} />
      )}
      {state === 'live' && stock > 1 && <Fact icon={mdiPackageVariantClosed} text={t('browse.item.inStock', { count: stock })} />}
      {publishedAt && <Fact icon={mdiClockOutline} text={t('browse.item.posted', { age: ageText(publishedAt) })} />}
    </>
  );
}
