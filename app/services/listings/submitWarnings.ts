import type { CategoryId } from '@marketplace/contract/catalogue/table';
import { copyPrefixOf } from '@marketplace/contract/listings/listingRules';
import type { Currency } from '@marketplace/contract/money';
import type { DraftFields } from '../../domain/listings/draftTypes';

/**
 * For each category, the figure below which a price is usually in dollars, and from which it is usually in francs. No exchange rate is
 * needed.
 */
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
/** A price this many times the category's threshold is too high even in francs, and probably has extra zeros. */
const EXTRA_ZEROS = 10_000;

type AmountField = 'priceMinor' | 'oldPriceMinor' | 'deliveryFeeMinor';

/** A value that is allowed, but is more often a typing mistake. */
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
