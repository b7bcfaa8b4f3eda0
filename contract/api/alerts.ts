import { z } from 'zod';
import { ALERT_SORTS } from '../alerts/alertSorts';
import { LIMITS } from '../limits';
import type { Endpoints } from './endpoint';
import { byId, currency, line, pageOf, pageQuery } from './fields';

const savedSearch = z.object({ id: z.string(), query: z.string(), createdAt: z.string() });
export type SavedSearch = z.output<typeof savedSearch>;

const sort = z.enum(ALERT_SORTS);
const alertSettings = z.record(sort, z.boolean());
export type AlertSettings = z.output<typeof alertSettings>;

/** `count` listings, of which the newest is named. */
const goods = z.object({ count: z.int(), listingId: z.string(), title: z.string(), priceMinor: z.int(), currency });

export const alertEvents = [
  goods.extend({ type: z.literal('alert.search'), searchId: z.string(), query: z.string() }),
  goods.extend({ type: z.literal('alert.price') }),
  goods.extend({ type: z.literal('alert.shop'), shopId: z.string(), shopName: z.string() }),
] as const;
export type AlertEvent = z.output<(typeof alertEvents)[number]>;

export const alertEndpoints = {
  'POST /me/searches': {
    summary: 'Save a search, given as the query string of GET /search. Saving it again gives the same one',
    access: 'user',
    body: z.object({ query: line(LIMITS.savedSearchMax) }),
    reply: savedSearch,
    creates: true,
  },
  'GET /me/searches': { summary: 'Saved searches, last saved first', access: 'user', query: pageQuery, reply: pageOf(savedSearch) },
  'DELETE /me/searches/:id': { summary: 'Remove a saved search', access: 'user', params: byId },
  'GET /me/alerts': { summary: 'Which sorts of alert are on', access: 'user', reply: alertSettings },
  'PATCH /me/alerts': {
    summary: 'Turn sorts of alert on or off',
    access: 'user',
    body: z.partialRecord(sort, z.boolean()),
    reply: alertSettings,
  },
} satisfies Endpoints;
