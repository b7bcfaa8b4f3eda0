import type { Page } from '@playwright/test';
import { addPhotos, button, field, pictureFiles } from './support/editor';
import { expect, expectAccessible, shown, test } from './support/fixtures';

/** Doubles every text, as a phone's largest setting does, and gives those that then leave the screen or their box. */
const cutOffAtDoubleSize = (page: Page) =>
  page.evaluate(() => {
    const texts = [...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span')].filter(text =>
      text.checkVisibility({ visibilityProperty: true })
    );
    const sizes = texts.map(text => [getComputedStyle(text).fontSize, getComputedStyle(text).lineHeight].map(parseFloat));
    const former = texts.map(text => text.style.cssText);
    texts.forEach((text, index) =>
      Object.assign(text.style, { fontSize: `${sizes[index][0] * 2}px`, lineHeight: `${sizes[index][1] * 2}px` })
    );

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
    // Tab labels and the demo's mark scale themselves back a frame later, which shell.spec.ts checks.
    const scalesBack = (text: HTMLElement) => text.closest('[role=tablist]') || text.textContent === 'Démo';
    const cut = texts.filter(text => text.textContent && !text.closest('[aria-hidden=true]') && !scalesBack(text) && isCut(text));
    texts.forEach((text, index) => (text.style.cssText = former[index]));
    return cut.map(text => text.textContent);
  });

test('in French, in the dark, at 360 px and 200% text, selling is accessible and nothing is cut off', async ({ market, openAs }) => {
  const seller = await market.seller();
  await market.publish(seller, { title: 'Robe longue en wax, coupe sirène', priceMinor: 125_000_000 });
  const { id, version } = await market.submit(seller, { title: 'Sac' });
  await (await market.moderator()).post(`/moderation/listings/${id}/decision`, { decision: 'needs_fix', version, note: 'Photo floue' });
  const page = await openAs(seller, '/my/sell', { locale: 'fr-FR', colorScheme: 'dark' });
  async function expectReadable() {
    await expectAccessible(page);
    expect.soft(await cutOffAtDoubleSize(page)).toEqual([]);
  }

  await button(page, 'Soumettre').click();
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
