import { CHANGES } from '@marketplace/contract/changes';
import { LIMITS } from '@marketplace/contract/limits';
import { and, desc, eq, inArray, lte, not } from 'drizzle-orm';
import { announce } from '../core/changes';
import { found } from '../core/errors';
import { pageByTime } from '../core/paging';
import { devices, notices } from '../db/tables/notices';
import type { Area } from '../http/area';
import { serveSocket } from './socket';

const unreadOf = (userId: string) => and(eq(notices.userId, userId), not(notices.read));

export const noticesArea: Area = {
  routes(route, app, serverContext) {
    serveSocket(app, serverContext);

    route('GET /me/notices', async ({ db }, { user, query }) => {
      const pager = pageByTime('newest', notices.createdAt, notices.id, query);
      const rows = await db
        .select()
        .from(notices)
        .where(and(eq(notices.userId, user.id), pager.after))
        .orderBy(...pager.order)
        .limit(pager.take);
      const page = pager.page(
        rows,
        row => [row.createdAt, row.id],
        row => ({ ...row, createdAt: row.createdAt.toISOString() })
      );
      return { ...page, unread: await db.$count(notices, unreadOf(user.id)) };
    });

    route('POST /me/notices/read', async (ctx, { user, body }) => {
      const [newest] = await ctx.db
        .select()
        .from(notices)
        .where(and(eq(notices.id, body.upTo), eq(notices.userId, user.id)));
      await ctx.db
        .update(notices)
        .set({ read: true })
        .where(and(unreadOf(user.id), lte(notices.createdAt, found(newest).createdAt)));
      await announce(ctx, CHANGES.notice({ userId: user.id }));
    });

    route('POST /devices', async ({ db }, { user, body }) => {
      const device = { ...body, userId: user.id, registeredAt: new Date() };
      await db.insert(devices).values(device).onConflictDoUpdate({ target: devices.pushToken, set: device });
      const oldest = db
        .select({ pushToken: devices.pushToken })
        .from(devices)
        .where(eq(devices.userId, user.id))
        .orderBy(desc(devices.registeredAt))
        .offset(LIMITS.devicesPerUser);
      await db.delete(devices).where(inArray(devices.pushToken, oldest));
    });
  },
};
