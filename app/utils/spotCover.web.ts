const disc = document.createElement('div');
disc.id = 'waiting-spot';
// The focus stays where the first tap put it, and no text is selected.
disc.onmousedown = press => press.preventDefault();
disc.onwheel = () => disc.remove();

let coveredUntil = 0;
let timer: ReturnType<typeof setTimeout> | undefined;

/**
 * Lays a clear disc on a spot that ignores taps for now, so that whatever drives the page (voice control, a browser test)
 * can tell that the control beneath is not ready, and wait for it.
 */
export function coverSpot({ x, y }: { x: number; y: number }, radius: number, forMs: number, onTap: (at: number) => void): void {
  // A click's position is rounded.
  const reach = radius + 2;
  disc.style.cssText = `position:fixed;z-index:2147483647;left:${x - reach}px;top:${y - reach}px;padding:${reach}px;border-radius:50%`;
  disc.onpointerdown = press => {
    onTap(press.timeStamp);
    // A finger may be starting to scroll what is beneath.
    if (press.pointerType === 'touch') disc.remove();
  };
  if (!disc.isConnected) document.body.append(disc);

  coveredUntil = Math.max(coveredUntil, performance.now() + forMs);
  clearTimeout(timer);
  timer = setTimeout(() => disc.remove(), Math.ceil(coveredUntil - performance.now()));
}
