import { hiddenIdsOf, isHidden } from '@marketplace/contract/listings/hiding';
import { inArray, and } from 'drizzle-orm';
import { listings } from '../db/tables/listings';
import { decide, report } from '../testing/reportScenes';
import { serverForTests } from '../testing/testServer';
import { visibleTo } from './visibility';

const market = serverForTests();

test('`isHidden` hides what `visibleTo` does, for every mix of a block and of reports', async () => {
  const [buyer, other] = [await market.buyer(), await market.buyer()];
  const all = [];
  for (const isBlocked of [false, true]) {
    for (const isShopReported of [false, true]) {
      const seller = await market.seller();
      const [plain, reported, dismissed, reportedByOther] = await Promise.all([1, 2, 3, 4].map(() => market.publish(seller)));
      for (const target of [reported, dismissed, ...(isShopReported ? [seller.shop] : [])]) await report(buyer, target);
      await decide(market, dismissed, 'dismiss');
      await report(other, reportedByOther);
      if (isBlocked) await buyer.put(`/me/blocks/${seller.shop.id}`);
      all.push(plain, reported, dismissed, reportedByOther);
    }
  }
  const [{ blockedIds }, openReports] = [await buyer.get('/me'), (await buyer.get('/me/reports/open')).items];
  const idsOf = rows => rows.map(({ id }) => id).sort();

  for (const [scope, count] of [
    ['browse', 6],
    ['lookup', 8],
  ] as const) {
    const isSeen = and(inArray(listings.id, idsOf(all)), visibleTo(buyer.id, scope));
    const inSql = idsOf(await market.ctx.db.select({ id: listings.id }).from(listings).where(isSeen));
    const hiddenIds = hiddenIdsOf(blockedIds, openReports, scope);
    expect(idsOf(all.filter(listing => !isHidden(hiddenIds, listing)))).toEqual(inSql);
    expect(inSql).toHaveLength(count);
  }
});
