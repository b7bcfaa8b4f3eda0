import type { SocketEvent } from '@marketplace/contract/api/notices';
import { serverUrl } from '../../utils/serverUrl';

const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 30_000;

/** Doubles with each failure. The jitter keeps phones from all returning at once after a restart of the server. */
export const reconnectDelay = (failures: number, random: number = Math.random()): number =>
  Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** failures) * (0.5 + random / 2);

export interface EventSocket {
  /** Stays connected, reconnecting as needed, until the function it returns is called. */
  connect(onOpen: () => void): () => void;
  onEvent(listener: (event: SocketEvent) => void): () => void;
}

/** A socket cannot tell a refused token from a dropped network, so after a failure it asks for a `checked` one. */
export function createEventSocket(accessToken: (checked: boolean) => Promise<string | undefined>): EventSocket {
  const listeners = new Set<(event: SocketEvent) => void>();

  function connect(onOpen: () => void) {
    let socket: WebSocket | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let failures = 0;
    let stopped = false;

    function retry() {
      if (!stopped) timer = setTimeout(open, reconnectDelay(failures++));
    }

    async function open() {
      const token = await accessToken(failures > 0).catch(() => undefined);
      if (stopped || !token) return retry();
      socket = new WebSocket(serverUrl(`/ws?token=${token}`).replace(/^http/, 'ws'));
      socket.onopen = () => {
        failures = 0;
        onOpen();
      };
      socket.onmessage = message => {
        const event: SocketEvent = JSON.parse(message.data);
        listeners.forEach(listener => listener(event));
      };
      socket.onclose = retry;
    }

    void open();
    return () => {
      stopped = true;
      clearTimeout(timer);
      socket?.close();
    };
  }

  return {
    connect,
    onEvent(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
