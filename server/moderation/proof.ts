import type { Proof } from '@marketplace/contract/api/reports';
import { inArray } from 'drizzle-orm';
import type { Context } from '../core/context';
import { media } from '../db/tables/media';
import { ownPhotos } from '../media/photos';

/** What a report carries once `sent` is laid over what it `held`. A part left out stays as it was. */
export function proofOf(sent: Partial<Proof>, held?: Proof): Proof {
  const { paidMinor = null, paidCurrency = null } = (sent.paidMinor === undefined ? held : sent) ?? {};
  const { paidPhone = held?.paidPhone ?? null, screenshotKeys = held?.screenshotKeys ?? [] } = sent;
  return { paidMinor, paidCurrency: paidMinor ? paidCurrency : null, paidPhone, screenshotKeys: [...new Set(screenshotKeys)] };
}

/** Closes this person's uploads to everyone but them and the moderators. Anyone else's is a problem at `field`. */
export async function makeConfidential(ctx: Context, ownerId: string, keys: string[], field: string): Promise<void> {
  if (keys.length === 0) return;
  await ownPhotos(ctx, ownerId, keys, field);
  await ctx.db.update(media).set({ confidential: true }).where(inArray(media.key, keys));
}
