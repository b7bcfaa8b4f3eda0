import { sizesOf, stockBySize, stockOf, type Stock } from '@marketplace/contract/listings/stock';
import { hashKey } from '@tanstack/react-query';
import { readCount } from '../../domain/business/businessWords';
import type { DraftForm } from '../../domain/listings/draftTypes';

export const stockAsTyped = ({ stock, sizeStock }: Stock): Pick<DraftForm, 'stock' | 'sizeStock'> => ({
  stock: String(stock),
  sizeStock: sizeStock ? Object.fromEntries(Object.entries(sizeStock).map(([id, count]) => [id, String(count)])) : undefined,
});

/** The sizes that the form counts one by one. What was typed for another stays there, for when it is offered again. */
export const countedSizes = (form: DraftForm) => (form.sizeStock ? sizesOf(form) : []);

export function readStock(form: DraftForm): Stock {
  const ids = countedSizes(form).map(({ id }) => id);
  return ids.length
    ? stockBySize(ids, id => readCount(form.sizeStock?.[id] ?? '') ?? 0)
    : { stock: readCount(form.stock) ?? 0, sizeStock: null };
}

/** An empty count is not taken for 0, which would tell buyers that the size has run out. */
export const lacksSizeCount = (form: DraftForm): boolean => countedSizes(form).some(({ id }) => !form.sizeStock?.[id]?.trim());

export const isSameStock = (a: Stock, b: Stock): boolean => hashKey([stockOf(a)]) === hashKey([stockOf(b)]);
