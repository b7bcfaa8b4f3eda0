/** Reads "a, b/c d" as the phrases "a", "b d" and "c d". A word that ends in "?" may be left out, and "_" joins the words of one choice. */
export function phrases(list: string): string[] {
  return list.split(/,\s*/).flatMap(entry =>
    entry
      .trim()
      .split(/\s+/)
      .reduce(
        (starts, word) => {
          const choices = [...word.replace(/\?$/, '').replaceAll('_', ' ').split('/'), ...(word.endsWith('?') ? [''] : [])];
          return starts.flatMap(start => choices.map(choice => `${start} ${choice}`.trim()));
        },
        ['']
      )
  );
}

const FRENCH_ENDINGS = ['e', 'er', 'ez', 'ee', 'ons', 'ent', 'era', 'erai', 'erez', 'erons', 'iez', 'ant'];

/** The forms that listings use of French verbs in -er, as a list for `phrases`. */
export const french = (verbs: string): string =>
  verbs
    .split(', ')
    .flatMap(verb =>
      FRENCH_ENDINGS.flatMap(ending => [verb.slice(0, -2) + ending, (verb.slice(0, -2) + ending).replace(/ye(?!z|r$)/, 'ie')])
    )
    .join(', ');

const LINGALA_ENDINGS = ['a', 'i', 'ela', 'eli', 'aka', 'elaka'];
const lingala = (prefixes: string[], verbs: string): string =>
  verbs
    .split(', ')
    .flatMap(verb => prefixes.flatMap(prefix => LINGALA_ENDINGS.map(ending => prefix + verb.slice(0, -1) + ending)))
    .join(', ');

/** A Lingala verb says who acts: these are the forms addressed to the buyer, and those in which the seller speaks. */
export const lingalaYou = (verbs: string): string => lingala(['', 'ko', 'o', 'bo', 'oko', 'boko', 'ozo', 'bako', 'ba'], verbs);
export const lingalaWe = (verbs: string): string => lingala(['na', 'to', 'nako', 'toko', 'nazo', 'tozo', 'ako', 'eko'], verbs);
