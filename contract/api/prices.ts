import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { byListingId, currency } from './fields';

/** The middle half of what comparable listings ask, and its median. */
export const usualPrice = z.object({ count: z.int(), lowMinor: z.int(), typicalMinor: z.int(), highMinor: z.int(), currency });
export type UsualPrice = z.output<typeof usualPrice>;

/** Only `count` when there are too few comparable listings, or they come from too few shops. */
const priceGuide = usualPrice.partial().extend({
  count: z.int(),
  /** The query string of `GET /search` that lists them, among close relatives of the model. */
  query: z.string().optional(),
});
export type PriceGuide = z.output<typeof priceGuide>;

export const priceEndpoints = {
  'GET /listings/:id/price-guide': {
    summary: 'The usual price of comparable listings, in this one’s currency',
    access: 'public',
    params: byListingId,
    reply: priceGuide,
  },
} satisfies Endpoints;
