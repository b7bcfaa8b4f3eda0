import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import type { Visitor } from '../core/visitors';

export interface ViewerRequest {
  viewerId: string | null;
  request: FastifyRequest;
}

/** An IPv6 subscriber holds a whole /64, which counts as one address. */
export const addressOf = (request: FastifyRequest): string => normalizeIP(request.ip, 64);

export const visitorOf = ({ viewerId, request }: ViewerRequest): Visitor => ({
  viewerId,
  address: addressOf(request),
  userAgent: request.headers['user-agent'],
});

export const bearerTokenOf = ({ headers }: FastifyRequest): string | undefined =>
  headers.authorization?.replace(/^Bearer /i, '') || undefined;
