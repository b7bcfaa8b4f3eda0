import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Linking } from 'react-native';
import { App } from '../App';
import { hideToast } from '../contexts/toasts';
import { hasLaunched } from '../repositories/preferences';
import { loadAllDeferred } from '../screens/deferred';
import { createAppServices } from '../services/appServices';
import { serverUrl } from '../utils/serverUrl';

const closers = new Set<() => void>();

// With an empty cache, Babel needs longer for the deferred screens than a test is given.
beforeAll(() => loadAllDeferred(), 600_000);

afterEach(() => {
  closers.forEach(close => close());
  onlineManager.setEventListener(() => undefined);
  onlineManager.setOnline(true);
  focusManager.setFocused(undefined);
});

/**
 * Starts the whole app, at `path` as if by a link. `as` signs that person in first; without it the device's storage decides,
 * so `close()` and a second `openApp()` are a restart.
 */
export async function openApp({ as = undefined, path = undefined, firstLaunch = false } = {}) {
  const services = createAppServices();
  if (as) {
    await services.api.call('POST /auth/otp/request', { body: { phone: as.phone } });
    await services.session.signIn(as.phone, '123456');
  }
  if (!firstLaunch) await hasLaunched.write(true);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path?.startsWith('/') ? serverUrl(path) : (path ?? null));

  const view = render(<App services={services} />);
  function close() {
    closers.delete(close);
    view.unmount();
    services.queryClient
      .getMutationCache()
      .getAll()
      .forEach(mutation => mutation.destroy());
    services.queryClient.clear();
    hideToast();
  }
  closers.add(close);
  await waitFor(() => expect(screen.UNSAFE_getByProps({ role: 'main' })).toBeTruthy());
  return { ...services, close };
}

/** Has the phone report that its connection came or went. */
export function setConnected(isConnected: boolean) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  act(() => listener({ isConnected }));
}

/** Has the phone report that the app came to the front or left it. */
export function setAppState(state: 'active' | 'background') {
  AppState.currentState = state;
  act(() => void DeviceEventEmitter.emit('appStateChange', state));
}
