import { boolean, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, stamp } from '../columns';
import { userColumn } from './accounts';

export const media = pgTable(
  'media',
  {
    key: text().primaryKey(),
    ownerId: userColumn(),
    width: integer().notNull(),
    height: integer().notNull(),
    placeholder: text().notNull(),
    /** Set while nothing is known to use it: see erasure/unusedPhotos.ts. */
    unusedSince: instant(),
    /** Sent with a report or an answer: only its owner and moderators open it. */
    confidential: boolean().notNull().default(false),
    createdAt: stamp(),
  },
  t => [index().on(t.ownerId)]
);
