import type { Db } from './database';
import { SetupError } from './setupError';
import { initialSetting } from './storedSettings';

const BELONGS_TO_THE_OTHER = {
  serve: 'This database was made by the demo, where anyone can sign in with 123456. Give "marketplace serve" a database of its own.',
  demo: 'This database holds real accounts, for "marketplace serve". Unset DATABASE_URL, or give the demo a database of its own.',
};

/**
 * Records whether `demo` or `serve` first opened this database, and refuses the other, so that an account made with the demo's fixed code
 * never becomes a real one.
 */
export async function claimDatabase(db: Db, command: 'demo' | 'serve'): Promise<void> {
  if ((await initialSetting(db, 'madeBy', command)) !== command) throw new SetupError(BELONGS_TO_THE_OTHER[command]);
}

/** For a command that writes before the first start. The demo makes its own moderator, so such a database is meant for `serve`. */
export async function reserveForServe(db: Db): Promise<void> {
  await initialSetting(db, 'madeBy', 'serve');
}
