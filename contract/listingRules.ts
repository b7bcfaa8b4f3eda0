import type { ListingContent } from './api/listingFields';
import { findChoice, readAttributes } from './catalogue/attributes';
import { brandName } from './catalogue/brands';
import { CATALOGUE } from './catalogue/table';
import { findCommune } from './cities';
import type { FieldProblems } from './errors';
import { LIMITS } from './limits';
import { amountProblem } from './money';
import { characterCount, shorten } from './text';

export const BLANK_LISTING: ListingContent = {
  title: '',
  description: '',
  category: null,
  kind: null,
  attributes: {},
  condition: null,
  brand: null,
  colour: null,
  priceMinor: null,
  currency: 'CDF',
  oldPriceMinor: null,
  discountEndsAt: null,
  negotiable: false,
  city: null,
  commune: null,
  deliveryMode: 'free',
  deliveryFeeMinor: 0,
  photos: [],
};

type Wording = Omit<ListingContent, 'photos'>;

/**
 * Brings a draft to its stored form. Values that don't fit its category, city or currency are named in `problems`;
 * a kind, attribute or commune among them is left out of `content`.
 */
export function settleListing<Content extends Wording>(draft: Content): { content: Content; problems: FieldProblems } {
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
  for (const field of ['priceMinor', 'oldPriceMinor', 'deliveryFeeMinor'] as const) {
    const amount = content[field];
    const problem = amount && amountProblem(amount, content.currency);
    if (problem) problems[field] = problem;
  }
  return { content, problems };
}

/** What still keeps a draft from being submitted. */
export function submitProblems(draft: Wording & { photos: unknown[]; stock: number }): FieldProblems {
  const problems: FieldProblems = {};
  if (draft.photos.length === 0) problems.photos = 'required';
  if (characterCount(draft.title) < LIMITS.titleMin) problems.title = draft.title ? 'too_short' : 'required';
  if (!draft.category) problems.category = 'required';
  if (!draft.priceMinor) problems.priceMinor = draft.priceMinor === 0 ? 'amount_zero' : 'required';
  if (draft.stock < 1) problems.stock = 'too_small';
  if (!draft.city) problems.city = 'required';
  return problems;
}

export const copyTitle = (title: string, prefix: string): string => shorten(`${prefix} ${title}`.trim(), LIMITS.titleMax);
