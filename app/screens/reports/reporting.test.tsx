import { fireEvent, screen } from '@testing-library/react-native';
import { openApp } from '../../testing/openApp';
import { serverForApp } from '../../testing/serverForApp';

const market = serverForApp();

test('a screen reader’s action on a card, then a reason, stores a report and takes the card away', async () => {
  const listing = await market.publish(await market.seller(), { title: 'Montre suspecte' });
  const buyer = await market.buyer();
  await openApp({ as: buyer });

  const card = await screen.findByLabelText(/^Montre suspecte/);
  expect(card.props.accessibilityActions).toEqual([{ name: 'longpress', label: 'Report' }]);
  fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: 'longpress' } });
  fireEvent.press(await screen.findByText('Scam'));

  expect(await screen.findByText('Report sent')).toBeTruthy();
  expect((await buyer.get('/me/reports')).items).toMatchObject([{ targetId: listing.id, reason: 'scam' }]);
  expect(screen.queryByLabelText(/^Montre suspecte/, { includeHiddenElements: true })).toBeNull();
});

test('a moderator opens a case and removes the listing', async () => {
  const listing = await market.publish(await market.seller(), { title: 'Faux parfum' });
  const sent = { targetType: 'listing', targetId: listing.id, reason: 'prohibited', note: 'Contrefaçon' };
  await (await market.buyer()).post('/reports', sent);
  await openApp({ as: await market.moderator(), path: '/staff/cases' });

  fireEvent.press(await screen.findByText('Faux parfum'));
  expect(await screen.findByText('Contrefaçon')).toBeTruthy();
  fireEvent.press(screen.getByRole('button', { name: 'Remove listing' }));
  fireEvent.press(screen.getAllByRole('button', { name: 'Remove listing' }).at(-1));
  expect(await screen.findByText('Listing removed: “Faux parfum”.')).toBeTruthy();
  expect((await market.guest.send('GET', `/listings/${listing.id}`)).status).toBe(404);
});
