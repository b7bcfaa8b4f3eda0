import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import type { Photo } from '@marketplace/contract/api/media';
import { LIMITS } from '@marketplace/contract/limits';
import type { FastifyRequest } from 'fastify';
import { concurrencyLimiter, type Limiter } from '../core/concurrency';
import type { Context } from '../core/context';
import { RequestError } from '../core/errors';
import { refundRateLimit } from '../core/rateLimits';
import { Outage } from '../db/outages';
import type { UserRow } from '../db/tables/accounts';
import { withScratchFile } from '../gateways/scratchFile';
import { countUpload } from './photoLimits';
import { storePhoto } from './photos';
import { renderUpload } from './pictures';

const RETRY_SECONDS = 2;

const underWay = new Map<string, { count: number; limited: Limiter }>();

/**
 * Refuses an upload when too many are already waiting. One account's pictures are processed one at a time, so that its heavy ones delay
 * other people little.
 */
async function withPlace<T>(userId: string, work: (limited: Limiter) => Promise<T>): Promise<T> {
  const own = underWay.get(userId) ?? { count: 0, limited: concurrencyLimiter(1) };
  if (own.count >= LIMITS.uploadsAtOncePerUser) throw new RequestError('too_many', { retryAfter: RETRY_SECONDS });
  const total = [...underWay.values()].reduce((sum, { count }) => sum + count, 0);
  if (total >= LIMITS.uploadsAtOnce) throw new RequestError('unavailable', { retryAfter: RETRY_SECONDS });
  own.count++;
  underWay.set(userId, own);
  return work(own.limited).finally(() => --own.count || underWay.delete(userId));
}

const isDiskFailure = (error: NodeJS.ErrnoException) => Boolean(error.syscall);

/** To a file, so that neither a slow upload nor one that waits holds memory. */
async function saveUpload(request: FastifyRequest, file: string): Promise<void> {
  // The plugin would wait for ever for a request that was dropped before it began to read.
  if (request.raw.destroyed) throw new RequestError('malformed');
  const part = request.isMultipart() ? await request.file().catch(() => Promise.reject(new RequestError('malformed'))) : undefined;
  if (part?.fieldname !== 'file') throw new RequestError('invalid', { fields: { file: 'required' } });
  await pipeline(part.file, createWriteStream(file)).catch(error => {
    // Many clients read no reply until they have sent everything.
    request.raw.unpipe().resume();
    throw isDiskFailure(error) ? error : new RequestError('malformed');
  });
  if (part.file.truncated) throw new RequestError('photo_too_many_bytes');
}

export const receivePhoto = (ctx: Context, user: UserRow, request: FastifyRequest): Promise<Photo> =>
  withPlace(user.id, async limited => {
    const limitKey = await countUpload(ctx, user);
    try {
      const renditions = await withScratchFile(async file => {
        await saveUpload(request, file);
        return limited(() => renderUpload(file));
      });
      return await storePhoto(ctx, renditions);
    } catch (error) {
      if (error instanceof RequestError) throw error;
      // The app will send it again, and a long outage must not use up the day's uploads.
      await refundRateLimit(ctx, limitKey);
      throw isDiskFailure(error as Error) ? new Outage('Uploads cannot be saved', { cause: error }) : error;
    }
  });
