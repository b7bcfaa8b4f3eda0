import { CITY_ROWS, COMMUNE_NAMES } from './cityTable';
import { fold, nameKey } from './text';

export interface Position {
  lat: number;
  lon: number;
}

export interface Commune {
  id: string;
  name: string;
}

export interface City extends Position {
  id: string;
  name: string;
  province: string;
  aliases: string[];
  communes: Commune[];
}

export const CITIES: readonly City[] = CITY_ROWS.map(([id, name, province, lat, lon, ...aliases]) => ({
  id,
  name,
  province,
  lat,
  lon,
  aliases,
  communes: (COMMUNE_NAMES[id] ?? []).map(commune => ({ id: fold(commune).replace("'", ''), name: commune })),
}));

const spellings = (city: City): string[] => [city.name, ...city.aliases].map(nameKey);
const cityBySpelling = new Map(CITIES.flatMap(city => [city.id, ...spellings(city)].map(spelling => [spelling, city] as const)));

/** By id, name or alias, however typed. */
export const findCity = (typed: string): City | undefined => cityBySpelling.get(typed) ?? cityBySpelling.get(nameKey(typed));

const communeKeys = new Map(CITIES.flatMap(city => city.communes.map(commune => [commune, nameKey(commune.name)] as const)));

export function findCommune(cityId: string, typed: string): Commune | undefined {
  const communes = findCity(cityId)?.communes ?? [];
  const key = communes.length > 0 && nameKey(typed);
  return communes.find(commune => commune.id === typed || communeKeys.get(commune) === key);
}

export const citiesMatching = (typed: string): City[] =>
  CITIES.filter(city => spellings(city).some(spelling => spelling.includes(nameKey(typed))));

/** "Lemba, Kinshasa", or the city alone. */
export const placeText = (cityId: string, communeId?: string | null): string => placeParts(cityId, communeId).join('');

/** The same, cut before the comma, for a line that may shorten the commune but never the city. */
export function placeParts(cityId: string, communeId?: string | null): [shortenable: string, kept: string] {
  const city = findCity(cityId)?.name ?? cityId;
  const commune = communeId ? findCommune(cityId, communeId)?.name : undefined;
  return commune && commune !== city ? [commune, `, ${city}`] : [city, ''];
}

/** Nearest first. The country straddles the equator, so degrees of latitude and longitude are nearly equal. */
export function citiesByDistance(from: Position): City[] {
  const distance = (city: City) => Math.hypot(city.lat - from.lat, city.lon - from.lon);
  return [...CITIES].sort((a, b) => distance(a) - distance(b));
}
