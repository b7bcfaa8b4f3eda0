import { setTimeout as sleep } from 'node:timers/promises';
import { CHANGES } from '@marketplace/contract/changes';
import { and, eq, isNull, lt, not, or, sql, type SQL } from 'drizzle-orm';
import { numberHashes } from '../accounts/numberHashes';
import { announce } from '../core/changes';
import type { Context } from '../core/context';
import { theRow } from '../db/database';
import { users } from '../db/tables/accounts';
import { listings } from '../db/tables/listings';
import { screenings } from '../db/tables/screening';
import { shops } from '../db/tables/shops';
import { isListingShop } from '../listings/cards';
import { selectListingViews, type ListingView } from '../listings/listingViews';
import { AWAITS_REVIEW, listPhotos } from '../listings/reviewQueue';
import { contactFlags, priceFlags, wordingFlags } from './checks';
import { earlierTwin } from './duplicates';
import { nameMarks, textMarks } from './marks';
import { groupWithCopies, hashNewPhotos } from './photos/photoIndex';
import { ARE_BACKFILLS_DONE, BASIS, IS_OWN_SCREENING, IS_UP_TO_DATE } from './progress';

/** After this, the listings of a process that failed or died are taken up again. */
const CLAIM_SECONDS = 60;
const BATCH = 10;
const LONGEST_WAIT_MS = 10_000;
const POLL_MS = 50;

const IS_DUE = and(AWAITS_REVIEW, not(IS_UP_TO_DATE));
const IS_UNCLAIMED = sql`not exists (select from screenings where ${IS_OWN_SCREENING} and claimed_until > now())`;

const dueListings = ({ db }: Context, only: SQL) =>
  db
    .select({
      listingId: listings.id,
      version: sql<number>`${listings.submittedVersion}`,
      basis: BASIS,
      isIndexComplete: ARE_BACKFILLS_DONE,
    })
    .from(listings)
    .innerJoin(shops, isListingShop)
    .where(and(IS_DUE, only))
    .orderBy(listings.queuedAt)
    .limit(BATCH);
type Due = Awaited<ReturnType<typeof dueListings>>[number];

/** Of the processes that try at once, one gets true. Selecting from `revisions` passes over a listing that has just been erased. */
async function claim({ db }: Context, { listingId, version, basis }: Due): Promise<boolean> {
  await db.execute(sql`insert into screenings (listing_id, version)
    select listing_id, version from revisions where listing_id = ${listingId} and version = ${version} for key share on conflict do nothing`);
  const isFree = or(isNull(screenings.claimedUntil), lt(screenings.claimedUntil, sql`now()`));
  const claimed = await db
    .update(screenings)
    .set({ claimedUntil: sql`now() + make_interval(secs => ${CLAIM_SECONDS})` })
    .where(and(isScreeningOf({ listingId, version }), isFree, sql`${screenings.basis} is distinct from ${basis}`))
    .returning({ version: screenings.version });
  return claimed.length > 0;
}

const isScreeningOf = ({ listingId, version }: Pick<Due, 'listingId' | 'version'>) =>
  and(eq(screenings.listingId, listingId), eq(screenings.version, version));

async function findings(ctx: Context, view: ListingView, isIndexComplete: boolean) {
  const { shop, revision } = view;
  await listPhotos(ctx, revision);
  await groupWithCopies(
    ctx,
    revision.content.photos.map(({ key }) => key),
    isIndexComplete
  );
  const twinId = await earlierTwin(ctx, view);
  const owner = theRow(await ctx.db.select({ phone: users.phone }).from(users).where(eq(users.id, shop.ownerId)));
  return {
    flags: [
      ...(await wordingFlags(ctx, revision.content)),
      ...(await priceFlags(ctx, view)),
      ...contactFlags(ctx, view),
      ...(twinId ? [{ kind: 'duplicate', listingId: twinId }] : []),
    ],
    nameMarks: nameMarks(shop.name),
    textMarks: textMarks(revision.content),
    numberHashes: [shop.callPhone, shop.whatsappPhone, owner.phone].flatMap(phone => (phone ? numberHashes(ctx, phone) : [])),
  };
}

/** False if another process is at it. The basis was read before anything that it covers, so a change meanwhile leaves the listing due. */
async function screen(ctx: Context, due: Due): Promise<boolean> {
  if (!(await claim(ctx, due))) return false;
  try {
    const [view] = await selectListingViews(ctx, sql`${due.version}`).where(and(eq(listings.id, due.listingId), AWAITS_REVIEW));
    const found = view && { ...(await findings(ctx, view, due.isIndexComplete)), basis: due.basis };
    await ctx.db
      .update(screenings)
      .set({ ...found, claimedUntil: null })
      .where(isScreeningOf(due));
  } catch (error) {
    // The claim stays, so that one bad listing neither stops the others nor is tried again at once.
    ctx.log.error({ err: error, listingId: due.listingId }, 'screening failed, and will try again');
  }
  return true;
}

/** Screens every pending listing that is due, in the queue's order. */
export async function screenPending(ctx: Context, stopping?: AbortSignal): Promise<void> {
  await hashNewPhotos(ctx, stopping);
  for (let batch; (batch = await dueListings(ctx, IS_UNCLAIMED)).length;) {
    for (const due of batch) {
      if (stopping?.aborted) return;
      await screen(ctx, due);
    }
    await announce(ctx, CHANGES.moderation());
  }
}

/** For a moderator who opens a listing before its turn. It waits a while for whoever is already at it. */
export async function screenNow(ctx: Context, listingId: string): Promise<void> {
  const giveUpAt = Date.now() + LONGEST_WAIT_MS;
  while (Date.now() < giveUpAt) {
    const [due] = await dueListings(ctx, eq(listings.id, listingId));
    if (!due) return;
    if (await screen(ctx, due)) return announce(ctx, CHANGES.moderation());
    await sleep(POLL_MS);
  }
}
