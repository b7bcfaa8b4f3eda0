import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isOutage } from '../db/outages';
import { Refusal } from './refusal';

const OUTAGE_RETRY_SECONDS = 5;

function asRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 404) return new Refusal('not_found');
  if (error.statusCode === 413) return new Refusal('too_large');
  if ((error.statusCode && error.statusCode < 500) || request.raw.readableAborted) return new Refusal('malformed');
  request.log.error({ err: error }, 'request failed');
  return isOutage(error) ? new Refusal('unavailable', { retryAfter: OUTAGE_RETRY_SECONDS }) : new Refusal('server_fault');
}

export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = asRefusal(error, request);
  if (refusal.reply.retryAfter) reply.header('retry-after', refusal.reply.retryAfter);
  void reply.status(refusal.status).header('cache-control', 'no-store').type('application/json').send(JSON.stringify(refusal.reply));
}
