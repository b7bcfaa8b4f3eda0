import { fireEvent, screen } from '@testing-library/react-native';
import { openApp } from '../../testing/openApp';
import { serverForApp } from '../../testing/serverForApp';

const market = serverForApp();
const phone = (title, dollars) => ({ title, category: 'phones', currency: 'USD', priceMinor: dollars * 100 });
const RANGE = /^Usual price: \$100\s–\s\$120$/;
let seller, cheap;

beforeAll(async () => {
  await (await market.moderator()).put('/moderation/exchange-rate', { cdfPerUsd: 2000 });
  for (const dollars of [90, 100, 110, 120, 130]) await market.publish(await market.seller(), phone('Tecno Spark 20', dollars));
  seller = await market.seller();
  await market.publish(seller, phone('Tecno Spark 20 Pro', 200));
  cheap = await market.publish(seller, { ...phone('Spark 20 urgent', 20), deliveryMode: 'paid', deliveryFeeMinor: 300, negotiable: true });
});

test('a price far below the usual one gets a caution, and one tap lists the comparable listings and no others', async () => {
  await openApp({ path: `/item/${cheap.id}` });
  expect(await screen.findByText(/^Scams often/)).toBeOnTheScreen();
  fireEvent.press(await screen.findByText('Usual price: $100 – $120 (≈ 200,000 FC – 240,000 FC)'));
  await screen.findByText(/middle price is \$110 \(≈ 220,000 FC\)/);
  expect(await screen.findAllByRole('link', { name: /Spark 20/ })).toHaveLength(5);
});

test('a delivery fee and an offer in dollars are given in francs too', async () => {
  await openApp({ path: `/item/${cheap.id}` });
  await screen.findByText(/^Delivery.*\$3 \(≈ 6,000 FC\)/);
  fireEvent.press(await screen.findByText(/^Last price/));
  await screen.findByText(/\$20 \(≈ 40,000 FC\)/);
  fireEvent.press(screen.getByText('$18'));
  expect(await screen.findByText(/^≈ 36,000 FC/)).toBeOnTheScreen();
});

test('the editor shows the usual price of what is typed, and warns until the price is near it', async () => {
  await openApp({ as: seller, path: `/my/listings/${cheap.id}/edit` });
  expect(await screen.findByText(/^Your price is far below/)).toBeOnTheScreen();
  fireEvent.changeText(screen.getByDisplayValue('20'), '105');
  expect(await screen.findByText('From 5 comparable items.')).toBeOnTheScreen();
  expect(screen.getByText(RANGE)).toBeOnTheScreen();
});
