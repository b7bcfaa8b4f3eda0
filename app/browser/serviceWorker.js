/* global FIRST_SCRIPTS, POLYFILLS, RELEASE, SCRIPT_COUNT */
// Keeps the app's code, so that the website opens with no network. It stores no API reply, photo or server-rendered page.
import { clientsClaim } from 'workbox-core';
import { ExpirationPlugin } from 'workbox-expiration';
import { precacheAndRoute, PrecacheFallbackPlugin } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst, NetworkOnly, StaleWhileRevalidate } from 'workbox-strategies';

// A page with nothing drawn in it, which is the same for everyone.
const EMPTY_PAGE = '/sign-in?offline';
const APP_ADDRESSES = [/^\/(\?|$)/, /^\/(browse|s|sign-in|my|staff)([/?]|$)/, /^\/(item|shop)\/[^/]+(\/(?!call|whatsapp)|$)/];
const PAGE_TIMEOUT_SECONDS = 8;
// Those of this release and the one before, which a tab may still be running.
const SCRIPTS_KEPT = 2 * SCRIPT_COUNT;

const pages = new NetworkOnly({
  networkTimeoutSeconds: PAGE_TIMEOUT_SECONDS,
  plugins: [new PrecacheFallbackPlugin({ fallbackURL: EMPTY_PAGE })],
});

// The page has downloaded these scripts already. Others are kept only once they are needed.
precacheAndRoute([
  { url: EMPTY_PAGE, revision: RELEASE },
  ...[...FIRST_SCRIPTS, ...([].toSorted ? [] : [POLYFILLS])].map(url => ({ url, revision: null })),
]);
registerRoute(new NavigationRoute(pages, { allowlist: APP_ADDRESSES }));
registerRoute(
  ({ url }) => url.pathname.startsWith('/assets/'),
  new CacheFirst({ cacheName: 'scripts', plugins: [new ExpirationPlugin({ maxEntries: SCRIPTS_KEPT })] })
);
registerRoute(({ url }) => url.pathname.startsWith('/brand/'), new StaleWhileRevalidate({ cacheName: 'brand' }));

self.skipWaiting();
clientsClaim();
