import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useServices } from '../contexts/services';
import { personalValue } from '../repositories/storedValue';
import { log } from '../utils/log';

/** A `personalValue` as state that every screen shares: undefined until it has been read, and null while there is none. */
export function usePersonalValue<Value>(name: string): [Value | null | undefined, (value: Value) => void] {
  const { queryClient } = useServices();
  const { data } = useQuery({
    queryKey: ['remembered', name],
    queryFn: () => personalValue<Value>(name).read(),
    networkMode: 'always',
    staleTime: Infinity,
  });
  const remember = useCallback(
    (value: Value) => {
      queryClient.setQueryData<unknown>(['remembered', name], value);
      personalValue<Value>(name).write(value).catch(log.warn);
    },
    [queryClient, name]
  );
  return [data, remember];
}
