import type { ListingCard } from '@marketplace/contract/api/listings';

export interface GridHeading {
  id: string;
  heading: string;
  hint?: string;
}

/** The rest of a shop's run. */
export interface GridFold {
  id: string;
  shopId: string;
  count: number;
}

export type GridEntry = ListingCard | GridHeading | GridFold;

export const isHeading = (entry: GridEntry): entry is GridHeading => 'heading' in entry;

export const withHeadingBefore = (cards: ListingCard[], index: number, heading: GridHeading): GridEntry[] =>
  index < 0 ? cards : [...cards.slice(0, index), heading, ...cards.slice(index)];

export const isFold = (entry: GridEntry): entry is GridFold => 'count' in entry;

export const withFolds = <Entry extends GridEntry>(entries: readonly Entry[]): (Entry | GridFold)[] =>
  entries.flatMap<Entry | GridFold>(entry =>
    'moreFromShop' in entry && entry.moreFromShop
      ? [entry, { id: `after ${entry.id}`, shopId: entry.shopId, count: entry.moreFromShop }]
      : [entry]
  );
