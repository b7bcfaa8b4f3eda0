import { date, index, integer, json, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant, stamp } from '../columns';

export const storedSettings = pgTable('stored_settings', {
  name: text().primaryKey(),
  value: json().notNull(),
});

export const rateCounts = pgTable('rate_counts', {
  key: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: instant().notNull(),
});

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: text().notNull(),
    key: text().notNull(),
    requestHash: text().notNull(),
    reply: jsonb(),
    createdAt: stamp(),
  },
  t => [primaryKey({ columns: [t.userId, t.key] }), index().on(t.createdAt)]
);

/** What the overview cannot count from other tables. No row names a person. */
export const dailyCounts = pgTable(
  'daily_counts',
  {
    day: date().notNull(),
    name: text().$type<'texts' | 'emptySearches'>().notNull(),
    subject: text().notNull(),
    count: integer().notNull(),
  },
  t => [primaryKey({ columns: [t.name, t.day, t.subject] })]
);

export const jobClaims = pgTable('job_claims', {
  name: text().primaryKey(),
  dueAt: instant().notNull(),
});

/** How far each background pass over stored rows has got; see core/backfills.ts. */
export const backfills = pgTable('backfills', {
  name: text().primaryKey(),
  version: text().notNull(),
  /** The id of the last row done. */
  position: text().notNull().default(''),
  rowsDone: integer().notNull().default(0),
  finishedAt: instant(),
});
