import { readFileSync } from 'node:fs';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { INVOICE, PAYMENT } from '../../../../server/testing/ownedThings';
import { advanceOrder, placeOrder } from '../../../../server/testing/shopping';
import { openApp } from '../../../testing/openApp';
import { serverForApp } from '../../../testing/serverForApp';

const market = serverForApp();

const press = async name => fireEvent.press(await screen.findByRole('button', { name, disabled: false }));

test('a seller records the refund of a deposit, and the buyer confirms it', async () => {
  const [seller, buyer] = await Promise.all([market.seller(), market.buyer()]);
  const order = await placeOrder(buyer, [await market.publish(seller, { currency: 'USD', priceMinor: 5000 })]);
  await seller.post('/payments', { ...PAYMENT, invoiceId: (await seller.post('/invoices', { ...INVOICE, orderId: order.id })).id });
  await advanceOrder(seller, order, 'cancelled');

  const app = await openApp({ as: seller, path: `/my/orders/${order.id}` });
  await screen.findByText(/^You owe Acheteur test \$1\./);
  await press('Record the refund');
  await press('Save');
  await screen.findByText('Acheteur test has been asked to confirm it.');
  app.close();

  await openApp({ as: buyer, path: `/my/orders/${order.id}` });
  await press('I received it');
  await screen.findByText('Received');
  expect(screen.queryByText('Refund due')).toBeNull();
});

test('the ledger is shared as a file', async () => {
  await openApp({ as: await market.moderator(), path: '/staff/ledger' });
  await press('Export CSV');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/ledger\.csv$/), expect.objectContaining({ mimeType: 'text/csv' }))
  );
  expect(readFileSync(new URL(shareAsync.mock.lastCall[0]), 'utf8')).toMatch(/^\uFEFF"Collected \(UTC\)",/);
});
