import { StyleSheet } from 'react-native';
import { usePalette } from '../../hooks/useTheme';
import { RADIUS, SPACE, TOUCH_TARGET, type Tint } from '../../utils/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { ground: 'primary', ink: 'onPrimary', edge: 'primary' },
  secondary: { ground: 'surface', ink: 'primary', edge: 'primary' },
  tonal: { ground: 'primarySoft', ink: 'primary', edge: 'primarySoft' },
  plain: { ground: 'transparent', ink: 'primary', edge: 'transparent' },
  success: { ground: 'success', ink: 'onSuccess', edge: 'success' },
  danger: { ground: 'danger', ink: 'onDanger', edge: 'danger' },
  dangerPlain: { ground: 'transparent', ink: 'danger', edge: 'transparent' },
} satisfies Record<string, { ground: Tint; ink: Tint; edge: Tint }>;

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  /** One `primary` a screen. */
  variant?: keyof typeof VARIANTS;
  icon?: string;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** Smaller text and padding, at the same height. */
  compact?: boolean;
  /** Shares the width of its row. */
  grow?: boolean;
}

export function Button({ label, variant = 'primary', icon, busy, compact, grow, style, onPress, ...props }: Props) {
  const colours = usePalette();
  const { ground, ink, edge } = VARIANTS[variant];
  const paint = { backgroundColor: colours[ground], borderColor: colours[edge] };
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      {...props}
      style={[styles.button, compact && styles.compact, grow && styles.grow, paint, style]}
    >
      {busy ? <Spinner colour={ink} /> : icon && <Icon path={icon} size={20} colour={ink} />}
      <AppText variant={compact ? 'label' : 'strong'} colour={ink} centred style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1,
  },
  compact: { paddingHorizontal: SPACE.sm, gap: SPACE.xs },
  grow: { flex: 1 },
  label: { flexShrink: 1 },
});
