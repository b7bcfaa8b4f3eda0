import { useMutation } from '@tanstack/react-query';
import { findNearestCity } from '../../services/location/nearestCity';

export function useNearestCity(onFound: (city: string) => void) {
  const { mutate, isPending, data } = useMutation({ mutationFn: findNearestCity });
  return {
    // React Query drops a callback given to `mutate` on unmount, so a late position never overrides a city picked by hand.
    locate: () => mutate(undefined, { onSuccess: located => 'city' in located && onFound(located.city) }),
    isLocating: isPending,
    problem: data && 'problem' in data ? data.problem : undefined,
  };
}
