import { queryTerms } from '@marketplace/contract/catalogue/query';
import { LIMITS } from '@marketplace/contract/limits';
import { serverForTests } from '../testing/testServer';
import { searchLimiter } from './searchLimiter';

const market = serverForTests();
afterEach(() => jest.restoreAllMocks());

const LONG = 'robe longue rouge soie brodée manches courtes soirée mariage';
const settle = () => new Promise(resolve => setImmediate(resolve));

/** Searches that last until the test ends them. */
function slowSearches() {
  const [limited, started, endings] = [searchLimiter(), [], []];
  let visitors = 0;
  const start = (q, address = `203.0.113.${++visitors}`) =>
    limited({ viewerId: null, address, userAgent: undefined }, q, () => new Promise(end => (started.push(q), endings.push(end))));
  return { start, started, endOne: () => endings.shift()() };
}

test('long searches run one at a time, short ones pass them, and all together leave connections free', async () => {
  const { start, started, endOne } = slowSearches();
  for (const q of [...Array(24).fill(LONG), ...Array(24).fill('robe')]) void start(q);
  await settle();
  expect(started).toEqual([LONG, ...Array(LIMITS.searchesAtOnce - 1).fill('robe')]);
  endOne();
  await settle();
  expect(started).toHaveLength(LIMITS.searchesAtOnce + 1);
});

test.each([LONG, 'robe'])('a search waits behind a few of one caller’s flood, not all of it: %s', async q => {
  const { start, started, endOne } = slowSearches();
  for (let sent = 0; sent < 100; sent++) void start(q, '198.51.100.1');
  void start(`${q} wax`);
  for (let ended = 0; ended < LIMITS.runningPerCaller; ended++) await settle().then(endOne);
  await settle();
  expect(started).toContain(`${q} wax`);
});

test('those whose turn comes too late get a 503 and cost nothing', async () => {
  const { start, started, endOne } = slowSearches();
  const results = Promise.allSettled([LONG, LONG, LONG].map(q => start(q)));
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + LIMITS.searchWaitSeconds * 1000 + 1);
  endOne();
  expect((await results).map(({ reason }) => reason?.status)).toEqual([undefined, 503, 503]);
  expect(started).toHaveLength(1);
});

test('a repeated word counts once, and does not push out the words after it', () => {
  expect(queryTerms(`${'Robe '.repeat(30)}rouge robe`).map(({ typed }) => typed)).toEqual(['robe', 'rouge']);
  expect(queryTerms('tv '.repeat(40))).toHaveLength(1);
});

test('every word of a long search still has to match, beside a burst of others and the feed', async () => {
  jest.replaceProperty(LIMITS, 'searchWaitSeconds', 600);
  const seller = await market.seller();
  const words = LONG.split(' ');
  const whole = await market.publish(seller, { title: LONG });
  for (const left of words.slice(1)) await market.publish(seller, { title: words.filter(word => word !== left).join(' ') });

  const searches = Array.from({ length: 24 }, (_, n) => market.guest.get(`/search?q=${LONG}&sort=nearest&limit=${n + 2}`));
  expect((await market.guest.get('/feed')).items).toHaveLength(words.length);
  for (const { items } of await Promise.all(searches)) expect(items).toMatchObject([{ id: whole.id }]);
});
