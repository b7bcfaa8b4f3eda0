import rateLimit from '@fastify/rate-limit';
import { LIMITS } from '@marketplace/contract/limits';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { RequestError } from '../core/errors';
import { isThisMachine } from '../core/visitors';

/** A brake on floods, counted in each process. It is generous because a mobile network puts thousands of people behind one address. */
export async function limitByAddress(app: FastifyInstance): Promise<void> {
  await app.register(rateLimit, { global: false, timeWindow: 60_000 });
  const countRead = app.createRateLimit({ max: LIMITS.readsPerAddressPerMinute });
  const countWrite = app.createRateLimit({ max: LIMITS.writesPerAddressPerMinute });

  async function spend(request: FastifyRequest) {
    const count = await (request.method === 'GET' || request.method === 'HEAD' ? countRead : countWrite)(request);
    if (!count.isAllowed && count.isExceeded) throw new RequestError('too_many', { retryAfter: count.ttlInSeconds });
  }
  app.addHook('onRequest', (request, _reply, done) => (isThisMachine(request.ip) ? done() : void spend(request).then(() => done(), done)));
}
