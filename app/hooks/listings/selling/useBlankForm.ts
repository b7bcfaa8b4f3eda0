import { useMemo } from 'react';
import { useListingDefaultsQuery } from '../../../queries/ownListings';
import { blankForm } from '../../../services/listings/form';
import { useUser } from '../../accounts/useUser';
import { useWords } from '../../useWords';

/** The form that a new draft starts from: the seller's defaults, or only their city until those have come. */
export function useBlankForm(isNeeded: boolean) {
  const { language } = useWords();
  const city = useUser()?.city;
  const { data: defaults, isLoading } = useListingDefaultsQuery(isNeeded);
  return { blank: useMemo(() => blankForm(defaults ?? { city }, language), [defaults, city, language]), isLoading };
}
