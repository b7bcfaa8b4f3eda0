import { z } from 'zod';
import { LIMITS } from '../limits';
import type { Endpoints } from './endpoint';
import { currency, paragraphs } from './fields';
import { deliveryMode } from './listingFields';
import { listingSuggestion } from './search';

const postSuggestion = listingSuggestion.extend({
  title: z.string().optional(),
  description: z.string().optional(),
  priceMinor: z.int().optional(),
  oldPriceMinor: z.int().optional(),
  /** Of every amount. Left out when the price has no sign. */
  currency: currency.optional(),
  deliveryMode: deliveryMode.optional(),
  deliveryFeeMinor: z.int().optional(),
  negotiable: z.boolean().optional(),
});
export type PostSuggestion = z.output<typeof postSuggestion>;

export const postEndpoints = {
  'POST /suggestions/listing': {
    summary: 'A listing’s fields, read from a whole WhatsApp post',
    access: 'public',
    body: z.object({ text: paragraphs(LIMITS.postMax) }),
    reply: postSuggestion,
  },
} satisfies Endpoints;
