import { useQuery } from '@tanstack/react-query';
import { useServices } from '../contexts/services';
import { fetchRestrictedPhoto } from '../services/media/restrictedPhoto';
import { serverUrl } from '../utils/serverUrl';
import { useUser } from './accounts/useUser';

/** Asks again, as the signed-in person, for a photo that did not load: they may hold it in an order or a report, or moderate it. */
export function useRestrictedPhoto(uri = ''): string | undefined {
  const { session } = useServices();
  const userId = useUser()?.id;
  return useQuery({
    queryKey: [uri, userId],
    queryFn: () => fetchRestrictedPhoto(session, uri),
    enabled: userId !== undefined && uri.startsWith(serverUrl('/media/')),
    staleTime: 'static',
  }).data;
}
