import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from './refusal';

function asRefusal(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 404) return new Refusal('not_found');
  if (error.statusCode === 413) return new Refusal('too_large');
  if (error.statusCode && error.statusCode < 500) return new Refusal('malformed');
  return undefined;
}

export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  let refusal = asRefusal(error);
  if (!refusal) {
    // A failed query's own message lists its parameters, which may be phone numbers.
    request.log.error({ err: error.cause ?? error }, 'request failed');
    refusal = new Refusal('server_fault');
  }
  if (refusal.reply.retryAfter) reply.header('retry-after', refusal.reply.retryAfter);
  void reply.status(refusal.status).header('cache-control', 'no-store').type('application/json').send(JSON.stringify(refusal.reply));
}
