import { PAGE_WORDS } from '@marketplace/contract/site/pageWords';
import type { saved as english } from '../en/saved';
import type { Translation } from '../translation';

const shared = PAGE_WORDS.fr;

export const saved: Translation<typeof english> = {
  title: shared.favourites,
  items: 'Articles',
  shops: 'Boutiques',
  itemsHint: 'Touchez le cœur d’un article pour le garder ici.',
  noShops: 'Aucune boutique suivie',
  shopsHint: 'Suivez une boutique pour la retrouver ici.',
  removed: 'Retiré des favoris',
};
