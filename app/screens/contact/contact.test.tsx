import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { setStringAsync } from 'expo-clipboard';
import { AppState, Platform } from 'react-native';
import { contactBook } from '../../repositories/contactBook';
import { openApp, setConnected } from '../../testing/openApp';
import { cancelCalls, deviceWithout, opened, shared, withPhoneApps } from '../../testing/phoneApps';
import { serverForApp } from '../../testing/serverForApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const market = serverForApp();
withPhoneApps();
const isIos = Platform.OS === 'ios';
const STORE_PAGE = isIos ? 'https://apps.apple.com/app/id310633997' : 'https://play.google.com/store/apps/details?id=com.whatsapp';

let seller, item, text;
const lastOpened = url => waitFor(() => expect(opened().at(-1)).toBe(url));
const press = async name => fireEvent.press(await screen.findByRole('button', { name }));
const tapsOnItem = async () => (await seller.get(`/listings/${item.id}`)).taps;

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
});

test('with WhatsApp, one tap opens the conversation, whatever canOpenURL would have said', async () => {
  await openItem();
  await press('WhatsApp');
  await lastOpened(`whatsapp://send?phone=243851234567&text=${text}`);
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
  cancelCalls();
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
  await lastOpened('tel:+243851234567');
  await waitFor(() => expect(contactBook.getState().unsentTaps).toHaveLength(1));

  noData.mockRestore();
  setConnected(true);
  await waitFor(async () => expect(await tapsOnItem()).toEqual({ call: 1, whatsapp: 1 }));
});

test('Share hands the short link to the system’s sheet', async () => {
  await openItem();
  await press('Share');
  expect(shared()).toEqual([`Robe été & sac #2 · 25,000\u00A0FC\n${market.url}/item/${item.ref}`]);
});

test('a shop opens at its own address, shares it, and counts a tap', async () => {
  await openApp({ path: `/s/${seller.shop.handle}` });
  await press('Share');
  expect(shared()).toEqual([`${seller.shop.name}\n${market.url}/s/${seller.shop.handle}`]);
  await press('Call');
  await waitFor(async () => expect((await seller.get('/me/contacts')).items[0]).toMatchObject({ channel: 'call', listing: null }));
  await press('WhatsApp');
  await waitFor(() => expect(opened().at(-1)).toContain(encodeURIComponent(`${market.url}/s/${seller.shop.handle}`)));
});

test('an open listing dials the number that the seller has now, or the cached one if the network hangs', async () => {
  const mover = await market.seller();
  item = await market.publish(mover);
  await openItem();
  await mover.post('/shops/number-code', { phone: '+243991112233' });
  await mover.patch(`/shops/${mover.shop.id}`, { callPhone: '+243991112233', callPhoneCode: '123456' });
  await press('Call');
  await lastOpened('tel:+243991112233');

  const hanging = jest.spyOn(axios, 'request').mockReturnValue(new Promise(() => {}));
  await press('WhatsApp');
  await waitFor(() => expect(opened().at(-1)).toContain(`phone=${mover.phone.slice(1)}`));
  hanging.mockRestore();
});

test('an offer is read as typed, and one above the price is questioned', async () => {
  item = await market.publish(seller, { negotiable: true });
  await openItem();
  await press('Last price?');
  fireEvent.changeText(await screen.findByLabelText('Your offer'), '200 000');
  await press('Send my offer');
  await screen.findByText(/more than the asking price/);
  fireEvent.changeText(screen.getByLabelText('Your offer'), '20 mille');
  fireEvent(screen.getByLabelText('Your offer'), 'submitEditing');
  await waitFor(() => expect(decodeURIComponent(opened().join())).toContain('text=Hello, I can offer 20,000\u00A0FC.'));
});

test('Call me back gives the number only after saying so', async () => {
  const buyer = await market.buyer();
  const waiting = async () => (await seller.get('/me/call-requests')).items;
  await openItem({ as: buyer });
  await press('Call me back');
  await screen.findByText(/will see your name, your number/);
  expect(await waiting()).toEqual([]);
  await press('Give my number');
  await waitFor(async () => expect(await waiting()).toMatchObject([{ phone: buyer.phone, listing: { id: item.id } }]));
});

test('a blocked seller’s link says so, and Unblock opens the item', async () => {
  const buyer = await market.buyer();
  await buyer.put(`/me/blocks/${seller.shop.id}`);
  await openApp({ as: buyer, path: `/item/${item.ref}` });
  await screen.findByText('You have blocked this seller');
  await press(`Unblock ${seller.shop.name}`);
  expect(await screen.findByRole('button', { name: 'Call' })).toBeTruthy();
});

test('signing out erases who was contacted', async () => {
  const { session } = await openItem({ as: await market.buyer() });
  await press('Call');
  await waitFor(async () => expect(await tapsOnItem()).toEqual({ call: 1, whatsapp: 0 }));
  await act(() => session.signOut());
  expect(contactBook.getState().contacted).toEqual([]);
});
