const WITHIN_MS = 500;
const WITHIN_PX = 30;

let latest: PointerEvent | undefined;
let opening: PointerEvent | undefined;

/** The tap being answered opens a screen. If it is half of a double tap, the other half must not press what appears there, such as Call. */
export const ignoreSecondTap = (): void => void (opening = isSecondTap() ? opening : latest);

export function isSecondTap(): boolean {
  if (!opening || !latest || latest === opening) return false;
  return latest.timeStamp - opening.timeStamp < WITHIN_MS && Math.hypot(latest.x - opening.x, latest.y - opening.y) < WITHIN_PX;
}

function swallowSecondTap(click: MouseEvent): void {
  // `detail` is 0 for a key. A mouse counts its own clicks, at the pace that its owner has set.
  if (!isSecondTap() || click.detail < (latest?.pointerType === 'mouse' ? 2 : 1)) return;
  click.preventDefault();
  click.stopPropagation();
}

/** Gives a function that stops watching. */
export function watchDoubleTaps(): (() => void) | undefined {
  const watching = new AbortController();
  const options = { capture: true, signal: watching.signal };
  window.addEventListener('pointerdown', press => (latest = press), options);
  window.addEventListener('click', swallowSecondTap, options);
  window.addEventListener('popstate', () => (opening = undefined), options);
  return () => watching.abort();
}
