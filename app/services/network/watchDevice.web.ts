const THIS_MACHINE = ['127.0.0.1', 'localhost', '[::1]'];

const serverAnswers = () =>
  fetch('/health', { cache: 'no-store' }).then(
    () => true,
    () => false
  );

/** Follows the browser's own word, except that a computer with no network at all still reaches a demo running on it. */
export function watchLink(listener: (isLinked: boolean) => void): () => void {
  async function update() {
    listener(navigator.onLine);
    if (!navigator.onLine && THIS_MACHINE.includes(location.hostname) && (await serverAnswers())) listener(true);
  }
  const events = ['online', 'offline'];
  events.forEach(event => window.addEventListener(event, update));
  void update();
  return () => events.forEach(event => window.removeEventListener(event, update));
}

/** React Query follows the page's visibility by itself. */
export function watchFocus(): void {}
