import { API } from '@marketplace/contract/api/index';
import { ANYONE } from '@marketplace/contract/changes';
import { SEARCH_PATHS } from '@marketplace/contract/listings/hiding';
import { covers, STALE_HEADER } from '@marketplace/contract/stalePaths';
import { audiencesOf } from '../core/changes';
import { screenPending } from '../screening/screener';
import { ACCESS, newCast, sendCall } from '../testing/access/table';
import { OTHER_OUTCOMES } from '../testing/otherOutcomes';
import { thingsOf } from '../testing/ownedThings';
import { suspendJobs } from '../testing/reads';
import { saveTables } from '../testing/savedTables';
import { fillCart } from '../testing/shopping';
import { serverForTests } from '../testing/testServer';

// Calls come from the API table and their examples from the access table, so a new read or write is checked with no line here.
// The overview counts nearly every write, and is read afresh whenever it is opened.
const READS = Object.keys(API).filter(call => call.startsWith('GET ') && API[call].reply && call !== 'GET /overview');
const WRITES = Object.keys(API).filter(call => !call.startsWith('GET '));
const exampleOf = call => ACCESS[call][1];

const market = serverForTests();
const made = new Map();
let people, restore, probes, firstReplies;
let announced = [];

/** The things that everyone starts with. Those that a scene adds are gone after `restore`. */
const freshThings = () => thingsOf(market, people.owner, new Map(made));

/** Two traders with one of everything, each of whom has saved, followed and put in the cart what the other sells. */
async function furnish(things) {
  const requests = {};
  for (const call of READS.filter(call => API[call].params)) requests[call] = await exampleOf(call)(things);
  for (const thing of ['sale', 'payment', 'expense', 'partnersService', 'report']) await things[thing]();
  for (const [person, listing] of [
    [people.owner, await things.partnersListing()],
    [people.partner, await things.live()],
  ]) {
    await person.put(`/me/favourites/${listing.id}`);
    await person.put(`/me/follows/${listing.shopId}`);
    await fillCart(person, [listing]);
  }
  return requests;
}

/** Each read with its example's query and with none, about the owner's things and about the partner's, by all who may make it. */
async function probesOf(requests, things) {
  const counterparts = { [people.owner.id]: people.partner.id, [people.owner.shop.id]: people.partner.shop.id };
  for (const [own, other] of Object.entries({ live: 'partnersListing', service: 'partnersService', purchase: 'sale' })) {
    counterparts[(await things[own]()).id] = (await things[other]()).id;
  }
  return Object.entries(requests).flatMap(([call, { params: [id] = [], query = {} }]) => {
    const paths = new Set([id, counterparts[id] ?? id].map(each => call.slice('GET '.length).replace(/:\w+/, each)));
    const queries = new Set(['', String(new URLSearchParams(query))]);
    const { access } = API[call];
    const readers = access === 'moderator' ? ['moderator'] : ['owner', 'partner'];
    return readers.flatMap(reader =>
      [...paths].flatMap(path => [...queries].map(query => ({ reader, path, query, isPublic: access === 'public' })))
    );
  });
}

async function read({ reader, path, query }, extra = '') {
  const headers = { authorization: `Bearer ${people[reader].accessToken}` };
  return (await market.app.inject({ url: `${path}?${query}${extra}`, headers })).body;
}
let uncachedReads = 0;
const readUncached = probe => read(probe, `&unique=${++uncachedReads}`);
async function readAll() {
  // Otherwise opening a pending listing would screen it, and so alter the queue between two reads.
  await screenPending(market.ctx);
  return Promise.all(probes.map(readUncached));
}

beforeAll(async () => {
  await suspendJobs(market.ctx.db);
  ({ people } = await newCast(market));
  const things = thingsOf(market, people.owner, made);
  people.partner = await things.partner();
  const requests = await furnish(things);
  restore = await saveTables(market.ctx);
  for (const call of READS.filter(call => !requests[call])) {
    requests[call] = await exampleOf(call)(freshThings());
    await restore();
  }
  probes = await probesOf(requests, things);
  // What is somebody else's stays so, but a public listing may yet appear.
  const replies = await readAll();
  probes = probes.filter(({ isPublic }, index) => isPublic || !JSON.parse(replies[index]).code);
  firstReplies = await readAll();
  market.ctx.signals.on('change', ({ stale }) => announced.push(stale));
}, 120_000);

const nameOf = ({ reader, path, query }) => `${reader}: ${path}?${query}`;

test.each([...WRITES.map(call => [call, 'its example', exampleOf(call)]), ...OTHER_OUTCOMES])(
  '%s names as stale every read that it alters: %s',
  async (call, _outcome, scene) => {
    await restore();
    announced = [];
    const request = await scene(freshThings());
    const before = announced.length ? await readAll() : firstReplies;
    const cached = probes.filter(({ path }) => covers(SEARCH_PATHS, path) || /^\/listings\/\w+$/.test(path));
    await Promise.all(cached.map(probe => read(probe)));

    announced = [];
    const [rule] = ACCESS[call];
    const writer = request.by ?? people[rule.owner === 'ok' ? 'owner' : 'moderator'];
    const { status, headers } = await sendCall(writer, call, request);
    if (request.by || Object.values(rule).includes('ok')) expect(status).toBeLessThan(400);

    // The writer must learn it from the reply alone, and others from the socket unless it is named for anyone.
    const namedFor = reader =>
      people[reader] === writer
        ? (headers.get(STALE_HEADER)?.split(',') ?? [])
        : announced.flatMap(stale => [ANYONE, ...audiencesOf({ ...people[reader], role: reader })].flatMap(to => stale[to] ?? []));
    const unnamed = [];
    for (const [index, probe] of probes.entries()) {
      const hasLeft = call === 'DELETE /me' && people[probe.reader] === writer;
      if (hasLeft || covers(namedFor(probe.reader), probe.path)) continue;
      if ((await readUncached(probe)) !== before[index]) unnamed.push(nameOf(probe));
    }
    const outdatedInCache = [];
    for (const probe of cached.filter(({ reader, path }) => covers(namedFor(reader), path))) {
      if ((await read(probe)) !== (await readUncached(probe))) outdatedInCache.push(nameOf(probe));
    }
    // Announce a change that names these, or add them to its entry in contract/changes.ts.
    expect({ unnamed, outdatedInCache }).toEqual({ unnamed: [], outdatedInCache: [] });
  }
);
