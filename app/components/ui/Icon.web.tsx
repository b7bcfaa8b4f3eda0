import { usePalette } from '../../hooks/useTheme';
import type { IconProps } from './Icon';

const KEEP_SIZE = { flexShrink: 0 };

/** The browser's own SVG, which spares the website react-native-svg. */
export function Icon({ path, size = 24, colour = 'text', label }: IconProps) {
  return (
    <svg width={size} height={size} viewBox="0 0 24 24" style={KEEP_SIZE} role="img" aria-label={label} aria-hidden={!label}>
      <path d={path} fill={usePalette()[colour]} />
    </svg>
  );
}
