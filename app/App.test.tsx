import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { newPhone } from '../server/testing/people';
import { openApp, setConnected } from './testing/openApp';
import { serverForApp } from './testing/serverForApp';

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
