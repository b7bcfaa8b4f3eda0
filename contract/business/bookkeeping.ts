import { serverNow } from '../clock';
import type { Currency } from '../money';
import { EAST_OFFSET_MS, WEST_OFFSET_MS } from '../timeZones';

export const LEDGER_METHODS = ['cash', 'mobile_money'] as const;
export type LedgerMethod = (typeof LEDGER_METHODS)[number];

/** What the app offers. The API takes any short text. */
export const EXPENSE_CATEGORIES = ['goods', 'transport', 'rent', 'wages', 'airtime', 'taxes', 'other'] as const;

/** Never added across currencies. One that has no entry is left out. */
export type Totals = Partial<Record<Currency, number>>;

export interface InvoiceLine {
  label: string;
  qty: number;
  unitMinor: number;
}

export const invoiceTotal = (lines: Omit<InvoiceLine, 'label'>[]): number =>
  lines.reduce((sum, line) => sum + line.qty * line.unitMinor, 0);

const numbered = (prefix: string) => (serial: number) => `${prefix}-${String(serial).padStart(4, '0')}`;
export const invoiceNumber = numbered('INV');
export const receiptNumber = numbered('REC');

const HOUR_MS = 3_600_000;
const dayNumber = (wallClock: number) => Math.floor(wallClock / (24 * HOUR_MS));

/** Books are kept by the day, and a day begins in Lubumbashi (UTC+2) an hour before it does in Kinshasa (UTC+1). */
export const hasDayBegun = (instant: number, now: number = serverNow()): boolean =>
  dayNumber(instant + WEST_OFFSET_MS) <= dayNumber(now + EAST_OFFSET_MS);
