import { StyleSheet, useColorScheme } from 'react-native';
import { PALETTES, type Palette } from '../utils/theme';

export const useScheme = (): keyof typeof PALETTES => (useColorScheme() === 'dark' ? 'dark' : 'light');

export const usePalette = (): Palette => PALETTES[useScheme()];

/** Makes a hook that gives these styles in the device's theme. Each theme's sheet is built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(describe: (colours: Palette) => Styles): () => Styles {
  const sheets: Partial<Record<keyof typeof PALETTES, Styles>> = {};
  const sheetFor = (scheme: keyof typeof PALETTES) => (sheets[scheme] ??= StyleSheet.create(describe(PALETTES[scheme])));
  return function useStyles() {
    return sheetFor(useScheme());
  };
}
