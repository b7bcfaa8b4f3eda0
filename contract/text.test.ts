import fc from 'fast-check';
import { LIMITS } from './limits';
import { copyTitle } from './listingRules';
import { characterCount, shorten, tidyLine, tidyParagraphs } from './text';

fc.configureGlobal({ seed: 243, numRuns: 500 });

const characters = fc.array(fc.constantFrom('a', 'é', 'e\u0301', '7', '🇨🇩', '👍🏿', '👩🏾‍💻', '❤️', '𝐒'), { maxLength: 40 });

test('a shortened text fits, and is cut between whole characters', () => {
  fc.assert(
    fc.property(characters, fc.integer({ min: 1, max: 60 }), (parts, max) => {
      const text = parts.join('');
      const short = shorten(text, max);
      expect(characterCount(short)).toBeLessThanOrEqual(max);
      const cuts = parts.map((_, count) => `${parts.slice(0, count).join('')}…`);
      expect(characterCount(text) <= max ? [text] : cuts).toContain(short);
    })
  );
});

test('"Copy of" never makes a title invalid, however often it is added', () => {
  fc.assert(
    fc.property(fc.fullUnicodeString({ maxLength: LIMITS.titleMax, size: 'max' }), title => {
      const length = characterCount(tidyLine(copyTitle(copyTitle(tidyLine(title), 'Copy of'), 'Copie de')));
      return length >= LIMITS.titleMin && length <= LIMITS.titleMax;
    })
  );
});

test.each([tidyLine, tidyParagraphs])('%p changes nothing the second time', tidy => {
  const typed = fc.stringOf(fc.oneof(fc.fullUnicode(), fc.constantFrom(...'e \r\n\t\u0301\u200B\u00A0\u0007')));
  fc.assert(fc.property(typed, text => tidy(tidy(text)) === tidy(text)));
});
