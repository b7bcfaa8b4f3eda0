import { LIMITS } from '@marketplace/contract/limits';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { DELIVERY, fillCart, placeOrder } from '../../../server/testing/shopping';
import { openApp, setConnected } from '../../testing/openApp';
import { serverForApp } from '../../testing/serverForApp';

const market = serverForApp();

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name, disabled: false }));

test('checkout waits for a connection, keeps the address across a restart, and ends on the order', async () => {
  const [seller, buyer] = await Promise.all([market.seller(), market.buyer()]);
  await fillCart(buyer, [await market.publish(seller)]);
  const app = await openApp({ as: buyer, path: '/my/checkout' });
  fireEvent.changeText(await screen.findByLabelText('Address'), DELIVERY.address);
  setConnected(false);
  expect(screen.getByRole('button', { name: 'Place order' })).toBeDisabled();
  setConnected(true);

  app.close();
  await openApp({ path: '/my/checkout' });
  await screen.findByDisplayValue(DELIVERY.address);
  await press(/^Cash on delivery/, 'radio');
  await press('Place order');
  expect(await screen.findByText('Cash due')).toBeOnTheScreen();
  expect((await seller.get('/orders?side=seller')).items).toMatchObject([{ address: DELIVERY.address, phone: buyer.phone }]);
});

test('an item that is being updated stays in the cart while the rest is ordered', async () => {
  const [seller, other, buyer] = await Promise.all([market.seller(), market.seller(), market.buyer()]);
  const [ready, edited] = [await market.publish(seller), await market.publish(other)];
  await fillCart(buyer, [ready, edited]);
  await other.patch(`/listings/${edited.id}`, { title: 'Robe mauve' });
  const app = await openApp({ as: buyer, path: '/my/cart' });
  await screen.findByText(/stays in your cart for later/);
  await press('Checkout');
  fireEvent.changeText(await screen.findByLabelText('Address'), DELIVERY.address);
  await press(/^Cash on delivery/, 'radio');
  await press('Place order');
  await screen.findByText('Cash due');
  expect((await buyer.get('/orders')).items).toMatchObject([{ lines: [{ listingId: ready.id }] }]);

  app.close();
  await openApp({ path: '/my/cart' });
  await screen.findByText('Nothing here can be ordered until it is back.');
  expect(screen.getByRole('button', { name: 'Checkout' })).toBeDisabled();
});

test('each side calls the other from the order', async () => {
  const [seller, buyer] = await Promise.all([market.seller(), market.buyer()]);
  const order = await placeOrder(buyer, [await market.publish(seller)]);
  for (const [person, label, number] of [
    [buyer, /^Call the seller/, seller.phone],
    [seller, /^Call the buyer/, DELIVERY.phone],
  ]) {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const app = await openApp({ as: person, path: `/my/orders/${order.id}` });
    await press(label);
    await waitFor(() => expect(openURL).toHaveBeenLastCalledWith(`tel:${number}`));
    app.close();
  }
});

test('a first order past the limit leads to a call to the seller', async () => {
  const [seller, buyer] = await Promise.all([market.seller(), market.buyer()]);
  await fillCart(buyer, [{ ...(await market.publish(seller, { stock: 100 })), qty: LIMITS.newBuyerUnitsHeld + 1 }]);
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openApp({ as: buyer, path: '/my/checkout' });
  fireEvent.changeText(await screen.findByLabelText('Address'), DELIVERY.address);
  await press('Place order');
  await screen.findByText(/For a large order, call or WhatsApp the seller/);
  await press('Call');
  await waitFor(() => expect(openURL).toHaveBeenLastCalledWith(`tel:${seller.phone}`));
});
