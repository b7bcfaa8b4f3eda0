import { hiddenIdsOf } from '@marketplace/contract/listings/hiding';
import { useEffect, useRef } from 'react';
import { useServices } from '../../../contexts/services';
import { dropHidden, refillLongSearches } from '../../../services/moderation/cachedLists';
import { useUser } from '../../accounts/useUser';
import { useOpenReports } from './useReportTarget';

/** Takes what this person has blocked or reported, on any device, out of the lists already held, without waiting for a refetch. */
export function useHiddenListings(): void {
  const { queryClient } = useServices();
  const blockedIds = useUser()?.blockedIds ?? [];
  const reports = useOpenReports() ?? [];
  // As text, so that the effect runs only when the ids change.
  const [browse = '', lookup = ''] = (['browse', 'lookup'] as const).map(scope => hiddenIdsOf(blockedIds, reports, scope).join());
  const hiddenBefore = useRef<string[]>([]);

  useEffect(() => {
    const hidden = { browse: browse.split(',').filter(Boolean), lookup: lookup.split(',').filter(Boolean) };
    dropHidden(queryClient, hidden);
    if (hiddenBefore.current.some(id => !hidden.browse.includes(id))) refillLongSearches(queryClient);
    hiddenBefore.current = hidden.browse;
  }, [browse, lookup, queryClient]);
}
