/** How many cards of a shop's run the feed shows. */
export const RUN_SHOWN = 3;
/** A longer run starts anew, which bounds what one page reads. */
export const RUN_MAX = 200;
/** Listings published this close together are one batch, even with another shop's card between them. */
const BATCH_GAP_MS = 3600 * 1000;

/** A card that has been passed: its shop, when it was published, and its place in its run, from 1. */
export type Passed = [shopId: string, publishedAt: number, place: number];

/** The last two cards, latest first. It is all that a page needs to know of those before it. */
export type Trail = Passed[];

/** The trail once the next card has been passed. Moderators take shops in turn, so two batches often alternate. */
export function pass([last, beforeLast]: Trail, shopId: string, publishedAt: number): [Passed, ...Trail] {
  const alternates = beforeLast?.[0] === shopId && Math.abs(beforeLast[1] - publishedAt) <= BATCH_GAP_MS;
  const before = last?.[0] === shopId ? last[2] : alternates ? beforeLast[2] : 0;
  const passed: Passed = [shopId, publishedAt, (before % RUN_MAX) + 1];
  return last ? [passed, last] : [passed];
}
