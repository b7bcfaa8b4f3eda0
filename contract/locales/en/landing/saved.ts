export const saved = {
  title: 'Favourites',
  items: 'Items',
  shops: 'Shops',
  itemsHint: 'Tap the heart on an item to keep it here.',
  noShops: 'No followed shops yet',
  shopsHint: 'Follow a shop to find it again here.',
  removed: 'Removed from favourites',
  noOthers: 'No other favourites',
};
