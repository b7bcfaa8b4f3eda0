import type { ListingContent } from '@marketplace/contract/api/listingFields';
import type { Flag } from '@marketplace/contract/api/screening';
import { priceNow } from '@marketplace/contract/listings/pricing';
import { farFromUsual, usualPriceIn } from '@marketplace/contract/listings/usualPrice';
import { numberHashes } from '../accounts/numberHashes';
import type { Context } from '../core/context';
import type { ListingView } from '../listings/listingViews';
import { priceGuideFor } from '../prices/priceGuide';
import { linksIn, numbersIn } from './contacts';
import { allTerms } from './terms';
import { wordingReader } from './wording/wording';

/** Clearance sales reach two thirds off. */
const UNLIKELY_DISCOUNT_PERCENT = 70;
const MOST_CONTACTS = 10;

/** All the words that buyers would read besides the title: a number can be typed as a brand, too. */
const detailsOf = ({ description, brand, attributes }: ListingContent): string =>
  [description, brand, ...Object.values(attributes)].filter(value => typeof value === 'string').join('\n');

export async function wordingFlags(ctx: Context, content: ListingContent): Promise<Flag[]> {
  const read = wordingReader(await allTerms(ctx));
  return read({ title: content.title, description: detailsOf(content) }).map(match => ({ kind: 'wording', ...match }));
}

export async function priceFlags({ db }: Context, { listing, revision: { content } }: ListingView): Promise<Flag[]> {
  if (!content.priceMinor) return [];
  const { priceMinor, discount } = priceNow({ ...content, priceMinor: content.priceMinor });
  const usual = usualPriceIn(await priceGuideFor(db, content, listing.id));
  const discountPercent = discount && discount.percent >= UNLIKELY_DISCOUNT_PERCENT ? discount.percent : undefined;
  const reason = (usual && farFromUsual(priceMinor, usual)) ?? (discountPercent && 'discount');
  return reason ? [{ kind: 'price', reason, usual, discountPercent }] : [];
}

/** A number's `hashes` are for flags.ts, which looks for them among the suspended ones. */
export function contactFlags(ctx: Context, { shop, revision: { content } }: ListingView): (Flag & { hashes?: string[] })[] {
  const text = `${content.title}\n${detailsOf(content)}`;
  const shown = [shop.callPhone, shop.whatsappPhone];
  const numbers = numbersIn(text).map(phone => ({ phone, isShown: shown.includes(phone), hashes: numberHashes(ctx, phone) }));
  const links = linksIn(text).map(link => ({ link }));
  return [...numbers, ...links].slice(0, MOST_CONTACTS).map(contact => ({ kind: 'number_in_text', ...contact }));
}
