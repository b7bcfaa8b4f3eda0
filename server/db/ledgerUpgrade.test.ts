import { PGlite } from '@electric-sql/pglite';
import { pg_trgm } from '@electric-sql/pglite/contrib/pg_trgm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { MIGRATIONS } from './database';

test('the upgrade from 0.1.0 puts paid charges in the ledger, and leaves sellers owing only the cash that they held', async () => {
  const [released, ...later] = readMigrationFiles(MIGRATIONS).map(({ sql }) => sql.join('\n'));
  const db = await PGlite.create({ extensions: { pg_trgm } });
  await db.exec(`${released};
    insert into users (id, phone) values ('mado', '1');
    insert into shops (id, owner_id, name) values ('mado', 'mado', 'mado');
    insert into orders (id, pay_method, refund_due_minor, status, buyer_id, shop_id, currency, delivery_fee_minor, total_minor,
        address, city, phone, history, stock_claim, pay_status)
      select *, 'cancelled', 'mado', 'mado', 'USD', 0, 700, '', '', '', '[]', 'none', '' from (values
        ('deposit', 'cod', 200), ('paid twice', 'mpesa', 1400)) as old;
    insert into charges (reference, state, order_id, operator, phone)
      select *, 'paid twice', 'mpesa', '' from (values ('a', 'paid'), ('b', 'failed'), ('c', 'paid')) as old`);
  for (const migration of later) await db.exec(migration);

  const charges = await db.query(`select reference, paid_minor::int, paid_currency from charges where paid_at is not null order by 1`);
  const orders = await db.query(`select id, refund_due_minor::int from orders order by 1`);
  await db.close();
  expect([...charges.rows, ...orders.rows].map(Object.values)).toEqual([
    ['a', 700, 'USD'],
    ['c', 700, 'USD'],
    ['deposit', 200],
    ['paid twice', 0],
  ]);
}, 60_000);
