import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { byId, id, pageOf, pageQuery } from './fields';

/** `id` is the `buyerId` of an order or a service request. */
const refusedBuyer = z.object({ id: z.string(), name: z.string(), createdAt: z.string() });
export type RefusedBuyer = z.output<typeof refusedBuyer>;

export const refusedBuyerEndpoints = {
  'GET /me/refused-buyers': {
    summary: 'The buyers whom the caller’s shop refuses, newest first; with `id`, only that one',
    access: 'user',
    query: pageQuery.extend({ id: id.optional() }),
    reply: pageOf(refusedBuyer),
  },
  'PUT /me/refused-buyers/:id': {
    summary: 'Take no more orders or bookings from a buyer, and cancel their orders that are neither confirmed nor paid',
    access: 'user',
    params: byId,
  },
  'DELETE /me/refused-buyers/:id': { summary: 'Accept a refused buyer again', access: 'user', params: byId },
} satisfies Endpoints;
