import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { LIMITS } from '@marketplace/contract/limits';
import type { FastifyRequest } from 'fastify';
import { Outage } from '../db/outages';
import type { UserRow } from '../db/tables/accounts';
import { withScratchFile } from '../gateways/scratchFile';
import { refundAllowance } from '../http/allowances';
import type { Context } from '../http/context';
import { Refusal } from '../http/refusal';
import { countUpload } from './photoLimits';
import { storePhoto, type StoredPhoto } from './photos';
import { renderUpload } from './pictures';
import { takingTurns, type InTurn } from './turns';

const RETRY_SECONDS = 2;

const underWay = new Map<string, { count: number; inTurn: InTurn }>();

/** Refuses an upload that would have too many before it. An account's pictures take turns, so that its heavy ones delay others little. */
async function withPlace<T>(userId: string, work: (inTurn: InTurn) => Promise<T>): Promise<T> {
  const own = underWay.get(userId) ?? { count: 0, inTurn: takingTurns(1) };
  if (own.count >= LIMITS.uploadsAtOncePerUser) throw new Refusal('too_many', { retryAfter: RETRY_SECONDS });
  const total = [...underWay.values()].reduce((sum, { count }) => sum + count, 0);
  if (total >= LIMITS.uploadsAtOnce) throw new Refusal('unavailable', { retryAfter: RETRY_SECONDS });
  own.count++;
  underWay.set(userId, own);
  return work(own.inTurn).finally(() => --own.count || underWay.delete(userId));
}

const isDiskFailure = (error: NodeJS.ErrnoException) => Boolean(error.syscall);

/** To a file, so that neither a slow upload nor one that waits holds memory. */
async function saveUpload(request: FastifyRequest, file: string): Promise<void> {
  // The plugin would wait for ever for a request that was dropped before it began to read.
  if (request.raw.destroyed) throw new Refusal('malformed');
  const part = request.isMultipart() ? await request.file().catch(() => Promise.reject(new Refusal('malformed'))) : undefined;
  if (part?.fieldname !== 'file') throw new Refusal('invalid', { fields: { file: 'required' } });
  await pipeline(part.file, createWriteStream(file)).catch(error => {
    // Many clients read no reply until they have sent everything.
    request.raw.unpipe().resume();
    throw isDiskFailure(error) ? error : new Refusal('malformed');
  });
  if (part.file.truncated) throw new Refusal('photo_too_many_bytes');
}

export const receivePhoto = (ctx: Context, user: UserRow, request: FastifyRequest): Promise<StoredPhoto> =>
  withPlace(user.id, async inTurn => {
    const allowance = await countUpload(ctx, user);
    try {
      const renditions = await withScratchFile(async file => {
        await saveUpload(request, file);
        return inTurn(() => renderUpload(file));
      });
      return await storePhoto(ctx, renditions);
    } catch (error) {
      if (error instanceof Refusal) throw error;
      // The app will send it again, and a long outage must not use up the day's uploads.
      await refundAllowance(ctx, allowance);
      throw isDiskFailure(error as Error) ? new Outage('Uploads cannot be saved', { cause: error }) : error;
    }
  });
