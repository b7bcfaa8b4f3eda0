import { newPhone, testPicture } from './people';
import { decide, openCase, report } from './reportScenes';
import { placeOrder } from './shopping';

/** Written into everything that is nobody else's to read. */
export const PRIVATE = 'confidentiel';

export const SERVICE = { title: 'Retouches', pricingMode: 'fixed', currency: 'USD', priceMinor: 500 };
export const INVOICE = { customerName: PRIVATE, currency: 'USD', lines: [{ label: 'Robe', qty: 1, unitMinor: 5000 }] };
export const PAYMENT = { method: 'cash', amountMinor: 100, currency: 'USD', note: PRIVATE };
export const EXPENSE = { amountMinor: 100, currency: 'USD', category: PRIVATE };
export const inAWeek = () => new Date(Date.now() + 7 * 86_400_000).toISOString();

/** A person with a shop, so that no refusal is merely for want of one. The shop shows no number. */
export async function shopkeeper(market) {
  const person = await market.buyer({ phone: newPhone() });
  const shop = await person.post('/shops', { name: 'Boutique test' });
  return { ...person, shop, photo: await person.upload(await testPicture({ width: 64, height: 64 })) };
}

/**
 * One of everything that `owner` can have, each made when first asked for. `partner` is the other side of their dealings.
 * Given a copy of another's `made`, it starts with those things.
 */
export function thingsOf(market, owner, made = new Map()) {
  let count = 0;
  function once(make) {
    const key = count++;
    return () => made.get(key) ?? made.set(key, make()).get(key);
  }
  const partner = once(() => shopkeeper(market));
  const partnersListing = once(async () => market.publish(await partner(), { stock: 9 }));
  const live = once(() => market.publish(owner, { stock: 9 }));
  const service = once(() => owner.post('/services', SERVICE));
  const partnersService = once(async () => (await partner()).post('/services', SERVICE));
  const purchase = async payMethod => placeOrder(owner, [await partnersListing()], { address: PRIVATE, payMethod });
  const reportedCase = once(async () => {
    await report(await partner(), await live(), { note: PRIVATE });
    return openCase(market, await live());
  });

  return {
    market,
    owner,
    partner,
    partnersListing,
    partnersService,
    live,
    service,
    draft: once(() => market.draft(owner, { title: PRIVATE })),
    pending: once(() => market.submit(owner, { title: PRIVATE })),
    sold: once(async () => owner.post(`/listings/${(await live()).id}/sold`)),
    /** Live, with a change that only its owner has seen. */
    edited: once(async () => owner.put(`/listings/${(await live()).id}/draft`, { title: PRIVATE })),
    notice: once(async () => (await live(), (await owner.get('/me/notices')).items[0])),
    purchase: once(() => purchase('cod')),
    unpaidPurchase: once(() => purchase('mpesa')),
    sale: once(async () => placeOrder(await partner(), [await live()], { address: PRIVATE })),
    request: once(async () =>
      (await partner()).post('/service-requests', { serviceId: (await service()).id, kind: 'quote', message: PRIVATE })
    ),
    invoice: once(() => owner.post('/invoices', INVOICE)),
    payment: once(() => owner.post('/payments', PAYMENT)),
    expense: once(() => owner.post('/expenses', EXPENSE)),
    promotion: once(async () => owner.post('/promotions', { percent: 10, endsAt: inAWeek(), listingIds: [(await live()).id] })),
    report: once(async () => report(owner, await partnersListing(), { note: PRIVATE })),
    reportedCase,
    removal: once(async () => {
      await reportedCase();
      await decide(market, await live(), 'remove', PRIVATE);
      return (await owner.get('/me/decisions')).items[0];
    }),
  };
}
