import { usePersonalValue } from '../usePersonalValue';

/** The commune that "Nearest" measures from. It is kept on the device, and holds only in the city where it was chosen. */
export function useMyCommune(city: string | undefined) {
  const [choice, remember] = usePersonalValue<{ city?: string; commune: string }>('commune');
  return {
    commune: (choice?.city === city && choice?.commune) || undefined,
    choose: (commune: string) => remember({ city, commune }),
  };
}
