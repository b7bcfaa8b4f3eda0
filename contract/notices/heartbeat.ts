/** Browsers do not expose WebSocket pings, so a client checks a quiet connection by sending `ask` and waiting for `answer`. */
export const HEARTBEAT = { ask: '{"type":"ping"}', answer: '{"type":"pong"}' } as const;
