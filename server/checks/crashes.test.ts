import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { PHOTO_SIZES } from '@marketplace/contract/references';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import sharp from 'sharp';
import { photoFile } from '../media/photoFiles';
import { freePort, workshop } from '../testing/commandLine';
import { peopleAt, testPicture } from '../testing/people';
import { targetOf } from '../testing/reportScenes';
import { checkoutBody, fillCart } from '../testing/shopping';
import { withStorage } from '../testing/storedData';

const KILLS = 20;
const STOCK = 10_000;

const shop = workshop();
afterAll(shop.clear);

/** Repeats a write until the server dies. Gives a function that sends again the one that was cut off, as the app would. */
function keepWriting(acknowledged, prepare) {
  let started;
  const underWay = new Promise(resolve => (started = resolve));
  async function write() {
    for (let written = 0; written < 25; written++) {
      let send;
      try {
        const headers = { 'idempotency-key': randomUUID() };
        const attempt = await prepare();
        send = async () => acknowledged.push(await attempt(headers));
        await send();
        started();
      } catch (error) {
        if (!/fetch failed|terminated/.test(error.message)) throw error;
        return send;
      }
    }
  }
  const cutOff = write();
  return { underWay: Promise.race([underWay, cutOff]), cutOff };
}

test(`${KILLS} kills during orders, uploads and reports lose nothing acknowledged and leave nothing half done`, async () => {
  const settings = { ...(await shop.newStorage()), PORT: String(await freePort()) };
  let server = await shop.demo(settings);
  const market = peopleAt(server.url);
  const items = [
    await market.publish(await market.seller(), { stock: STOCK }),
    await market.publish(await market.seller(), { stock: STOCK }),
  ];
  const [checkouts, uploads, reports] = [[], [], []];
  let repeated = 0;

  for (const delay of fc.sample(fc.nat(120), { seed: 243, numRuns: KILLS })) {
    const [buyer, uploader] = await Promise.all([market.buyer(), market.buyer()]);
    const writers = [
      keepWriting(checkouts, async () => {
        await fillCart(buyer, items);
        return headers => buyer.post('/orders', checkoutBody(), headers);
      }),
      keepWriting(uploads, async () => {
        const form = new FormData();
        form.append('file', new Blob([await testPicture()]), 'photo.jpg');
        return headers => uploader.post('/media', form, headers);
      }),
      keepWriting(reports, async () => {
        const reporter = await market.signIn();
        return headers => reporter.post('/reports', { ...targetOf(items[0]), reason: 'scam' }, headers);
      }),
    ];
    await Promise.all(writers.map(writer => writer.underWay));
    await sleep(delay);
    await server.stop('SIGKILL');
    const cutOff = (await Promise.all(writers.map(writer => writer.cutOff))).filter(Boolean);

    server = await shop.demo(settings);
    for (const sendAgain of cutOff) await sendAgain();
    repeated += cutOff.length;
  }
  await server.stop('SIGKILL');
  expect(repeated).toBeGreaterThan(0);

  await withStorage(settings, async db => {
    const column = async query => (await db.execute(query)).rows.map(row => Object.values(row)[0]).sort();
    const ids = replies => replies.map(({ id }) => id).sort();

    // Each checkout is two orders, of one line each. None is lost, and none was made twice.
    const orders = ids(checkouts.flatMap(checkout => checkout.orders));
    expect(orders).toHaveLength(2 * checkouts.length);
    expect(await column(sql`select id from orders`)).toEqual(orders);
    expect(await column(sql`select order_id from order_lines`)).toEqual(orders);
    expect(await column(sql`select event ->> 'orderId' from notices where event ->> 'orderId' is not null`)).toEqual(orders);
    expect(await column(sql`select stock from listings`)).toEqual(items.map(() => STOCK - checkouts.length));

    expect(await column(sql`select id from reports`)).toEqual(ids(reports));
    expect(await column(sql`select reporter_count from cases`)).toEqual([reports.length]);

    const keys = await column(sql`select key from media`);
    expect(keys).toEqual([...uploads, ...items.map(item => item.photos[0])].map(({ key }) => key).sort());
    for (const key of keys)
      for (const size of PHOTO_SIZES)
        await sharp(`${settings.DATA_DIR}/media/${photoFile(key, size)}`)
          .raw()
          .toBuffer();
  });
}, 1_200_000);
