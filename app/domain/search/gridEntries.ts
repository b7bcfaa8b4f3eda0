import type { ListingCard } from '@marketplace/contract/api/listings';

export interface GridHeading {
  id: string;
  heading: string;
  hint?: string;
}

export type GridEntry = ListingCard | GridHeading;

export const isHeading = (entry: GridEntry): entry is GridHeading => 'heading' in entry;

export const withHeadingBefore = (cards: ListingCard[], index: number, heading: GridHeading): GridEntry[] =>
  index < 0 ? cards : [...cards.slice(0, index), heading, ...cards.slice(index)];
