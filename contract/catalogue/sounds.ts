// In order. Capitals stand for sounds that French spells with several letters.
const SOUNDS: [RegExp, string][] = [
  [/(...)[sx]+$/, '$1'],
  [/ph/g, 'f'],
  [/s?ch|sh/g, 'C'],
  [/h/g, ''],
  [/y|ee|ea(?=[nkdt])/g, 'i'],
  [/dj|ge(?=[ao])|g(?=[ei])/g, 'j'],
  [/gu(?=[ei])/g, 'g'],
  [/c(?=[ei])|z/g, 's'],
  [/ck|qu?|c/g, 'k'],
  [/x/g, 'ks'],
  [/oi|oe(?=l)/g, 'Ua'],
  [/ou|oo|w/g, 'U'],
  [/e?au/g, 'o'],
  [/[ae][nm](?![aeiouUnm])/g, 'A'],
  [/(?:[ae]?i|u)[nm](?![aeiouUnm])/g, 'I'],
  [/o[nm](?![aeiouUnm])/g, 'O'],
  [/[ae]i|eu|i(?=rt)/g, 'e'],
  [/(.)\1+/g, '$1'],
  [/([AIO])[td]$|(..)e$/, '$1$2'],
];

/** Equal for folded words that a French speaker says alike, such as "parfin" and "parfum", or "djin" and "jean". */
export const soundOf = (word: string): string => SOUNDS.reduce((sound, [spelling, as]) => sound.replace(spelling, as), word);
