import type { Page } from '@playwright/test';
import { testPicture } from '../../server/testing/people';
import { expect } from './fixtures';

export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const photoTiles = (page: Page) => page.getByRole('button', { name: /^Photo \d/ });

export const asFile = (buffer: Buffer, name = 'photo.jpg', mimeType = 'image/jpeg') => ({ name, mimeType, buffer });

/** Pictures that their widths tell apart: 301, 302 and so on. */
export const pictureFiles = (count: number) =>
  Promise.all(Array.from({ length: count }, async (_, index) => asFile(await testPicture({ width: 301 + index }))));

export async function addPhotos(page: Page, files, label: string | RegExp = 'Add photos') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, label).click()]);
  await chooser.setFiles(files);
}

export async function choose(page: Page, label: string, option: string) {
  await button(page, new RegExp(`^${label}, `)).click();
  await page.getByRole('radio', { name: option, exact: true }).click();
}

/** The least that can be submitted. */
export async function fillEssentials(page: Page, title: string, { category = 'Fashion', files = undefined } = {}) {
  await addPhotos(page, files ?? (await pictureFiles(1)));
  await field(page, 'Title').fill(title);
  await button(page.getByRole('group', { name: 'Category' }), category).click();
  await field(page, 'Price').fill('25 000');
}

/** Submits from the Sell tab, and gives the listing as the server now holds it. */
export async function submit(page: Page, seller) {
  await button(page, 'Submit').click();
  await expect(page).toHaveURL(/\/my\/listings\?state=pending$/);
  return (await seller.get('/me/listings?state=pending')).items[0];
}
