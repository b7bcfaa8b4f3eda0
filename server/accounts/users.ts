import type { User } from '@marketplace/contract/api/accounts';
import type { Parsed } from '@marketplace/contract/api/index';
import { CHANGES } from '@marketplace/contract/changes';
import { eq } from 'drizzle-orm';
import { announce } from '../core/changes';
import type { Context } from '../core/context';
import { refuseProblems } from '../core/errors';
import { theRow } from '../db/database';
import { users, type UserRow } from '../db/tables/accounts';
import { blocks, shops } from '../db/tables/shops';
import { avatarUrlOf, ownPhotos } from '../media/photos';
import { nameProblem } from './nameRules';
import { inheritSuspension } from './suspension';

/** Creates the user if the number is new. */
export async function userWithPhone(ctx: Context, phone: string, set: Partial<UserRow> = {}): Promise<UserRow> {
  const values = { ...set, phone };
  const user = theRow(await ctx.db.insert(users).values(values).onConflictDoUpdate({ target: users.phone, set: values }).returning());
  return inheritSuspension(ctx, user);
}

export async function presentUser({ db }: Context, userId: string): Promise<User> {
  const { user, shopId } = theRow(
    await db.select({ user: users, shopId: shops.id }).from(users).leftJoin(shops, eq(shops.ownerId, users.id)).where(eq(users.id, userId))
  );
  const blocked = await db.select({ shopId: blocks.shopId }).from(blocks).where(eq(blocks.userId, userId));
  const { id, phone, name, city, role } = user;
  return {
    id,
    phone,
    name,
    city,
    role,
    shopId,
    suspended: user.suspensionId !== null,
    avatarUrl: avatarUrlOf(user.avatarKey),
    blockedIds: blocked.map(row => row.shopId),
    createdAt: user.createdAt.toISOString(),
  };
}

/** Sellers read a buyer's name on an order, and everyone on a review. Only one that is being taken is checked. */
function refuseMisleadingName(user: UserRow, name: string | undefined): void {
  const problem = name && name !== user.name && user.role !== 'moderator' && nameProblem(name);
  if (problem) refuseProblems({ name: problem });
}

export async function changeProfile(ctx: Context, userId: string, change: Parsed<'PATCH /me', 'body'>): Promise<void> {
  if (Object.keys(change).length === 0) return;
  refuseMisleadingName(theRow(await ctx.db.select().from(users).where(eq(users.id, userId))), change.name);
  if (change.avatarKey) await ownPhotos(ctx, userId, [change.avatarKey], 'avatarKey');
  await ctx.db.update(users).set(change).where(eq(users.id, userId));
  await announce(ctx, CHANGES.profile({ userId }), { sellerId: userId });
}
