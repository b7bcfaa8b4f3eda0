import { useLayoutEffect, useRef } from 'react';
import type { GestureResponderEvent, View } from 'react-native';
import { admitPress, noteChange, type Control } from '../utils/secondTap';

interface Options {
  repeats?: boolean;
  /** What the control says and whether it is ready. When that changes under the finger, the next tap waits. */
  state?: string;
}

/** Makes two taps do what one does. Give `ref` to the control's view, and `press` its presses. `Touchable` does both. */
export function useSingleTap(onPress: ((event: GestureResponderEvent) => void) | null | undefined, { repeats, state }: Options = {}) {
  const ref = useRef<View>(null);
  const control = useRef<Control>({});

  useLayoutEffect(() => {
    const own = Object.assign(control.current, { repeats, box: () => ref.current?.getBoundingClientRect() });
    noteChange(own);
    return () => noteChange(own);
  }, [repeats, state]);

  function press(event: GestureResponderEvent) {
    // Only a person's press comes with an event.
    if (!event || admitPress(control.current, event)) onPress?.(event);
    // A browser would still follow a link.
    else event.preventDefault();
  }

  return { ref, press };
}
