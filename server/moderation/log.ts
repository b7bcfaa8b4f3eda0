import type { Page, PageQuery } from '@marketplace/contract/api/fields';
import type { Grounds, LoggedDecision, Notes } from '@marketplace/contract/api/moderationFields';
import { CHANGES } from '@marketplace/contract/changes';
import { languageOf, LOCALES } from '@marketplace/contract/language';
import { REASON_OF_NOTE } from '@marketplace/contract/moderation/readyNotes';
import type { DecisionAction } from '@marketplace/contract/moderation/reporting';
import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import { announce } from '../core/changes';
import type { Context } from '../core/context';
import { pageByTime } from '../core/paging';
import { theRow } from '../db/database';
import { users, type UserRow } from '../db/tables/accounts';
import { cases, decisions, type DecisionRow } from '../db/tables/reports';
import type { ShopRow } from '../db/tables/shops';
import { isOthersShop } from './caseRows';
import { namedTargetOf } from './evidence';

/** `choice` is what the moderator chose, not what came of it: who reads their words never depends on the state of the case. */
export function notesOf({ message, privateNote, note }: Notes, choice: DecisionAction): Pick<DecisionRow, 'message' | 'privateNote'> {
  return choice === 'dismiss' || choice === 'approve'
    ? { message: message || null, privateNote: privateNote || note || null }
    : { message: message || note || null, privateNote: privateNote || null };
}

/** With the ready-made note written out in the seller's language, and the reason if the moderator gave one. */
export async function groundsOf({ readyNote, reason, ...written }: Grounds, choice: DecisionAction, shop?: ShopRow) {
  const { message, privateNote } = notesOf(written, choice);
  const ready = readyNote && (await LOCALES[languageOf(shop?.language)].deferred()).readyNotes[readyNote].text;
  return {
    message: [ready, message].filter(Boolean).join('\n') || null,
    privateNote,
    reason: reason ?? (readyNote && REASON_OF_NOTE[readyNote]) ?? null,
  };
}

/** The decision of this kind that is in force on a target. */
export async function standingDecision({ db }: Context, action: DecisionAction, targetId: string): Promise<DecisionRow | undefined> {
  const isStanding = and(eq(decisions.targetId, targetId), eq(decisions.action, action), eq(decisions.reversed, false));
  return (await db.select().from(decisions).where(isStanding))[0];
}

export type LogEntry = typeof decisions.$inferInsert;

export async function logDecision(ctx: Context, entry: LogEntry): Promise<DecisionRow> {
  await announce(ctx, CHANGES.moderation());
  return theRow(
    await ctx.db
      .insert(decisions)
      .values({ ...entry, createdAt: new Date() })
      .returning()
  );
}

/** With the suspension of an earlier account that had its number. */
export const isAboutAccount = ({ id, suspensionId }: UserRow) =>
  or(and(eq(decisions.targetType, 'account'), eq(decisions.targetId, id)), suspensionId ? eq(decisions.id, suspensionId) : undefined);

/** What both the seller and the moderators may know of a decision. */
export const decisionFacts = (row: DecisionRow) => ({
  ...namedTargetOf(row),
  id: row.id,
  action: row.action,
  reason: row.reason,
  note: row.message,
  answer: row.answer,
  answerPhotoKey: row.answerPhotoKey,
  reversed: row.reversed,
  createdAt: row.createdAt.toISOString(),
});

export async function readLog({ db }: Context, where: SQL | undefined, query: PageQuery): Promise<Page<LoggedDecision>> {
  const pager = pageByTime('newest', decisions.createdAt, decisions.id, query);
  const rows = await db
    .select({ decision: decisions, moderator: { id: users.id, name: users.name } })
    .from(decisions)
    .innerJoin(users, eq(users.id, decisions.moderatorId))
    .where(and(where, pager.after))
    .orderBy(...pager.order)
    .limit(pager.take);
  return pager.page(
    rows,
    ({ decision }) => [decision.createdAt, decision.id],
    ({ decision, moderator }) => {
      const { caseId, message, privateNote } = decision;
      return { ...decisionFacts(decision), caseId, moderator, message, privateNote, note: message ?? privateNote };
    }
  );
}

export const decisionLog = (
  ctx: Context,
  moderatorId: string,
  { shopId, ...query }: PageQuery & { shopId?: string }
): Promise<Page<LoggedDecision>> =>
  readLog(
    ctx,
    and(
      isOthersShop(decisions.shopId, moderatorId),
      sql`not exists (select from ${cases} where ${cases.id} = ${decisions.caseId} and ${moderatorId} = any(${cases.partyIds}))`,
      shopId ? eq(decisions.shopId, shopId) : undefined
    ),
    query
  );
