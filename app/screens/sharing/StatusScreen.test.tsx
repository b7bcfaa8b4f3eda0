import { readFileSync } from 'node:fs';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { isRunningInExpoGo } from 'expo';
import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { openApp } from '../../testing/openApp';
import { serverForApp } from '../../testing/serverForApp';

jest.mock('react-native-share', () => ({ __esModule: true, default: { open: jest.fn(async () => ({ success: true })) } }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const market = serverForApp();
const press = async name => fireEvent.press(await screen.findByRole('button', { name, busy: false }));

async function openWithTwo({ inExpoGo }) {
  jest.clearAllMocks();
  isRunningInExpoGo.mockReturnValue(inExpoGo);
  const seller = await market.seller();
  const [first, second, draft] = [await market.publish(seller), await market.publish(seller), await market.draft(seller)];
  await openApp({ as: seller, path: `/my/status?refs=${first.ref},${second.ref},${draft.ref}` });
  await screen.findByText(/1 item is not live/);
  return [first, second].map(({ ref }) => expect.stringContaining(`/${ref}.jpg`));
}

test('the live listings go to the share sheet together, with the link as caption or, on iOS, copied', async () => {
  const files = await openWithTwo({ inExpoGo: false });
  await press('Share 2 pictures');
  await waitFor(() => expect(Share.open).toHaveBeenCalledTimes(1));
  const [{ urls, message }] = Share.open.mock.lastCall;
  expect(urls).toEqual(files);
  expect(readFileSync(urls[0].replace('file://', '')).toString('hex', 0, 3)).toBe('ffd8ff');
  const link = expect.stringContaining(`${market.url}/s`);
  expect([message, setStringAsync.mock.lastCall?.[0]]).toEqual(Platform.OS === 'ios' ? [undefined, link] : [link, undefined]);
});

test('Expo Go shares them one after the other', async () => {
  const files = await openWithTwo({ inExpoGo: true });
  await press('Share 1 picture');
  await waitFor(() => expect(screen.queryByText(/1 more comes next/)).toBeNull());
  await press('Share 1 picture');
  await waitFor(() => expect(shareAsync.mock.calls.map(([uri]) => uri)).toEqual(files));
});

test('a seller’s own listing leads to its picture', async () => {
  const seller = await market.seller();
  await openApp({ as: seller, path: `/item/${(await market.publish(seller)).ref}` });
  fireEvent.press(await screen.findByRole('button', { name: 'Share as a status' }));
  expect(await screen.findByRole('button', { name: 'Share 1 picture', busy: false })).toBeEnabled();
});
