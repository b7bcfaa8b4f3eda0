import type { Cart, CartLine } from '../api/orders';

/** Its item will be back by itself: an edit is being checked, or the shop is away. */
export const isWaiting = (line: CartLine): boolean => Boolean(line.updating ?? line.awayUntil);

/** What a checkout orders now. The totals never counted the waiting lines. */
export const withoutWaiting = ({ groups, totals }: Cart): Cart => ({
  groups: groups.map(group => ({ ...group, lines: group.lines.filter(line => !isWaiting(line)) })).filter(({ lines }) => lines.length),
  totals,
});
