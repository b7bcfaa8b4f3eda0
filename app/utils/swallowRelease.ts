import { Platform, type GestureResponderEvent } from 'react-native';

/** For a long press that opens a sheet: when the finger lifts, a browser clicks whatever is under it by then. */
export function swallowRelease({ nativeEvent }: GestureResponderEvent): void {
  const { type, target } = nativeEvent as unknown as Event;
  if (Platform.OS !== 'web' || !type.startsWith('touch')) return;
  target?.addEventListener('touchend', release => release.cancelable && release.preventDefault(), { once: true });
}
