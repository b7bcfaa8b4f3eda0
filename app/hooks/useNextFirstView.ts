import { LISTS } from '@marketplace/contract/firstView';
import { useEffect } from 'react';
import { prepareNextFirstView } from '../services/firstView';
import { useMyCity } from './browse/useMyCity';
import { useUser } from './session/useUser';
import { useOpenReports } from './useReportTarget';

/** On the website, lets the server draw this person's lists on their next visit, well before the app could. */
export function useNextFirstView(): void {
  const user = useUser();
  const reports = useOpenReports();
  const { city, isKnown } = useMyCity();
  const hidesNothing = !user || (user.blockedIds.length === 0 && reports?.length === 0);
  // A guest who has chosen no city gets the default view, and so needs no cookie.
  const lists = hidesNothing ? (city ?? (user && LISTS.wholeCountry)) : LISTS.none;
  useEffect(() => {
    if (isKnown) prepareNextFirstView(lists);
  }, [isKnown, lists]);
}
