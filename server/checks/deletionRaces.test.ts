import { setTimeout as sleep } from 'node:timers/promises';
import { API } from '@marketplace/contract/api/index';
import { eq, sql } from 'drizzle-orm';
import { userWithPhone } from '../accounts/users';
import { transaction } from '../core/context';
import { users } from '../db/tables/accounts';
import { deleteAccount } from '../erasure/accountDeletion';
import { lockOrder } from '../orders/orderRows';
import { moveOrder } from '../orders/progress';
import { ACCESS, sendCall } from '../testing/access/table';
import { eventually } from '../testing/commandLine';
import { shopkeeper, thingsOf } from '../testing/ownedThings';
import { targetOf } from '../testing/reportScenes';
import { checkoutBody, fillCart } from '../testing/shopping';
import { onPostgres, serverForTests } from '../testing/testServer';

const market = serverForTests();
const rowsOf = async query => (await market.ctx.db.execute(query)).rows;

const WRITES = Object.keys(ACCESS).filter(call => !call.startsWith('GET ') && !call.includes(' /auth/'));

const LOCK_WAITERS = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

async function untilBlockedOrAnswered(request) {
  let answered = false;
  void request.then(() => (answered = true));
  await eventually(async () => answered || (await rowsOf(LOCK_WAITERS)).length, 'a request that waits for a lock');
}

/** Sends a request while the person's deletion is done but not committed, so that their session still passes the access check. */
async function overtakenByDeletion(person, send) {
  const [user] = await market.ctx.db.select().from(users).where(eq(users.id, person.id));
  let reply;
  await transaction(market.ctx, async tx => {
    await deleteAccount(tx, user);
    reply = send();
    await untilBlockedOrAnswered(reply);
  });
  return reply;
}

/** What a deleted account must not have. */
async function leftOf({ id }) {
  const ownShop = sql`(select id from shops where owner_id = ${id})`;
  const own = ['sessions', 'favourites', 'follows', 'blocks', 'cart_lines', 'devices', 'contacted_shops', 'idempotency_keys'];
  const leftovers = {
    ...Object.fromEntries(own.map(table => [table, sql`${sql.identifier(table)} where user_id = ${id}`])),
    profile: sql`users where id = ${id} and (name <> '' or avatar_key is not null)`,
    shop: sql`shops where owner_id = ${id} and (closed_at is null or call_phone is not null)`,
    listing: sql`listings where shop_id = ${ownShop} and (withdrawn_at is null or published_version is null)`,
    service: sql`services where shop_id = ${ownShop} and withdrawn_at is null`,
    expense: sql`expenses where shop_id = ${ownShop}`,
    order: sql`orders where (buyer_id = ${id} or shop_id = ${ownShop}) and status = 'placed'`,
    request: sql`service_requests where (buyer_id = ${id} or shop_id = ${ownShop}) and status = 'open'`,
  };
  const counts = Object.entries(leftovers).map(([name, rows]) => sql`select ${name}::text as name where exists (select from ${rows})`);
  return (await rowsOf(sql.join(counts, sql` union all `))).map(({ name }) => name);
}

/** The reply to a request sent at about the same moment as the person's deletion, which must succeed and leave nothing. */
async function racingDeletion(person, send, headStartMs = 0) {
  const [deletion, reply] = await Promise.all([person.send('DELETE', '/me'), sleep(headStartMs).then(send)]);
  expect([deletion.status, await leftOf(person)]).toEqual([204, []]);
  return reply;
}

async function writeBy(call) {
  const owner = await shopkeeper(market);
  const person = API[call].access === 'moderator' ? await market.signIn() : owner;
  if (person !== owner) await userWithPhone(market.ctx, person.phone, { role: 'moderator' });
  const request = await ACCESS[call][1](thingsOf(market, owner));
  return { person, send: () => sendCall(person, call, request) };
}

