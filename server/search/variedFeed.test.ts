import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { listings } from '../db/tables/listings';
import { serverForTests } from '../testing/testServer';

const market = serverForTests();
const DAY_MS = 86_400_000;
let sellers,
  ids,
  reads = 0;

beforeAll(async () => {
  sellers = { a: await market.seller(), b: await market.seller(), c: await market.seller() };
  ids = [];
  for (let i = 0; i < 12; i++) ids.push((await market.publish(sellers.a, { oldPriceMinor: 5_000_000 })).id);
});

/** Gives the listings, newest first, to the shops that the letters name. */
async function arrange(letters, apartMs = 1000) {
  const now = Date.now();
  for (const [i, id] of ids.entries()) {
    const set = { shopId: sellers[letters[i]].shop.id, publishedAt: new Date(now - i * apartMs) };
    await market.ctx.db.update(listings).set(set).where(eq(listings.id, id));
  }
}

async function allPages(path, limit) {
  const cards = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await market.guest.get(`${path}?varied=true&city=kinshasa&limit=${limit}&cursor=${cursor}&unique=${++reads}`);
    expect(page.items.length).toBeGreaterThan(0);
    cards.push(...page.items);
    cursor = page.nextCursor;
  }
  return cards;
}

const written = cards =>
  cards.map(card => Object.keys(sellers).find(name => sellers[name].shop.id === card.shopId) + (card.moreFromShop ?? '')).join('');

test.each([
  ['a batch', 'baaaaaaaaabc', 1000, 'baaa6bc'],
  ['two batches approved in turn', 'ababababaaac', 1000, 'ababa4b1c'],
  ['two shops that post on alternate days', 'abababababab', DAY_MS, 'abababababab'],
  ['a shop that alone posted for days', 'aaaaabbbcccc', DAY_MS, 'aaa2bbbccc1'],
  ['three shops in turn', 'abcabcabcabc', 1000, 'abcabcabcabc'],
])('%s, in the feed and among the deals', async (_, letters, apartMs, shown) => {
  await arrange(letters, apartMs);
  expect([written(await allPages('/feed', 20)), written(await allPages('/deals', 20))]).toEqual([shown, shown]);
  expect((await market.guest.get(`/feed?unique=${++reads}`)).items).toHaveLength(ids.length);
});

test('pages of any size give the same cards, and every listing is shown or counted once', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom(...'aaabbc'), { minLength: 12, maxLength: 12 }),
      fc.integer({ min: 1, max: 5 }),
      async (letters, limit) => {
        await arrange(letters);
        const cards = await allPages('/feed', limit);
        expect(cards).toEqual(await allPages('/feed', 20));
        expect(cards.reduce((sum, card) => sum + 1 + (card.moreFromShop ?? 0), 0)).toBe(ids.length);
      }
    ),
    { seed: 15, numRuns: 20 }
  ));
