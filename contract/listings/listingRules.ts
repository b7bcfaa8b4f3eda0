import type { ListingContent } from '../api/listingFields';
import { findChoice, readAttributes } from '../catalogue/attributes';
import { brandName } from '../catalogue/brands';
import { CATALOGUE } from '../catalogue/table';
import { findCommune } from '../cities';
import type { FieldProblems } from '../errors';
import { inEachLanguage, type Language } from '../language';
import { LIMITS } from '../limits';
import { amountProblem } from '../money';
import { characterCount, shorten } from '../text';
import { translatorFor } from '../translator';

export const BLANK_LISTING: ListingContent = {
  title: '',
  description: '',
  category: null,
  kind: null,
  attributes: {},
  condition: null,
  brand: null,
  colour: null,
  colourGroup: null,
  priceMinor: null,
  currency: 'CDF',
  oldPriceMinor: null,
  discountEndsAt: null,
  negotiable: false,
  city: null,
  commune: null,
  deliveryMode: 'unstated',
  deliveryFeeMinor: 0,
  photos: [],
};

/** All in the listing's one currency. */
export const AMOUNT_FIELDS = ['priceMinor', 'oldPriceMinor', 'deliveryFeeMinor'] as const;

type ContentWithoutPhotos = Omit<ListingContent, 'photos'>;

/**
 * Brings a draft to its stored form. Values that don't fit its category, city or currency are named in `problems`;
 * a kind, attribute or commune among them is left out of `content`.
 */
export function settleListing<Content extends ContentWithoutPhotos>(draft: Content): { content: Content; problems: FieldProblems } {
  const { attributes, problems } = readAttributes(draft.category, draft.attributes);
  const kind = (draft.kind && draft.category && findChoice(CATALOGUE[draft.category].kinds, draft.kind)?.id) || null;
  if (draft.kind && !kind) problems.kind = 'not_in_category';
  const commune = (draft.commune && draft.city && findCommune(draft.city, draft.commune)?.id) || null;
  if (draft.commune && !commune) problems.commune = 'not_in_city';

  const content = {
    ...draft,
    attributes,
    kind,
    commune,
    brand: draft.brand ? brandName(draft.brand) : null,
    oldPriceMinor: draft.oldPriceMinor || null,
    discountEndsAt: draft.discountEndsAt && new Date(draft.discountEndsAt).toISOString(),
    deliveryFeeMinor: draft.deliveryMode === 'paid' ? draft.deliveryFeeMinor : 0,
  };
  for (const field of AMOUNT_FIELDS) {
    const amount = content[field];
    const problem = amount && amountProblem(amount, content.currency);
    if (problem) problems[field] = problem;
  }
  return { content, problems };
}

/** What still keeps a draft from being submitted. The correction of a listing that `staysSold` needs no stock. */
export function submitProblems(draft: ContentWithoutPhotos & { photos: unknown[]; stock: number }, staysSold = false): FieldProblems {
  const problems: FieldProblems = {};
  if (draft.photos.length === 0) problems.photos = 'required';
  if (characterCount(draft.title) < LIMITS.titleMin) problems.title = draft.title ? 'too_short' : 'required';
  if (!draft.category) problems.category = 'required';
  if (!draft.priceMinor) problems.priceMinor = draft.priceMinor === 0 ? 'amount_zero' : 'required';
  if (draft.stock < 1 && !staysSold) problems.stock = 'too_small';
  if (!draft.city) problems.city = 'required';
  return problems;
}

const COPY_PREFIX = inEachLanguage(language => translatorFor(language)('selling.copyOf'));
const COPY_PREFIXES = new RegExp(`^(?:(?:${Object.values(COPY_PREFIX).join('|')})(?: |$))+`);

export const copyTitle = (title: string, language: Language): string =>
  shorten(`${COPY_PREFIX[language]} ${title}`.trim(), LIMITS.titleMax);

/** The words that duplicating put before a title, once for each copy, or '' if there are none. */
export const copyPrefixOf = (title: string): string => COPY_PREFIXES.exec(title)?.[0].trim() ?? '';
