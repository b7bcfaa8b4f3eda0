import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import sharp from 'sharp';
import { withConnection } from '../server/db/postgres';
import { documented, freePort, workshop } from '../server/testing/commandLine';
import { canServe, startKannel } from '../server/testing/kannel';
import { newPhone } from '../server/testing/people';
import { setUpProfile, shown } from './support/fixtures';
import { guardPage } from './support/pageGuards';

const NGINX = '/usr/sbin/nginx';

test.skip(!canServe || !existsSync(NGINX), 'needs TEST_DATABASE_URL, Kannel and nginx');
test.use({ ignoreHTTPSErrors: true });

let shop;
test.beforeAll(() => void (shop = workshop()));
test.afterAll(() => shop.clear());

/** The manual's configuration, with its ports and files moved into the workshop. */
async function startNginx(port, upstreamUrl) {
  const inShop = name => path.join(shop.folder, name);
  const certificate = [
    'req',
    '-x509',
    '-newkey',
    'rsa:2048',
    '-nodes',
    '-subj',
    '/CN=localhost',
    '-keyout',
    'privkey.pem',
    '-out',
    'fullchain.pem',
  ];
  await shop.launch('openssl', certificate).ended;
  const site = await documented('nginx', {
    'listen 443': `listen 127.0.0.1:${port}`,
    '127.0.0.1:3000': new URL(upstreamUrl).host,
    '/etc/ssl/market.example': shop.folder,
    '/var/log/nginx': shop.folder,
  });
  const scratch = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(kind => `${kind}_temp_path ${inShop(kind)};`).join('\n');
  // Lets a test on loopback come from any address, as nginx sees it.
  const anyAddress = 'set_real_ip_from 127.0.0.1; real_ip_header X-Test-Address;';
  const main = `daemon off; master_process off; pid ${inShop('nginx.pid')}; error_log stderr notice; events {}`;
  await writeFile(inShop('nginx.conf'), `${main}\nhttp {\n${scratch}\n${anyAddress}\n${site}}`);
  await shop.launch(NGINX, ['-e', 'stderr', '-c', inShop('nginx.conf')]).printed(/RLIMIT_NOFILE/);
}

test('serve works behind the documented nginx: sign-in by SMS, the socket and a large photo, under its security policy', async ({
  page,
}) => {
  const [port, kannel] = [await freePort(), await startKannel(shop)];
  const PUBLIC_URL = `https://127.0.0.1:${port}`;
  const settings = {
    ...(await shop.serveSettings()),
    PUBLIC_URL,
    KANNEL_URL: kannel.KANNEL_URL,
    WORKERS: '2',
  };
  await startNginx(port, (await shop.serve(settings)).url);

  const [refusedByPolicy, frames] = [[], []];
  guardPage(page, refusedByPolicy).on('websocket', socket => socket.on('framereceived', ({ payload }) => frames.push(payload)));
  const headers = (await page.goto(`${PUBLIC_URL}/sign-in`)).headers();
  expect(headers['content-security-policy']).toContain("default-src 'none'");
  expect(headers['strict-transport-security']).toContain('max-age');

  const phone = newPhone();
  await page.getByRole('textbox', { name: 'Phone number' }).fill(phone.slice(4));
  const text = await kannel.textAfter(phone, () => page.getByRole('button', { name: 'Send code' }).click());
  await expect(page.getByText(/demo|123456/i).filter({ visible: true })).toHaveCount(0);
  const signedIn = Promise.all([page.waitForResponse('**/auth/otp/verify'), page.waitForResponse('**/devices')]);
  await page.getByRole('textbox', { name: '6-digit code' }).fill(text.slice(0, 6));
  const { accessToken } = await (await signedIn)[0].json();
  await setUpProfile(page);
  await expect(shown(page, 'No items yet')).toBeVisible();
  await expect.poll(() => frames.join()).toContain('/me');
  expect((await page.context().cookies()).find(({ name }) => name === 'refresh')).toMatchObject({ httpOnly: true, secure: true });

  const noise = { width: 1600, height: 1600, channels: 3, noise: { type: 'gaussian', mean: 128, sigma: 60 } };
  const file = { name: 'large.png', mimeType: 'image/png', buffer: await sharp({ create: noise }).png().toBuffer() };
  const upload = await page.request.post(`${PUBLIC_URL}/media`, {
    headers: { authorization: `Bearer ${accessToken}` },
    multipart: { file },
  });
  expect([file.buffer.length > 5_000_000, upload.status()]).toEqual([true, 201]);

  // With no setting, a visitor is counted by the address that nginx saw, whatever address they claim.
  const askCodeFrom = async (address, claimed) => {
    const headers = { 'x-test-address': address, 'x-forwarded-for': claimed };
    await page.request.post(`${PUBLIC_URL}/auth/otp/request`, { headers, data: { phone: newPhone() } });
    const counted = "select count from rate_counts where key like 'codes-from:%' order by count";
    return (await withConnection(settings.DATABASE_URL, client => client.query(counted))).rows.map(row => row.count);
  };
  expect(await askCodeFrom('203.0.113.7', '127.0.0.1')).toEqual([1]);
  expect(await askCodeFrom('203.0.113.7', '203.0.113.9')).toEqual([2]);
  expect(await askCodeFrom('203.0.113.8', '203.0.113.7')).toEqual([1, 2]);
  expect(refusedByPolicy).toEqual([]);
});
