/** The vocabulary is written in bulk: commas part its entries, and bars part the names of one entry. */
export const entries = (list: string): string[][] =>
  list
    .split(',')
    .filter(entry => entry.trim())
    .map(entry => entry.split('|').map(name => name.trim()));

/** Every name in the list. */
export const phrases = (list: string): string[] => entries(list).flat();
