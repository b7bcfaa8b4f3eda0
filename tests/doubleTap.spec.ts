import { card, TOUCH } from './support/catalogue';
import { DESKTOP, expect, test } from './support/fixtures';

const centreOf = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 });
const isWithin = ({ x, y }, box) => x > box.x && x < box.x + box.width && y > box.y && y < box.y + box.height;

/** Each press states its own time, so the gap between two is the same however busy the machine is. */
async function pointerOn(page, isFinger) {
  const device = await page.context().newCDPSession(page);
  const start = Date.now();
  return async (point, afterMs, clickCount) => {
    const timestamp = (start + afterMs) / 1000;
    if (isFinger) {
      await device.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point], timestamp });
      await device.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp: timestamp + 0.04 });
    } else {
      for (const type of ['mousePressed', 'mouseReleased'])
        await device.send('Input.dispatchMouseEvent', { type, ...point, button: 'left', clickCount, timestamp });
    }
  };
}

for (const [pointer, device] of Object.entries({ finger: TOUCH, mouse: DESKTOP })) {
  test(`a ${pointer} that presses a card twice presses nothing on its listing, until it presses again`, async ({ market, openAs }) => {
    const title = `Robe doublée ${pointer}`;
    const { shopId } = await market.publish(await market.seller(), { title, category: 'wax' });
    const page = await openAs(null, pointer === 'finger' ? '/browse/wax' : `/shop/${shopId}`, device);
    const point = centreOf(await card(page, title).locator('img').boundingBox());
    const press = await pointerOn(page, pointer === 'finger');
    // Every click is heard on the window, and only those let through reach the document.
    await page.evaluate(() => {
      const clicks = (window['clicks'] = { made: 0, passed: 0 });
      window.addEventListener('click', () => clicks.made++, true);
      document.addEventListener('click', () => clicks.passed++, true);
    });

    await press(point, 0, 1);
    const photo = page.getByRole('button', { name: /^Enlarge photo 1/ });
    await expect(photo).toBeVisible();
    expect(isWithin(point, await photo.boundingBox())).toBe(true);
    await press(point, 200, 2);
    await expect.poll(() => page.evaluate('clicks')).toEqual({ made: 2, passed: 1 });

    await press(point, 900, 1);
    await expect(page.getByRole('dialog')).toBeVisible();
  });
}
