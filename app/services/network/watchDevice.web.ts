import { onlineManager } from '@tanstack/react-query';

/** React Query follows the browser's own events, but assumes that it starts online. */
export function watchDevice(): void {
  onlineManager.setOnline(navigator.onLine);
}
