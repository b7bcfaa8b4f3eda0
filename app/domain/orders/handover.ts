import { isCollected } from '@marketplace/contract/listings/delivery';

/** Options for `t`. For an order that is collected, a key's `_collection` wording is used if it has one. */
export const handoverOf = (order: Parameters<typeof isCollected>[0]) => ({
  context: isCollected(order) ? 'collection' : undefined,
});
export type Handover = ReturnType<typeof handoverOf>;
