import type { Parsed } from '@marketplace/contract/api/index';
import { CHANGES } from '@marketplace/contract/changes';
import { and, eq } from 'drizzle-orm';
import { announce } from '../core/changes';
import { transaction, type Context } from '../core/context';
import { found, RequestError } from '../core/errors';
import type { UserRow } from '../db/tables/accounts';
import { shops, type ShopRow } from '../db/tables/shops';
import { rememberDetails } from './formerDetails';
import { nameWordsOf } from './nameSearch';
import { chooseHandle, proposeHandle } from './handles';
import { imitationCheck, refuseMisleadingName } from './names';
import { redeemNumberCodes, type Proof, type ShopChange } from './numberCodes';
import { describeShop } from './profile';
import { refuseSuspended } from './queries';
import { succeedClosedShops } from './succession';
import { refuseSuspendedSignIn } from './suspendedNumbers';

export async function openShop(ctx: Context, user: UserRow, fields: Parsed<'POST /shops', 'body'>, proofs: Proof[]): Promise<ShopRow> {
  const { name, callPhone, whatsappPhone } = fields;
  const [shop] = await ctx.db
    .insert(shops)
    .values({ ownerId: user.id, name, nameWords: nameWordsOf(name), callPhone, whatsappPhone })
    .onConflictDoNothing()
    .returning();
  if (!shop) throw new RequestError('shop_exists');
  await succeedClosedShops(ctx, shop, user.phone);
  await refuseSuspendedSignIn(ctx, user.phone);
  await refuseMisleadingName(ctx, user.id, name);
  await (fields.handle ? chooseHandle(ctx, shop, fields.handle) : proposeHandle(ctx, shop, await imitationCheck(ctx)));
  await describeShop(ctx, shop.id, fields);
  await redeemNumberCodes(ctx, proofs);
  await announce(ctx, CHANGES.shopOpened(shop));
  return shop;
}

export const changeShop = (ctx: Context, user: UserRow, shopId: string, change: ShopChange, proofs: Proof[]): Promise<void> =>
  transaction(ctx, async tx => {
    const shop = found(
      (
        await tx.db
          .select()
          .from(shops)
          .where(and(eq(shops.id, shopId), eq(shops.ownerId, user.id)))
          .for('no key update')
      )[0]
    );
    refuseSuspended(shop);
    const { name = shop.name, callPhone, whatsappPhone } = change;
    if (name !== shop.name) await refuseMisleadingName(tx, user.id, name);
    if (change.handle) await chooseHandle(tx, shop, change.handle);
    await describeShop(tx, shopId, change);
    await redeemNumberCodes(tx, proofs);
    await rememberDetails(tx, shop, change);
    // The badge vouched for the old name.
    const verified = shop.verified && name === shop.name;
    await tx.db
      .update(shops)
      .set({ name, nameWords: nameWordsOf(name), callPhone, whatsappPhone, verified })
      .where(eq(shops.id, shopId));
    await announce(tx, CHANGES.shopDetails(shop));
    if (verified !== shop.verified) await announce(tx, CHANGES.shopStanding());
  });
