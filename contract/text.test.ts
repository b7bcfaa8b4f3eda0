import fc from 'fast-check';
import { LIMITS } from './limits';
import { copyTitle } from './listings/listingRules';
import { markup } from './site/markup';
import { characterCount, plainNumberText, shorten, tidyLine, tidyParagraphs, withoutStackedAccents } from './text';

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

test.each([withoutStackedAccents, tidyLine, tidyParagraphs, text => markup`${text}`.text])('%p leaves no pile of accents', clean => {
  const pile = fc.stringOf(fc.constantFrom(...'\u0301\u030D\u0336\u0359\u0489\u0E47\u1DC0\u20DD\u034F\u200B\u200C\u200D\uFE0F'), {
    size: 'medium',
  });
  fc.assert(fc.property(pile, accents => /^Q\P{M}*(\p{M}\P{M}*){0,2}x$/u.test(clean(`Q${accents}x`))));
});

test.each(['Élégance', 'mɔ̌kɔ́ ɛ̂', 'Vie\u0323\u0302t', 'नहीं हूँ', 'مُحَمَّد', 'ที่นี่', '1️⃣ ❤️‍🔥 🏳️‍🌈 👩🏾‍⚕️ 🇨🇩'])('%s keeps its accents', text => {
  expect(withoutStackedAccents(text)).toBe(text);
});

test('a number is the same with anything invisible in it', () => {
  const unseen = fc.stringOf(
    fc.constantFrom(...'\uFE0F\uFE0E\u{E0100}\u180B\u20E3\u034F\u00AD\u200B\u200D\u202A\u2060\u3164\uFFA0\u2800\u0007')
  );
  const pasted = fc.array(fc.tuple(fc.constantFrom(...'0123456789+ ,'), unseen));
  fc.assert(fc.property(pasted, pairs => plainNumberText(pairs.flat().join('')) === pairs.map(([seen]) => seen).join('')));
});
