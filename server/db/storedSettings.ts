import { eq, sql } from 'drizzle-orm';
import type { Db } from './database';
import { storedSettings } from './tables/system';

interface Stored {
  cdfPerUsd: number;
  /** See upkeep/standingApproval.ts. */
  standingApproval: { percent: number; moderatorId: string } | null;
  demoSecret: string;
  /** See core/lastingKeys.ts. `formerSecret` is null while it is still the SECRET in use. */
  lastingKey: string;
  formerSecret: string | null;
  hasUnlinkedShops: boolean;
  madeBy: 'demo' | 'serve';
}

// Wrapped, because drivers disagree on whether a bare JSON string is parsed once or twice.
export async function readSetting<Name extends keyof Stored>(db: Db, name: Name): Promise<Stored[Name] | undefined> {
  const [row] = await db.select().from(storedSettings).where(eq(storedSettings.name, name));
  return (row?.value as [Stored[Name]] | undefined)?.[0];
}

export async function writeSetting<Name extends keyof Stored>(db: Db, name: Name, value: Stored[Name]): Promise<void> {
  await db
    .insert(storedSettings)
    .values({ name, value: [value] })
    .onConflictDoUpdate({ target: storedSettings.name, set: { value: sql`excluded.value` } });
}

/** The stored value; `first` if there was none. */
export async function initialSetting<Name extends keyof Stored>(db: Db, name: Name, first: Stored[Name]): Promise<Stored[Name]> {
  await db
    .insert(storedSettings)
    .values({ name, value: [first] })
    .onConflictDoNothing();
  return (await readSetting(db, name)) ?? first;
}
