import { CATEGORY_IDS } from '@marketplace/contract/catalogue/table';
import type { FieldProblem } from '@marketplace/contract/errors';
import { LIMITS } from '@marketplace/contract/limits';
import { tidyHandle } from '@marketplace/contract/shops/handles';
import { and, eq, gt, inArray, isNull, ne } from 'drizzle-orm';
import { lookalikeKey } from '../accounts/lookalikes';
import { imitationKeys, nameProblem } from '../accounts/nameRules';
import type { Backfill } from '../core/backfills';
import type { Context } from '../core/context';
import { found, refuseProblems } from '../core/errors';
import { randomText } from '../db/columns';
import { shopHandles, shops, type ShopRow } from '../db/tables/shops';
import { imitationCheck, type ImitationCheck } from './names';

/** Equal for "chez-mado", "ChezMado" and "chez-rnad0". It is stored, so a test holds it still. */
export const handleKey = (handle: string): string => lookalikeKey(tidyHandle(handle)).replace(/w/g, 'vv');

const keysOf = (words: string): string[] => words.split(/\s+/).map(handleKey);

/** Addresses that would pass for a page of the site. */
const PAGES = keysOf(`${CATEGORY_IDS.join(' ')} api app www shop shops boutique boutiques item article browse search recherche settings
  signaler report livraison delivery promo promotions demo marche market marketplace call appel`);

/** Alone or strung together, as in "aide-vodacom-mpesa", these would pass for whoever handles people's accounts and money. */
const TRUSTED_WORDS = keysOf(`aide help contact info compte account connexion login sign-in securite security paiement payment remboursement
  refund whatsapp facebook mpesa vodacom orange orange-money airtel airtel-money africell afrimoney`);
const ONLY_TRUSTED_WORDS = new RegExp(`^(?:${TRUSTED_WORDS.join('|')})+(?:rdc|congo)?$`);

const isReserved = (handle: string): boolean =>
  PAGES.includes(handleKey(handle)) || [handle, ...imitationKeys(handle)].some(reading => ONLY_TRUSTED_WORDS.test(handleKey(reading)));

const SUFFIX_DIGITS = 5;
/** For a name that gives no usable address, such as one in another alphabet. */
const PLAIN_STEM = 'boutique';

function wordingProblem(handle: string): FieldProblem | undefined {
  const problem = nameProblem(handle);
  return problem === 'name_reserved' || isReserved(handle) ? 'handle_reserved' : problem;
}

/** Makes the handle this shop's for good. False if another shop has had it, a look-alike, or the same without a word like "officiel". */
async function reserve({ db }: Context, shopId: string, handle: string): Promise<boolean> {
  const key = handleKey(handle);
  const heldByOthers = and(inArray(shopHandles.key, [key, ...imitationKeys(handle).map(handleKey)]), ne(shopHandles.shopId, shopId));
  if (await db.$count(shopHandles, heldByOthers)) return false;
  // Of two shops that ask at once, the second waits here and gets no row.
  const held = await db
    .insert(shopHandles)
    .values({ key, shopId })
    .onConflictDoUpdate({ target: shopHandles.key, set: { shopId }, setWhere: eq(shopHandles.shopId, shopId) })
    .returning();
  return held.length > 0;
}

/** Cut between two words where there are several. */
const cutTo = (handle: string, max: number): string => (handle.length > max ? handle.slice(0, max + 1).replace(/-[^-]*$|.$/, '') : handle);

function* proposalsFor({ name, ownerId }: ShopRow, imitates: ImitationCheck): Generator<string> {
  const isUsable = (handle: string) => handle.length >= LIMITS.handleMin && !wordingProblem(handle) && !imitates(ownerId, handle);
  const whole = cutTo(tidyHandle(tidyHandle(name).replace(/[^a-z\d]/g, '-')), LIMITS.handleMax);
  const stem = isUsable(whole) ? cutTo(whole, LIMITS.handleMax - SUFFIX_DIGITS - 1) : PLAIN_STEM;
  yield* [whole, `${stem}-2`, `${stem}-3`].filter(isUsable);
  for (let digits = 2; ; digits++) yield `${stem}-${randomText('23456789', Math.min(digits, SUFFIX_DIGITS))}`;
}

/** Gives the shop the first free address that its name suggests. */
export async function proposeHandle(ctx: Context, shop: ShopRow, imitates: ImitationCheck): Promise<void> {
  for (const handle of proposalsFor(shop, imitates)) {
    if (await reserve(ctx, shop.id, handle)) return void (await ctx.db.update(shops).set({ handle }).where(eq(shops.id, shop.id)));
  }
}

/** The owner's one choice. The proposed address goes on leading to the shop. */
export async function chooseHandle(ctx: Context, shop: ShopRow, handle: string): Promise<void> {
  if (handle === shop.handle) return;
  const problem = shop.handleChosen ? 'handle_chosen' : wordingProblem(handle);
  if (problem) refuseProblems({ handle: problem });
  const imitates = await imitationCheck(ctx);
  if (imitates(shop.ownerId, handle) || !(await reserve(ctx, shop.id, handle))) refuseProblems({ handle: 'handle_taken' });
  await ctx.db.update(shops).set({ handle, handleChosen: true }).where(eq(shops.id, shop.id));
}

/** However it was typed from a poster: in capitals, with accents, or without its hyphens. */
export async function shopIdAt({ db }: Context, handle: string): Promise<string> {
  const [row] = await db
    .select()
    .from(shopHandles)
    .where(eq(shopHandles.key, handleKey(handle)));
  return found(row).shopId;
}

const LACKS_HANDLE = and(isNull(shops.handle), isNull(shops.closedAt));

/** For the shops of release 0.1.0. */
export const handleBackfill: Backfill = {
  name: 'shop handles',
  version: '1',
  count: async ({ db }) => db.$count(shops, LACKS_HANDLE),
  read: ({ db }, afterId) =>
    db
      .select({ id: shops.id })
      .from(shops)
      .where(and(LACKS_HANDLE, gt(shops.id, afterId)))
      .orderBy(shops.id)
      .limit(50),
  async write(ctx, rows) {
    const imitates = await imitationCheck(ctx);
    const ids = rows.map(({ id }) => id);
    const waiting = await ctx.db
      .select()
      .from(shops)
      .where(and(LACKS_HANDLE, inArray(shops.id, ids)))
      .for('no key update');
    for (const shop of waiting) await proposeHandle(ctx, shop, imitates);
  },
};
