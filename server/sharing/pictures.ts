import { buffer } from 'node:stream/consumers';
import type { Listing } from '@marketplace/contract/api/listings';
import { attributeRows, leadingAttributesText } from '@marketplace/contract/catalogue/wording';
import { placeText } from '@marketplace/contract/cities';
import { PRODUCT_NAME, type Language } from '@marketplace/contract/language';
import { discountBadge, priceNow } from '@marketplace/contract/listings/pricing';
import { withSizesLeft } from '@marketplace/contract/listings/stock';
import { francsText, priceText } from '@marketplace/contract/money';
import { ownShopPath } from '@marketplace/contract/references';
import { shopPlaceText } from '@marketplace/contract/shops/shopFacts';
import { translatorFor } from '@marketplace/contract/translator';
import type { Context } from '../core/context';
import { found } from '../core/errors';
import { readSetting } from '../db/storedSettings';
import { listingSeenBy } from '../listings/listingViews';
import { drawLogo } from '../media/logo';
import { photoFile } from '../media/photoFiles';
import { shopSeenBy } from '../shops/queries';
import { drawPoster, LOGO_SIZE } from './poster';
import { drawStatusPicture, type StatusText } from './statusPicture';

export interface Audience {
  language: Language;
  origin: string;
}

/** `content` is all that the picture shows, so two pictures with the same content are the same. */
export interface Picture {
  content: unknown;
  draw: () => Promise<Buffer>;
}

const withoutScheme = (link: string) => link.replace(/^https?:\/\//, '');

export function statusText(listing: Listing, { language, origin }: Audience, cdfPerUsd: number | undefined): StatusText {
  const t = translatorFor(language);
  const { currency, shop } = listing;
  const attributes = withSizesLeft(listing.attributes, listing.sizeStock);
  const category = found(listing.category ?? undefined);
  const { priceMinor, discount } = priceNow({ ...listing, priceMinor: found(listing.priceMinor ?? undefined) });
  const sizes = attributeRows(category, attributes, language).find(({ attribute }) => attribute.name === 'sizes');
  return {
    price: priceText(priceMinor, currency, language),
    discount: discount
      ? { oldPrice: priceText(discount.oldPriceMinor, currency, language), badge: discountBadge(discount.percent) }
      : undefined,
    inFrancs: francsText(priceMinor, currency, cdfPerUsd, language),
    title: listing.title,
    details: sizes
      ? t('pictures.labelled', { label: sizes.label, text: sizes.text })
      : leadingAttributesText(category, attributes, language),
    shop: `${shop.name} · ${placeText(listing.city ?? shop.city)}`,
    reference: t('pictures.reference', { ref: listing.ref }),
    address: withoutScheme(origin + ownShopPath(shop)),
  };
}

/** Drawn as a guest sees the listing, whoever asks: the picture is made to be passed on. */
export async function statusPictureOf(ctx: Context, ref: string, audience: Audience): Promise<Picture> {
  const [listing, cdfPerUsd] = await Promise.all([listingSeenBy(ctx, null, ref), readSetting(ctx.db, 'cdfPerUsd')]);
  const { key } = found(listing.state === 'live' ? listing.photos[0] : undefined);
  const text = statusText(listing, audience, cdfPerUsd);
  return {
    content: [text, key],
    draw: async () => drawStatusPicture(text, await buffer(found(await ctx.photoStore.read(photoFile(key, 'medium'))).body)),
  };
}

export async function posterOf(ctx: Context, shopId: string, { language, origin }: Audience): Promise<Picture> {
  const t = translatorFor(language);
  const shop = await shopSeenBy(ctx, null, shopId);
  const link = origin + ownShopPath(shop);
  const text = {
    shop: shop.name,
    place: shopPlaceText(shop),
    invitation: t('pictures.scan'),
    link,
    orType: t('pictures.orType'),
    address: withoutScheme(link),
    brand: PRODUCT_NAME,
  };
  return { content: text, draw: async () => drawPoster(text, await drawLogo(ctx, LOGO_SIZE)) };
}
