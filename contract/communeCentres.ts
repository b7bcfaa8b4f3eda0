import { findCity } from './cities';

// Model-written and approximate, to a kilometre or two: good for putting neighbours first, and for nothing else.
// prettier-ignore
const CENTRES: Record<string, Record<string, readonly [lat: number, lon: number]>> = {
  kinshasa: {
    bandalungwa: [-4.342, 15.285], barumbu: [-4.318, 15.326], bumbu: [-4.37, 15.294], gombe: [-4.303, 15.303],
    kalamu: [-4.342, 15.319], 'kasa-vubu': [-4.342, 15.305], kimbanseke: [-4.442, 15.395], kinshasa: [-4.323, 15.308],
    kintambo: [-4.327, 15.273], kisenso: [-4.41, 15.342], lemba: [-4.396, 15.319], limete: [-4.35, 15.338],
    lingwala: [-4.32, 15.298], makala: [-4.38, 15.31], maluku: [-4.073, 15.537], masina: [-4.366, 15.391],
    matete: [-4.389, 15.352], 'mont-ngafula': [-4.427, 15.28], ndjili: [-4.405, 15.375], nsele: [-4.374, 15.495],
    ngaba: [-4.376, 15.32], ngaliema: [-4.37, 15.25], 'ngiri-ngiri': [-4.357, 15.298], selembao: [-4.372, 15.285],
  },
  lubumbashi: {
    annexe: [-11.6, 27.45], kamalondo: [-11.684, 27.487], kampemba: [-11.67, 27.51], katuba: [-11.71, 27.46],
    kenya: [-11.7, 27.483], lubumbashi: [-11.655, 27.475], ruashi: [-11.635, 27.54],
  },
  goma: { goma: [-1.675, 29.22], karisimbi: [-1.65, 29.22] },
};

/** The ids of a city's communes, nearest to this one first. */
export function communesByDistance(cityId: string, communeId: string): string[] {
  const centreOf = (id: string) => CENTRES[cityId]?.[id] ?? [0, 0];
  const [lat, lon] = centreOf(communeId);
  const distance = (id: string) => Math.hypot(centreOf(id)[0] - lat, centreOf(id)[1] - lon);
  return (findCity(cityId)?.communes ?? []).map(({ id }) => id).sort((a, b) => distance(a) - distance(b));
}
