export const alerts = {
  tellMe: 'Tell me of',
  sort: {
    searches: 'New items for my searches',
    prices: 'Lower prices on my favourites',
    shops: 'New items in shops I follow',
  },
  searches: 'Saved searches',
  none: 'No saved searches yet',
  noneHint: 'Search for something, then tap “Alert me”, even if nothing matches yet.',
};
