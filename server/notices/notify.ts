import type { NoticeEvent } from '@marketplace/contract/api/notices';
import { CHANGES } from '@marketplace/contract/changes';
import { announce } from '../core/changes';
import { signal, type Context } from '../core/context';
import { newId } from '../db/columns';
import { notices } from '../db/tables/notices';

/** The people's ids travel in one signal, which PostgreSQL limits to 8,000 bytes. */
export const NOTICES_AT_ONCE = 200;

/** Stores up to `NOTICES_AT_ONCE` notices, and sends each to its person's open apps. */
export async function notifyAll(ctx: Context, news: { userId: string; event: NoticeEvent }[]): Promise<void> {
  if (news.length === 0) return;
  const rows = news.map(notice => ({ ...notice, id: newId() }));
  await ctx.db.insert(notices).values(rows);
  await signal(ctx, 'notice', ...rows.map(({ id, userId, event }) => ({ userId, event: { ...event, noticeId: id } })));
  await announce(ctx, Object.assign({}, ...rows.map(CHANGES.notice)));
}

export const notify = (ctx: Context, userId: string, event: NoticeEvent): Promise<void> => notifyAll(ctx, [{ userId, event }]);
