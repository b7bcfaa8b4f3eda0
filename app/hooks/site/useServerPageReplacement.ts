import { useIsRestoring } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../../contexts/services';
import { adoptEarlyTap } from '../../services/contact/earlyTap';
import { replaceServerPage } from '../../services/site/serverPage';

/** On the website, takes over from the page that the server drew. */
export function useServerPageReplacement(): void {
  const { api, queryClient } = useServices();
  const isRestoring = useIsRestoring();
  useEffect(() => {
    if (isRestoring) return undefined;
    return replaceServerPage(
      () => queryClient.isFetching({ predicate: query => query.state.data === undefined }) > 0,
      () => void adoptEarlyTap(api)
    );
  }, [api, queryClient, isRestoring]);
}
