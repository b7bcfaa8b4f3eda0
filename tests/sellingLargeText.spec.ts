import type { Page } from '@playwright/test';
import { addPhotos, button, field, pictureFiles } from './support/editor';
import { expect, expectAccessible, shown, test } from './support/fixtures';
import { doubleText } from './support/largeText';

/** The texts that leave the screen or their box. */
const cutOff = (page: Page) =>
  page.evaluate(() => {
    function isCut(text: HTMLElement) {
      const { left, right } = text.getBoundingClientRect();
      if (text.clientHeight > 0 && (text.scrollHeight > text.clientHeight + 4 || text.scrollWidth > text.clientWidth + 1)) return true;
      for (let box = text; box; box = box.parentElement) {
        if (getComputedStyle(box).overflowX === 'auto') return false;
        const edges = box.getBoundingClientRect();
        if (edges.width > 0 && (left < edges.left - 1 || right > edges.right + 1)) return true;
      }
      return false;
    }
    return [...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span')]
      .filter(text => text.checkVisibility({ visibilityProperty: true }) && !text.closest('[aria-hidden=true]'))
      .filter(text => text.textContent && isCut(text))
      .map(text => text.textContent);
  });

test('in French, in the dark, at 360 px and 200% text, selling is accessible and nothing is cut off', async ({ market, openAs }) => {
  const seller = await market.seller();
  await market.publish(seller, { title: 'Robe longue en wax, coupe sirène', priceMinor: 125_000_000 });
  const { id, version } = await market.submit(seller, { title: 'Sac' });
  await (await market.moderator()).post(`/moderation/listings/${id}/decision`, { decision: 'needs_fix', version, note: 'Photo floue' });
  const page = await openAs(seller, '/my/sell', { locale: 'fr-FR', colorScheme: 'dark' });
  async function expectReadable() {
    await expectAccessible(page);
    const putBack = await doubleText(page);
    // Labels in a bar scale themselves back a frame later.
    await expect.poll(() => cutOff(page)).toEqual([]);
    await putBack();
  }

  await button(page, 'Publier').click();
  await expectReadable();
  await addPhotos(page, await pictureFiles(2), 'Ajouter des photos');
  await field(page, 'Titre').fill('Tecno Spark 10 128Go 8Go RAM bleu');
  await button(page, 'Remplir pour moi').click();
  await field(page, 'Prix').fill('280000');
  await field(page, 'Ancien prix').fill('350000');
  await expect(shown(page, 'Brouillon enregistré')).toBeVisible();
  await expectReadable();
  await button(page, /^Photo 2/).click();
  await expectReadable();
  await button(page, 'Fermer').click();
  await button(page, 'Mes annonces').click();
  await expect(shown(page, 'Photo floue')).toBeVisible();
  await expectReadable();
});
