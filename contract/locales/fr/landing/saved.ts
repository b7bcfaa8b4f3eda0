import type { saved as english } from '../../en/landing/saved';
import type { Translation } from '../../types';

export const saved: Translation<typeof english> = {
  title: 'Favoris',
  items: 'Articles',
  shops: 'Boutiques',
  itemsHint: 'Touchez le cœur d’un article pour le garder ici.',
  noShops: 'Aucune boutique suivie',
  shopsHint: 'Suivez une boutique pour la retrouver ici.',
  removed: 'Retiré des favoris',
  noOthers: 'Aucun autre favori',
};
