import type { NoticeEvent } from '@marketplace/contract/api/notices';
import { CHANGES } from '@marketplace/contract/changes';
import { announce } from '../core/changes';
import { signal, type Context } from '../core/context';
import { newId } from '../db/columns';
import { notices } from '../db/tables/notices';

/** Stores a notice, and sends it to the person's open apps. */
export async function notify(ctx: Context, userId: string, event: NoticeEvent): Promise<void> {
  const noticeId = newId();
  await ctx.db.insert(notices).values({ id: noticeId, userId, event });
  await signal(ctx, 'notice', { userId, event: { ...event, noticeId } });
  await announce(ctx, CHANGES.notice({ userId }));
}
