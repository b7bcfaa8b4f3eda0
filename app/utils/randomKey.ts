import { getRandomValues } from 'expo-crypto';

/** Not `randomUUID`, which browsers withhold from plain http pages such as the demo on a local network. */
export const randomKey = (): string => Array.from(getRandomValues(new Uint8Array(16)), byte => byte.toString(16).padStart(2, '0')).join('');
