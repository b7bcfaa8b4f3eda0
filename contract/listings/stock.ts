import type { CategoryId } from '../catalogue/table';
import type { Attributes } from '../catalogue/types';
import { offeredSizes } from '../catalogue/wording';
import { LIMITS } from '../limits';

/** Units by the id of their size. */
export type SizeCounts = Record<string, number>;

/** One figure that all sizes share, or a count of each size and their sum. */
export interface Stock {
  stock: number;
  sizeStock: SizeCounts | null;
}

/** What orders have taken from a listing's stock and not given back. */
export interface Sales {
  unitsSold?: number;
  sizesSold?: SizeCounts;
}

interface Sized {
  category: CategoryId | null;
  attributes: Attributes;
}

export const sizesOf = ({ category, attributes }: Sized) => (category ? offeredSizes(category, attributes) : []);

export const sizesLeftOf = (listing: Sized & Stock) => sizesOf(listing).filter(({ id }) => listing.sizeStock?.[id] !== 0);

/** A draft stored by an earlier release has no `sizeStock`. */
export const stockOf = ({ stock, sizeStock = null }: Stock): Stock => ({ stock, sizeStock });

export const totalOf = (counts: SizeCounts): number => Object.values(counts).reduce((sum, count) => sum + count, 0);

export const withinStockLimits = (count: number): number => Math.min(Math.max(0, count), LIMITS.stockMax);

export function stockBySize(sizeIds: string[], countOf: (sizeId: string) => number): Stock {
  const sizeStock = Object.fromEntries(sizeIds.map(id => [id, countOf(id)]));
  return { stock: totalOf(sizeStock), sizeStock };
}

/** A size that is no longer offered loses its count, and a new one starts at 0. With no size left, the sum becomes the one figure. */
export function fitToSizes({ stock, sizeStock }: Stock, listing: Sized): Stock {
  const ids = sizeStock ? sizesOf(listing).map(({ id }) => id) : [];
  return ids.length ? stockBySize(ids, id => sizeStock?.[id] ?? 0) : { stock, sizeStock: null };
}

/** What remains of a count, given the sales when it was made and now. */
export function lessSales({ stock, sizeStock }: Stock, then: Sales, now: Sales): Stock {
  const remaining = (count = 0, before = 0, after = 0) => withinStockLimits(count - (after - before));
  if (!sizeStock) return { stock: remaining(stock, then.unitsSold ?? now.unitsSold, now.unitsSold), sizeStock: null };
  return stockBySize(Object.keys(sizeStock), id => remaining(sizeStock[id], (then.sizesSold ?? now.sizesSold)?.[id], now.sizesSold?.[id]));
}

/** The attributes that cards and search go by: without the sizes that have run out, unless they all have. */
export function withSizesLeft(attributes: Attributes, sizeStock: SizeCounts | null): Attributes {
  const sizes = sizeStock && Array.isArray(attributes.sizes) ? attributes.sizes.filter(id => sizeStock[id]) : [];
  return sizes.length ? { ...attributes, sizes } : attributes;
}
