// Holds each list of the API to the rows and buffers that PostgreSQL reads for it, so that no change of code, index or PostgreSQL
// can slow one unseen. A budget is about twice what the costliest list of its group reads.
import { sql } from 'drizzle-orm';
import { fillCatalogue, shopIdOf } from '../../../bench/data/fill';
import { referenceOf } from '../../../bench/data/listings';
import { openPostgres } from '../../db/postgres';
import { suspendJobs, withReads } from '../../testing/reads';
import { onPostgres, serverForTests } from '../../testing/testServer';

// ANALYZE samples this many rows, so it reads them all and its statistics are the same in every run. They fill about 3,000 buffers.
const LISTINGS = 30_000;
const PAGES = 6;
const LARGEST_SHOP = shopIdOf(0);

const market = serverForTests();
beforeAll(async () => {
  if (!market.databaseUrl) return;
  await suspendJobs(market.ctx.db);
  // Not the server's own connections, which give up on a long statement.
  const database = await openPostgres(market.databaseUrl);
  await fillCatalogue(database.db, { seed: 1, size: LISTINGS }).finally(() => database.close());
}, 600_000);

/** Reads a list's first pages, and gives what the costliest of them read. */
async function costOf(path, person = market.guest) {
  const url = new URL(path, market.url);
  const cost = { isEmpty: true, rows: 0, buffers: 0 };
  for (let page = 0; page < PAGES; page++) {
    const { result, rows, buffers } = await withReads(market.ctx.db, () => person.get(url.pathname + url.search));
    cost.isEmpty &&= (result.items?.length ?? result.total ?? result.count) === 0;
    cost.rows = Math.max(cost.rows, rows);
    cost.buffers = Math.max(cost.buffers, buffers);
    if (!result.nextCursor) break;
    url.searchParams.set('cursor', result.nextCursor);
  }
  return cost;
}

function expectWithin(cost, { rows, buffers, isEmpty = false }) {
  expect(cost.isEmpty).toBe(isEmpty);
  // None would mean that the counting has stopped working, or that the reply came from the cache.
  expect(cost.buffers).toBeGreaterThan(0);
  expect(cost.rows).toBeLessThanOrEqual(rows);
  expect(cost.buffers).toBeLessThanOrEqual(buffers);
}

const ABOUT_A_PAGE = { rows: 120, buffers: 250 };
const A_FEW_PAGES = { rows: 700, buffers: 700 };
// Up to about 600 matches are ranked by fetching them all, however large the table.
const RANKED_AT_ONCE = { rows: 3500, buffers: 3500 };

const GROUPS = [
  {
    name: 'the feed, a shop and the usual filters',
    budget: ABOUT_A_PAGE,
    paths: [
      '/feed',
      '/feed?city=kinshasa',
      '/feed?city=matadi',
      '/deals',
      '/deals?city=goma',
      '/feed?varied=true',
      '/feed?varied=true&city=matadi',
      `/shops/${LARGEST_SHOP}/listings`,
      '/search?category=phones',
      '/search?category=perfume&city=goma',
      '/search?brand=samsung',
      '/search?colour=silver&city=lubumbashi',
      '/search?category=phones&brand=tecno&colour=black&city=kinshasa',
      '/search?sort=nearest&near=matadi',
      `/search?q=${referenceOf(7)}`,
    ],
  },
  {
    name: 'other filters, and sorts by price',
    budget: A_FEW_PAGES,
    paths: [
      '/search?category=phones&attr.storage=128',
      '/search?category=shoes&condition=used&city=kinshasa&commune=gombe',
      '/search?category=phones&maxPrice=5000&currency=USD',
      '/search?category=fashion&city=kinshasa&minPrice=2000000&maxPrice=5000000',
      '/search?category=home&discounted=true',
      '/deals?varied=true&city=goma',
      '/search?sort=price_asc',
      '/search?sort=price_desc',
      '/search?category=phones&sort=price_asc',
      '/search?category=computers&city=goma&sort=price_desc',
    ],
  },
  {
    name: 'words',
    budget: A_FEW_PAGES,
    paths: [
      '/search?q=robe',
      '/search?q=robe&sort=newest',
      '/search?q=robe&city=goma',
      '/search?q=robe rouge',
      '/search?q=samsung&sort=newest',
      '/search?q=sam&sort=newest',
      '/search?q=telephone samsung 128 go',
      '/search?q=frigo',
      // In many descriptions, and in no title.
      '/search?q=livraison',
      // In every listing.
      '/search?q=modele&colour=silver',
    ],
  },
  {
    name: 'a few hundred matches, ranked',
    budget: RANKED_AT_ONCE,
    paths: ['/search?q=samsung', '/search?q=sam', '/search?q=samsnug', '/search?q=telephone&maxPrice=4000&currency=USD'],
  },
  {
    name: 'thousands of matches, ranked for a city',
    budget: { rows: 2500, buffers: 2000 },
    paths: [
      '/search?q=robe&near=kinshasa&loose=true',
      '/search?q=robe&near=goma&loose=true',
      '/search?q=telephone&near=kinshasa&loose=true',
      '/search?q=chaussure&near=matadi&loose=true',
      '/search?q=chargeur&near=kinshasa&loose=true',
      '/search?q=laptop&near=kinshasa&loose=true',
    ],
  },
  {
    name: 'slips, completions, similar listings and narrow ranges',
    budget: { rows: 2500, buffers: 2000 },
    paths: [
      '/search?q=samsnug&sort=newest',
      '/suggestions/search?q=sa',
      '/suggestions/search?q=robe ro',
      `/listings/${referenceOf(7)}/similar`,
      '/search?q=robe&sort=nearest&near=goma',
      '/search?minPrice=100000&currency=USD',
      '/search?q=telephone&maxPrice=4000&currency=USD&sort=newest',
    ],
  },
  {
    name: 'a common word sorted by price',
    budget: { rows: 7000, buffers: 5000 },
    paths: ['/search?q=telephone&sort=price_asc', '/search?q=robe&sort=price_desc'],
  },
  {
    name: 'usual prices',
    budget: { rows: 6500, buffers: 4500 },
    // Trainers, basic phones, wax and dresses: the commonest goods.
    paths: [1, 4, 6, 16].map(index => `/listings/${referenceOf(index)}/price-guide`),
  },
  {
    name: 'counts',
    budget: { rows: 4000, buffers: 3500 },
    paths: [
      '/search/facets',
      '/search/facets?q=robe',
      '/search/facets?q=frigo',
      '/search/facets?category=phones&brand=tecno&city=kinshasa',
    ],
  },
  {
    name: 'searches that find nothing',
    budget: { rows: 4000, buffers: 3000, isEmpty: true },
    paths: [
      '/search?q=zzzzqqqq',
      '/search?q=robe&category=computers',
      '/search?q=telephone&maxPrice=100&currency=USD',
      '/search?category=wax&brand=samsung',
    ],
  },
];

