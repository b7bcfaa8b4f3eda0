/** A browser's socket hides the protocol's own pings, so a client that doubts its line sends `ask` and expects `answer`. */
export const HEARTBEAT = { ask: '{"type":"ping"}', answer: '{"type":"pong"}' } as const;
