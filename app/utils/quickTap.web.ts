import type { TouchEvent } from 'react';
import { isSecondTap } from './doubleTap.web';

// Well short of a long press.
const LONGEST_TAP_MS = 300;
// A touch on a list that is still gliding only stops it.
const STILL_FOR_MS = 200;

let scrolledAt = -Infinity;
let tapStartedAt: number | undefined;

document.addEventListener('scroll', event => (scrolledAt = event.timeStamp), { capture: true, passive: true });

/**
 * Props that click a link as the finger lifts. A browser first acts out a mouse moving, pressing and focusing, which
 * takes a slow phone a third of the time allowed for an answer. Any touch that may not be a tap is left to the browser.
 */
export const QUICK_TAP = {
  onTouchStart(event: TouchEvent) {
    tapStartedAt = event.touches.length === 1 && !isSecondTap() ? event.timeStamp : undefined;
  },
  onTouchMove() {
    tapStartedAt = undefined;
  },
  onTouchEnd(event: TouchEvent<HTMLElement>) {
    if (tapStartedAt === undefined || event.touches.length > 0 || !event.cancelable || event.defaultPrevented) return;
    if (event.timeStamp - tapStartedAt > LONGEST_TAP_MS || tapStartedAt - scrolledAt < STILL_FOR_MS) return;
    event.preventDefault();
    event.currentTarget.click();
  },
};
