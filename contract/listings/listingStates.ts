export const LISTING_STATES = ['draft', 'pending', 'needs_fix', 'live', 'sold', 'removed'] as const;
export type ListingState = (typeof LISTING_STATES)[number];

type Moves = Partial<Record<ListingState, ListingState>>;

/** Where each action takes a listing from each state. A missing entry means that the action is refused. */
const MOVES = {
  autosave: { draft: 'draft', pending: 'pending', needs_fix: 'needs_fix', live: 'live', sold: 'sold' },
  edit: { draft: 'draft', pending: 'pending', needs_fix: 'needs_fix', live: 'pending', sold: 'pending' },
  submit: { draft: 'pending', pending: 'pending', needs_fix: 'pending', live: 'pending', sold: 'pending' },
  approve: { pending: 'live' },
  take_back: { live: 'pending', sold: 'pending' },
  needs_fix: { pending: 'needs_fix', live: 'needs_fix', sold: 'needs_fix' },
  sell: { live: 'sold', sold: 'sold' },
  relist: { live: 'live', sold: 'live' },
  remove: { pending: 'removed', needs_fix: 'removed', live: 'removed', sold: 'removed' },
} satisfies Record<string, Moves>;

export type ListingAction = keyof typeof MOVES;

export const listingStateAfter = (state: ListingState, action: ListingAction): ListingState | undefined => (MOVES[action] as Moves)[state];

export const isPublicState = (state: ListingState): boolean => state === 'live' || state === 'sold';
