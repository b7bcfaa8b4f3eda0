import { sql } from 'drizzle-orm';
import { AREAS } from '../areas';
import { jobClaims } from '../db/tables/system';

/** Keeps timed work from running, so that whatever is read is read for a request. */
export async function suspendJobs(db) {
  const dueAt = new Date(Date.UTC(3000));
  const claims = AREAS.flatMap(area => area.jobs ?? []).map(({ name }) => ({ name, dueAt }));
  await db.insert(jobClaims).values(claims).onConflictDoUpdate({ target: jobClaims.name, set: { dueAt } });
}

async function readSoFar(db) {
  // A connection reports its counts only now and then. Queries sent together go to different connections, so each is asked.
  await Promise.all(Array.from({ length: db.$client.totalCount }, () => db.execute(sql`select pg_stat_force_next_flush()`)));
  const { rows } = await db.execute(sql`
    select sum(seq_tup_read + coalesce(idx_tup_fetch, 0))::int as rows,
      sum(heap_blks_hit + heap_blks_read + coalesce(idx_blks_hit + idx_blks_read, 0))::int as buffers
    from pg_stat_user_tables as tables join pg_statio_user_tables using (relid)
    where tables.relname <> 'job_claims'`);
  return rows[0];
}

/** What `work` gives, with the table rows and the buffers (pages of tables and indexes) that PostgreSQL read for it. */
export async function withReads(db, work) {
  const before = await readSoFar(db);
  const result = await work();
  const after = await readSoFar(db);
  return { result, rows: after.rows - before.rows, buffers: after.buffers - before.buffers };
}
