import type { CategoryId } from '@marketplace/contract/catalogue/table';
import { copyPrefixOf } from '@marketplace/contract/listings/listingRules';
import type { Currency } from '@marketplace/contract/money';
import type { DraftFields } from '../../domain/listings/draftTypes';

/** A figure below its line is usually dollars, and one from there up is usually francs. It needs no exchange rate. */
const PRICE_LINES: Record<CategoryId, number> = {
  fashion: 500,
  wax: 500,
  shoes: 500,
  perfume: 500,
  phones: 2000,
  computers: 3000,
  home: 1000,
};
const FEE_LINE = 200;
/** This many times the line is too much even in francs. */
const EXTRA_ZEROS = 10_000;

type AmountField = 'priceMinor' | 'oldPriceMinor' | 'deliveryFeeMinor';

/** Something that may be submitted, but is more often a slip. */
export type SubmitWarning =
  { field: 'title'; prefix: string } | { field: AmountField; minor: number; currency: Currency; fitsOther: boolean };

function amountWarning(fields: DraftFields, field: AmountField, line: number): SubmitWarning[] {
  const { [field]: minor, currency } = fields;
  if (!minor) return [];
  const figure = minor / 100;
  const likely = figure < line ? 'USD' : figure < line * EXTRA_ZEROS ? 'CDF' : undefined;
  return likely === currency ? [] : [{ field, minor, currency, fitsOther: likely !== undefined && Number.isInteger(figure) }];
}

/** What to ask the seller before submitting. */
export function submitWarningsFor(fields: DraftFields): SubmitWarning[] {
  const line = PRICE_LINES[fields.category ?? 'home'];
  const price = amountWarning(fields, 'priceMinor', line);
  const prefix = copyPrefixOf(fields.title);
  return [
    ...(price.length > 0 ? price : amountWarning(fields, 'oldPriceMinor', line)),
    ...amountWarning(fields, 'deliveryFeeMinor', FEE_LINE),
    ...(prefix ? [{ field: 'title' as const, prefix }] : []),
  ];
}
