import { PAGE_WORDS } from '@marketplace/contract/site/pageWords';

const shared = PAGE_WORDS.en;

export const saved = {
  title: shared.favourites,
  items: 'Items',
  shops: 'Shops',
  itemsHint: 'Tap the heart on an item to keep it here.',
  noShops: 'No followed shops yet',
  shopsHint: 'Follow a shop to find it again here.',
  removed: 'Removed from favourites',
};
