import { CHANGES } from '@marketplace/contract/changes';
import { LIMITS } from '@marketplace/contract/limits';
import { eq, lt, or, sql, type Column } from 'drizzle-orm';
import { announce } from '../core/changes';
import { transaction, type Context } from '../core/context';
import { workClaims } from '../db/tables/reports';

/** No colleague is working on the listing or case with this id. */
export const isFreeFor = (id: Column, moderatorId: string) =>
  sql`${id} not in (select claim.id from ${workClaims} as claim where claim.moderator_id <> ${moderatorId} and claim.until > now())`;

/** Replaces the moderator's claims with those of `choose`'s ids that are free, and gives them. */
export const claimWork = (outside: Context, moderatorId: string, choose: (ctx: Context) => Promise<string[]>): Promise<string[]> =>
  transaction(outside, async ctx => {
    // One moderator chooses at a time, or two would choose the same and one be left with nothing.
    await ctx.db.execute(sql`select pg_advisory_xact_lock(hashtext('work claims'))`);
    await ctx.db.delete(workClaims).where(or(eq(workClaims.moderatorId, moderatorId), lt(workClaims.until, sql`now()`)));
    await announce(ctx, CHANGES.moderation());
    const until = sql`now() + make_interval(mins => ${LIMITS.claimMinutes})`;
    const rows = (await choose(ctx)).map(id => ({ id, moderatorId, until }));
    return rows.length ? (await ctx.db.insert(workClaims).values(rows).onConflictDoNothing().returning()).map(({ id }) => id) : [];
  });
