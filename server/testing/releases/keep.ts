// `npm run fixtures:release`: keeps what this version stores, as the rows and files from which its data folder is made again.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { version } from '../../../package.json';
import { entries } from '../../db/migrations/meta/_journal.json';
import { eventually, workshop } from '../commandLine';
import { inAWeek, INVOICE, PAYMENT, thingsOf } from '../ownedThings';
import { peopleAt, testPicture } from '../people';
import { reportAndDecide } from '../reportScenes';
import { placeOrder, receiveOrder } from '../shopping';
import { everyRow, withStorage } from '../storedData';

async function setScene(market) {
  const owner = await market.buyer({ name: 'Mado' });
  const shop = await owner.post('/shops', { name: 'Chez Mado', callPhone: owner.phone });
  const things = thingsOf(market, { ...owner, shop, photo: await owner.upload(await testPicture({ width: 64, height: 64 })) });
  const [partner, sale, live] = [await things.partner(), await things.sale(), await things.live()];
  await receiveOrder(owner, partner, sale);
  await partner.post('/reviews', { orderId: sale.id, listingId: live.id, stars: 5 });
  await partner.put(`/me/favourites/${live.id}`);
  const invoice = await owner.post('/invoices', { ...INVOICE, requestId: (await things.request()).id });
  await owner.post('/payments', { ...PAYMENT, invoiceId: invoice.id });
  await owner.post('/promotions', { percent: 10, endsAt: inAWeek(), listingIds: [live.id] });
  for (const thing of ['draft', 'pending', 'edited', 'expense', 'reportedCase']) await things[thing]();
  return { sellerPhone: owner.phone, buyerPhone: partner.phone };
}

/** A stall with stock by size, a sale paid by mobile money, a buyer's alerts, and a scammer who has left. */
async function setStallScene(market) {
  const trader = await market.seller({ name: 'Souliers de Lemba', hours: { days: [1, 2, 3], opens: '08:00', closes: '18:00' } });
  const shoes = await market.publish(trader, {
    title: 'Derbies',
    category: 'shoes',
    attributes: { sizes: ['41', '42'] },
    sizeStock: { 41: 3, 42: 1 },
    stock: 4,
  });
  const shopper = await market.buyer();
  const order = await placeOrder(shopper, [{ ...shoes, size: '41' }], { payMethod: 'mpesa' });
  await shopper.post(`/orders/${order.id}/pay`, { operator: 'mpesa' });
  await eventually(async () => (await shopper.get(`/orders/${order.id}`)).payStatus === 'paid');
  await receiveOrder(trader, shopper, order);
  await shopper.post('/me/searches', { query: 'q=frigo' });
  await shopper.patch('/me/alerts', { prices: false });
  await (await market.moderator()).post('/moderation/terms', { text: 'produit miracle' });

  const scammer = await market.seller({ name: 'Bons Prix' });
  await reportAndDecide(market, scammer.shop, 'suspend');
  await scammer.delete('/me');
  return { traderPhone: trader.phone, shopperPhone: shopper.phone, scammerPhone: scammer.phone };
}

async function keepRelease() {
  const shop = workshop();
  const settings = { DATA_DIR: path.join(shop.folder, 'data'), DEMO_PAYMENT_SECONDS: '0' };
  const demo = await shop.demo(settings);
  const market = peopleAt(demo.url);
  const phones = { ...(await setScene(market)), ...(await setStallScene(market)) };
  await demo.stop();

  const photos = {};
  const mediaFolder = path.join(settings.DATA_DIR, 'media');
  for (const name of await readdir(mediaFolder, { recursive: true })) {
    if (path.extname(name)) photos[name] = await readFile(path.join(mediaFolder, name), 'base64');
  }
  const embeddedVersion = (await readFile(path.join(settings.DATA_DIR, 'database/PG_VERSION'), 'utf8')).trim();
  const tables = await withStorage(settings, everyRow);
  // The secret that signs people in stays out of the repository: the demo makes itself another.
  tables.stored_settings = tables.stored_settings.filter(row => !row.includes('demoSecret'));
  const file = path.join(__dirname, `${version}.json`);
  await writeFile(file, `${JSON.stringify({ migrations: entries.length, embeddedVersion, ...phones, tables, photos }, null, 2)}\n`);
  await shop.clear();
  process.stdout.write(`Kept ${path.relative('.', file)}\n`);
}

void keepRelease();
