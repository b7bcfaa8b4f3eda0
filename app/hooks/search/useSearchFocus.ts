import { useContext, useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import { create } from 'zustand';
import { ScreenPlaceContext } from '../../contexts/screenPlace';

const useFocusAsked = create(() => false);

/** For whatever opens Search in order to type. Its tab alone leaves the keyboard closed. */
export const askForSearchFocus = (): void => useFocusAsked.setState(true, true);

export function useSearchFocus() {
  const input = useRef<TextInput>(null);
  const isAsked = useFocusAsked();
  const { focused } = useContext(ScreenPlaceContext);
  useEffect(() => {
    if (!isAsked || !focused) return;
    input.current?.focus();
    useFocusAsked.setState(false, true);
  }, [isAsked, focused]);
  return input;
}
