import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import * as Location from 'expo-location';
import { RefreshControl } from 'react-native';
import { newPhone } from '../../../../server/testing/people';
import { openApp, setConnected } from '../../../testing/openApp';
import { divertToPortal, serverForApp } from '../../../testing/serverForApp';

jest.mock('expo-location', () => ({
  LocationAccuracy: { Low: 2 },
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const market = serverForApp();
const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));

describe('the nearest city', () => {
  function phoneAnswers({ granted = true, at = undefined }) {
    jest.mocked(Location.requestForegroundPermissionsAsync).mockReset().mockResolvedValue({ granted });
    jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(null);
    jest.mocked(Location.getCurrentPositionAsync).mockImplementation(async () => {
      if (!at) throw new Error('Location services are turned off');
      return { coords: { latitude: at[0], longitude: at[1] } };
    });
  }

  test('is asked for on a tap and never at launch, and only the city is kept', async () => {
    phoneAnswers({ at: [-11.6123, 27.4567] });
    await openApp();
    await press('Choose your city');
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    await press(/^Use my location/);
    expect(await screen.findByRole('button', { name: 'My city: Lubumbashi' })).toBeOnTheScreen();
    expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toMatch(/11\.6123|27\.4567/);
  });

  test.each([
    ['a refusal', { granted: false }, /^Location is not allowed/],
    ['location turned off', {}, /^Your position could not be found/],
    ['a position in Brussels', { at: [50.85, 4.35] }, /outside the country/],
  ])('%s says so and leaves the list', async (_, answers, message) => {
    phoneAnswers(answers);
    await openApp();
    await press('Choose your city');
    await press(/^Use my location/);
    expect(await screen.findByText(message)).toBeOnTheScreen();
    await press(/^Matadi/, 'radio');
    expect(await screen.findByRole('button', { name: 'My city: Matadi' })).toBeOnTheScreen();
  });

  test('fills the city at profile set-up', async () => {
    phoneAnswers({ at: [0.5, 25.2] });
    await openApp({ as: { phone: newPhone() }, path: '/sign-in' });
    await press(/^City/);
    await press(/^Use my location/);
    expect(await screen.findByRole('button', { name: 'City, Kisangani' })).toBeOnTheScreen();
  });
});

test('after a restart with no network, the feed, an opened listing and favourites are still there', async () => {
  const prefetch = jest.spyOn(Image, 'prefetch').mockResolvedValue(true);
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  const saved = await market.publish(seller, { title: 'Robe de soirée' });
  await buyer.put(`/me/favourites/${saved.id}`);
  await seller.post(`/listings/${saved.id}/sold`);
  const opened = await market.publish(seller, { title: 'Robe de plage', description: 'Coton léger.' });

  const app = await openApp({ as: buyer });
  await press(/^Robe de plage/, 'link');
  await waitFor(async () => expect(await AsyncStorage.getItem('queries')).toMatch(/^(?=.*Coton léger)(?=.*Robe de soirée)/));
  expect(prefetch).toHaveBeenCalledWith([expect.stringContaining(`${seller.photo.key}/thumb`)], 'disk');
  app.close();
  // The server no longer has any of it, so what shows can only come from the device.
  for (const { id } of [saved, opened]) await seller.delete(`/listings/${id}`);

  onlineManager.setOnline(false);
  await openApp();
  setConnected(false);
  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  await press(/^Robe de plage/, 'link');
  expect(await screen.findByText('Coton léger.')).toBeOnTheScreen();
  await press('Back');
  await press('Favourites');
  expect(await screen.findByRole('link', { name: /^Robe de soirée, Sold/ })).toBeOnTheScreen();
});

test('a pull that fails keeps every page loaded, and one that works starts again from the first', async () => {
  const seller = await market.seller();
  await market.publish(seller, { title: 'Robe du jour' });
  const { queryClient } = await openApp();
  await screen.findByRole('link', { name: /^Robe du jour/ });
  const feed = { queryKey: ['/feed'], type: 'active' };
  queryClient.setQueriesData(feed, ({ pages: [first] }) => ({
    pages: [first, { items: [{ ...first.items[0], id: 'older', title: 'Robe d’hier' }] }],
    pageParams: ['', 'next'],
  }));
  await screen.findByRole('link', { name: /^Robe d’hier/ });
  const pageCount = () => queryClient.getQueriesData(feed)[0][1].pages.length;
  const pull = () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh();

  const { restore } = await divertToPortal();
  await pull();
  restore();
  expect(pageCount()).toBe(2);
  await waitFor(() => pull().then(() => expect(pageCount()).toBe(1)));
});
