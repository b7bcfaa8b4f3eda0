import { sql, type SQL } from 'drizzle-orm';

/** By the database's clock, which all processes share. */
export const daysAgo = (days: number): SQL => sql`now() - make_interval(days => ${days})`;
