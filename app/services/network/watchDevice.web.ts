import { onlineManager } from '@tanstack/react-query';

const THIS_MACHINE = ['127.0.0.1', 'localhost', '[::1]'];

const serverAnswers = () =>
  fetch('/health', { cache: 'no-store' }).then(
    () => true,
    () => false
  );

/** Follows the browser's own word, except that a computer with no network at all still reaches a demo running on it. */
export function watchDevice(): void {
  onlineManager.setEventListener(setOnline => {
    async function update() {
      setOnline(navigator.onLine);
      if (!navigator.onLine && THIS_MACHINE.includes(location.hostname) && (await serverAnswers())) setOnline(true);
    }
    const events = ['online', 'offline'];
    events.forEach(event => window.addEventListener(event, update));
    void update();
    return () => events.forEach(event => window.removeEventListener(event, update));
  });
}
