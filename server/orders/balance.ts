import type { OrderRow } from '../db/tables/orders';

/** What is receipted on an order's invoice is a deposit until the order is paid. From then on it is that same money. */
export function balanceOf({ totalMinor, paidAt, status }: OrderRow, receiptedMinor: number) {
  const paidMinor = paidAt ? totalMinor : receiptedMinor;
  return { paidMinor, depositMinor: paidAt ? 0 : paidMinor, dueMinor: status === 'cancelled' ? 0 : totalMinor - paidMinor };
}
