import { HIDDEN_SEPARATOR, LISTS, MOST_HIDDEN } from '@marketplace/contract/firstView';
import { useEffect } from 'react';
import { prepareNextFirstView } from '../services/firstView';
import { useMyCity } from './browse/useMyCity';
import { useUser } from './session/useUser';
import { useOpenReports, type OpenReport } from './useReportTarget';

// Reporting a shop hides nothing.
const isOnListing = ({ targetId, shopId }: OpenReport) => targetId !== shopId;

/** On the website, lets the server draw this person's lists on their next visit, well before the app could. */
export function useNextFirstView(): void {
  const user = useUser();
  const reports = useOpenReports();
  const { city, isKnown } = useMyCity();
  const hiddenIds = user ? reports && [...user.blockedIds, ...reports.filter(isOnListing).map(({ targetId }) => targetId)] : [];
  const hidden = hiddenIds && hiddenIds.length <= MOST_HIDDEN ? hiddenIds.join(HIDDEN_SEPARATOR) : undefined;
  // A guest who has chosen no city gets the default view, and so needs no cookie.
  const lists = hidden === undefined ? LISTS.none : (city ?? (user ? LISTS.wholeCountry : ''));
  useEffect(() => {
    if (isKnown) prepareNextFirstView(lists, hidden ?? '');
  }, [isKnown, lists, hidden]);
}
