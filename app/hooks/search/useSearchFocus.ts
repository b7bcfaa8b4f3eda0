import { useContext, useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import { create } from 'zustand';
import { ScreenPlaceContext } from '../../contexts/screenPlace';

const useFocusAsked = create(() => false);

/** Call this before opening Search to focus its box. Opening the tab by itself leaves the keyboard closed. */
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
