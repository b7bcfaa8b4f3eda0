import { z } from 'zod';
import { LIMITS } from '../limits';
import { LISTING_STATES } from '../listings/listingStates';
import { WORDING_TOPICS } from '../moderation/wordingTopics';
import type { Endpoints } from './endpoint';
import { byId, line } from './fields';
import { usualPrice } from './prices';

const namedShop = z.object({ shopId: z.string(), shopName: z.string() });

/** A hint for the moderator, never a decision. */
export const flag = z.discriminatedUnion('kind', [
  /** `quote` is the seller's words as written, and `term` the moderators' phrase that they match. */
  z.object({ kind: z.literal('wording'), topic: z.enum(WORDING_TOPICS), quote: z.string(), term: z.string().optional() }),
  z.object({
    kind: z.literal('price'),
    reason: z.enum(['below', 'above', 'discount']),
    usual: usualPrice.optional(),
    discountPercent: z.int().optional(),
  }),
  /** Either a `phone` or a `link`. The shop is given when the number is a suspended one's. */
  namedShop.partial().extend({
    kind: z.literal('number_in_text'),
    phone: z.string().optional(),
    link: z.string().optional(),
    /** The listing's own shop shows this number. */
    isShown: z.boolean().optional(),
  }),
  /** Another shop had the photo first, or a suspended shop had it at all. */
  namedShop.extend({
    kind: z.literal('copied_photo'),
    photoKey: z.string(),
    originalKey: z.string(),
    listingId: z.string(),
    suspended: z.boolean(),
  }),
  z.object({ kind: z.literal('removed_photo'), photoKey: z.string(), removedKey: z.string(), listingId: z.string(), caseId: z.string() }),
  namedShop.extend({
    kind: z.literal('duplicate'),
    of: z.enum(['own_listing', 'removed_text', 'suspended_text', 'suspended_name']),
    listingId: z.string().optional(),
    /** The other listing as it was last submitted, unless it has been erased. */
    title: z.string().optional(),
    description: z.string().optional(),
    photoKey: z.string().optional(),
    state: z.enum(LISTING_STATES).optional(),
  }),
  namedShop.extend({ kind: z.literal('suspended_number') }),
  /** Moderators upheld a scam against a number of the shop's, or one in the text. */
  z.object({ kind: z.literal('scam_number'), caseId: z.string() }),
  /** The owner's number had this shop, which was reported or sanctioned, before its account was deleted. */
  namedShop.extend({ kind: z.literal('former_shop') }),
  z.object({ kind: z.literal('open_case'), caseId: z.string() }),
]);
export type Flag = z.output<typeof flag>;
export type FlagKind = Flag['kind'];

const newTerm = z.object({
  text: line(LIMITS.nameMax, LIMITS.titleMin),
  /** With `allow`, no built-in rule looks at these words. */
  effect: z.enum(['flag', 'allow']).default('flag'),
});
const wordingTerm = z.object({ id: z.string(), text: z.string(), effect: z.enum(['flag', 'allow']), createdAt: z.string() });
export type WordingTerm = z.output<typeof wordingTerm>;

export const screeningEndpoints = {
  'GET /moderation/terms': {
    summary: 'The phrases that moderators added to the wording check, newest first',
    access: 'moderator',
    reply: z.object({ items: z.array(wordingTerm) }),
  },
  'POST /moderation/terms': {
    summary: 'Add a phrase, or change its effect. Pending listings are checked again',
    access: 'moderator',
    creates: true,
    body: newTerm,
    reply: wordingTerm,
  },
  'DELETE /moderation/terms/:id': { summary: 'Remove a phrase', access: 'moderator', params: byId },
} satisfies Endpoints;
