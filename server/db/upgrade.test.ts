import { PGlite } from '@electric-sql/pglite';
import { pg_trgm } from '@electric-sql/pglite/contrib/pg_trgm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { MIGRATIONS } from './database';

const ROWS_OF_0_1_0 = `
  insert into users (id, phone) values ('mado', '1'), ('kin', '2');
  insert into shops (id, owner_id, name) select id, id, id from users;
  insert into orders (id, pay_method, status, paid_at, stock_claim, created_at, buyer_id, shop_id, currency, delivery_fee_minor,
      total_minor, address, city, phone, history, pay_status)
    select *, now() - interval '40 days', 'kin', 'mado', 'CDF', 0, 100, '', '', '', '[]', '' from (values
      ('cash', 'cod', 'placed', null, 'taken'), ('confirmed', 'cod', 'confirmed', null, 'taken'),
      ('paid', 'mpesa', 'placed', now(), 'taken'), ('unpaid', 'mpesa', 'placed', null, 'held')) as old;
  insert into listings (id, shop_id, state, submitted_at)
    select n, case n when 30 then 'kin' else 'mado' end, 'pending', now() + n * interval '1 second' from generate_series(1, 30) as n;

  insert into listings (id, state, sold_out, shop_id) select *, 'mado' from (values
    ('on sale', 'live', false), ('ran out', 'sold', true), ('sold by hand', 'sold', false),
    ('removed when sold', 'removed', false), ('removed when relisted', 'removed', false)) as old;
  insert into decisions (id, target_id, former_state, reversed, moderator_id, action, target_type, shop_id, title)
    select *, 'kin', 'remove', 'listing', 'mado', '' from (values
      ('1', 'removed when sold', 'sold', false),
      ('2', 'removed when relisted', 'sold', true), ('3', 'removed when relisted', 'live', false)) as old;
  insert into order_lines (order_id, listing_id, qty, version, title, price_minor) select *, 1, '', 100 from (values
    ('cash', 'on sale', 2), ('confirmed', 'on sale', 1), ('unpaid', 'on sale', 4), ('paid', 'ran out', 5)) as old;
  insert into revisions (listing_id, version, submitted_at, content) values ('on sale', 1, now(), '{}'), ('on sale', 2, null, '{}')`;

let db;
const rowsOf = async query => (await db.query(query)).rows.map(Object.values);

beforeAll(async () => {
  const [released, ...later] = readMigrationFiles(MIGRATIONS).map(({ sql }) => sql.join('\n'));
  db = await PGlite.create({ extensions: { pg_trgm } });
  for (const step of [released, ROWS_OF_0_1_0, ...later]) await db.exec(step);
}, 60_000);
afterAll(() => db.close());

describe('the upgrade from 0.1.0', () => {
  test('gives open orders their whole time from then', async () => {
    expect(await rowsOf(`select id, round(extract(epoch from lapses_at - now()) / 3600)::int from orders order by id`)).toEqual([
      ['cash', 72],
      ['confirmed', null],
      ['paid', null],
      ['unpaid', 24],
    ]);
  });

  test('spreads a batch that was waiting', async () => {
    expect((await rowsOf(`select shop_id from listings where state = 'pending' order by queued_at`)).flat().indexOf('kin')).toBe(10);
  });

  test('remembers which listings were sold by hand, and how many units orders took', async () => {
    expect(await rowsOf(`select id, marked_sold, units_sold from listings where state <> 'pending' order by id`)).toEqual([
      ['on sale', false, 3],
      ['ran out', false, 5],
      ['removed when relisted', false, 0],
      ['removed when sold', true, 0],
      ['sold by hand', true, 0],
    ]);
  });

  test('takes no earlier sale off the stock typed in an unsubmitted edit', async () => {
    expect(await rowsOf(`select units_sold from revisions where submitted_at is null`)).toEqual([[3]]);
  });
});
