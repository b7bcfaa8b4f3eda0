const KEPT = /\/(assets|brand)\//;

/** Starts app/browser/serviceWorker.js. Browsers allow one only over https, and on the machine that serves the site. */
export async function keepOfflineCopy(): Promise<void> {
  if (__DEV__ || !navigator.serviceWorker) return;
  const isFirstVisit = !navigator.serviceWorker.controller;
  await navigator.serviceWorker.register('/service-worker.js');
  if (!isFirstVisit) return;

  // The worker did not see what was downloaded before it ran. It finds those files in the browser's own cache.
  const { active } = await navigator.serviceWorker.ready;
  new PerformanceObserver(downloads => {
    const urlsToCache = downloads.getEntries().flatMap(({ name }) => (KEPT.test(name) ? name : []));
    if (urlsToCache.length > 0) active?.postMessage({ type: 'CACHE_URLS', payload: { urlsToCache } });
  }).observe({ type: 'resource', buffered: true });
}

/** A tab left open over a release asks for scripts that the server no longer has. Drafts are on the device, so a reload loses none. */
export async function reloadIfReplaced(): Promise<void> {
  const own = [...document.scripts].find(({ src }) => src.includes('/assets/app-'));
  if (own && (await fetch(own.src, { method: 'HEAD', cache: 'no-store' })).status === 404) location.reload();
}
