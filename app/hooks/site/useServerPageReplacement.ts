import type { Query } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../../contexts/services';
import { adoptEarlyTap } from '../../services/contact/earlyTap';
import { keepOfflineCopy } from '../../services/site/offlineCopy';
import { replaceServerPage } from '../../services/site/serverPage';
import { log } from '../../utils/log';

const isAwaited = ({ state, meta }: Query) => state.data === undefined && !meta?.isExtra;

/** On the website, takes over from the page that the server drew. */
export function useServerPageReplacement(): void {
  const { api, queryClient } = useServices();
  useEffect(
    () =>
      replaceServerPage(
        () => queryClient.isFetching({ predicate: isAwaited }) > 0,
        () => void Promise.all([adoptEarlyTap(api), keepOfflineCopy()]).catch(log.warn)
      ),
    [api, queryClient]
  );
}
