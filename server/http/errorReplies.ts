import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { RequestError } from '../core/errors';
import { isOutage } from '../db/outages';

const OUTAGE_RETRY_SECONDS = 5;

function asRequestError(error: FastifyError, request: FastifyRequest): RequestError {
  if (error instanceof RequestError) return error;
  if (error.statusCode === 404) return new RequestError('not_found');
  if (error.statusCode === 413) return new RequestError('too_large');
  if ((error.statusCode && error.statusCode < 500) || request.raw.readableAborted) return new RequestError('malformed');
  request.log.error({ err: error }, 'request failed');
  return isOutage(error) ? new RequestError('unavailable', { retryAfter: OUTAGE_RETRY_SECONDS }) : new RequestError('server_fault');
}

export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = asRequestError(error, request);
  if (refusal.reply.retryAfter) reply.header('retry-after', refusal.reply.retryAfter);
  void reply.status(refusal.status).header('cache-control', 'no-store').type('application/json').send(JSON.stringify(refusal.reply));
}
