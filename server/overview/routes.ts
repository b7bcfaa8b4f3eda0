import { not } from 'drizzle-orm';
import { missingOwnerSettings } from '../core/owner';
import { DAY } from '../core/rateLimits';
import { dailyCounts } from '../db/tables/system';
import type { Area } from '../http/area';
import { commonEmptySearches, IS_RECENT_COUNT, recentDays } from './figures';

export const overviewArea: Area = {
  routes(route) {
    route('GET /overview', async ({ db, settings }) => ({
      days: await recentDays(db),
      emptySearches: await commonEmptySearches(db),
      missingSettings: missingOwnerSettings(settings.owner),
    }));
  },
  jobs: [
    {
      name: 'forget old daily counts',
      everySeconds: DAY,
      run: async ({ db }) => void (await db.delete(dailyCounts).where(not(IS_RECENT_COUNT))),
    },
  ],
};
