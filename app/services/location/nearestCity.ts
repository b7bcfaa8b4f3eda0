import { citiesByDistance } from '@marketplace/contract/cities';
import { getCurrentPositionAsync, getLastKnownPositionAsync, LocationAccuracy, requestForegroundPermissionsAsync } from 'expo-location';
import { log } from '../../utils/log';

export type LocatingProblem = 'denied' | 'unavailable' | 'abroad';
export type Located = { city: string } | { problem: LocatingProblem };

const RECENT_MS = 60 * 60 * 1000;
// Indoors, a phone can look for its position for ever.
const PATIENCE_MS = 15_000;
// About 550 km: further than any part of the country is from a listed city.
const ABROAD_DEGREES = 5;

async function position() {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const givingUp = new Promise<null>(resolve => (timer = setTimeout(resolve, PATIENCE_MS, null)));
  try {
    const recent = await getLastKnownPositionAsync({ maxAge: RECENT_MS });
    return recent ?? (await Promise.race([getCurrentPositionAsync({ accuracy: LocationAccuracy.Low }), givingUp]));
  } finally {
    clearTimeout(timer);
  }
}

/** Asks for permission, so call it from a tap. Only the city comes out: the coordinates are neither kept nor sent. */
export async function findNearestCity(): Promise<Located> {
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return { problem: 'denied' };
    const found = await position();
    if (!found) return { problem: 'unavailable' };
    const { latitude: lat, longitude: lon } = found.coords;
    const [city] = citiesByDistance({ lat, lon });
    return city && Math.hypot(city.lat - lat, city.lon - lon) <= ABROAD_DEGREES ? { city: city.id } : { problem: 'abroad' };
  } catch (error) {
    log.warn('Could not read the position', error);
    return { problem: 'unavailable' };
  }
}
