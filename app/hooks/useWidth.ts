import { useWindowDimensions } from 'react-native';
import { BREAKPOINTS } from '../utils/theme';

/** Layouts branch on this, never on the platform. */
export function useWidth() {
  const { width } = useWindowDimensions();
  return { width, isPhone: width < BREAKPOINTS.tablet, isDesktop: width >= BREAKPOINTS.desktop };
}
