import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { SchemeContext } from '../contexts/presentation';
import { PALETTES, type Palette } from '../utils/theme';

export const useScheme = () => useContext(SchemeContext);

export const usePalette = (): Palette => PALETTES[useScheme()];

/** Makes a hook that gives these styles in the device's theme. Each theme's sheet is built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(describe: (colours: Palette) => Styles): () => Styles {
  const sheets: Partial<Record<keyof typeof PALETTES, Styles>> = {};
  const sheetFor = (scheme: keyof typeof PALETTES) => (sheets[scheme] ??= StyleSheet.create(describe(PALETTES[scheme])));
  return function useStyles() {
    return sheetFor(useScheme());
  };
}
