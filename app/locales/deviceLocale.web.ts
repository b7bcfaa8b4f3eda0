/** expo-localization also works out every locale's number formats, which takes a slow phone a tenth of a second. */
export const deviceLocale = (): string | undefined => navigator.language;
