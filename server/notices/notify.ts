import type { NoticeEvent } from '@marketplace/contract/api/notices';
import { signal, type Context } from '../core/context';
import { newId } from '../db/columns';
import { notices } from '../db/tables/notices';

export const MODERATORS = 'moderators';

/** Stores a notice, and sends it to the person's open apps. */
export async function notify(ctx: Context, userId: string, event: NoticeEvent): Promise<void> {
  const noticeId = newId();
  await ctx.db.insert(notices).values({ id: noticeId, userId, event });
  await signal(ctx, 'socket', { to: userId, event: { ...event, noticeId } });
}

/** Makes the open apps of one person, or of the `MODERATORS`, refetch what they hold under these API paths. */
export const markStale = (ctx: Context, to: string, ...paths: string[]): Promise<void> =>
  signal(ctx, 'socket', { to, event: { type: 'stale', paths } });
