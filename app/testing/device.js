/* global jest, beforeEach */
// Stands in for the phone's native modules, and for nothing else: the network and the server are real.
const http = require('node:http');
const { configure } = require('@testing-library/react-native');

// A phone's socket reports an error to whoever listens; Node's throws it if nobody does.
class WebSocket extends require('ws') {
  constructor(url) {
    super(url).on('error', () => {});
  }
}

for (const [name, value] of Object.entries({ ...require('./nodeNetwork'), WebSocket })) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}
require('axios').defaults.httpAgent = new http.Agent({ keepAlive: false });

configure({ asyncUtilTimeout: 20_000 });

// Replies from a real server arrive when they will, outside any act().
const { error } = globalThis.console;
globalThis.console.error = (message, ...rest) => String(message).includes('not wrapped in act') || error(message, ...rest);

jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest/async-storage-mock'));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageTag: 'en-GB' }]) }));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-file-system', () => require('./phoneFiles'));
// Loaded now, since it adds a hook that removes its folder.
require('./phoneFiles');
jest.mock('expo-sharing', () => require('./phoneSharing'));
require('./phoneNotifications');
jest.mock('react-native-notify-kit', () => require('./phoneNotifications'));
jest.mock('expo-background-task', () => require('./phoneNotifications'));
jest.mock('expo-task-manager', () => require('./phoneNotifications'));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn(() => false) }));

const mockKeychain = new Map();
jest.mock('expo-secure-store', () => ({
  __esModule: true,
  getItemAsync: async key => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => void mockKeychain.set(key, value),
  deleteItemAsync: async key => void mockKeychain.delete(key),
}));

// React Native reads the file that a form names; here Node does.
jest.mock('../services/api/pictureForm', () => ({
  async pictureForm(uri) {
    const form = new FormData();
    form.append('file', new Blob([require('node:fs').readFileSync(new URL(uri))]), 'photo.jpg');
    return form;
  },
}));

// Nothing has a size here, and a list with none draws no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = height => () => ({ x: 0, y: 0, width: 360, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(740),
    measureFirstChildLayout: sized(740),
    measureItemLayout: sized(100),
  };
});

require('react-native').View.prototype.getBoundingClientRect = jest.fn();

// The preset's AppState never changes. `setAppState` drives this one.
const { AppState, DeviceEventEmitter } = require('react-native');
AppState.addEventListener.mockImplementation((type, listener) =>
  DeviceEventEmitter.addListener(type === 'change' ? 'appStateChange' : type, listener)
);

const screenSize = { width: 360, height: 740, scale: 2, fontScale: 1 };
require('react-native').Dimensions.set({ window: screenSize, screen: screenSize });

beforeEach(async () => {
  AppState.currentState = 'active';
  mockKeychain.clear();
  await require('@react-native-async-storage/async-storage').clear();
});
