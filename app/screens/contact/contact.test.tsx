import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { setStringAsync } from 'expo-clipboard';
import { AppState, Linking, Platform, Share } from 'react-native';
import { contactBook } from '../../repositories/contactBook';
import { openApp, setConnected } from '../../testing/openApp';
import { serverForApp } from '../../testing/serverForApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const market = serverForApp();
const isIos = Platform.OS === 'ios';
const STORE_PAGE = isIos ? 'https://apps.apple.com/app/id310633997' : 'https://play.google.com/store/apps/details?id=com.whatsapp';

let seller, item, text;
const opened = () => jest.mocked(Linking.openURL).mock.calls.map(([url]) => url);
const press = async name => fireEvent.press(await screen.findByRole('button', { name }));
const tapsOnItem = async () => (await seller.get(`/listings/${item.id}`)).taps;

/** As on a phone: opening an address that no app takes is a rejection. */
function deviceWithout(...schemes) {
  jest.mocked(Linking.openURL).mockImplementation(async url => {
    if (schemes.some(scheme => url.startsWith(scheme))) throw new Error(`Unable to open URL: ${url}`);
  });
}

async function openItem(options = {}) {
  const app = await openApp({ path: `/item/${item.ref}`, ...options });
  await screen.findByRole('button', { name: 'Last price?' });
  await waitFor(() => expect(contactBook.getState().shops).toHaveLength(1));
  return app;
}

// With an empty cache, compiling the app for its first screen can outlast a test's time limit.
beforeAll(async () => {
  seller = await market.seller({ phone: '+243851234567' });
  (await openApp({ path: '/item/22222222' })).close();
}, 300_000);

beforeEach(async () => {
  item = await market.publish(seller, { title: 'Robe été & sac #2' });
  text = encodeURIComponent(
    `Hello, I am interested in this item.\nRobe été & sac #2\n25,000\u00A0FC\nRef. ${item.ref}\n${market.url}/item/${item.ref}`
  );
  jest.mocked(Linking.openURL).mockReset();
  jest.mocked(Linking.canOpenURL).mockReset().mockResolvedValue(false);
  deviceWithout();
});

test('with WhatsApp, one tap opens the conversation, whatever canOpenURL would have said', async () => {
  await openItem();
  await press('WhatsApp');
  expect(opened()).toEqual([`whatsapp://send?phone=243851234567&text=${text}`]);
  await waitFor(async () => expect(await tapsOnItem()).toEqual({ call: 0, whatsapp: 1 }));
  expect(opened()).toHaveLength(1);
});

test('without WhatsApp, the store opens, and on return an SMS carries the same text', async () => {
  deviceWithout('whatsapp:');
  await openItem();
  jest.mocked(AppState.addEventListener).mockClear();
  await press('WhatsApp');
  await waitFor(() => expect(AppState.addEventListener).toHaveBeenCalled());
  expect(opened().slice(1)).toEqual([STORE_PAGE]);
  expect(screen.queryByText('WhatsApp did not open')).toBeNull();

  const [, onChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
  await act(async () => ['background', 'active'].forEach(onChange));
  await press('Send an SMS');
  expect(opened().at(-1)).toBe(`sms:+243851234567${isIos ? '&' : '?'}body=${text}`);
});

test('without WhatsApp or a store, the SMS is offered at once', async () => {
  deviceWithout('whatsapp:', 'https:');
  await openItem();
  await press('WhatsApp');
  expect(await screen.findByRole('button', { name: 'Send an SMS' })).toBeTruthy();
});

test('with no dialer, Call shows the number and its network, to copy', async () => {
  deviceWithout('tel:');
  await openItem();
  await press('Call');
  expect(await screen.findByText('+243 851 234 567')).toBeTruthy();
  expect(screen.getByText('Orange')).toBeTruthy();
  await press('Copy');
  await screen.findByRole('button', { name: 'Copied' });
  expect(setStringAsync).toHaveBeenLastCalledWith('+243851234567');
});

test('a call that the person cancels is no error', async () => {
  // iOS rejects when its prompt is cancelled. Android has only opened the dialer, and hears no more.
  if (isIos) deviceWithout('tel:');
  jest.mocked(Linking.canOpenURL).mockResolvedValue(true);
  await openItem();
  await press('Call');
  await waitFor(async () => expect(await tapsOnItem()).toEqual({ call: 1, whatsapp: 0 }));
  expect(opened()).toEqual(['tel:+243851234567']);
  expect(screen.queryByText('Seller’s number')).toBeNull();
  expect(screen.queryByText(/went wrong/)).toBeNull();
});

test('after a restart without data, Call still works, and its tap is counted once the network is back', async () => {
  const first = await openItem();
  await press('WhatsApp');
  await waitFor(async () => expect(await tapsOnItem()).toEqual({ call: 0, whatsapp: 1 }));
  first.close();

  contactBook.setState(contactBook.getInitialState());
  const noData = jest.spyOn(axios, 'request').mockRejectedValue(new AxiosError('Network Error'));
  await openApp({ path: '/my/contacted' });
  setConnected(false);
  await press('Call');
  expect(opened().at(-1)).toBe('tel:+243851234567');
  await waitFor(() => expect(contactBook.getState().unsentTaps).toHaveLength(1));

  noData.mockRestore();
  setConnected(true);
  await waitFor(async () => expect(await tapsOnItem()).toEqual({ call: 1, whatsapp: 1 }));
});

test('Share hands the short link to the system’s sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openItem();
  await press('Share');
  expect(share).toHaveBeenCalledWith({ message: `Robe été & sac #2 · 25,000\u00A0FC\n${market.url}/item/${item.ref}` });
});

test('signing out erases who was contacted', async () => {
  const { session } = await openItem({ as: await market.buyer() });
  await press('Call');
  await waitFor(async () => expect(await tapsOnItem()).toEqual({ call: 1, whatsapp: 0 }));
  await act(() => session.signOut());
  expect(contactBook.getState().contacted).toEqual([]);
});
