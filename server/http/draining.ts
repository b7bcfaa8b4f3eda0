import type { FastifyInstance } from 'fastify';

const LONGEST_DRAIN_MS = 25_000;

/** Closing lets the requests under way finish, and waits for no connection that is merely kept alive. */
export function drainOnClose(app: FastifyInstance): void {
  app.addHook('preClose', async () => {
    // Sockets are cut without the closing handshake, which a phone that has lost its network would never answer. The app reconnects.
    app.websocketServer.clients.forEach(socket => socket.terminate());
    if (!app.server.listening) return;
    const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
    const deadline = setTimeout(() => app.server.closeAllConnections(), LONGEST_DRAIN_MS);
    app.server.once('close', () => [sweep, deadline].forEach(clearTimeout));
  });
}
