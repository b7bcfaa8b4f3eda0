import { fold } from '../text';

const PASTED_ADDRESS = /^.*\/s\//;

/** "Chez Mado & Filles", "@chez_mado.filles" and a pasted address all give "chez-mado-filles". Letters of other alphabets are kept. */
export const tidyHandle = (typed: string): string =>
  fold(typed)
    .replace(PASTED_ADDRESS, '')
    .replace(/['’]/g, '')
    // Lingala's open vowels.
    .replace(/ɛ/g, 'e')
    .replace(/ɔ/g, 'o')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean)
    .join('-');
