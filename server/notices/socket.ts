import type { SocketEvent } from '@marketplace/contract/api/notices';
import { LIMITS } from '@marketplace/contract/limits';
import { HEARTBEAT } from '@marketplace/contract/notices/heartbeat';
import type { FastifyInstance } from 'fastify';
import type { WebSocket } from 'ws';
import { readAccessToken, signedInUser } from '../core/accessTokens';
import { audiencesOf } from '../core/changes';
import type { Context } from '../core/context';

const PING_MS = 30_000;

/** Mobile networks drop idle connections without a word; a socket that misses a ping is closed. */
function watchLiveness(socket: WebSocket): void {
  let answered = true;
  socket.on('pong', () => (answered = true));
  socket.on('message', message => String(message) === HEARTBEAT.ask && socket.send(HEARTBEAT.answer));
  const timer = setInterval(() => {
    if (!answered) return socket.terminate();
    answered = false;
    socket.ping();
  }, PING_MS);
  socket.on('close', () => clearInterval(timer));
}

export function serveSocket(app: FastifyInstance, ctx: Context): void {
  const audiences = new Map<string, Set<WebSocket>>();

  function join(audience: string, socket: WebSocket): Set<WebSocket> {
    const members = audiences.get(audience) ?? new Set();
    audiences.set(audience, members.add(socket));
    socket.on('close', () => members.delete(socket) && members.size === 0 && audiences.delete(audience));
    return members;
  }

  const send = (to: string, event: SocketEvent) => audiences.get(to)?.forEach(socket => socket.send(JSON.stringify(event)));
  ctx.signals.on('notice', ({ userId, event }) => send(userId, event));
  ctx.signals.on('change', ({ stale }) => Object.entries(stale).forEach(([to, paths]) => send(to, { type: 'stale', paths })));
  // Clients refetch when they reconnect, which makes up for whatever was missed.
  ctx.signals.on('gap', () => app.websocketServer.clients.forEach(socket => socket.close()));
  ctx.signals.on('signedOut', ({ sessionId }) => audiences.get(sessionId)?.forEach(socket => socket.close()));

  app.decorateRequest('listener');
  app.get<{ Querystring: { token?: string } }>(
    '/ws',
    {
      websocket: true,
      schema: { hide: true },
      async preValidation(request) {
        const bearer = await readAccessToken(ctx, String(request.query.token));
        const user = await signedInUser(ctx, bearer);
        request.setDecorator('listener', [...audiencesOf(user), bearer.sessionId]);
      },
    },
    (socket, request) => {
      const [own = new Set<WebSocket>()] = request.getDecorator<string[]>('listener').map(audience => join(audience, socket));
      const [oldest] = own;
      if (own.size > LIMITS.socketsPerUser) oldest?.terminate();
      watchLiveness(socket);
    }
  );
}
