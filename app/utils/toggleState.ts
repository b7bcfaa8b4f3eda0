import { Platform } from 'react-native';

/** A button is "pressed" in ARIA and "selected" to TalkBack and VoiceOver. */
export const toggleState = (isOn: boolean | undefined) => (Platform.OS === 'web' ? { 'aria-pressed': isOn } : { 'aria-selected': isOn });
