import { eq, sql } from 'drizzle-orm';
import { backfills } from '../db/tables/system';
import { eventually } from '../testing/commandLine';
import { onPostgres, serverForTests } from '../testing/testServer';
import { startBackfills } from './backfills';

const market = serverForTests();
const ROWS = 30;
const run = async statement => (await market.ctx.db.execute(statement)).rows;

beforeEach(async () => {
  await run(sql`drop table if exists things`);
  await run(sql`create table things as select to_char(n, 'FM000') as id, 0 as passes from generate_series(1, ${sql.raw(`${ROWS}`)}) n`);
  await market.ctx.db.delete(backfills).where(eq(backfills.name, 'things'));
});

/** Counts on each row how often it was written. */
const countingPass = (version, afterWrite = async _rows => {}) => ({
  name: 'things',
  version,
  count: async () => ROWS,
  read: (_ctx, afterId) => run(sql`select id from things where id > ${afterId} order by id limit 4`),
  async write({ db }, rows) {
    await db.execute(sql`update things set passes = passes + 1 where id in ${rows.map(row => row.id)}`);
    await afterWrite(rows);
  },
  finish: jest.fn(),
});

async function start(backfill) {
  const log = { info: jest.fn(), error: jest.fn() };
  return { log, stop: await startBackfills({ ...market.ctx, log }, [backfill]) };
}
const progress = async () => (await market.ctx.db.select().from(backfills).where(eq(backfills.name, 'things')))[0];
const passes = async () => (await run(sql`select distinct passes from things order by 1`)).map(row => row.passes);

async function runToEnd(...all) {
  const started = await Promise.all(all.map(start));
  await eventually(async () => (await progress()).finishedAt);
  await Promise.all(started.map(({ stop }) => stop()));
  return started[0];
}

test('each version passes once over every row, going back included, and the log shows its progress', async () => {
  const { log } = await runToEnd(countingPass('1'));
  expect(log.info.mock.calls.at(0)).toEqual([{ backfill: 'things', version: '1', done: 4, total: ROWS }, 'backfill under way']);
  expect(log.info.mock.calls.at(-1)).toEqual([{ backfill: 'things', version: '1', done: ROWS }, 'backfill finished']);
  expect((await runToEnd(countingPass('1'))).log.info).not.toHaveBeenCalled();
  expect(await passes()).toEqual([1]);
  await runToEnd(countingPass('2'));
  await runToEnd(countingPass('1'));
  expect(await passes()).toEqual([3]);
});

test('a batch that fails is undone and logged, and the next start resumes from it', async () => {
  const { log, stop } = await start(countingPass('1', async ([{ id }]) => id === '009' && Promise.reject(new Error('Disk full'))));
  await eventually(() => log.error.mock.calls.length);
  await stop();
  expect(await progress()).toMatchObject({ position: '008', rowsDone: 8, finishedAt: null });
  await runToEnd(countingPass('1'));
  expect(await passes()).toEqual([1]);
});

test('several processes write each row once, and one of them finishes', async () => {
  const all = [countingPass('1'), countingPass('1'), countingPass('1')];
  await runToEnd(...all);
  expect(await passes()).toEqual([1]);
  expect(all.flatMap(backfill => backfill.finish.mock.calls)).toHaveLength(1);
});

test('a process whose version has been replaced writes nothing more', async () => {
  const older = countingPass('1');
  let resume;
  const read = (...args) => new Promise(resolve => (resume = resolve)).then(() => older.read(...args));
  const { stop } = await start({ ...older, read });
  await eventually(() => resume);
  await runToEnd(countingPass('2'));
  resume();
  await stop();
  expect(await passes()).toEqual([1]);
  expect(await progress()).toMatchObject({ version: '2', rowsDone: ROWS });
});

onPostgres('a backfill gives way, without an error, to a request that holds one of its rows', async () => {
  const backfill = countingPass('1');
  const write = jest.fn(backfill.write);
  await market.ctx.db.transaction(async request => {
    await request.execute(sql`select from things where id = '003' for update`);
    const { log, stop } = await start({ ...backfill, write });
    await eventually(() => write.mock.calls.length);
    await request.execute(sql`select from things for update`);
    await stop();
    expect(log.error).not.toHaveBeenCalled();
  });
  expect(await passes()).toEqual([0]);
});
