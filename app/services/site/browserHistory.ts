import type { Pages } from './pages';

/** These do nothing on a phone, where Back is the navigator's own. */
export const followHistory = (_pages: Pages): (() => void) | undefined => undefined;
export const closeOnBack = (_close: () => void): (() => void) | undefined => undefined;
export const backInBrowser = (): boolean => false;
