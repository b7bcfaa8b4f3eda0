import { serverNow } from '@marketplace/contract/clock';
import { checkClock, clockOffset, restoreClock } from './clock';

const NOON = Date.UTC(2027, 0, 4, 12);
const DAY_MS = 86_400_000;
const header = new Date(NOON).toUTCString();
const deviceSays = (instant: number) => jest.spyOn(Date, 'now').mockReturnValue(instant);

beforeEach(() => clockOffset.setState(0));
afterEach(() => jest.restoreAllMocks());

test.each([DAY_MS, -DAY_MS])('a device %i ms out takes the server’s time, and keeps it for the next launch', async error => {
  deviceSays(NOON + error);
  checkClock(header, NOON + error - 300);
  expect(serverNow()).toBe(NOON);

  clockOffset.setState(0);
  await restoreClock();
  expect(serverNow()).toBe(NOON);
});

test.each([header, ''])('a right clock is left alone by a reply that took 15 s to arrive, dated “%s”', date => {
  deviceSays(NOON + 15_000);
  checkClock(date, NOON - 100);
  expect(serverNow()).toBe(NOON + 15_000);
});
