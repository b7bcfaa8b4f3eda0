import rateLimit from '@fastify/rate-limit';
import { LIMITS } from '@marketplace/contract/limits';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { readAccessToken } from '../core/accessTokens';
import type { Context } from '../core/context';
import { RequestError } from '../core/errors';
import { isThisMachine } from '../core/visitors';
import { addressOf, bearerTokenOf } from './visitors';

/**
 * A brake on floods, counted in each process. A mobile network puts thousands of people behind one address, so it is generous, and
 * nothing that they need depends on the address's lower count: writes go by account, and signing in counts with the reads.
 */
export async function limitByAddress(app: FastifyInstance, ctx: Context): Promise<void> {
  await app.register(rateLimit, { global: false, timeWindow: 60_000 });
  const countRead = app.createRateLimit({ max: LIMITS.readsPerAddressPerMinute });
  const countWrite = app.createRateLimit({ max: LIMITS.writesPerCallerPerMinute, keyGenerator: writerOf });

  async function writerOf(request: FastifyRequest): Promise<string> {
    const token = bearerTokenOf(request);
    const bearer = token && (await readAccessToken(ctx, token).catch(() => undefined));
    return bearer ? bearer.userId : addressOf(request);
  }

  async function spend(request: FastifyRequest) {
    const isRead = request.method === 'GET' || request.method === 'HEAD' || request.url.startsWith('/auth/');
    const count = await (isRead ? countRead : countWrite)(request);
    if (!count.isAllowed && count.isExceeded) throw new RequestError('too_many', { retryAfter: count.ttlInSeconds });
  }
  app.addHook('onRequest', (request, _reply, done) => (isThisMachine(request.ip) ? done() : void spend(request).then(() => done(), done)));
}
