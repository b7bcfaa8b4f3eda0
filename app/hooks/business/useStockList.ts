import { useStockQuery } from '../../queries/stock';
import { useTypedSearch } from '../useTypedSearch';

/** The seller's published listings, narrowed by what they type. */
export function useStockList(state?: 'live') {
  const { typed, type, q } = useTypedSearch();
  return { pages: useStockQuery({ q, state }), typed, type };
}
