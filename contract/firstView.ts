// What the server's first view of a page and the app that replaces it must agree on.

export const FIRST_VIEW_ID = 'first-view';
export const APP_SCRIPTS_ID = 'app-scripts';

/** Where the app stores who is signed in. */
export const SIGNED_IN_KEY = 'session.user';
