import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSingleTap } from '../../hooks/useSingleTap';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Meant to be pressed many times in a row, like a quantity's +. Any other control takes a double tap as one. */
  repeats?: boolean;
  /** For what is also swiped, and would flicker. */
  undimmed?: boolean;
}

/** Anything that can be pressed: a button unless given another role, dimmed while pressed or disabled. */
export function Touchable({ style, disabled, role = 'button', repeats, undimmed, onPress, ...props }: TouchableProps) {
  const { ref, press } = useSingleTap(onPress, { repeats, state: [props['aria-label'], props['aria-busy'], disabled].join() });

  // In a browser Space presses only buttons, but people expect it of tick boxes, switches and tabs too.
  function onKeyDown(event: GestureResponderEvent & { key: string }) {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    press(event);
  }

  return (
    <Pressable
      ref={ref}
      role={role}
      onPress={press}
      {...(Platform.OS === 'web' && role !== 'button' && role !== 'link' && { onKeyDown })}
      disabled={disabled}
      {...props}
      style={({ pressed }) => [style, pressed && !undimmed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.45 } });
