import type { UpdatingListing } from '@marketplace/contract/listings/updating';
import { and, type SQL } from 'drizzle-orm';
import type { Context } from '../core/context';
import { listings } from '../db/tables/listings';
import { shops } from '../db/tables/shops';
import { isListingShop } from './cards';
import { isUpdatingFor } from './visibility';

export const updatingListings = ({ db }: Context, viewerId: string | null, among: SQL): Promise<UpdatingListing[]> =>
  db
    .select({ id: listings.id, shopId: shops.id, shopName: shops.name })
    .from(listings)
    .innerJoin(shops, isListingShop)
    .where(and(among, isUpdatingFor(viewerId)))
    .orderBy(shops.name, listings.id);
