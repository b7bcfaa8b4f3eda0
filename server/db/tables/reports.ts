import type { Evidence } from '@marketplace/contract/api/moderationFields';
import type { ListingState } from '@marketplace/contract/listings/listingStates';
import type {
  CaseOutcome,
  Dealing,
  DecisionAction,
  DecisionTargetType,
  ReportReason,
  TargetType,
} from '@marketplace/contract/moderation/reporting';
import type { Currency } from '@marketplace/contract/money';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { idColumn, instant, minorUnits, stamp } from '../columns';
import { userColumn, users } from './accounts';
import { shopColumn, shops } from './shops';

/** The title and picture are copies, so that a seller's edits cannot disguise an entry in a list. */
const targetColumns = () => ({
  targetType: text().$type<TargetType>().notNull(),
  targetId: text().notNull(),
  /** Null for a number, a review or an account. */
  shopId: text().references(() => shops.id),
  title: text().notNull(),
  pictureUrl: text(),
});

/** One for each target ever reported. A later report, or the seller's answer, opens it again. */
export const cases = pgTable(
  'cases',
  {
    id: idColumn(),
    ...targetColumns(),
    version: integer().notNull().default(0),
    /**
     * The case's version just after the latest decision, reversal or seller's answer. Later versions differ from it only in their reports.
     */
    turnVersion: integer().notNull().default(0),
    /** Null while nothing awaits a decision. */
    openedAt: instant(),
    answered: boolean().notNull().default(false),
    /** The people with a stake in a case that has no shop. None of them may moderate it. */
    partyIds: text().array().notNull().default([]),
    // A tally of the open reports, so that the queue is one walk along an index.
    reason: text().$type<ReportReason>().notNull(),
    reporterCount: integer().notNull().default(0),
    dealtCount: integer().notNull().default(0),
    provenCount: integer().notNull().default(0),
    /** The lowest comes first. */
    rank: integer().notNull().default(0),
  },
  t => [
    uniqueIndex().on(t.targetId),
    index().on(t.shopId),
    index('cases_queue')
      .on(t.rank, t.openedAt, t.id)
      .where(sql`${t.openedAt} is not null`),
  ]
);
export type CaseRow = typeof cases.$inferSelect;

export const decisions = pgTable(
  'decisions',
  {
    id: idColumn(),
    moderatorId: userColumn(),
    action: text().$type<DecisionAction>().notNull(),
    ...targetColumns(),
    targetType: text().$type<DecisionTargetType>().notNull(),
    /** Who is told, and may answer, when the target is a number or a review. */
    personId: text().references(() => users.id),
    /** The listing's submitted version at the time. */
    version: integer(),
    caseId: text().references(() => cases.id),
    /** The suspension that brought this one with it. They are reversed together. */
    causeId: text(),
    reason: text().$type<ReportReason>(),
    /** Written for the person whom the decision is about. */
    message: text(),
    /** Only moderators read it, so it may name a reporter. */
    privateNote: text(),
    sellerTold: boolean().notNull().default(false),
    answer: text(),
    answerPhotoKey: text(),
    /** What the listing returns to if the decision is reversed. `live` for a service that was on offer. */
    formerState: text().$type<ListingState>(),
    reversed: boolean().notNull().default(false),
    createdAt: stamp(),
  },
  t => [
    index().on(t.createdAt, t.id),
    index().on(t.shopId, t.createdAt, t.id),
    index().on(t.caseId),
    index().on(t.targetId),
    index().on(t.personId),
  ]
);
export type DecisionRow = typeof decisions.$inferSelect;

export const reports = pgTable(
  'reports',
  {
    id: idColumn(),
    reporterId: userColumn(),
    ...targetColumns(),
    caseId: text()
      .notNull()
      .references(() => cases.id),
    reason: text().$type<ReportReason>().notNull(),
    note: text(),
    dealing: text().$type<Dealing>().notNull(),
    evidence: jsonb().$type<Evidence>().notNull(),
    /** The photos that the reporter may still open once they are taken down. */
    photoKeys: text().array().notNull().default([]),
    paidMinor: minorUnits(),
    paidCurrency: text().$type<Currency>(),
    paidPhone: text(),
    screenshotKeys: text().array().notNull().default([]),
    /** The first version of the case to show the report as it now reads. */
    caseVersion: integer().notNull().default(0),
    /** Both null while the report is open. */
    outcome: text().$type<CaseOutcome>(),
    decisionId: text().references(() => decisions.id),
    createdAt: stamp(),
  },
  t => [
    index().on(t.reporterId, t.targetId),
    index().on(t.caseId, t.createdAt, t.id),
    uniqueIndex('reports_one_open')
      .on(t.caseId, t.reporterId)
      .where(sql`${t.outcome} is null`),
  ]
);
export type ReportRow = typeof reports.$inferSelect;

/** Photos that evidence shows. Their files stay, whatever their owner deletes. */
export const keptPhotos = pgTable('kept_photos', { key: text().primaryKey() });

export const removedPhotos = pgTable(
  'removed_photos',
  { listingId: text().notNull(), key: text().notNull(), caseId: text().notNull() },
  t => [primaryKey({ columns: [t.listingId, t.key] }), index().on(t.key)]
);

/** Keyed hashes, so that a suspension can outlive the account without keeping its numbers. */
export const suspendedNumbers = pgTable(
  'suspended_numbers',
  { hash: text().notNull(), shopId: shopColumn(), isSignIn: boolean().notNull() },
  t => [primaryKey({ columns: [t.hash, t.shopId] })]
);

/** A cheat may change name and numbers between the call and the report. */
export const formerShopDetails = pgTable(
  'former_shop_details',
  { shopId: shopColumn(), name: text().notNull(), callPhone: text(), whatsappPhone: text(), until: stamp() },
  t => [index().on(t.shopId, t.until)]
);

/** Keyed hashes of the numbers that a decision marked. A mark holds until the decision is reversed. */
export const markedNumbers = pgTable(
  'marked_numbers',
  {
    hash: text().notNull(),
    decisionId: text()
      .notNull()
      .references(() => decisions.id),
    mark: text().$type<'scam' | 'no_reports'>().notNull(),
  },
  t => [primaryKey({ columns: [t.hash, t.decisionId] })]
);

/** Which moderator is working on a pending listing or a case. */
export const workClaims = pgTable('work_claims', { id: text().primaryKey(), moderatorId: userColumn(), until: instant().notNull() });
