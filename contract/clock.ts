let offsetMs = 0;

/** The server's time, by which discounts end and days begin. A phone's own clock may be days out. */
export const serverNow = (): number => Date.now() + offsetMs;

/** For the app: how far the server's clock is ahead of the device's. */
export function setClockOffset(milliseconds: number): void {
  offsetMs = milliseconds;
}
