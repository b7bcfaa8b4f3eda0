import { isPublicState } from '@marketplace/contract/listings/listingStates';
import { sizesLeftOf, sizesOf } from '@marketplace/contract/listings/stock';
import { useDeferredValue, useEffect, useState } from 'react';
import { useServices } from '../../contexts/services';
import { countView, useListingQuery, useSimilarListingsQuery } from '../../queries/listings';
import { useShopSampleQuery } from '../../queries/shops';
import { failedWith } from '../../utils/failure';
import { log } from '../../utils/log';
import { useUser } from '../accounts/useUser';
import { useScreenParams } from '../useGo';
import { useOnline } from '../useOnline';
import { useWords } from '../useWords';
import { SHOWS_PREVIEW } from './useListingPreview';
import { useOpenedCard } from './useOpenCard';
import { useRefetchWhileUpdating } from './useRefetchWhileUpdating';

const RELATED_SHOWN = 10;

function useViewCount(id: string | undefined) {
  const services = useServices();
  const online = useOnline();
  useEffect(() => {
    if (id && online) countView(services, id).catch(log.warn);
  }, [services, id, online]);
}

/** React Query forgets an error while it asks again, which would flash a skeleton at every poll. */
function useSettledError(id: string, { error, fetchStatus }: ReturnType<typeof useListingQuery>) {
  const [settled, setSettled] = useState({ id, error });
  const isCurrent = fetchStatus === 'idle' || settled.id !== id;
  if (isCurrent && (settled.error !== error || settled.id !== id)) setSettled({ id, error });
  return isCurrent ? error : settled.error;
}

export function useListingScreen() {
  const [{ ref }] = useScreenParams('Listing');
  const id = ref.toUpperCase();
  const { language } = useWords();
  const user = useUser();
  const card = useOpenedCard(id);
  // The photo and price are drawn first and the controls a frame later, so that a tap feels immediate. Where a preview has already shown
  // them, everything is drawn at once.
  const hasControls = useDeferredValue(true, SHOWS_PREVIEW);
  const query = useListingQuery(id);
  const error = useSettledError(id, query);
  const updating = error?.reply?.updating;
  useRefetchWhileUpdating(Boolean(updating), query.refetch);
  const isGone = failedWith(error, 'not_found', 'invalid');
  // After a tap on a card, the first frame draws only its data, which is quicker, even when the whole listing is cached.
  const drawn = useDeferredValue(query.data ?? null, card ? null : undefined);
  const listing = !isGone && drawn?.id === id ? drawn : undefined;
  const isOwn = Boolean(user?.shopId) && user?.shopId === (listing ?? card)?.shopId;
  const isPublic = listing ? isPublicState(listing.state) && !listing.shop.suspended : false;
  useViewCount(isPublic && !isOwn ? id : undefined);

  const [picked, pickSize] = useState<string>();
  const sizes = listing ? sizesOf(listing) : [];
  const sizesLeft = listing ? sizesLeftOf(listing) : [];
  const size = sizes.length === 1 ? sizes[0]?.id : sizesLeft.find(choice => choice.id === picked)?.id;

  return {
    id,
    query: { ...query, data: listing, isPaused: query.isPaused && !query.data, error: query.data ? null : query.error },
    card: isGone ? undefined : card,
    listing,
    hasControls,
    isGone,
    updating,
    isOwn,
    isPublic,
    sizeLabel: sizes.find(choice => choice.id === size)?.label[language],
    sizing: { sizes, sizesLeft, size, pickSize },
  };
}

export function useRelatedCards(id: string, shopId: string) {
  const shopCards = useShopSampleQuery(shopId, RELATED_SHOWN);
  const similarCards = useSimilarListingsQuery(id, RELATED_SHOWN);
  const fromShop = (shopCards.data?.items ?? []).filter(card => card.id !== id && !card.sold);
  const similar = (similarCards.data?.items ?? []).filter(card => !fromShop.some(shown => shown.id === card.id));
  return shopCards.isLoading || similarCards.isLoading ? { fromShop: [], similar: [] } : { fromShop, similar };
}
