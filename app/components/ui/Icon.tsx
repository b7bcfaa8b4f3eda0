import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../hooks/useTheme';
import type { Tint } from '../../utils/theme';

export interface IconProps {
  /** An `mdi…` outline from @mdi/js. */
  path: string;
  size?: number;
  colour?: Tint;
  /** Only for an icon that says something no text beside it does. */
  label?: string;
}

export function Icon({ path, size = 24, colour = 'text', label }: IconProps) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" accessible={Boolean(label)} accessibilityLabel={label}>
      <Path d={path} fill={usePalette()[colour]} />
    </Svg>
  );
}
