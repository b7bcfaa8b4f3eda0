import { setClockOffset } from '@marketplace/contract/clock';
import { createStore } from 'zustand/vanilla';
import { deviceValue } from '../repositories/storedValue';
import { log } from '../utils/log';

/** A Date header has whole seconds. */
const SLACK_MS = 2000;

const storedOffset = deviceValue<number>('clockOffset');

/** How far the server's clock is ahead of this device's. `serverNow` follows it. */
export const clockOffset = createStore<number>(() => 0);
clockOffset.subscribe(setClockOffset);

/** For a launch with no network. */
export const restoreClock = async (): Promise<void> => clockOffset.setState((await storedOffset.read()) ?? 0);

/** Corrects the clock offset if a reply's Date header does not fall between the request's start and now, as our clock has them. */
export function checkClock(dateHeader: string, sentAt: number): void {
  const [dated, now, offset] = [Date.parse(dateHeader), Date.now(), clockOffset.getState()];
  const isWrong = dated < sentAt + offset - SLACK_MS || dated > now + offset + SLACK_MS;
  if (!isWrong) return;
  clockOffset.setState(dated - now);
  storedOffset.write(dated - now).catch(log.warn);
}
