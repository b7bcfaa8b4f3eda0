// A stand-in for the phone's other apps. React Native's own JavaScript for Linking and Share runs above it, and it answers as the native
// halves are written to: IntentModule.kt and ShareModule.kt on Android, RCTLinkingManager.mm on iOS. It has not been compared with a device.
import { Linking, Platform } from 'react-native';

const nativeSide = { openURL: jest.fn(), canOpenURL: jest.fn(), share: jest.fn(), addListener() {}, removeListeners() {} };
const asModule = exported => ({ __esModule: true, default: exported });

const isIos = Platform.OS === 'ios';
let [missingSchemes, cancelsCalls] = [[], false];
const isMissing = url => missingSchemes.some(scheme => url.startsWith(scheme));

export const deviceWithout = (...schemes) => void (missingSchemes = schemes);
/** iOS asks before it calls, and rejects if the person cancels. Android has only opened the dialer, and hears no more. */
export const cancelCalls = () => void (cancelsCalls = isIos);

/** Every address that the app tried to open, and every text that it gave to the share sheet. */
export const opened = () => nativeSide.openURL.mock.calls.map(([url]) => url);
export const shared = () => nativeSide.share.mock.calls.map(([content]) => content.message);

nativeSide.openURL.mockImplementation(async url => {
  if (isMissing(url) || (cancelsCalls && url.startsWith('tel:'))) throw new Error(`Unable to open URL: ${url}`);
  return true;
});

// Both systems hide the apps that ours has not declared. It declares only `tel`, on iOS.
nativeSide.canOpenURL.mockImplementation(async url => {
  if (isIos && !url.startsWith('tel:')) throw new Error('Add the scheme to LSApplicationQueriesSchemes');
  return isIos && !isMissing(url);
});

nativeSide.share.mockResolvedValue({ action: 'sharedAction' });

export function withPhoneApps() {
  const showShareActionSheetWithOptions = (content, _fail, finish) => nativeSide.share(content).then(() => finish(true));
  jest.doMock('react-native/Libraries/Linking/NativeIntentAndroid', () => asModule(nativeSide));
  jest.doMock('react-native/Libraries/Linking/NativeLinkingManager', () => asModule(nativeSide));
  jest.doMock('react-native/Libraries/Share/NativeShareModule', () => asModule(nativeSide));
  jest.doMock('react-native/Libraries/ActionSheetIOS/NativeActionSheetManager', () => asModule({ showShareActionSheetWithOptions }));
  // The preset replaces all of Linking.
  const actual = jest.requireActual('react-native/Libraries/Linking/Linking').default;

  beforeEach(() => {
    [missingSchemes, cancelsCalls] = [[], false];
    nativeSide.openURL.mockClear();
    nativeSide.share.mockClear();
    jest.mocked(Linking.openURL).mockImplementation(url => actual.openURL(url));
    jest.mocked(Linking.canOpenURL).mockImplementation(url => actual.canOpenURL(url));
  });
}
