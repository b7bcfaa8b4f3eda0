import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { idColumn, stamp } from '../columns';
import { userColumn } from './accounts';

export const reports = pgTable(
  'reports',
  {
    id: idColumn(),
    reporterId: userColumn(),
    targetType: text().$type<'listing' | 'shop'>().notNull(),
    targetId: text().notNull(),
    createdAt: stamp(),
  },
  t => [index().on(t.reporterId, t.targetId)]
);
