import { randomBytes } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { initialSetting, readSetting, writeSetting } from '../db/storedSettings';
import { storedSettings } from '../db/tables/system';
import { FORMER_SECRET_FILE, type FileStore } from '../gateways/fileStore';
import { seal, unseal } from './sealing';

/** The keys of hashes that must outlast a change of SECRET. They can sign nobody in. */
export interface LastingKeys {
  /** Made once, and kept in the database. */
  current: string;
  /** The SECRET that made the hashes stored by release 0.1.0, which cannot be made again without the numbers. */
  former: string;
}

/**
 * While that SECRET still signs people in, the database and its backups must not hold it. So it waits beside the photos, sealed with
 * the database's key, and moves into the database once it has been replaced.
 */
const formerSecret = (outside: Db, store: FileStore, key: string, secret: string): Promise<string> =>
  outside.transaction(async db => {
    // Several processes start at once.
    await db.select().from(storedSettings).where(eq(storedSettings.name, 'formerSecret')).for('update');
    const stored = await readSetting(db, 'formerSecret');
    if (stored !== null) return stored ?? secret;
    const file = await store.read(FORMER_SECRET_FILE);
    // One that cannot be opened was cut short by a crash, or left empty by an operator who has lost that SECRET.
    const sealed = file && (await unseal(key, await text(file.body)));
    if (sealed === undefined) await store.write(FORMER_SECRET_FILE, Buffer.from(await seal(key, secret)));
    else if (sealed !== secret) await writeSetting(db, 'formerSecret', sealed);
    return sealed ?? secret;
  });

export async function openLastingKeys(db: Db, store: FileStore, secret: string): Promise<LastingKeys> {
  const current = await initialSetting(db, 'lastingKey', randomBytes(32).toString('base64url'));
  return { current, former: await formerSecret(db, store, current, secret) };
}
