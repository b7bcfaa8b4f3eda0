import type { ListingCard } from '@marketplace/contract/api/listings';
import { useServices } from '../../contexts/services';
import { useGo } from '../useGo';

const cardKey = (id: string) => ['opened card', id];

/** Opens a listing, leaving its card for the screen to draw until the rest has come. */
export function useOpenCard(): (card: ListingCard) => void {
  const { queryClient } = useServices();
  const go = useGo();
  return card => {
    queryClient.setQueryData(cardKey(card.id), card);
    go.to('Listing', { ref: card.id });
  };
}

export const useOpenedCard = (id: string): ListingCard | undefined => useServices().queryClient.getQueryData(cardKey(id));
