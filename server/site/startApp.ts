import { APP_SCRIPTS_ID, EARLY_TAP_KEY, SERVER_PAGE_ID, SIGNED_IN_KEY } from '@marketplace/contract/site/serverPage';

const LONGEST_WAIT_MS = 2500;

export const OLD_BROWSER_ID = 'old-browser';

/** `?.` came with Chrome 80, and RelativeTimeFormat with Safari 14. It is a script of its own, since an older browser cannot parse it. */
export const CHECK_BROWSER = 'self.runsApp=self.Intl?.RelativeTimeFormat';

/**
 * Starts the app in a browser that can run it, with polyfills if that lacks ES2023. It holds the app's download back until a first photo is in, since on 3G the two
 * would share the line. The other photos come while the request travels. A list is dropped at once for someone signed in, if the server knew nothing of their city and blocks.
 * A tap on Call or WhatsApp is noted for Recently contacted. In ES5, so that it runs in any browser.
 */
export const START_APP = `(function () {
  var view = document.getElementById('${SERVER_PAGE_ID}'), started;
  function start() {
    if (started) return;
    started = true;
    var photo = view && view.querySelector('[data-sharper]');
    if (photo) photo.src = photo.getAttribute('data-sharper');
    if (!self.runsApp) return;
    [].forEach.call(document.getElementById('${APP_SCRIPTS_ID}').content.children, function (held) {
      if (held.hasAttribute('data-polyfills') && [].toSorted) return;
      var script = document.createElement('script');
      script.src = held.getAttribute('src');
      script.async = false;
      document.body.appendChild(script);
    });
  }
  if (!view) {
    var advice = document.getElementById('${OLD_BROWSER_ID}');
    if (self.runsApp) advice.remove();
    advice.hidden = false;
    return start();
  }
  view.addEventListener('load', function (event) { if (event.target.matches('img[src*="/media/"]')) requestAnimationFrame(start); }, true);
  addEventListener('load', start);
  setTimeout(start, ${LONGEST_WAIT_MS});
  view.addEventListener('click', function (event) {
    var link = event.target.closest('a'), tap = link && link.pathname.match('^/item/(.+)/(call|whatsapp)$');
    if (tap) localStorage.setItem('${EARLY_TAP_KEY}', JSON.stringify({ ref: tap[1], channel: tap[2], at: Date.now() }));
  });
  if (self.runsApp && view.hasAttribute('data-for-guests') && localStorage.getItem('${SIGNED_IN_KEY}')) {
    view.remove();
    start();
  }
})()`.replace(/\n\s*/g, '');
