import type { NoticeEvent } from '@marketplace/contract/api/notices';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { idColumn, stamp } from '../columns';
import { userColumn } from './accounts';

export const notices = pgTable(
  'notices',
  {
    id: idColumn(),
    userId: userColumn(),
    event: jsonb().$type<NoticeEvent>().notNull(),
    read: boolean().notNull().default(false),
    createdAt: stamp(),
  },
  t => [
    index().on(t.userId, t.createdAt, t.id),
    index('notices_unread')
      .on(t.userId)
      .where(sql`not ${t.read}`),
  ]
);

export const devices = pgTable(
  'devices',
  { pushToken: text().primaryKey(), userId: userColumn(), platform: text().notNull(), registeredAt: stamp() },
  t => [index().on(t.userId)]
);
