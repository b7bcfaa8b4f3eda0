import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { stamp } from '../columns';
import { userColumn } from './accounts';

export const media = pgTable(
  'media',
  {
    key: text().primaryKey(),
    ownerId: userColumn(),
    width: integer().notNull(),
    height: integer().notNull(),
    placeholder: text().notNull(),
    /** A perceptual hash: see media/fingerprints.ts. */
    fingerprint: text(),
    createdAt: stamp(),
  },
  t => [index().on(t.ownerId)]
);
