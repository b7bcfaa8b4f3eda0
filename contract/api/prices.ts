import { z } from 'zod';
import { LIMITS } from '../limits';
import type { Endpoints } from './endpoint';
import { byListingId, currency, line, listingId } from './fields';
import { category, condition } from './listingFields';
import { cardPage } from './search';

/** The middle half of what comparable listings ask, and its median. */
export const usualPrice = z.object({ count: z.int(), lowMinor: z.int(), typicalMinor: z.int(), highMinor: z.int(), currency });
export type UsualPrice = z.output<typeof usualPrice>;

/** Only `count` when there are too few comparable listings, or they come from too few shops. */
const priceGuide = usualPrice.partial().extend({ count: z.int() });
export type PriceGuide = z.output<typeof priceGuide>;

/** Also takes `attr.<name>` for each leading attribute. */
const describedGoods = z.looseObject({
  title: line(LIMITS.queryMax),
  category,
  currency,
  kind: line(LIMITS.nameMax).optional(),
  brand: line(LIMITS.brandMax).optional(),
  condition: condition.optional(),
  /** The listing that is being edited. */
  except: listingId.optional(),
});

export const priceEndpoints = {
  'GET /listings/:id/price-guide': {
    summary: 'The usual price of comparable listings, in this one’s currency',
    access: 'public',
    params: byListingId,
    reply: priceGuide,
  },
  'GET /listings/:id/comparables': {
    summary: 'The listings that set that price, on one page',
    access: 'public',
    params: byListingId,
    reply: cardPage,
  },
  'GET /suggestions/price': {
    summary: 'The usual price of goods that a seller is describing',
    access: 'user',
    query: describedGoods,
    reply: priceGuide,
  },
} satisfies Endpoints;
