import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { users } from '../db/tables/accounts';
import { decide, everyItem, lastDecision, openCase, report, reverse, targetOf } from '../testing/reportScenes';
import { serverForTests } from '../testing/testServer';
import { tally } from './ranking';

const market = serverForTests();
const onSale = async () => market.publish(await market.seller());

test('a rival’s three new accounts rank below one buyer whose call was seen, or one old account', async () => {
  const [honest, called, noticed] = [await onSale(), await onSale(), await onSale()];
  const [rival, victim, elder] = [await market.seller(), await market.buyer(), await market.buyer()];
  await market.publish(rival);
  for (const person of [rival, await market.buyer(), await market.buyer()]) await report(person, honest, { contacted: true });
  await victim.post(`/listings/${called.id}/taps`, { channel: 'call' });
  await report(victim, called);
  await market.ctx.db
    .update(users)
    .set({ createdAt: new Date(0) })
    .where(eq(users.id, elder.id));
  await report(elder, noticed);

  const queue = await everyItem(await market.moderator(), '/moderation/cases');
  expect(queue.map(({ targetId, provenCount }) => [targetId, provenCount])).toEqual([
    [called.id, 1],
    [noticed.id, 0],
    [honest.id, 0],
  ]);
  const { reports } = await openCase(market, honest);
  expect(reports.map(({ reporter, dealingProven }) => [reporter.sellsSameGoods, dealingProven])).toEqual([
    [true, false],
    [false, false],
    [false, false],
  ]);
});

test('one more report never lowers a case, and their order is of no account', () => {
  const weighed = fc.record({
    reason: fc.constantFrom('scam', 'other'),
    dealing: fc.constantFrom('none', 'contacted', 'ordered'),
    ...{ dealingProven: fc.boolean(), isNewAccount: fc.boolean(), sellsSameGoods: fc.boolean() },
    ...{ upheldReports: fc.nat(50), dismissedReports: fc.nat(50) },
  });
  const rank = reports => tally(reports, 'other').rank;
  fc.assert(
    fc.property(
      fc.array(weighed),
      weighed,
      (some, one) => rank([...some, one]) <= rank(some) && Math.abs(rank([one, ...some]) - rank([...some, one])) <= 1
    ),
    { seed: 18 }
  );
});

test('a dismissed report reopens its case only with new proof, once, or after an edit', async () => {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  const listing = await market.publish(seller);
  const first = await report(buyer, listing, { note: 'Faux' });
  await decide(market, listing, 'dismiss');
  expect(await report(buyer, listing, { reason: 'other', note: 'Encore' })).toMatchObject({ id: first.id, outcome: 'dismiss' });
  expect(await openCase(market, listing)).toBeUndefined();

  expect((await report(buyer, listing, { paidPhone: '0991234567' })).status).toBe('open');
  await decide(market, listing, 'dismiss');
  expect((await report(buyer, listing, { paidPhone: '0991234568' })).status).toBe('resolved');
  await market.approve(await seller.patch(`/listings/${listing.id}`, { title: 'Autre chose' }));
  expect((await report(buyer, listing)).status).toBe('open');
});

test('one person’s reports are dismissed together, and a stop holds against their new account', async () => {
  const [pest, other, moderator] = [await market.buyer(), await market.buyer(), await market.moderator()];
  const listings = [await onSale(), await onSale()];
  for (const listing of listings) await report(pest, listing);
  await report(other, listings[1]);
  expect(await moderator.post(`/moderation/accounts/${pest.id}/dismissal`, {})).toMatchObject({ openReports: 0, dismissedReports: 2 });
  expect(await Promise.all(listings.map(async listing => (await openCase(market, listing))?.reporterCount))).toEqual([undefined, 1]);

  await moderator.post(`/moderation/accounts/${pest.id}/reporting-stop`, { message: 'Faux signalements' });
  const stop = await lastDecision(pest);
  await pest.delete('/me');
  const again = await market.buyer({ phone: pest.phone });
  expect((await again.send('POST', '/reports', { ...targetOf(listings[0]), reason: 'scam' })).body.code).toBe('reporting_stopped');
  await reverse(market, stop);
  expect((await report(again, listings[0])).status).toBe('open');
});
