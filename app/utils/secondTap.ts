import type { GestureResponderEvent } from 'react-native';
import { afterNextFrame } from './afterNextFrame';
import { coverSpot } from './spotCover';

/** Two taps this close in time and place are one gesture. Targets are 48 wide, so a tap on the next control is not. */
const DOUBLE_TAP_MS = 500;
const SPOT_RADIUS = 32;
/** A tap this soon after a change was decided before the change could be seen. */
const REACTION_MS = 400;
/** How long a finger may hover over the spot, waiting for a slow answer. */
const HOVER_MS = 10_000;

export interface Point {
  x: number;
  y: number;
}

export interface Control {
  /** Meant to be pressed many times in a row, like a quantity's +. */
  repeats?: boolean;
  box?: () => DOMRect | undefined;
}

/** Where the last press landed, and on what. */
interface Spot {
  control: Control;
  /** A key or a screen reader presses no point. */
  point?: Point;
  /** By the clock of touch events, which a busy thread doesn't delay. On a phone it is not the clock of the other two. */
  tappedAt: number;
  handledAt: number;
  changedAt: number;
}

let spot: Spot | undefined;

function readPress({ nativeEvent, timeStamp }: GestureResponderEvent) {
  // Enter on anything but a button comes as the browser's own key event, which has no `nativeEvent`.
  const { pageX, pageY, timestamp, detail } = (nativeEvent ?? {}) as typeof nativeEvent & { detail?: number };
  // A browser turns Enter into a click whose `detail` is 0.
  const point = pageX === undefined || detail === 0 ? undefined : { x: pageX, y: pageY };
  return { point, at: timestamp ?? timeStamp };
}

function cover(covered: Spot, forMs: number): void {
  if (covered !== spot || !covered.point || covered.control.repeats) return;
  coverSpot(covered.point, SPOT_RADIUS, forMs, at => tapAgain(covered, at));
}

/** Each ignored tap restarts the wait, so rapid taps act again only after a pause. */
function tapAgain(tapped: Spot, at: number): void {
  tapped.tappedAt = at;
  cover(tapped, DOUBLE_TAP_MS);
}

function markChanged(changed: Spot): void {
  changed.changedAt = performance.now();
  cover(changed, REACTION_MS);
}

function isSecondTap(last: Spot, control: Control, point: Point | undefined, at: number): boolean {
  if (control === last.control && control.repeats) return false;
  const hasJustChanged = performance.now() - last.changedAt < REACTION_MS;
  if (!point) return control === last.control && hasJustChanged;
  const isNear = last.point !== undefined && Math.hypot(point.x - last.point.x, point.y - last.point.y) < SPOT_RADIUS;
  return isNear && (at - last.tappedAt < DOUBLE_TAP_MS || hasJustChanged);
}

/**
 * Whether a press may act. One at the spot just tapped may not, whatever is there by now, until half a second has passed
 * and what is there has been still for long enough to be seen. See docs/adr/second-taps.md.
 */
export function admitPress(control: Control, event: GestureResponderEvent): boolean {
  const { point, at } = readPress(event);
  if (spot && isSecondTap(spot, control, point, at)) {
    tapAgain(spot, at);
    return false;
  }

  // A slow phone shows a tap's result late, and the wait runs from then.
  const pressed: Spot = (spot = { control, point, tappedAt: at, handledAt: performance.now(), changedAt: point ? Infinity : -Infinity });
  if (point) afterNextFrame(() => markChanged(pressed));
  cover(pressed, DOUBLE_TAP_MS);
  return true;
}

/** A control has appeared, gone, or changed what it says. If that happened under the finger, the wait starts again. */
export function noteChange(control: Control): void {
  const last = spot;
  if (!last || performance.now() - last.handledAt > HOVER_MS) return;
  if (control === last.control) return markChanged(last);
  const { point } = last;
  if (!point) return;
  // Once React has finished, when a list has put its rows in place.
  queueMicrotask(() => {
    const box = control.box?.();
    if (box && point.x >= box.left && point.x < box.right && point.y >= box.top && point.y < box.bottom) markChanged(last);
  });
}
