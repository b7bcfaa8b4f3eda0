import { brandName, isListedBrand } from '@marketplace/contract/catalogue/brands';
import { listPath } from '@marketplace/contract/search/listTitle';
import { desc } from 'drizzle-orm';
import type { Db } from '../db/database';
import { listings } from '../db/tables/listings';
import { asPublished } from '../listings/cards';
import { visibleTo } from '../listings/visibility';

/** Enough to meet every kind and brand that is on sale somewhere, without reading a large catalogue whole. */
const NEWEST = 20_000;

/** The addresses of the lists of a kind or a brand in a city that have listings. */
export async function titledListPaths(db: Db): Promise<string[]> {
  const newest = db
    .select({ category: listings.category, kind: listings.kind, brand: listings.brand, city: listings.city })
    .from(listings)
    .where(visibleTo(null, 'browse'))
    .orderBy(desc(listings.publishedAt))
    .limit(NEWEST);
  const rows = await db.selectDistinct().from(newest.as('newest'));
  const paths = rows
    .map(asPublished)
    .flatMap(({ category, kind, brand, city }) => [
      ...(kind && kind !== 'other' ? [listPath({ category, kind, city })] : []),
      ...(brand && isListedBrand(brand) ? [listPath({ category, brand: brandName(brand), city })] : []),
    ]);
  return [...new Set(paths)].sort();
}
