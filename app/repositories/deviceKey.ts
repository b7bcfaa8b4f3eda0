import { log } from '../utils/log';
import { randomKey } from '../utils/randomKey';
import { oneTabAtATime } from './otherTabs';
import { deviceValue } from './storedValue';

const KEY = 'session.key';
const stored = deviceValue<string>(KEY);

async function makeIfAbsent(): Promise<void> {
  if (!(await stored.read())) await stored.write(randomKey());
}

/** A secret that lasts until sign-out. The server ties this device's sign-in code to it, and on the website the refresh cookie too. */
export const deviceKey = {
  /** Undefined if the key cannot be stored, since using a key and then losing it would lock this device out. */
  async get(): Promise<string | undefined> {
    await oneTabAtATime(KEY, makeIfAbsent).catch(log.warn);
    return (await stored.read()) ?? undefined;
  },
  clear: stored.clear,
};
