import { useMutation } from '@tanstack/react-query';
import { findNearestCity } from '../../services/location/nearestCity';

export function useNearestCity(onFound: (city: string) => void) {
  const { mutate, isPending, data } = useMutation({ mutationFn: findNearestCity });
  return {
    // Given to `mutate`, the callback is dropped if the person has meanwhile picked a city by hand and closed the sheet.
    locate: () => mutate(undefined, { onSuccess: located => 'city' in located && onFound(located.city) }),
    isLocating: isPending,
    problem: data && 'problem' in data ? data.problem : undefined,
  };
}
