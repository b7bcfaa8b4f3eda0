import { useWindowDimensions } from 'react-native';
import { BREAKPOINTS } from '../utils/theme';

/** Layouts branch on this, never on the platform. */
export function useWidth() {
  const { width, fontScale } = useWindowDimensions();
  return {
    width,
    isPhone: width < BREAKPOINTS.tablet,
    isDesktop: width >= BREAKPOINTS.desktop,
    /** Large text, or a browser's zoom, leaves room for little on one line. */
    isCramped: width / fontScale < BREAKPOINTS.cramped,
  };
}
