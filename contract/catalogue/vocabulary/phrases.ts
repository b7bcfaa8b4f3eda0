/** The vocabulary is written as comma-separated phrases, which read better in bulk than quoted strings. */
export const phrases = (list: string): string[] =>
  list
    .split(',')
    .map(phrase => phrase.trim())
    .filter(Boolean);
