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

export interface CountedVisitor extends Visitor {
  /** Made up by the app. */
  deviceId?: string;
  /** Whether they came from a server-rendered page, which has no such id. Left out for what those pages never count. */
  isBeforeApp?: boolean;
}

/** True once a period for each person: the account, else the device, else the address and browser. */
export async function isFirstVisit(ctx: Context, visitor: CountedVisitor, subject: string, seconds: number): Promise<boolean> {
  const { viewerId, deviceId, address, userAgent, isBeforeApp } = visitor;
  const isFirst = (...who: string[]) => isFirstUse(ctx, `visit:${keyedHash(ctx, subject, String(seconds), ...who)}`, seconds);
  const browser = `${address} ${userAgent}`;
  if (viewerId) return isFirst(viewerId);
  if (!deviceId) return (await isFirst(browser)) && (!isBeforeApp || isFirst('page or app', browser));
  if (!(await isFirst('device', deviceId))) return false;
  // A browser's first device is taken for whoever used its server-rendered page, in either order.
  return isBeforeApp === undefined || !(await isFirst('app', browser)) || isFirst('page or app', browser);
}

/** True once in 24 hours for the same `parts`. Only a hash of them is stored. */
export const isFirstToday = (ctx: Context, ...parts: string[]): Promise<boolean> =>
  isFirstUse(ctx, `today:${keyedHash(ctx, ...parts)}`, DAY);
