import { sizeCountFields, stockCountFields, type StockItem } from '@marketplace/contract/api/business';
import { sizesOf } from '@marketplace/contract/listings/stock';
import { useState } from 'react';
import { showToast } from '../../contexts/toasts';
import { readCount } from '../../domain/business/businessWords';
import { useCountSizesMutation, useCountStockMutation } from '../../queries/stock';
import { stockAsTyped } from '../../services/listings/typedStock';
import { useWords } from '../useWords';
import { useCheckedForm } from './useCheckedForm';

/** `item` is the row as it was when the seller opened it, and must not follow later changes. */
export function useStockEntry(item: StockItem, onRecorded: () => void) {
  const { t } = useWords();
  const [isBySize, setBySize] = useState(item.sizeStock !== null);
  const sizes = sizesOf({ category: item.category, attributes: { sizes: item.sizes } });
  const params = { id: item.id };
  const options = {
    showsOwnError: true,
    onSuccess({ stock }: { stock: number }) {
      showToast({ text: t('business.stock.saved', { count: stock }), tone: 'success' });
      onRecorded();
    },
  };
  const countAll = useCountStockMutation(options);
  const countSizes = useCountSizesMutation(options);

  const whole = useCheckedForm({
    initial: { count: String(item.stock) },
    schema: stockCountFields,
    bodyOf: ({ count }) => ({ stock: readCount(count), seenStock: item.stock }),
    write: countAll,
    send: body => countAll.mutate({ params, body }),
  });
  const bySize = useCheckedForm({
    initial: stockAsTyped(item).sizeStock ?? {},
    schema: sizeCountFields,
    bodyOf: counts => ({
      sizeStock: Object.fromEntries(sizes.map(({ id }) => [id, readCount(counts[id] ?? '')])),
      seenSizeStock: item.sizeStock,
    }),
    write: countSizes,
    send: body => countSizes.mutate({ params, body }),
  });
  return { whole, bySize, sizes, isBySize, setBySize };
}
