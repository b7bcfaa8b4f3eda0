const OUTSIDE = /[^\n -_a-~£¥€¤§¡¿àèéìòùäöüñåæøßÇÉÄÖÜÑÅÆØ]/gu;
const NEAREST: Record<string, string> = { '’': "'", '«': '"', '»': '"', '–': '-', œ: 'oe', Œ: 'OE', ɛ: 'e', Ɛ: 'E', ɔ: 'o', Ɔ: 'O' };

/** "Côté d’Or" as "Coté d'Or". The owner chooses the site's name, and Kannel sends "?" for each character that SMS lacks. */
export const inGsmAlphabet = (text: string): string =>
  text.normalize().replace(OUTSIDE, character => NEAREST[character] ?? character.normalize('NFKD').replace(OUTSIDE, ''));
