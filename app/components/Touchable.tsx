import type { Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** Anything that can be pressed: a button unless given another role, dimmed while pressed or disabled. */
export function Touchable({ style, disabled, role = 'button', ...props }: TouchableProps) {
  // In a browser Space presses only buttons, but people expect it of tick boxes, switches and tabs too.
  function onKeyDown(event: GestureResponderEvent & { key: string }) {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    props.onPress?.(event);
  }

  return (
    <Pressable
      role={role}
      {...(Platform.OS === 'web' && role !== 'button' && role !== 'link' && { onKeyDown })}
      disabled={disabled}
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.45 } });
