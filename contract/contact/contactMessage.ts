import type { CategoryId } from '../catalogue/table';
import { sizeContext } from '../catalogue/wording';
import { PRODUCT_NAME, type Language } from '../language';
import { LIMITS } from '../limits';
import { priceNow, type Offer } from '../listings/pricing';
import { priceText, type Currency } from '../money';
import { listingPath, ownShopPath } from '../references';
import { shorten } from '../text';
import { translatorFor } from '../translator';

export const QUESTION_IDS = ['available', 'last_price', 'delivery'] as const;
export type QuestionId = (typeof QUESTION_IDS)[number];

export interface MessageListing extends Offer {
  id: string;
  title: string;
  currency: Currency;
  category?: CategoryId | null;
}

export interface MessageDetails {
  language: Language;
  /** The website's address, without a final slash. */
  origin: string;
  question?: QuestionId;
  /** What the buyer would pay, in the listing's currency. It takes the question's place. */
  offerMinor?: number;
  /** As the buyer reads it, not its id. */
  size?: string;
  /** The name of the buyer's city. */
  city?: string;
}

/** Half of a surrogate pair cannot be put in a link. */
const quoted = (text: string): string => shorten(text.replace(/\p{Cs}/gu, '\uFFFD'), LIMITS.titleMax);

function openingLine(currency: Currency, { language, question, offerMinor, city }: MessageDetails): string {
  const t = translatorFor(language);
  if (offerMinor) return t('contact.message.offer', { amount: priceText(offerMinor, currency, language) });
  return question === 'delivery' && city
    ? t('contact.message.deliveryTo', { city })
    : t(`contact.message.opening.${question ?? 'interest'}`);
}

/** What the seller receives. The link comes last and alone, so that WhatsApp previews it. */
export function listingMessage(listing: MessageListing, details: MessageDetails): string {
  const { language, origin, size } = details;
  const t = translatorFor(language);
  return [
    openingLine(listing.currency, details),
    quoted(listing.title),
    priceText(priceNow(listing).priceMinor, listing.currency, language),
    ...(size ? [t('contact.message.size', { size, context: sizeContext(listing.category) })] : []),
    t('contact.message.reference', { reference: listing.id }),
    origin + listingPath(listing.id),
  ].join('\n');
}

export function shopMessage(shop: { id: string; handle: string | null; name: string }, { language, origin }: MessageDetails): string {
  const opening = translatorFor(language)('contact.message.shop', { name: quoted(shop.name), product: PRODUCT_NAME });
  return `${opening}\n${origin}${ownShopPath(shop)}`;
}
