import type { Listing, ListingCard } from '@marketplace/contract/api/listings';
import { CONDITIONS } from '@marketplace/contract/catalogue/conditions';
import { placeText } from '@marketplace/contract/cities';
import { deliveryText } from '@marketplace/contract/listings/delivery';
import { farFromUsual } from '@marketplace/contract/listings/usualPrice';
import {
  mdiAlertCircleOutline,
  mdiCheck,
  mdiClockOutline,
  mdiMapMarkerOutline,
  mdiPackageVariantClosed,
  mdiTimerSand,
  mdiTruckOutline,
} from '@mdi/js';
import { RatingMark } from '../../components/listing/RatingMark';
import { AppText } from '../../components/ui/AppText';
import { Callout } from '../../components/ui/Callout';
import { Icon } from '../../components/ui/Icon';
import { Column, Row } from '../../components/ui/Layout';
import { StatusPill } from '../../components/ui/StatusPill';
import { useShownPrice } from '../../hooks/listings/useShownPrice';
import { useUsualPrice } from '../../hooks/prices/useUsualPrice';
import { useExchangeRate } from '../../hooks/search/useExchangeRate';
import { useWords } from '../../hooks/useWords';
import type { Tint } from '../../utils/theme';
import { ageText, dateText } from '../../utils/time';
import { UsualPriceRow } from '../prices/UsualPriceRow';
import { ListingHeadline } from './ListingHeadline';
import { SellerLine } from './SellerLine';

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
export function ListingSummary({ listing }: { listing: Listing | ListingCard }) {
  const { t, language } = useWords();
  const loaded = 'state' in listing ? listing : undefined;
  const isSold = 'state' in listing ? listing.state === 'sold' : listing.sold;
  const price = useShownPrice({ ...listing, priceMinor: listing.priceMinor ?? 0 });
  const discount = isSold ? undefined : price.discount;
  const usual = useUsualPrice(listing.id, !isSold && listing.priceMinor !== null);
  const isSuspect = usual && farFromUsual(price.minor, usual) === 'below';

  return (
    <Column gap="sm">
      <ListingHeadline listing={listing} price={price} isSold={isSold} />
      {(isSuspect || listing.condition || discount?.endsAt || loaded?.negotiable || Boolean(loaded?.ratingCount)) && (
        <Row gap="xs" wrap>
          {listing.condition && (
            <StatusPill tone={listing.condition === 'used' ? 'neutral' : 'success'} label={CONDITIONS[listing.condition][language]} />
          )}
          {discount?.endsAt && (
            <StatusPill
              tone="deal"
              icon={mdiTimerSand}
              label={discount.timeLeft ?? t('listings.endsOn', { date: dateText(discount.endsAt) })}
            />
          )}
          {loaded?.negotiable && <StatusPill tone="info" label={t('listings.negotiable')} />}
          {isSuspect && <StatusPill tone="warning" icon={mdiAlertCircleOutline} label={t('prices.unusuallyLow')} />}
          {loaded && <RatingMark of={loaded} />}
        </Row>
      )}
      {listing.city && <Fact icon={mdiMapMarkerOutline} text={placeText(listing.city, listing.commune)} />}
      {loaded && (
        <>
          <SellerLine shop={loaded.shop} />
          {isSuspect && <Callout tone="warning" text={t('prices.caution')} />}
          <Terms listing={loaded} />
          {usual && <UsualPriceRow listingId={listing.id} usual={usual} />}
        </>
      )}
    </Column>
  );
}

function Terms({ listing: { state, stock, deliveryMode, deliveryFeeMinor, currency, publishedAt, confirmedAt } }: { listing: Listing }) {
  const { t, language } = useWords();
  const { cdfPerUsd } = useExchangeRate();
  return (
    <>
      <Fact
        icon={mdiTruckOutline}
        colour={deliveryMode === 'free' ? 'success' : 'muted'}
        text={deliveryText({ deliveryMode, deliveryFeeMinor, currency }, language, cdfPerUsd)}
      />
      {state === 'live' && stock > 1 && <Fact icon={mdiPackageVariantClosed} text={t('listings.inStock', { count: stock })} />}
      {publishedAt && <Fact icon={mdiClockOutline} text={t('listings.posted', { age: ageText(publishedAt) })} />}
      {state === 'live' && confirmedAt && <Fact icon={mdiCheck} text={t('listings.confirmed', { age: ageText(confirmedAt) })} />}
    </>
  );
}
