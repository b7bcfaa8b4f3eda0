import type { SavedIds } from '@marketplace/contract/api/saved';
import { create } from 'zustand';
import { useServices } from '../../contexts/services';
import { showFailure } from '../../contexts/toasts';
import { useApiQuery } from '../../queries/useApiQuery';
import { replyKey } from '../../services/api/queries';
import type { AppServices } from '../../services/appServices';
import { useUser } from '../accounts/useUser';
import { useWithAccount } from '../accounts/useWithAccount';

type Kind = keyof SavedIds;

const SAVED_KEY = replyKey('GET /me/saved');

/** By id, the last tap that the server has not yet answered. It shows at once, whatever a refetch brings meanwhile. */
const useTaps = create<Record<string, { isOn: boolean } | undefined>>(() => ({}));

// Taps reach the server in the order they were made.
let lastSent: Promise<unknown> = Promise.resolve();

async function send({ api, queryClient, refresh }: AppServices, kind: Kind, id: string, isOn: boolean) {
  const method = isOn ? 'PUT' : 'DELETE';
  if (kind === 'listingIds') await api.call(`${method} /me/favourites/:listingId`, { params: { listingId: id } });
  else await api.call(`${method} /me/follows/:shopId`, { params: { shopId: id } });

  queryClient.setQueryData<SavedIds>(SAVED_KEY, (saved = { listingIds: [], shopIds: [] }) => ({
    ...saved,
    [kind]: [...saved[kind].filter(other => other !== id), ...(isOn ? [id] : [])],
  }));
  void refresh(kind === 'listingIds' ? ['/me/saved', '/me/favourites'] : ['/me/saved', '/me/follows', `/shops/${id}`]);
}

function tap(services: AppServices, kind: Kind, id: string, isOn: boolean) {
  const mine = { isOn };
  useTaps.setState({ [id]: mine });
  lastSent = lastSent
    .then(() => send(services, kind, id, isOn))
    .catch(showFailure)
    .finally(() => useTaps.getState()[id] === mine && useTaps.setState({ [id]: undefined }));
}

// Every card uses this hook, so by default mounting it starts no request.
export const useSavedIds = ({ refetchOnMount = false } = {}) =>
  useApiQuery('GET /me/saved', { enabled: useUser() !== null, persist: true, refetchOnMount }).data;

function useSaved(kind: Kind, id: string): [boolean, (isOn: boolean) => void] {
  const services = useServices();
  const withAccount = useWithAccount();
  const isSaved = useSavedIds()?.[kind].includes(id) ?? false;
  const tapped = useTaps(taps => taps[id]?.isOn);
  return [tapped ?? isSaved, isOn => withAccount(() => tap(services, kind, id, isOn))];
}

export const useFavourite = (listingId: string) => useSaved('listingIds', listingId);
export const useFollow = (shopId: string) => useSaved('shopIds', shopId);
