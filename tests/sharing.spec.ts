import { button } from './support/editor';
import { DESKTOP, expect, expectAccessible, test } from './support/fixtures';

test('twelve listings are shared as statuses ten at a time, with the shop’s link', async ({ market, openAs }) => {
  const seller = await market.seller();
  for (let n = 1; n <= 12; n++) await market.publish(seller, { title: `Pagne modèle ${n}` });
  const page = await openAs(seller, '/my/account');
  // A stand-in for a phone's share sheet, which Chromium on Linux lacks.
  await page.evaluate(() => {
    window.shared = [];
    navigator.canShare = () => true;
    navigator.share = async ({ files, text }) =>
      void window.shared.push({ text, names: files.filter(file => file.size > 0).map(file => file.name) });
  });
  await page.getByText('WhatsApp status').click();
  await button(page, 'Tick the latest 12').click();
  for (const label of ['Share 10 pictures', 'Share 2 pictures']) {
    await expect(button(page, label)).toHaveAttribute('aria-busy', 'false');
    await button(page, label).click();
  }
  await expect(button(page, 'Share 10 pictures')).toBeVisible();
  const shared = await page.evaluate(() => window.shared);
  expect(new Set(shared.flatMap(({ names }) => names)).size).toBe(12);
  expect(await (await fetch(shared[0].text)).text()).toContain('Pagne modèle 12');
  await expectAccessible(page);
});

test('an approval offers its picture, which a desktop saves, as it does the poster', async ({ market, openAs }) => {
  const seller = await market.seller();
  const { ref } = await market.publish(seller);
  const page = await openAs(seller, '/my/notices', { ...DESKTOP, locale: 'fr-FR' });
  async function saved(label) {
    await expect(button(page, label)).toHaveAttribute('aria-busy', 'false');
    const [download] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
    return download.suggestedFilename();
  }
  await button(page, 'Mettre en statut').click();
  expect(await saved('Enregistrer 1 image')).toBe(`${ref}.jpg`);
  await button(page, 'Affiche de la boutique').click();
  expect(await saved('Enregistrer pour imprimer')).toBe('poster.jpg');
});
