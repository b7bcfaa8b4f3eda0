import { create } from 'zustand';
import { useServices } from '../../contexts/services';
import { showFailure } from '../../contexts/toasts';
import { setSaved, useSavedIdsQuery, type SavedKind } from '../../queries/saved';
import type { AppServices } from '../../services/appServices';
import { useUser } from '../accounts/useUser';
import { useWithAccount } from '../accounts/useWithAccount';

/** By id, the last tap that the server has not yet answered. It shows at once, whatever a refetch brings meanwhile. */
const useTaps = create<Record<string, { isOn: boolean } | undefined>>(() => ({}));

// Taps reach the server in the order they were made.
let lastSent: Promise<unknown> = Promise.resolve();

function tap(services: AppServices, kind: SavedKind, id: string, isOn: boolean) {
  const mine = { isOn };
  useTaps.setState({ [id]: mine });
  lastSent = lastSent
    .then(() => setSaved(services, kind, id, isOn))
    .catch(showFailure)
    .finally(() => useTaps.getState()[id] === mine && useTaps.setState({ [id]: undefined }));
}

// Every card uses this hook, so by default mounting it starts no request.
export const useSavedIds = ({ refetchOnMount = false } = {}) => useSavedIdsQuery({ enabled: useUser() !== null, refetchOnMount }).data;

function useSaved(kind: SavedKind, id: string): [boolean, (isOn: boolean) => void] {
  const services = useServices();
  const withAccount = useWithAccount();
  const isSaved = useSavedIds()?.[kind].includes(id) ?? false;
  const tapped = useTaps(taps => taps[id]?.isOn);
  return [tapped ?? isSaved, isOn => withAccount(() => tap(services, kind, id, isOn))];
}

export const useFavourite = (listingId: string) => useSaved('listingIds', listingId);
export const useFollow = (shopId: string) => useSaved('shopIds', shopId);
