import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

/** For a form's initial values: waits until a stale reply has been refetched, then returns that reply and ignores later ones. */
export function useFirstFresh<Data>(query: UseQueryResult<Data>) {
  const [first, setFirst] = useState<Data>();
  if (first === undefined && query.isSuccess && !query.isFetching) setFirst(query.data);
  const { isPaused, isFetching, refetch } = query;
  return { isPaused, isFetching, refetch, data: first, error: first === undefined ? query.error : null };
}
