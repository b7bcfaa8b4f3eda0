/** Tells which known word a written one stands for, through plurals, spelling by ear, typing slips and digits used as letters. */
export interface Speller {
  /** The word as it is written, or its singular. */
  exact(written: string): string | undefined;
  loose(written: string): string | undefined;
  /** The known words that a run of letters is made of, if it is made of nothing else. */
  split(letters: string): string[] | undefined;
}

export const singular = (word: string): string => (word.length > 3 && 'sx'.includes(word.slice(-1)) ? word.slice(0, -1) : word);

const SOUNDS: [RegExp, string][] = [
  [/ph/g, 'f'],
  [/s?ch|sh/g, 'x'],
  [/h/g, ''],
  [/c(?=[eiy])/g, 's'],
  [/qu?|c/g, 'k'],
  [/y/g, 'i'],
  [/e?au/g, 'o'],
  [/ai+e?|ei/g, 'e'],
  [/ou/g, 'u'],
  [/mp?(?=t)|m(?=[pb])/g, 'n'],
  [/en(?![aeiou])/g, 'an'],
  [/tion/g, 'sion'],
  [/e[rzt]$/, 'e'],
  [/ant$/, 'an'],
  [/z/g, 's'],
  [/(.)\1+/g, '$1'],
  [/(?<=.{5})e$/, ''],
];
const soundOf = (word: string): string => SOUNDS.reduce((sound, [written, heard]) => sound.replace(written, heard), word);

// Shorter words sound like too many others, or are one slip away from them.
const SHORTEST_SOUND = 5;
const SHORTEST_WITH_SLIP = 8;
export const LONGEST_WORD = 20;
const LONGEST_RUN = 80;

const STAND_INS: Record<string, string> = { 0: 'o', 3: 'e', 4: 'a', 5: 's', 7: 't', 8: 'b', 9: 'g', '@': 'a', $: 's', '€': 'e' };
const lettersFor = (written: string, stroke: string): string =>
  written.replace(/[1!|]/g, stroke).replace(/[\d@$€]/g, sign => STAND_INS[sign] ?? sign);

function isOneSlipApart(a: string, b: string): boolean {
  if (Math.abs(a.length - b.length) > 1) return false;
  let at = 0;
  while (at < a.length && a[at] === b[at]) at++;
  const isSwap = a[at] === b[at + 1] && a[at + 1] === b[at] && a.slice(at + 2) === b.slice(at + 2);
  return isSwap || a.slice(at + 1) === b.slice(at + 1) || a.slice(at + 1) === b.slice(at) || a.slice(at) === b.slice(at + 1);
}

/** `words` are folded and singular. Where two sound alike, the first wins. */
export function spellerOf(words: string[]): Speller {
  const known = new Set(words);
  const bySound = new Map<string, string>();
  for (const word of known) {
    const sound = soundOf(word);
    if (sound.length >= SHORTEST_SOUND && !bySound.has(sound)) bySound.set(sound, word);
  }
  const long = [...known].filter(word => word.length >= SHORTEST_WITH_SLIP);

  const exact = (written: string) => (known.has(singular(written)) ? singular(written) : undefined);
  const unstretched = (written: string) => exact(written.replace(/(.)\1{2,}/g, '$1')) ?? exact(written.replace(/(.)\1{2,}/g, '$1$1'));
  const heard = (written: string) => unstretched(written) ?? bySound.get(soundOf(singular(written)));
  // One letter changed for another makes too many real words: "raquette" is no "roquette".
  const slipped = (written: string) =>
    long.find(
      word =>
        word[0] === written[0] && (word.length > SHORTEST_WITH_SLIP || word.length !== written.length) && isOneSlipApart(word, written)
    );

  function starred(written: string): string | undefined {
    const letters = [...singular(written)];
    if (letters.filter(letter => letter !== '*').length < SHORTEST_SOUND - 1) return undefined;
    return words.find(word => word.length === letters.length && letters.every((letter, at) => letter === '*' || letter === word[at]));
  }

  function loose(written: string): string | undefined {
    if (written.length > 2 * LONGEST_WORD) return undefined;
    if (written.includes('*')) return starred(lettersFor(written, 'i'));
    const readings = [...new Set([lettersFor(written, 'i'), lettersFor(written, 'l')])];
    return readings.map(heard).find(Boolean) ?? slipped(singular(lettersFor(written, 'i')));
  }

  function split(letters: string): string[] | undefined {
    if (letters.length > LONGEST_RUN) return undefined;
    const fewest: (string[] | undefined)[] = [[]];
    for (let end = 1; end <= letters.length; end++)
      for (let start = Math.max(0, end - LONGEST_WORD); start < end; start++) {
        const before = fewest[start];
        const part = letters.slice(start, end);
        if (before && before.length + 1 < (fewest[end]?.length ?? Infinity) && exact(part)) fewest[end] = [...before, part];
      }
    return fewest[letters.length];
  }

  return { exact, loose, split };
}
