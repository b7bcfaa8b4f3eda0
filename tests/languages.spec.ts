import { expect, test } from './support/fixtures';
import { expectToast } from './support/toasts';

const SAMPLES = {
  deferredEnglish: 'Same as the device',
  deferredFrench: 'Supprimer mon compte',
  server: 'turn JavaScript on',
  permission: 'The camera is used',
};

test('words come with their screens, in the reader’s language, and another language can be fetched again', async ({ page }) => {
  const scripts = [];
  page.on('response', response => response.request().resourceType() === 'script' && scripts.push(response.text()));
  const downloaded = async () => {
    const code = (await Promise.all(scripts)).join();
    return Object.keys(SAMPLES).filter(name => code.includes(SAMPLES[name]));
  };

  await page.clock.install();
  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'Account' })).toBeVisible();
  expect(await downloaded()).toEqual([]);

  await page.goto('/my/settings');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  expect(await downloaded()).toEqual(['deferredEnglish']);

  await page.route('**/*.js', route => route.abort(), { times: 1 });
  const french = page.getByRole('radio', { name: 'Français' });
  await expectToast(page, 'No connection', () => french.click());
  await expect(page.getByRole('radio', { name: SAMPLES.deferredEnglish })).toBeChecked();

  // Pressing the same control again counts only after a pause.
  await page.clock.runFor(1000);
  await french.press('Enter');
  await expect(page.getByRole('radiogroup', { name: 'Langue' })).toBeVisible();
  expect(await downloaded()).toEqual(['deferredEnglish', 'deferredFrench']);
});
