import { hiddenIdsOf } from '@marketplace/contract/listings/hiding';
import { HIDDEN_SEPARATOR, LISTS, MOST_HIDDEN } from '@marketplace/contract/site/serverPage';
import { useEffect } from 'react';
import { prepareNextServerPage } from '../../services/site/serverPage';
import { useUser } from '../accounts/useUser';
import { useOpenReports } from '../moderation/reports/useReportTarget';
import { useMyCity } from '../search/useMyCity';

/** On the website, lets the server draw this person's lists on their next visit, well before the app could. */
export function useNextServerPage(): void {
  const user = useUser();
  const reports = useOpenReports();
  const { city, isKnown } = useMyCity();
  const hiddenIds = user ? reports && hiddenIdsOf(user.blockedIds, reports, 'browse') : [];
  const hidden = hiddenIds && hiddenIds.length <= MOST_HIDDEN ? hiddenIds.join(HIDDEN_SEPARATOR) : undefined;
  // A guest who has chosen no city gets the default view, and so needs no cookie.
  const lists = hidden === undefined ? LISTS.none : (city ?? (user ? LISTS.wholeCountry : ''));
  useEffect(() => {
    if (isKnown) prepareNextServerPage(lists, hidden ?? '');
  }, [isKnown, lists, hidden]);
}
