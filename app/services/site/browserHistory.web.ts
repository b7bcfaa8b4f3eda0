// Keeps the browser's history in step with the navigator and with open sheets: see docs/adr/browser-history.md.
import type { NavigationState } from '@react-navigation/native';
import type { Pages } from './pages';

// Browsers keep 50 entries, and a move to one that is gone would never arrive.
const ENTRIES_KEPT = 40;

/** A screen that has an entry. One from before a reload is known only by its path. */
interface Visit {
  path: string;
  state?: NavigationState;
}

/** What each entry stores. A sheet's entry has a `position` past `screenAt`, which is that of the screen beneath it. */
interface Entry {
  position: number;
  screenAt: number;
  paths: (string | undefined)[];
}

const currentEntry = (): Entry | undefined => (history.state?.paths ? history.state : undefined);
const currentPath = () => location.pathname + location.search;

const loaded = currentEntry() ?? { position: 0, screenAt: 0, paths: [] };
let { position, screenAt } = loaded;
// By position.
const visits = loaded.paths.map((path): Visit | undefined => (path ? { path } : undefined));
const sheets: (() => void)[] = [];
let pages: Pages | undefined;
let hasNewState = true;
let isMoving = false;

const tabSteps = (state: NavigationState) => state.routes[0]?.state?.history?.length ?? 1;
const placeOf = (state: NavigationState) => `${state.routes[state.index]?.key} ${tabSteps(state)}`;
const isFurther = (state: NavigationState, before: NavigationState) => state.index > before.index || tabSteps(state) > tabSteps(before);

/** Whether the navigator's own step back leads there. */
function isBeneath(earlier: NavigationState | undefined): boolean {
  const state = visits[screenAt]?.state;
  if (!earlier || !state) return false;
  const steps = state.index + tabSteps(state) - earlier.index - tabSteps(earlier);
  return steps === 1 && earlier.routes.every(({ key }, index) => key === state.routes[index]?.key);
}

function moveTo(target: number): void {
  isMoving = true;
  history.go(target - position);
}

function write(method: 'pushState' | 'replaceState'): void {
  history[method]({ position, screenAt, paths: visits.map(visit => visit?.path) } satisfies Entry, '', visits[screenAt]?.path);
}

function record(state: NavigationState, path: string): void {
  const before = visits[screenAt]?.state;
  if (before && placeOf(before) !== placeOf(state)) {
    const earlier = visits.slice(0, screenAt).findLastIndex(visit => visit?.state && placeOf(visit.state) === placeOf(state));
    if (earlier >= 0) moveTo((screenAt = earlier));
    else if (isFurther(state, before)) {
      // It takes over the entry that a closed sheet left, if there is one.
      visits.length = screenAt = Math.max(position, screenAt + 1);
      delete visits[screenAt - ENTRIES_KEPT];
    }
  }
  visits[screenAt] = { path, state };
}

function sync(): void {
  const state = pages?.root.getRootState();
  if (!pages || !state || isMoving) return;
  if (hasNewState) record(state, pages.pathOf(state));
  hasNewState = false;
  if (isMoving) return;

  const isOutdated = currentEntry()?.screenAt !== screenAt || currentPath() !== visits[screenAt]?.path;
  if (position >= screenAt && isOutdated) write('replaceState');
  while (position < screenAt + sheets.length) {
    position++;
    visits.length = screenAt + 1;
    write('pushState');
  }
}

// One render may close a sheet, open another and change the screen.
const syncAfterRender = () => queueMicrotask(sync);

function show({ root, stateOf }: Pages, at: number): void {
  const visit = (visits[at] ??= { path: currentPath() });
  const before = root.getState();
  if (isBeneath(visit.state)) root.goBack();
  else root.resetRoot(visit.state ?? stateOf(visit.path));
  // A form with unsaved text refuses to be left.
  if (root.getState() === before) moveTo(screenAt);
  else screenAt = at;
}

function onArrival(): void {
  // An entry with nothing stored is a new one, made by editing the address's fragment.
  const entry = currentEntry() ?? { position: position + 1, screenAt };
  const isBack = entry.position < position && !isMoving;
  position = entry.position;
  isMoving = false;
  if (entry.screenAt !== screenAt) return pages && show(pages, entry.screenAt);
  if (!isBack) return sync();

  // The sheet may have changed the filters since this entry was written.
  write('replaceState');
  const close = sheets.at(-1);
  // The entry left was that of a sheet already closed, so this Back is meant for the screen.
  if (!close) return history.go(screenAt - position - 1);
  close();
  // A sheet may answer by staying open, and then needs its entry again.
  setTimeout(sync);
}

/** Lasts until the function that it gives is called. */
export function followHistory(followed: Pages): () => void {
  pages = followed;
  const unsubscribe = followed.root.addListener('state', () => {
    hasNewState = true;
    syncAfterRender();
  });
  window.addEventListener('popstate', onArrival);
  syncAfterRender();
  return () => {
    unsubscribe();
    window.removeEventListener('popstate', onArrival);
  };
}

/** Has Back call `close`, until the function that it gives is called. */
export function closeOnBack(close: () => void): () => void {
  sheets.push(close);
  syncAfterRender();
  return () => {
    sheets.splice(sheets.indexOf(close), 1);
    // No script can go back from a tab's first page to the app that opened it, so there the sheet's entry must not stay.
    const isFirstPage = screenAt === 0 && history.length === position + 1;
    queueMicrotask(() => isFirstPage && !hasNewState && screenAt === 0 && position > 0 && !sheets.length && !isMoving && moveTo(0));
  };
}

/** Goes to the previous screen if only the browser knows it, as after a reload, and tells whether it did. */
export function backInBrowser(): boolean {
  const previous = visits.slice(0, screenAt).findLastIndex(Boolean);
  if (previous < 0 || visits[previous]?.state) return false;
  if (!isMoving) moveTo(previous);
  return true;
}
