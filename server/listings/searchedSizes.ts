import type { ListingContent } from '@marketplace/contract/api/listingFields';
import { withSizesLeft, type SizeCounts } from '@marketplace/contract/listings/stock';
import { searchColumns } from '../search/indexing/searchIndex';

/** A listing is not found under a size that has run out. */
export const searchColumnsInStock = (content: ListingContent, sizeStock: SizeCounts | null) =>
  searchColumns({ ...content, attributes: withSizesLeft(content.attributes, sizeStock) });
