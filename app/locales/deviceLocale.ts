import { getLocales } from 'expo-localization';

export const deviceLocale = (): string | undefined => getLocales()[0]?.languageTag;
