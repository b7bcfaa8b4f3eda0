import { sql } from 'drizzle-orm';
import { boolean, customType, foreignKey, index, integer, jsonb, pgTable, primaryKey, smallint, text } from 'drizzle-orm/pg-core';
import { idColumn, instant, stamp } from '../columns';
import { revisions } from './listings';
import { media } from './media';
import { shopColumn } from './shops';

const textList = () => text().array().notNull().default([]);

/** What the checks found in one submitted revision. screening/flags.ts joins it to today's sanctions. */
export const screenings = pgTable(
  'screenings',
  {
    listingId: text().notNull(),
    version: integer().notNull(),
    /** A digest of what the checks read besides the revision, null until they have run: see screening/progress.ts. */
    basis: text(),
    /** Until then, one process is running the checks. */
    claimedUntil: instant(),
    flags: jsonb().$type<object[]>().notNull().default([]),
    nameMarks: textList(),
    textMarks: textList(),
    /** Keyed hashes of the numbers that the shop shows or signs in with. */
    numberHashes: textList(),
  },
  t => [
    primaryKey({ columns: [t.listingId, t.version] }),
    foreignKey({
      name: 'screenings_revision',
      columns: [t.listingId, t.version],
      foreignColumns: [revisions.listingId, revisions.version],
    }).onDelete('cascade'),
  ]
);

/** Hashes of the names and texts of suspended shops and removed listings, which outlast the account: see screening/marks.ts. */
export const sanctionMarks = pgTable(
  'sanction_marks',
  {
    mark: text().notNull(),
    cause: text().$type<'suspension' | 'removal'>().notNull(),
    shopId: shopColumn(),
    /** Null for the shop's name. */
    listingId: text(),
  },
  t => [index().on(t.mark), index().on(t.shopId)]
);

/** Phrases that moderators want flagged, or never flagged. */
export const wordingTerms = pgTable('wording_terms', {
  id: idColumn(),
  text: text().notNull(),
  /** Equal for two spellings of one phrase. */
  key: text().notNull().unique(),
  effect: text().$type<'flag' | 'allow'>().notNull(),
  createdAt: stamp(),
});

/** Every photo that was ever submitted in a listing. */
export const listedPhotos = pgTable(
  'listed_photos',
  {
    key: text()
      .primaryKey()
      .references(() => media.key, { onDelete: 'cascade' }),
    /** The first listing to use it, which may since have been erased. */
    listingId: text().notNull(),
    /** Shared by all the copies of one photo that have been found. */
    groupKey: text().notNull(),
    hashed: boolean().notNull().default(false),
    /** Its copies have been looked for, in a complete index. */
    searched: boolean().notNull().default(false),
  },
  t => [
    index().on(t.groupKey),
    index('listed_photos_unhashed')
      .on(t.key)
      .where(sql`not hashed`),
  ]
);

const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

export const PHOTO_BANDS = [1, 2, 3, 4, 5, 6, 7, 8].map(band => sql.raw(`(bands[${band}])`));

/** See screening/photos/hashes.js. */
export const photoHashes = pgTable(
  'photo_hashes',
  {
    key: text()
      .notNull()
      .references(() => listedPhotos.key, { onDelete: 'cascade' }),
    place: smallint().notNull(),
    hash: bytes().notNull(),
    bands: integer().array().notNull(),
  },
  t => [primaryKey({ columns: [t.key, t.place] }), ...PHOTO_BANDS.map((band, at) => index(`photo_hashes_band_${at + 1}`).on(band))]
);
