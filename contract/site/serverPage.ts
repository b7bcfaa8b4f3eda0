// Names and cookies shared by a server-rendered page and the app that replaces it.

import type { Call } from '../api/index';
import type { Channel } from '../contact/contactLinks';

export const SERVER_PAGE_ID = 'server-page';
export const APP_SCRIPTS_ID = 'app-scripts';
/** An attribute on a list's later pages. The app could only show the first, so it leaves them in place. */
export const LATER_PAGE_MARK = 'data-later-page';

/** A JSON list of the API replies that a guest's page was drawn from. The app starts with them, and so saves a round trip. */
export const PAGE_REPLIES_ID = 'page-replies';

export interface PageReply {
  call: Extract<Call, `GET ${string}`>;
  input: { params?: unknown; query?: unknown };
  reply: object;
}

/** Where the app stores who is signed in. */
export const SIGNED_IN_KEY = 'session.user';

/** Set by the app, to tell the server what lists this browser's next visit should start with: a city's id, or one of `LISTS`. */
export const LISTS_COOKIE = 'lists';
export const LISTS = {
  wholeCountry: 'all',
  /** The app cannot say in a cookie what to leave out: it does not know yet, or there is too much. */
  none: 'none',
};

/** Set with it: the ids of the shops that the person has blocked and of the listings that they have reported. */
export const HIDDEN_COOKIE = 'hidden';
export const HIDDEN_SEPARATOR = '.';
/** The most ids that the cookie holds. It is kept short because it is sent with every request, photos included. */
export const MOST_HIDDEN = 50;

/** The storage key where a server-rendered page records a tap on Call or WhatsApp. Keys that start with `my.` are erased at sign-out. */
export const EARLY_TAP_KEY = 'my.earlyTap';

export interface EarlyTap {
  ref: string;
  channel: Channel;
  at: number;
}
