import { eq, sql } from 'drizzle-orm';
import { fillCatalogue } from '../../bench/data/fill';
import { startBackfills } from '../core/backfills';
import { backfills } from '../db/tables/system';
import { eventually, workshop } from '../testing/commandLine';
import { caller } from '../testing/people';
import { withStorage } from '../testing/storedData';
import { onPostgres, serverForTests } from '../testing/testServer';
import { SEARCH_INDEX_VERSION } from './indexing/searchIndex';
import { searchIndexRebuild } from './rebuild';

jest.setTimeout(240_000);
const market = serverForTests();
const shop = workshop();
afterAll(shop.clear);

const isRebuild = eq(backfills.name, searchIndexRebuild.name);
const progressIn = async db => (await db.select().from(backfills).where(isRebuild))[0];
const titlesFound = async query => (await market.guest.get(`/search?${query}`)).items.map(card => card.title);

/** As release 0.1.0 would have left it, had its rules given every listing the one word "desuet". */
async function outdate(db) {
  await db.delete(backfills).where(isRebuild);
  await db.execute(sql`update listings set tokens = 'desuet', brand_key = null where tokens is not null`);
  await db.execute(sql`delete from known_words where stem <> 'robe'`);
  await db.execute(sql`update known_words set spelling = 'robbe', uses = 400, index_version = default`);
  await db.execute(sql`insert into known_words (stem, spelling, uses) values ('desuet', 'desuet', 9)`);
}

async function rebuild(backfill = searchIndexRebuild) {
  const stop = await startBackfills(market.ctx, [backfill]);
  await eventually(async () => (await progressIn(market.ctx.db)).finishedAt);
  await stop();
}

const storedIn = async db => ({
  listings: (await db.execute(sql`select to_jsonb(listings) as row from listings order by id`)).rows,
  // Uses are counted no further than 500.
  words: (await db.execute(sql`select stem, least(uses, 500) as uses from known_words order by stem`)).rows,
});

async function approveEdit(seller, { id }, fields) {
  await seller.put(`/listings/${id}/draft`, { ...(await seller.get(`/listings/${id}/draft`)), ...fields });
  await market.approve(await seller.post(`/listings/${id}/submit`));
}

test('a rebuild stores what approval would have, whatever the state, and searches find it at once', async () => {
  await eventually(async () => (await progressIn(market.ctx.db)).finishedAt);
  const seller = await market.seller();
  const edited = await market.publish(seller, { title: 'Robe en bazin', brand: 'Zara' });
  await seller.put(`/listings/${edited.id}/draft`, { ...(await seller.get(`/listings/${edited.id}/draft`)), title: 'Robe secrète' });
  await seller.post(`/listings/${(await market.publish(seller, { title: 'Chemise vendue' })).id}/sold`);
  await market.submit(seller, { title: 'Veste en attente' });
  const asApproved = await storedIn(market.ctx.db);

  await outdate(market.ctx.db);
  expect(await titlesFound('q=bazin')).toEqual([]);
  await rebuild();
  expect(await storedIn(market.ctx.db)).toEqual(asApproved);
  expect(await titlesFound('q=bazin')).toEqual(['Robe en bazin']);
  expect(await titlesFound('brand=zara')).toEqual(['Robe en bazin']);
  expect((await market.ctx.db.execute(sql`select spelling from known_words where stem = 'robe'`)).rows).toEqual([{ spelling: 'robe' }]);
});

test('an edit approved in the middle of a batch, and a listing approved after the last, are kept', async () => {
  const seller = await market.seller();
  const listing = await market.publish(seller, { title: 'Jupe longue' });
  await outdate(market.ctx.db);
  await rebuild({
    ...searchIndexRebuild,
    async read(ctx, afterId) {
      const rows = await searchIndexRebuild.read(ctx, afterId);
      await (rows.length ? approveEdit(seller, listing, { title: 'Jupe plissée' }) : market.publish(seller, { title: 'Boubou brodé' }));
      return rows;
    },
  });
  expect(await Promise.all(['q=plissee', 'q=longue', 'q=brode'].map(titlesFound))).toEqual([['Jupe plissée'], [], ['Boubou brodé']]);
});

test('a rebuild writes no listing that is right already', async () => {
  await market.publish(await market.seller());
  const rowVersions = async () => (await market.ctx.db.execute(sql`select ctid::text from listings order by id`)).rows;
  const before = await rowVersions();
  await market.ctx.db.delete(backfills).where(isRebuild);
  await rebuild();
  expect(await rowVersions()).toEqual(before);
});

test.each([
  ['a release', '../../package.json', actual => ({ ...actual, version: '99.0.0' })],
  ['a label', '@marketplace/contract/catalogue/colours', actual => (Object.assign(actual.COLOURS.pink.label, { fr: 'Fuchsia' }), actual)],
  ['a rule', '@marketplace/contract/catalogue/words', actual => ({ ...actual, indexWords: actual.stemsOf })],
])('%s changes the version of the index', (_change, module, change) => {
  jest.isolateModules(() => {
    jest.doMock(module, () => change(jest.requireActual(module)));
    expect(jest.requireActual('./indexing/searchIndex').SEARCH_INDEX_VERSION).not.toBe(SEARCH_INDEX_VERSION);
    jest.dontMock(module);
  });
});

onPostgres('a server killed half-way leaves the rest to the next two, which serve meanwhile', async () => {
  const storage = { ...(await shop.newStorage()), LOG_LEVEL: 'info' };
  await withStorage(storage, async db => {
    await fillCatalogue(db, { seed: 1, size: 600 });
    const asApproved = await storedIn(db);
    await outdate(db);

    await db.transaction(async holder => {
      // Keeps the rebuild from getting past the third batch.
      await holder.execute(sql`select from listings where id = (select id from listings order by id offset 350 limit 1) for update`);
      const first = await shop.demo(storage);
      await first.printed(/"done":100,"total":600,.*"backfill under way"/);
      await eventually(async () => (await progressIn(db)).rowsDone === 300);
      expect((await caller(first.url).get('/feed')).items).not.toEqual([]);
      await first.stop('SIGKILL');
    });

    const next = await Promise.all([shop.demo(storage), shop.demo(storage)]);
    await eventually(() => next.some(demo => /"done":600,.*"backfill finished"/.test(demo.output())));
    expect(await storedIn(db)).toEqual(asApproved);
  });
});
