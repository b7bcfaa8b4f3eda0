import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/useTheme';
import { RADIUS, TONES, type Tone } from '../../utils/theme';
import { Icon } from './Icon';

/** An icon on a tinted circle. */
export function IconDisc({ icon, tone = 'info', size = 40 }: { icon: string; tone?: Tone; size?: number }) {
  const { ink, ground } = TONES[tone];
  const paint = { width: size, height: size, backgroundColor: usePalette()[ground] };
  return (
    <View style={[styles.disc, paint]}>
      <Icon path={icon} size={Math.round(size * 0.52)} colour={ink} />
    </View>
  );
}

const styles = StyleSheet.create({ disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round } });
