import { mkdir, writeFile } from 'node:fs/promises';
import { LANGUAGES } from '@marketplace/contract/language';
import { ABOUT_PAGES, aboutPath } from '@marketplace/contract/site/aboutPages';
import sharp from 'sharp';
import { workshop } from '../testing/commandLine';
import { writeRedLogo } from '../testing/logo';
import { onPostgres, serverForTests } from '../testing/testServer';

jest.setTimeout(120_000);
const market = serverForTests();
const shop = workshop();
afterAll(shop.clear);

test.each(LANGUAGES)('Home leads to every page in %s, with no script, unfilled setting or broken link', async language => {
  const headers = { 'accept-language': language, accept: 'text/html' };
  const home = await market.guest.get('/', undefined, headers);
  for (const page of ABOUT_PAGES) {
    const address = aboutPath(page, language);
    expect(home).toContain(`href="${address}"`);
    expect((await market.guest.send('GET', `/about/${page}`, undefined, headers)).headers.get('location')).toBe(address);
    const html = await market.guest.get(address);
    expect(html).toMatch(/<h1>.*(legal advice|avis juridique)/s);
    expect(html).not.toMatch(/\{\{|<script|\*\*/);
    for (const [, href] of html.matchAll(/<a href="(?!https)(.*?)"/g))
      await market.guest.get(new URL(href, market.url + address).pathname, undefined, headers);
  }
});

onPostgres('an installed server takes the owner’s name, logo, details and pages from .env', async () => {
  const settings = await shop.serveSettings();
  await mkdir(`${shop.folder}/pages/fr`, { recursive: true });
  await writeFile(
    `${shop.folder}/pages/fr/terms.md`,
    '\uFEFF# Nos règles\r\n\r\n{{ SITE_NAME }} <script>\n\n[{{CONTACT_EMAIL}}](mailto:{{CONTACT_EMAIL}} "{{CONTACT_PHONE}}")'
  );
  await writeRedLogo(`${shop.folder}/logo.png`);
  await writeFile(`${shop.folder}/.env`, 'SITE_NAME=Zando & Co\nSITE_LOGO=logo.png\nPAGES_DIR=pages\nOWNER_NAME=<b>Sample</b> *SARL*\n');
  const server = await shop.serve({ ...settings, CONTACT_EMAIL: 'aide@market.example', CONTACT_PHONE: '081 234 5678' });
  await server.printed(/until these are set: OWNER_ADDRESS, OWNER_REGISTRATION, HOSTED_BY/);
  const read = async address => (await fetch(server.url + address)).text();

  const terms = await read('/about/fr/terms');
  expect(terms).toContain('<h1>Nos règles</h1>\n<p>Zando &amp; Co &lt;script&gt;</p>');
  expect(terms).toContain('<p><a href="mailto:aide@market.example" title="081 234 5678">aide@market.example</a></p>');
  expect(await read('/about/en/help')).toMatch(/href="mailto:aide@market.example".*<a href="tel:\+243812345678">081 234 5678</);
  expect(terms).not.toContain('avis juridique');
  expect(await read('/about/en/terms')).toContain('Zando &amp; Co is run by &lt;b&gt;Sample&lt;/b&gt; *SARL*.');
  expect(JSON.parse(await read('/manifest.webmanifest')).name).toBe('Zando & Co');
  const { channels } = await sharp(Buffer.from(await (await fetch(`${server.url}/brand/192.png`)).arrayBuffer())).stats();
  expect(channels.map(({ mean }) => Math.round(mean))).toEqual([255, 0, 0]);
  await server.stop();

  await writeFile(`${shop.folder}/pages/fr/conditions.md`, '');
  const { output } = await shop.run(['serve'], { ...settings, SITE_LOGO: '.env' });
  expect(output).toMatch(/SITE_LOGO must be.*PAGES_DIR holds fr\/conditions.md/s);
});
