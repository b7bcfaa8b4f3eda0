import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openApp } from '../../testing/openApp';
import { serverForApp } from '../../testing/serverForApp';

const market = serverForApp();
const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));

test('a search that finds nothing is saved, listed by its words and filters, removed and brought back', async () => {
  const buyer = await market.buyer();
  const queries = async () => (await buyer.get('/me/searches')).items.map(search => search.query);
  await openApp({ as: buyer, path: '/browse?q=drone&city=goma&sort=price_asc' });
  await press('Alert me');
  expect(await screen.findByRole('button', { name: 'Alert on' })).toBeOnTheScreen();
  expect(await queries()).toEqual(['q=drone&city=goma']);

  await press('Alerts');
  await press('Lower prices on my favourites', 'switch');
  await waitFor(async () => expect(await buyer.get('/me/alerts')).toEqual({ searches: true, prices: false, shops: true }));
  await press(/^Remove.* drone · Goma/);
  expect(await screen.findByText('No saved searches yet')).toBeOnTheScreen();
  await press('Undo');
  expect(await screen.findByText('drone · Goma')).toBeOnTheScreen();
});
