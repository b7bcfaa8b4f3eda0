import { CATEGORY_IDS } from '@marketplace/contract/catalogue/table';
import { categoryPath, listingPath, REFERENCE_ALPHABET, shopPath } from '@marketplace/contract/references';
import { markup, type Markup } from '@marketplace/contract/site/markup';
import { and, gte, lt, type Column } from 'drizzle-orm';
import type { Db } from '../db/database';
import { listings } from '../db/tables/listings';
import { shops } from '../db/tables/shops';
import { shopOpenTo, visibleTo } from '../listings/visibility';
import { titledListPaths } from './titledLists';

// References are random, so those that start alike make an even part that the primary key finds without counting or
// skipping rows: one part for a small catalogue, then 27, then 729.
const LETTERS = [...REFERENCE_ALPHABET];
const PAIRS = LETTERS.flatMap(first => LETTERS.map(second => first + second));
const NAMESPACE = 'http://www.sitemaps.org/schemas/sitemap/0.9';

/** The protocol allows 50,000. */
export const SITEMAP = { addressesPerPart: 10_000 };

const between = (id: Column, from: string | undefined, to: string | undefined) =>
  and(from ? gte(id, from) : undefined, to ? lt(id, to) : undefined);

/** Where each part starts, going by the number of listings in one twenty-seventh of the catalogue. */
async function partStarts(db: Db): Promise<string[]> {
  const { addressesPerPart } = SITEMAP;
  const sample = await db
    .select({ id: listings.id })
    .from(listings)
    .where(between(listings.id, undefined, LETTERS[1]))
    .limit(addressesPerPart + 1);
  if (sample.length > addressesPerPart) return PAIRS;
  return sample.length * LETTERS.length > addressesPerPart ? LETTERS : [''];
}

async function addressesOf(db: Db, origin: string, starts: string[], index: number): Promise<Markup> {
  const [from, to] = [index > 0 ? starts[index] : undefined, starts[index + 1]];
  const items = await db
    .select({ id: listings.id, changedAt: listings.updatedAt })
    .from(listings)
    .where(and(between(listings.id, from, to), visibleTo(null, 'browse')));
  const openShops = await db
    .select({ id: shops.id })
    .from(shops)
    .where(and(between(shops.id, from?.toLowerCase(), to?.toLowerCase()), shopOpenTo(null, shops.id)));
  const paths = [
    ...(index === 0 ? ['/', ...CATEGORY_IDS.map(categoryPath), ...(await titledListPaths(db))] : []),
    ...openShops.map(({ id }) => shopPath(id)),
  ];
  return markup`<urlset xmlns="${NAMESPACE}">
    ${paths.map(path => markup`<url><loc>${origin + path}</loc></url>`)}
    ${items.map(({ id, changedAt }) => markup`<url><loc>${origin + listingPath(id)}</loc><lastmod>${changedAt.toISOString().slice(0, 10)}</lastmod></url>`)}
  </urlset>`;
}

/** The addresses themselves while one part holds them all, and then the list of parts. */
export async function sitemap(db: Db, origin: string): Promise<Markup> {
  const starts = await partStarts(db);
  if (starts.length === 1) return addressesOf(db, origin, starts, 0);
  const parts = starts.map(start => markup`<sitemap><loc>${origin}/sitemap-${start}.xml</loc></sitemap>`);
  return markup`<sitemapindex xmlns="${NAMESPACE}">${parts}</sitemapindex>`;
}

export async function sitemapPart(db: Db, origin: string, start: string): Promise<Markup | undefined> {
  const starts = await partStarts(db);
  return start && starts.includes(start) ? addressesOf(db, origin, starts, starts.indexOf(start)) : undefined;
}
