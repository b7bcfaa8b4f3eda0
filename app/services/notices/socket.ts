import type { SocketEvent } from '@marketplace/contract/api/notices';
import { HEARTBEAT } from '@marketplace/contract/notices/heartbeat';
import { serverUrl } from '../../utils/serverUrl';

const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 30_000;
const ASK_AFTER_SILENCE_MS = 30_000;
const ANSWER_WITHIN_MS = 15_000;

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

    /** There is one timer, for whichever is awaited: the next connection attempt, a heartbeat's answer, or the next heartbeat. */
    function after(delay: number, action: () => void) {
      clearTimeout(timer);
      timer = setTimeout(action, delay);
    }

    // Drops the socket without waiting for its close event, which a dead connection may take minutes to send.
    function hangUp() {
      clearTimeout(timer);
      if (!socket) return;
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      socket = undefined;
    }

    function retry() {
      hangUp();
      if (!stopped) after(reconnectDelay(failures++), open);
    }

    function askIfAlive() {
      socket?.send(HEARTBEAT.ask);
      after(ANSWER_WITHIN_MS, retry);
    }

    async function open() {
      const token = await accessToken(failures > 0).catch(() => undefined);
      if (stopped || !token) return retry();
      socket = new WebSocket(serverUrl(`/ws?token=${token}`).replace(/^http/, 'ws'));
      after(ANSWER_WITHIN_MS, retry);
      socket.onopen = () => {
        failures = 0;
        after(ASK_AFTER_SILENCE_MS, askIfAlive);
        onOpen();
      };
      socket.onmessage = message => {
        after(ASK_AFTER_SILENCE_MS, askIfAlive);
        if (message.data === HEARTBEAT.answer) return;
        const event: SocketEvent = JSON.parse(message.data);
        listeners.forEach(listener => listener(event));
      };
      socket.onclose = retry;
    }

    void open();
    return () => {
      stopped = true;
      hangUp();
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
