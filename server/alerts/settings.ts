import { ALERT_SORTS } from '@marketplace/contract/alerts/alertSorts';
import type { AlertSettings } from '@marketplace/contract/api/alerts';
import { CHANGES } from '@marketplace/contract/changes';
import { and, eq } from 'drizzle-orm';
import { announce } from '../core/changes';
import type { Context } from '../core/context';
import { mutedAlerts } from '../db/tables/alerts';

export async function alertSettingsOf({ db }: Context, userId: string): Promise<AlertSettings> {
  const muted = await db.select().from(mutedAlerts).where(eq(mutedAlerts.userId, userId));
  return Object.fromEntries(ALERT_SORTS.map(sort => [sort, !muted.some(row => row.sort === sort)])) as AlertSettings;
}

export async function changeAlertSettings(ctx: Context, userId: string, change: Partial<AlertSettings>): Promise<AlertSettings> {
  for (const sort of ALERT_SORTS) {
    if (change[sort]) await ctx.db.delete(mutedAlerts).where(and(eq(mutedAlerts.userId, userId), eq(mutedAlerts.sort, sort)));
    if (change[sort] === false) await ctx.db.insert(mutedAlerts).values({ userId, sort }).onConflictDoNothing();
  }
  await announce(ctx, CHANGES.alertSettings({ userId }));
  return alertSettingsOf(ctx, userId);
}
