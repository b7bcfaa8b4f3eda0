import { sql } from 'drizzle-orm';
import { index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { idColumn, instant, stamp } from '../columns';

export const users = pgTable(
  'users',
  {
    id: idColumn(),
    phone: text().notNull().unique(),
    name: text().notNull().default(''),
    city: text().notNull().default(''),
    avatarKey: text(),
    role: text().$type<'user' | 'moderator'>().notNull().default('user'),
    /** The decision that suspended the account, or an earlier account with its number. */
    suspensionId: text(),
    /** Kept while suspended, so that the suspension outlives the account. */
    numberHash: text(),
    createdAt: stamp(),
  },
  t => [
    index('users_suspended')
      .on(t.numberHash)
      .where(sql`${t.suspensionId} is not null`),
  ]
);
export type UserRow = typeof users.$inferSelect;

export const userColumn = () =>
  text()
    .notNull()
    .references(() => users.id);

export const sessions = pgTable(
  'sessions',
  {
    id: idColumn(),
    userId: userColumn(),
    /** Counts refreshes. The refresh token is derived from it, so none is stored. */
    generation: integer().notNull().default(1),
    expiresAt: instant().notNull(),
  },
  t => [index().on(t.userId)]
);

export const phoneCodes = pgTable(
  'phone_codes',
  {
    phone: text().notNull(),
    purpose: text().notNull(),
    codeHash: text().notNull(),
    expiresAt: instant().notNull(),
  },
  t => [primaryKey({ columns: [t.phone, t.purpose] })]
);
