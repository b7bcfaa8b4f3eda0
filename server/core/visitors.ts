import { keyedHash, type Context } from './context';
import { DAY, isFirstUse } from './rateLimits';

/** Whoever made a request, signed in or not. */
export interface Visitor {
  viewerId: string | null;
  address: string;
  userAgent: string | undefined;
}

/** Such a request comes from the operator: one that a local proxy passes on has its visitor's address. */
export const isThisMachine = (address: string): boolean => /^(::1$|(::ffff:)?127\.)/.test(address);

/** Who to count: the account, else the id that the app made up for its device, else the address and browser. */
export const personOf = ({ viewerId, address, userAgent }: Visitor, deviceId?: string): string =>
  viewerId ?? (deviceId ? `device ${deviceId}` : `${address} ${userAgent}`);

/** True once in 24 hours for the same `parts`. Only a hash of them is stored. */
export const isFirstToday = (ctx: Context, ...parts: string[]): Promise<boolean> =>
  isFirstUse(ctx, `today:${keyedHash(ctx, ...parts)}`, DAY);
