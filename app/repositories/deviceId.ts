import { log } from '../utils/log';
import { randomKey } from '../utils/randomKey';
import { deviceValue } from './storedValue';

const stored = deviceValue<string>('deviceId');

async function readOrMake(): Promise<string> {
  const id = (await stored.read()) ?? randomKey();
  await stored.write(id).catch(log.warn);
  return id;
}

let known: Promise<string> | undefined;

/** Made up once, so that the server can count a guest once a day. It says nothing about the phone. */
export const deviceId = (): Promise<string> => (known ??= readOrMake());
