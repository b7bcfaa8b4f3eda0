import { Platform, type GestureResponderEvent } from 'react-native';

/** Props for a `Touchable` that is a real link on the website, so that it can be copied or opened in a new tab. */
export const linkTo = (href: string, open: () => void) => ({
  role: 'link' as const,
  ...(Platform.OS === 'web' && { href }),
  onPress(event?: GestureResponderEvent) {
    const click = event as Partial<MouseEvent> | undefined;
    if (click?.ctrlKey || click?.metaKey || click?.shiftKey) return;
    click?.preventDefault?.();
    open();
  },
});
