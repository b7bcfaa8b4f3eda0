import { findCity } from './cities';

const HOUR_MS = 3_600_000;

/** The country's two zones. Neither has summer time. */
export const [WEST_OFFSET_MS, EAST_OFFSET_MS] = [HOUR_MS, 2 * HOUR_MS];

const WESTERN_PROVINCES = 'Kinshasa Kongo-Central Kwango Kwilu Mai-Ndombe Équateur Mongala Nord-Ubangi Sud-Ubangi Tshuapa'.split(' ');

/** A date whose UTC fields are what clocks in that city show. Without a city, Kinshasa's. */
export function clockIn(cityId: string, instant: number): Date {
  const province = findCity(cityId)?.province;
  return new Date(instant + (!province || WESTERN_PROVINCES.includes(province) ? WEST_OFFSET_MS : EAST_OFFSET_MS));
}

/** As "2027-01-31". */
export const dayIn = (cityId: string, instant: number): string => clockIn(cityId, instant).toISOString().slice(0, 10);
