import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import fs from 'node:fs';
import * as SecureStore from 'expo-secure-store';
import { BackHandler, DeviceEventEmitter, Modal, Platform, RefreshControl } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { newPhone } from '../server/testing/people';
import { useCurrentToast } from './contexts/toasts';
import { draftPhotoFiles } from './repositories/draftPhotoFiles';
import { keepPdf } from './repositories/pdfFiles';
import { openApp, setConnected } from './testing/openApp';
import { Paths } from './testing/phoneFiles';
import { divertToPortal, serverForApp } from './testing/serverForApp';

const market = serverForApp();

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

test('a fresh install opens on sign-in, leads through the profile to Home, and is still signed in after a restart', async () => {
  const app = await openApp({ firstLaunch: true });
  await type('Phone number', newPhone().replace('+243', '0'));
  await press('Send code');
  await type('6-digit code', '123456');
  await type('Display name', 'Client test');
  await press(/^City/);
  await press(/^Goma/, 'radio');
  await press('Continue');
  expect(await screen.findByText('No items yet')).toBeOnTheScreen();

  const refreshToken = await SecureStore.getItemAsync('refreshToken');
  expect(refreshToken).toBeTruthy();
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(refreshToken);

  app.close();
  await openApp();
  await press('Account', 'tab');
  expect(await screen.findByText('Client test')).toBeOnTheScreen();
});

test('a fresh install can browse first', async () => {
  await openApp({ firstLaunch: true });
  await press('Browse first');
  expect(await screen.findByText('No items yet')).toBeOnTheScreen();
});

test('a link opens on its content even at the first launch, with Home beneath', async () => {
  await openApp({ firstLaunch: true, path: '/my/settings' });
  expect(await screen.findByText('Language')).toBeOnTheScreen();
  await press('Back');
  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});

test('a link opens with the punctuation that followed it in a message', async () => {
  const seller = await market.seller({ name: 'Chez Ponctuation' });
  const { id } = await market.publish(seller, { title: 'Robe partagée' });
  for (const [path, name] of [
    [`/item/${id}).`, 'Robe partagée'],
    [`/shop/${seller.shop.id},`, 'Chez Ponctuation'],
  ]) {
    const app = await openApp({ path });
    expect(await screen.findAllByRole('heading', { name })).not.toHaveLength(0);
    app.close();
  }
});

test('a link that was cut short is a page not found', async () => {
  await openApp({ path: '/my/%E2%8' });
  expect(await screen.findByText('Page not found')).toBeOnTheScreen();
});

test('a notice sent while the phone had no connection is there when it returns', async () => {
  const seller = await market.seller();
  await openApp({ as: seller, path: '/my/notices' });
  await screen.findByText('No notifications yet');
  setConnected(false);
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  await market.publish(seller, { title: 'Pagne du soir' });
  setConnected(true);
  expect(await screen.findByText('“Pagne du soir” is live.')).toBeOnTheScreen();
});

test('a cold start on a dead connection shows what was kept, says that it is offline, and recovers by itself', async () => {
  const seller = await market.seller();
  await market.publish(seller, { title: 'Sac gardé' });
  const app = await openApp({ as: await market.buyer({ name: 'Sans forfait' }) });
  await waitFor(async () => expect(await AsyncStorage.getItem('queries')).toContain('Sac gardé'));
  app.close();

  const { restore } = await divertToPortal();
  await openApp();
  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await waitFor(() => expect(useCurrentToast.getState().toast?.text).toMatch(/^No connection/));
  expect(screen.getByRole('link', { name: /^Sac gardé/ })).toBeOnTheScreen();

  await market.publish(seller, { title: 'Sac nouveau' });
  restore();
  expect(await screen.findByRole('link', { name: /^Sac nouveau/ })).toBeOnTheScreen();
  expect(screen.queryByText('Offline')).toBeNull();
  await press('Account', 'tab');
  expect(await screen.findByText('Sans forfait')).toBeOnTheScreen();
});

test('Back closes a sheet, then the screen, with one gesture root above them all', async () => {
  const isAndroid = Platform.OS === 'android';
  const exit = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
  const pressSystemBack = () => act(() => void DeviceEventEmitter.emit('hardwareBackPress'));
  await openApp({ path: '/browse/phones' });
  expect(screen.UNSAFE_getAllByType(GestureHandlerRootView)[0].findByProps({ role: 'main' })).toBeTruthy();

  await press(/^Sort/);
  if (isAndroid) fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  else await press('Close');
  expect(screen.queryByRole('heading', { name: 'Sort' })).toBeNull();

  await (isAndroid ? pressSystemBack() : press('Back'));
  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  expect(exit).not.toHaveBeenCalled();
  pressSystemBack();
  expect(exit).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

test('signing out empties the secure store and the app’s files', async () => {
  const files = () =>
    [Paths.cache, Paths.document].flatMap(({ path }) =>
      fs.readdirSync(path, { recursive: true, withFileTypes: true }).filter(entry => entry.isFile())
    );
  const app = await openApp({ as: await market.buyer({ name: 'Sur le départ' }) });
  await draftPhotoFiles.keep('photo', keepPdf('AAAA', 'photo'));
  keepPdf('AAAA', 'INV-0001');
  expect(files()).toHaveLength(2);

  await act(() => app.session.signOut());
  expect([await SecureStore.getItemAsync('refreshToken'), files()]).toEqual([null, []]);
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain('Sur le départ');
});
