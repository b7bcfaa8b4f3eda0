import { PGlite } from '@electric-sql/pglite';
import { pg_trgm } from '@electric-sql/pglite/contrib/pg_trgm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { MIGRATIONS } from './database';

test('the upgrade from 0.1.0 gives open orders their whole time from then, and spreads a batch that was waiting', async () => {
  const [released, ...later] = readMigrationFiles(MIGRATIONS).map(({ sql }) => sql.join('\n'));
  const db = await PGlite.create({ extensions: { pg_trgm } });
  await db.exec(`${released};
    insert into users (id, phone) values ('mado', '1'), ('kin', '2');
    insert into shops (id, owner_id, name) select id, id, id from users;
    insert into orders (id, pay_method, status, paid_at, created_at, buyer_id, shop_id, currency, delivery_fee_minor, total_minor,
        address, city, phone, history, stock_claim, pay_status)
      select *, now() - interval '40 days', 'kin', 'mado', 'CDF', 0, 100, '', '', '', '[]', 'none', '' from (values
        ('cash', 'cod', 'placed', null), ('confirmed', 'cod', 'confirmed', null),
        ('paid', 'mpesa', 'placed', now()), ('unpaid', 'mpesa', 'placed', null)) as old;
    insert into listings (id, shop_id, state, submitted_at)
      select n, case n when 30 then 'kin' else 'mado' end, 'pending', now() + n * interval '1 second' from generate_series(1, 30) as n`);
  for (const migration of later) await db.exec(migration);

  const deadlines = await db.query(`select id, round(extract(epoch from lapses_at - now()) / 3600)::int as hours from orders order by id`);
  const queue = await db.query(`select shop_id from listings order by queued_at`);
  await db.close();
  expect(deadlines.rows.map(Object.values)).toEqual([
    ['cash', 72],
    ['confirmed', null],
    ['paid', null],
    ['unpaid', 24],
  ]);
  expect(queue.rows.findIndex(({ shop_id }) => shop_id === 'kin')).toBe(10);
}, 60_000);
