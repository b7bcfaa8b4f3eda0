import { piecesOf } from '@marketplace/contract/catalogue/words';

/** A shop's name, or a query for one, as folded words with a space between them. It holds only letters and digits besides. */
export const nameWordsOf = (name: string): string =>
  piecesOf(name)
    .map(piece => piece.text)
    .join(' ');
