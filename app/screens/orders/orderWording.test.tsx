import { fireEvent, screen } from '@testing-library/react-native';
import { fillCart, placeOrder } from '../../../server/testing/shopping';
import { invoiceBody } from '../../../server/testing/trading';
import { openApp } from '../../testing/openApp';
import { serverForApp } from '../../testing/serverForApp';

const market = serverForApp();

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name, disabled: false }));

test('an order that is collected asks for no address, and is never said to be shipped', async () => {
  const [seller, buyer] = await Promise.all([market.seller(), market.buyer()]);
  await fillCart(buyer, [await market.publish(seller, { deliveryMode: 'collection' })]);
  let app = await openApp({ as: buyer, path: '/my/checkout' });
  await press(/^Cash on collection/, 'radio');
  expect(screen.queryByLabelText('Address')).toBeNull();
  await press('Place order');
  await screen.findByText('Agree on the place and time by phone.');
  app.close();

  const [{ id }] = (await buyer.get('/orders')).items;
  app = await openApp({ as: seller, path: `/my/orders/${id}` });
  await press('Confirm order');
  await press('Mark as ready to collect');
  await screen.findByRole('button', { name: 'Mark as handed over' });
  expect(screen.getByRole('button', { name: 'Cancel as not collected' })).toBeOnTheScreen();
  expect(screen.queryByText(/shipped|delivered/i)).toBeNull();
  app.close();

  await openApp({ as: buyer, path: '/my/notices' });
  await screen.findByText(/is ready to collect/);
});

test('an order in dollars gives its unit price, the cash left to pay and its notices in francs too', async () => {
  const [seller, buyer, moderator] = await Promise.all([market.seller(), market.buyer(), market.moderator()]);
  await moderator.put('/moderation/exchange-rate', { cdfPerUsd: 2000 });
  const item = await market.publish(seller, { currency: 'USD', priceMinor: 1000, stock: 3 });
  const order = await placeOrder(buyer, [{ ...item, qty: 3 }]);
  const invoice = await seller.post('/invoices', invoiceBody(3000, { orderId: order.id, currency: 'USD' }));
  await seller.post('/payments', { invoiceId: invoice.id, amountMinor: 500, currency: 'USD', method: 'cash' });
  const app = await openApp({ as: buyer, path: `/my/orders/${order.id}` });
  await screen.findByText('Cash due: $25 (≈ 50,000 FC)');
  expect(screen.getByText(/3 × \$10 \(≈ 20,000 FC\)/)).toBeOnTheScreen();
  app.close();

  await seller.patch(`/orders/${order.id}/status`, { status: 'confirmed' });
  await openApp({ as: buyer, path: '/my/notices' });
  await screen.findByText(/\$30 \(≈ 60,000 FC\)/);
});
