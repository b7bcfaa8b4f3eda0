import { cards } from './support/catalogue';
import { DESKTOP, expect, expectAccessible, test } from './support/fixtures';
import { doubleText } from './support/largeText';

test.use({ site: 'samples' });

/** Runs `check` on each browsing screen. */
async function visitScreens({ openAs, market }, device, check) {
  const buyer = await market.buyer();
  const [item] = (await market.guest.get('/search?category=shoes&discounted=true')).items;
  await buyer.put(`/me/favourites/${item.id}`);
  const page = await openAs(buyer, '/my/favourites', device);
  for (const path of [
    '/my/favourites',
    '/',
    '/browse/computers',
    `/item/${item.id}`,
    `/shop/${item.shopId}`,
    '/browse?q=wax&city=kinshasa',
  ]) {
    await page.goto(path);
    await expect(page.getByRole('button', { name: /^Favou?rit?e?\s?:/ }).first()).toBeVisible();
    await expect(cards(page).first()).toBeVisible();
    await check(page, path);
  }
  if (device.viewport === DESKTOP.viewport) return;
  await page.getByRole('button', { name: /^Filt/ }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await check(page, 'filters');
}

/** Text that runs out of the window or of a box that clips it. A line that scrolls sideways may, and a card may shorten its lines. */
const cutText = page =>
  page.evaluate(() => {
    const cut = [];
    const texts = document.createTreeWalker(document.querySelector('[role=dialog]') ?? document.body, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      const { parentElement: parent, textContent } = texts.currentNode;
      if (!textContent.trim() || !parent.checkVisibility({ visibilityProperty: true })) continue;
      const isShortened = parent.scrollWidth > parent.clientWidth + 1 || parent.scrollHeight > parent.clientHeight + 4;
      if (isShortened && getComputedStyle(parent).overflowX !== 'visible') {
        if (!parent.closest('a[href^="/item/"]')) cut.push(textContent);
        continue;
      }
      const range = document.createRange();
      range.selectNode(texts.currentNode);
      const { left, right } = range.getBoundingClientRect();
      for (let box = parent; box; box = box.parentElement) {
        const { overflowX } = getComputedStyle(box);
        if (overflowX === 'auto') break;
        const edges = box.getBoundingClientRect();
        if (overflowX === 'hidden' && (left < edges.left - 1 || right > edges.right + 1)) cut.push(textContent);
      }
    }
    return [...new Set(cut)];
  });

for (const [name, device] of Object.entries({ 'a phone': {}, 'a dark phone': { colorScheme: 'dark' }, 'a desktop': DESKTOP })) {
  test(`the accessibility scan is clean on ${name}`, ({ openAs, market }) => visitScreens({ openAs, market }, device, expectAccessible));
}

// A browser at 200% lays a 360 px phone out in 180 px.
for (const [name, width] of Object.entries({ '100%': 360, '200%': 180 })) {
  test(`French is not cut off at 360 px and ${name}`, ({ openAs, market }) =>
    visitScreens({ openAs, market }, { locale: 'fr-FR', viewport: { width, height: 740 } }, (page, path) =>
      expect.poll(() => cutText(page), path).toEqual([])
    ));
}

test('with text alone doubled, no card loses the end of a price', async ({ openAs }) => {
  const page = await openAs(null, '/', { locale: 'fr-FR' });
  await expect(page.getByText(/^≈/).first()).toBeVisible();
  await doubleText(page);
  await expect.poll(async () => (await cutText(page)).filter(text => /FC|\$/.test(text))).toEqual([]);
});
