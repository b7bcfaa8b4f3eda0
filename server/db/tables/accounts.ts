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
    /** With SECRET, it gives the key of a moderator's authenticator app. So no backup holds that key. */
    authenticatorSalt: text(),
    /** When one of their devices last signed in or renewed its session, to the hour. */
    activeAt: instant(),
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
    /** Of the number, code and device key that opened it: the same three again are a repeat after a lost reply. */
    signInHash: text(),
    /** For a session kept in a cookie, which is then refreshed only together with this key. */
    deviceKeyHash: text(),
    /** That of the authenticator whose code was typed in this session. */
    authenticatorSalt: text(),
    expiresAt: instant().notNull(),
  },
  t => [index().on(t.userId)]
);

export const phoneCodes = pgTable(
  'phone_codes',
  {
    phone: text().notNull(),
    purpose: text().notNull(),
    /** Each asker has a code of their own, which nobody else's request replaces. */
    asker: text().notNull().default(''),
    codeHash: text().notNull(),
    /** Encrypted under SECRET, so that asking again sends the same code. */
    sealedCode: text(),
    /** The keys of the rate counts that hold this code as unused. */
    unusedIn: text().array().notNull().default([]),
    expiresAt: instant().notNull(),
  },
  t => [primaryKey({ columns: [t.phone, t.purpose, t.asker] })]
);