describe('an account that is deleted during its own request', () => {
  onPostgres.each(WRITES)('%s is refused if the deletion comes first', async call => {
    const { person, send } = await writeBy(call);
    expect(await overtakenByDeletion(person, send)).toMatchObject({ status: 401, body: { code: 'signed_out' } });
    expect(await leftOf(person)).toEqual([]);
  });

  onPostgres.each(WRITES.filter(call => call !== 'DELETE /me'))('%s leaves nothing if both start together', async call => {
    const { person, send } = await writeBy(call);
    expect((await racingDeletion(person, send)).status).toBeLessThan(500);
  });

  onPostgres('no shop stays open with the deleted person’s number', async () => {
    const opening = person => () => person.send('POST', '/shops', { name: 'Chez Mado', callPhone: person.phone });
    const overtaken = await market.buyer();
    expect([(await overtakenByDeletion(overtaken, opening(overtaken))).status, await leftOf(overtaken)]).toEqual([401, []]);
    for (let round = 0; round < 10; round++) {
      const person = await market.buyer();
      expect([201, 401]).toContain((await racingDeletion(person, opening(person), round)).status);
    }
  });

  test('a token that outlives its account writes nothing, even through a public call', async () => {
    const [person, listing] = [await market.buyer(), await market.publish(await market.seller())];
    await person.delete('/me');
    expect((await person.send('POST', `/listings/${listing.id}/taps`, { channel: 'call' })).status).toBe(401);
    expect(await leftOf(person)).toEqual([]);
  });
});

describe('an account that is deleted during someone else’s request', () => {
  /** Each gives the other person's request. */
  const DEALINGS = {
    async 'a buyer cancels'({ partner, sale }) {
      const [buyer, { id }] = [await partner(), await sale()];
      return () => buyer.send('PATCH', `/orders/${id}/status`, { status: 'cancelled' });
    },
    async 'a seller cancels'({ partner, purchase }) {
      const [seller, { id }] = [await partner(), await purchase()];
      return () => seller.send('PATCH', `/orders/${id}/status`, { status: 'cancelled' });
    },
    async 'a buyer checks out'({ partner, live }) {
      const buyer = await partner();
      await fillCart(buyer, [await live()]);
      return () => buyer.send('POST', '/orders', checkoutBody());
    },
    async 'a client asks for a quote'({ partner, service }) {
      const [client, { id }] = [await partner(), await service()];
      return () => client.send('POST', '/service-requests', { serviceId: id, kind: 'quote', message: 'Combien ?' });
    },
    async 'a buyer reports'({ partner, live }) {
      const [buyer, listing] = [await partner(), await live()];
      return () => buyer.send('POST', '/reports', { ...targetOf(listing), reason: 'scam' });
    },
    async 'a moderator approves'({ pending }) {
      const [moderator, { id, version }] = [await market.moderator(), await pending()];
      return () => moderator.send('POST', `/moderation/listings/${id}/decision`, { decision: 'approve', version });
    },
    async 'a moderator suspends'({ reportedCase }) {
      const [moderator, { id, version }] = [await market.moderator(), await reportedCase()];
      return () => moderator.send('POST', `/moderation/cases/${id}/decision`, { outcome: 'suspend', version, note: 'Arnaque' });
    },
    async 'the other side is deleted too'({ partner, sale, purchase }) {
      const [other] = [await partner(), await sale(), await purchase()];
      return () => other.send('DELETE', '/me');
    },
  };

  onPostgres.each(Object.keys(DEALINGS))('%s, with no fault and nothing left open', async name => {
    for (const headStartMs of [0, 5, 15, 'whole']) {
      const owner = await shopkeeper(market);
      const send = await DEALINGS[name](thingsOf(market, owner));
      const { status } = await (headStartMs === 'whole' ? overtakenByDeletion(owner, send) : racingDeletion(owner, send, headStartMs));
      expect([status < 500, await leftOf(owner)]).toEqual([true, []]);
    }
  });

  onPostgres('the deletion gives way where the two would wait for each other', async () => {
    const owner = await shopkeeper(market);
    const { partner, sale } = thingsOf(market, owner);
    const [buyer, order] = [await partner(), await sale()];
    let deletion;
    // The cancellation holds the order and then wants the listing; the deletion holds the listing and then wants the order.
    await transaction(market.ctx, async tx => {
      await lockOrder(tx, order.id);
      deletion = owner.send('DELETE', '/me');
      await untilBlockedOrAnswered(deletion);
      await moveOrder(tx, buyer.id, order.id, { status: 'cancelled' });
    });
    expect([(await deletion).status, await leftOf(owner)]).toEqual([204, []]);
  });
});
