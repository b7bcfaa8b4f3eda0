import { hiddenIdsOf } from '@marketplace/contract/listings/hiding';
import { covers, type StalePath } from '@marketplace/contract/stalePaths';
import { eq } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../core/context';
import { reports } from '../../db/tables/reports';
import { blocks } from '../../db/tables/shops';
import { isOpenReportBy } from '../../listings/visibility';

export interface Hidden {
  ids: string[];
  /** Names this reading of the ids, so that no reply kept for the person outlives their next block or report. */
  serial: number;
}

const NOTHING: Hidden = { ids: [], serial: 0 };
const SOURCES: StalePath[] = ['/me/blocks', '/me/reports/open'];
const MAX_CACHED_VIEWERS = 20_000;

/** What each person has blocked, or has an open report on. It only tells whether the guests' reply will do; `visibleTo` decides the rest. */
export function hiddenIds({ db, signals }: Context) {
  const byViewer = new LRUCache<string, { reading: Promise<Hidden>; known?: Hidden }>({ max: MAX_CACHED_VIEWERS });
  let readings = 0;
  signals.on('change', ({ stale }) => {
    for (const [userId, paths] of Object.entries(stale)) if (SOURCES.some(path => covers(paths, path))) byViewer.delete(userId);
  });
  signals.on('gap', () => byViewer.clear());

  async function read(viewerId: string): Promise<Hidden> {
    const [blocked, reported] = await Promise.all([
      db.select({ id: blocks.shopId }).from(blocks).where(eq(blocks.userId, viewerId)),
      db.select({ targetId: reports.targetId, shopId: reports.shopId }).from(reports).where(isOpenReportBy(viewerId)),
    ]);
    const blockedIds = blocked.map(({ id }) => id);
    return { ids: hiddenIdsOf(blockedIds, reported, 'browse'), serial: ++readings };
  }

  return {
    ifKnown: (viewerId: string | null): Hidden | undefined => (viewerId ? byViewer.get(viewerId)?.known : NOTHING),
    of(viewerId: string | null): Hidden | Promise<Hidden> {
      if (!viewerId) return NOTHING;
      const entry = byViewer.get(viewerId) ?? { reading: read(viewerId) };
      byViewer.set(viewerId, entry);
      entry.reading.then(
        hidden => (entry.known = hidden),
        () => byViewer.delete(viewerId)
      );
      return entry.reading;
    },
  };
}

export type HiddenIds = ReturnType<typeof hiddenIds>;
