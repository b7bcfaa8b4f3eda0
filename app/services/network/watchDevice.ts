import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Tells whether the device has a network, until the function it returns is called. */
export function watchLink(listener: (isLinked: boolean) => void): () => void {
  // By default NetInfo probes a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(state => listener(state.isConnected !== false));
}

/** Tells React Query when the app is in front. */
export function watchFocus(): void {
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', state => setFocused(state === 'active'));
    return () => subscription.remove();
  });
}
