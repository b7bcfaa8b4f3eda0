import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/useTheme';
import { RADIUS, SPACE, TONES, type Tone } from '../../utils/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** An `icon` takes the place of the dot. */
export function StatusPill({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: string }) {
  const colours = usePalette();
  const { ink, ground } = TONES[tone];
  const paint = { pill: { backgroundColor: colours[ground] }, dot: { backgroundColor: colours[ink] } };
  return (
    <View style={styles.hug}>
      <View style={[styles.pill, paint.pill]}>
        {icon ? <Icon path={icon} size={14} colour={ink} /> : <View style={[styles.dot, paint.dot]} />}
        <AppText variant="tag" colour={ink} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hug: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.lg,
  },
  dot: { width: 6, height: 6, borderRadius: RADIUS.round },
  label: { flexShrink: 1 },
});