describe.each(GROUPS)('$name', ({ budget, paths }) => {
  onPostgres.each(paths)('%s', async path => expectWithin(await costOf(path), budget));
});

onPostgres('someone who has blocked the largest shop still reads a few pages’ worth', async () => {
  const buyer = await market.buyer();
  await buyer.put(`/me/blocks/${LARGEST_SHOP}`);
  for (const path of ['/feed?city=lubumbashi', '/search?q=chemise&sort=newest', '/search?category=shoes&sort=price_asc']) {
    expectWithin(await costOf(path, buyer), A_FEW_PAGES);
  }
  expectWithin(await costOf('/search?q=chemise', buyer), RANKED_AT_ONCE);
});

describe('among 20,000 shops', () => {
  beforeAll(async () => {
    if (!market.databaseUrl) return;
    const database = await openPostgres(market.databaseUrl);
    const fill = sql`
      insert into users (id, phone, city) select 'owner' || n, '+24389' || (1000000 + n), 'kinshasa' from generate_series(1, 20000) as n;
      insert into shops (id, owner_id, verified, name, name_words)
        select 'shop' || n, 'owner' || n, n % 4 = 1, name, name from generate_series(1, 20000) as n, concat_ws(' ',
          (array['boutique', 'chez', 'ets', 'maison', 'mama'])[1 + n % 5],
          translate(left(md5(n::text), 7), '0123456789', 'aeioulmnrs'),
          (array['mode', 'phone', 'wax'])[1 + n % 3]) as name;
      update shops set name = 'Mode', name_words = 'mode' where id = 'shop20000';
      analyze users, shops`;
    await database.db.execute(fill).finally(() => database.close());
  }, 600_000);

  onPostgres.each([
    ['boutique', false],
    ['mode', false],
    ['ma', false],
    ['chez mama', false],
    ['tv', true],
    ['tv 32', true],
    ['robe rouge', true],
  ])('"%s" reads few of them', async (q, isEmpty) => {
    expectWithin(await costOf(`/search/shops?q=${q}`), { rows: 3500, buffers: 4500, isEmpty });
  });

  onPostgres('the exact name still comes first, then verified shops', async () => {
    const { items } = await market.guest.get('/search/shops?q=mode&limit=3');
    expect(items).toMatchObject([{ name: 'Mode' }, { verified: true }, { verified: true }]);
  });
});

// Last, because it spoils the database.
onPostgres('without the indexes, the table is seen to be read whole', async () => {
  const { db } = market.ctx;
  const { rows } = await db.execute(sql`select indexname from pg_indexes where tablename = 'listings' and indexdef not like '%UNIQUE%'`);
  for (const { indexname } of rows) await db.execute(sql`drop index ${sql.identifier(indexname)}`);
  expect((await costOf('/feed?city=goma')).rows).toBeGreaterThanOrEqual(LISTINGS);
});
