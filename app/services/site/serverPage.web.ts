import {
  SERVER_PAGE_ID,
  HIDDEN_COOKIE,
  LATER_PAGE_MARK,
  LISTS_COOKIE,
  PAGE_REPLIES_ID,
  SIGNED_IN_KEY,
  type PageReply,
} from '@marketplace/contract/site/serverPage';

const CHECK_EVERY_MS = 20;
// A stalled request must not keep the app hidden.
const LONGEST_WAIT_MS = 5000;

const YEAR_S = 365 * 24 * 3600;

/** An empty value removes its cookie. */
export function prepareNextServerPage(lists: string, hidden: string): void {
  for (const [name, value] of Object.entries({ [LISTS_COOKIE]: lists, [HIDDEN_COOKIE]: hidden }))
    document.cookie = `${name}=${value}; path=/; max-age=${value ? YEAR_S : 0}; samesite=lax`;
}

/** They were made for a guest. Back and Forward show the browser's copy of a page, however old. */
export function pageReplies(): PageReply[] {
  const [navigation] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
  if (localStorage.getItem(SIGNED_IN_KEY) || !navigation || navigation.type === 'back_forward') return [];
  return JSON.parse(document.getElementById(PAGE_REPLIES_ID)?.textContent ?? '[]');
}

const isOnScreen = (element: Element): boolean => {
  const { top, bottom, left, right } = element.getBoundingClientRect();
  return bottom > 0 && right > 0 && top < window.innerHeight && left < window.innerWidth;
};

const awaitsPhoto = () => [...document.querySelectorAll<HTMLImageElement>('#root img')].some(image => !image.complete && isOnScreen(image));

// A screen may draw its data some time after it has come.
const showsSkeleton = () => [...document.querySelectorAll('#root [role=progressbar]')].some(isOnScreen);

/** Removing the view would lose what the person has typed or chosen in it. Its forms work without the app. */
const isBeingFilledIn = (view: Element): boolean =>
  view.querySelector('form:focus-within, details.filters[open]') !== null ||
  [...view.querySelectorAll('input')].some(input => input.value !== input.defaultValue || input.checked !== input.defaultChecked) ||
  [...view.querySelectorAll('option')].some(option => option.index > 0 && option.selected !== option.defaultSelected);

/** Whoever scrolled the server-rendered page stays at that place. */
function followScroll(view: Element): void {
  const top = view.querySelector('main')?.scrollTop;
  if (!top) return;
  const scrolls = (element: Element) => element.scrollHeight > element.clientHeight && getComputedStyle(element).overflowY === 'auto';
  const scroller = [...document.querySelectorAll('#root div')].findLast(scrolls);
  if (scroller) scroller.scrollTop = top;
}

/**
 * The app draws its screen, unseen, beneath the server-rendered page. This removes that view once the screen has its data
 * and its photos, and no finger is on it. Gives a function that stops waiting.
 */
export function replaceServerPage(isLoading: () => boolean, onceGone: () => void): (() => void) | undefined {
  const view = document.getElementById(SERVER_PAGE_ID);
  if (!view) return void onceGone();
  if (view.querySelector(`[${LATER_PAGE_MARK}]`)) return undefined;
  const giveUpAt = Date.now() + LONGEST_WAIT_MS;
  let wasReady = false;

  const timer = setInterval(() => {
    if (isBeingFilledIn(view)) return;
    const isReady = !isLoading() && !showsSkeleton() && !awaitsPhoto() && !view.matches(':active');
    // Twice in a row, since a reply is drawn a moment after it arrives and may lead to another request.
    if ((isReady && wasReady) || Date.now() > giveUpAt) {
      clearInterval(timer);
      followScroll(view);
      view.remove();
      onceGone();
    }
    wasReady = isReady;
  }, CHECK_EVERY_MS);
  return () => clearInterval(timer);
}
