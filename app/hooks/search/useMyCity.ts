import { useUser } from '../accounts/useUser';
import { usePersonalValue } from '../usePersonalValue';

interface CityChoice {
  city: string;
  /** The profile's city when this choice was made, or empty for a guest. The choice is ignored once the profile's city changes. */
  insteadOf: string;
}

/** The city that browsing starts from: the profile's, unless another was chosen on this device. */
export function useMyCity() {
  const profileCity = useUser()?.city ?? '';
  const [choice, remember] = usePersonalValue<CityChoice>('city');
  return {
    city: (choice?.insteadOf === profileCity ? choice.city : profileCity) || undefined,
    isKnown: choice !== undefined,
    choose: (city: string) => remember({ city, insteadOf: profileCity }),
  };
}
