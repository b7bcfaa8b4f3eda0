import type { Page } from '@playwright/test';

/** Doubles every text now shown, as a phone's largest setting does. Gives a function that puts them back. */
export async function doubleText(page: Page) {
  const undo = await page.evaluateHandle(() => {
    const texts = [...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span')]
      .filter(text => text.checkVisibility({ visibilityProperty: true }))
      .map(text => {
        const { fontSize, lineHeight } = getComputedStyle(text);
        const doubled = { fontSize: `calc(2 * ${fontSize})`, lineHeight: `calc(2 * ${lineHeight})` };
        return { text, former: text.style.cssText, doubled };
      });
    for (const { text, doubled } of texts) Object.assign(text.style, doubled);
    return () => texts.forEach(({ text, former }) => (text.style.cssText = former));
  });
  return () => undo.evaluate(putBack => putBack());
}
