import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import { DAY, isFirstUse } from './allowances';
import { keyedHash, type Context } from './context';

export interface Visitor {
  viewerId: string | null;
  request: FastifyRequest;
}

/** An IPv6 subscriber holds a whole /64, which counts as one address. */
export const addressOf = (request: FastifyRequest): string => normalizeIP(request.ip, 64);

/** Who to count: the account, else the id that the app made up for its device, else the address and browser. */
export const personOf = ({ viewerId, request }: Visitor, deviceId?: string): string =>
  viewerId ?? (deviceId ? `device ${deviceId}` : `${addressOf(request)} ${request.headers['user-agent']}`);

/** True once in 24 hours for the same `parts`. Only a hash of them is stored. */
export const isFirstToday = (ctx: Context, ...parts: string[]): Promise<boolean> =>
  isFirstUse(ctx, `today:${keyedHash(ctx, ...parts)}`, DAY);
