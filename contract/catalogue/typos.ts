const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** Every word one slip of the thumb away: a letter dropped, added or replaced, or two swapped. */
export function oneTypoFrom(word: string): string[] {
  const near = new Set<string>();
  for (let i = 0; i <= word.length; i++) {
    const [head, tail] = [word.slice(0, i), word.slice(i)];
    near.add(head + tail.slice(1)).add(head + tail.slice(1, 2) + tail.slice(0, 1) + tail.slice(2));
    for (const letter of LETTERS) near.add(head + letter + tail).add(head + letter + tail.slice(1));
  }
  near.delete(word);
  return [...near];
}

/** Numbers are never corrected, nor words so short that any other is one slip away. */
export const isCorrectable = (word: string): boolean => /^[a-z]{3,24}$/.test(word);
