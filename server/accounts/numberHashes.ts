import { lastingHashes, type Context } from '../core/context';

/** Every hash under which this number may have been stored. */
export const numberHashes = (ctx: Pick<Context, 'lastingKeys'>, phone: string): [string, string] =>
  lastingHashes(ctx, 'suspended number', phone);

/** What is stored in place of a number, so that a sanction can outlive its account. */
export const numberHash = (ctx: Context, phone: string): string => numberHashes(ctx, phone)[0];
