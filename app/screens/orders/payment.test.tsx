import { fireEvent, screen } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { advanceOrder, DELIVERY, fillCart, placeOrder } from '../../../server/testing/shopping';
import { openApp } from '../../testing/openApp';
import { serverForApp } from '../../testing/serverForApp';

const market = serverForApp();
const DECLINED = { payMethod: 'mpesa', phone: '+243810000099' };

// An open sheet comes after the screen's own buttons.
const press = async (name, role = 'button') => fireEvent.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1));

async function declinedFirstOfTwo() {
  const buyer = await market.buyer();
  const items = [await market.publish(await market.seller()), await market.publish(await market.seller())];
  await placeOrder(buyer, items, DECLINED);
  const ids = (await buyer.get('/orders')).items.map(({ id }) => id);
  await openApp({ as: buyer, path: `/my/orders/${ids[0]}/pay?among=${ids}` });
  await screen.findByText('Payment failed');
  return () => Promise.all(ids.map(id => buyer.get(`/orders/${id}`)));
}

test('the second order of a checkout is charged to the number that paid the first', async () => {
  const orders = await declinedFirstOfTwo();
  fireEvent.changeText(screen.getByLabelText('Mobile money number'), '099 123 4567');
  await press('Retry');
  await screen.findByText('Orders');
  const paid = { payStatus: 'paid', payMethod: 'airtel', payerPhone: '+243991234567' };
  expect(await orders()).toMatchObject([paid, paid]);
});

test('a declined order switches to cash, and the next one is not charged unasked', async () => {
  const orders = await declinedFirstOfTwo();
  await press(/^Cash on delivery/, 'radio');
  await press('Pay in cash');
  await screen.findByText('How will you pay this order?');
  expect(screen.getByRole('radio', { name: /^Cash on delivery/ })).toBeChecked();
  expect(await orders()).toMatchObject([{ payStatus: 'cod_due' }, { payStatus: 'pending', paymentRef: null }]);
});

test('the buyer who loses the last unit is told which, and buys the rest', async () => {
  const [seller, buyer] = await Promise.all([market.seller(), market.buyer()]);
  const [dress, bag] = [await market.publish(seller, { title: 'Robe longue' }), await market.publish(seller, { title: 'Sac' })];
  const order = await placeOrder(buyer, [dress, bag], { payMethod: 'mpesa' });
  await placeOrder(await market.buyer(), [dress]);
  await openApp({ as: buyer, path: `/my/orders/${order.id}/pay` });
  await screen.findByText(/^Too few are left of: Robe longue\./);
  await press('Buy the rest');
  fireEvent.changeText(await screen.findByLabelText('Address'), DELIVERY.address);
  await press('Place order');
  await screen.findByText('Paid');
  expect((await buyer.get('/orders')).items).toMatchObject([{ lines: [{ title: 'Sac' }] }, { status: 'cancelled' }]);
});

test('a lost reply to "Place order" still ends on the order, and the next checkout remembers cash', async () => {
  const [seller, buyer] = await Promise.all([market.seller(), market.buyer()]);
  const item = await market.publish(seller, { stock: 5 });
  await fillCart(buyer, [item]);
  const app = await openApp({ as: buyer, path: '/my/checkout' });
  fireEvent.changeText(await screen.findByLabelText('Address'), DELIVERY.address);
  await screen.findByRole('radio', { name: 'M-Pesa', checked: true });
  await press(/^Cash on delivery/, 'radio');
  const losing = axios.interceptors.response.use(response => {
    if (response.config.method !== 'post' || !response.config.url.endsWith('/orders')) return response;
    axios.interceptors.response.eject(losing);
    throw new AxiosError('Network Error');
  });
  await press('Place order');
  await screen.findByText('Cash due');
  expect((await buyer.get('/orders')).items).toHaveLength(1);

  app.close();
  await fillCart(buyer, [item]);
  await openApp({ path: '/my/checkout' });
  await screen.findByRole('radio', { name: 'M-Pesa', checked: false });
  expect(screen.getByRole('radio', { name: /^Cash on delivery/ })).toBeChecked();
});

test('a seller cancels a shipped order as not delivered', async () => {
  const [seller, buyer] = await Promise.all([market.seller(), market.buyer()]);
  const order = await advanceOrder(seller, await placeOrder(buyer, [await market.publish(seller)]), 'confirmed', 'shipped');
  await openApp({ as: seller, path: `/my/orders/${order.id}` });
  await press('Cancel as not delivered');
  await screen.findByText(/^The items go back on sale/);
  await press('Cancel as not delivered');
  expect(await screen.findByText('This order was cancelled because it was not delivered.')).toBeOnTheScreen();
});
