import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { placeOrder } from '../server/testing/shopping';
import { defineBackgroundTask } from './backgroundTask';
import { switchLanguage } from './locales';
import { chosenLanguage } from './repositories/preferences';
import { createAppServices } from './services/appServices';
import { openApp, setAppState } from './testing/openApp';
import { phone, tap, wake } from './testing/phoneNotifications';
import { serverForApp } from './testing/serverForApp';

const market = serverForApp();
const bodies = () => phone.shown.map(({ body }) => body);

// Each waking starts from what the device has stored, as a new process does.
beforeAll(() => defineBackgroundTask(createAppServices));
afterEach(() => switchLanguage(null));

async function openAsSeller() {
  phone.permission = 1;
  const seller = await market.seller();
  const app = await openApp({ as: seller, path: '/my/notices' });
  await screen.findByText('No notifications yet');
  return { seller, app };
}

test('a closed app shows each unread notice once, in the chosen language, and a tap opens its screen', async () => {
  const { seller, app } = await openAsSeller();
  app.close();
  await chosenLanguage.write('fr');
  await market.publish(seller, { title: 'Déjà lu' });
  await seller.post('/me/notices/read', { upTo: (await seller.get('/me/notices')).items[0].id });
  await market.publish(seller, { title: 'Pagne <b>wax' });

  expect([await wake(), await wake()]).toEqual([['success'], ['success']]);
  const title = Platform.OS === 'android' ? 'Pagne &lt;b&gt;wax' : 'Pagne <b>wax';
  expect(bodies()).toEqual([expect.stringMatching(`^«.${title}.» est en ligne`)]);

  await chosenLanguage.clear();
  await tap(phone.shown[0]);
  await openApp();
  expect(await screen.findByRole('heading', { name: 'My listings' })).toBeOnTheScreen();
  expect(screen.getAllByRole('heading', { name: 'My listings', includeHiddenElements: true })).toHaveLength(1);
});

test('a closed app gives an amount in dollars in francs too', async () => {
  const { seller, app } = await openAsSeller();
  app.close();
  await (await market.moderator()).put('/moderation/exchange-rate', { cdfPerUsd: 2000 });
  await placeOrder(await market.buyer(), [await market.publish(seller, { currency: 'USD', priceMinor: 1000 })]);
  await wake();
  expect(bodies()).toContainEqual(expect.stringMatching(/\$10 \(≈\s20,000\sFC\)/));
});

test('a notice is a toast in front and a notification behind another app, and signing out removes it', async () => {
  const { seller, app } = await openAsSeller();
  const heard = [];
  app.push.onMessage(event => heard.push(event));
  // The socket opens a moment after the app.
  while (heard.length === 0) {
    const [newest] = (await seller.get('/me/notices')).items;
    if (newest) await seller.post('/me/notices/read', { upTo: newest.id });
    await market.publish(seller, { title: 'Vu devant' });
  }

  setAppState('background');
  await market.publish(seller, { title: 'Venu derrière' });
  await waitFor(() => expect(bodies()).toContain('“Venu derrière” is live.'));
  const before = bodies();
  await wake();
  expect(bodies()).toEqual(before);

  await act(() => app.session.signOut());
  await waitFor(() => expect([phone.shown, [...phone.tasks]]).toEqual([[], []]));
});

test('permission is asked for once, after the first thing that awaits an answer, and a refusal shows nothing', async () => {
  phone.answer = 0;
  const seller = await market.seller();
  const app = await openApp({ as: seller });
  const submit = async () => app.api.call('POST /listings/:id/submit', { params: { id: (await market.draft(seller)).id }, body: {} });
  expect(phone.questions).toBe(0);

  await submit();
  await market.approve(await submit());
  app.close();
  await wake();
  expect([phone.questions, phone.shown]).toEqual([1, []]);
});
