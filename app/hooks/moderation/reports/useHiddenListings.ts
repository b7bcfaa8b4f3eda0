import { useIsRestoring } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../../../contexts/services';
import { dropBlocked, dropReported } from '../../../services/moderation/cachedLists';
import { useUser } from '../../accounts/useUser';
import { useOpenReports } from './useReportTarget';

/** Takes what this person has blocked or reported, on any device, out of the lists already held, without waiting for a refetch. */
export function useHiddenListings(): void {
  const { queryClient } = useServices();
  const isRestoring = useIsRestoring();
  // As text, so that an effect runs only when the ids change.
  const blocked = useUser()?.blockedIds.join();
  const reported = useOpenReports()
    ?.map(({ targetId }) => targetId)
    .join();

  useEffect(() => {
    if (blocked && !isRestoring) dropBlocked(queryClient, blocked.split(','));
  }, [blocked, isRestoring, queryClient]);

  useEffect(() => {
    if (reported && !isRestoring) dropReported(queryClient, reported.split(','));
  }, [reported, isRestoring, queryClient]);
}
