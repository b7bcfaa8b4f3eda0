import { waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { serverForApp } from '../../testing/serverForApp';
import { createEventSocket, reconnectDelay } from './socket';

const market = serverForApp();

test('the wait before reconnecting grows with each failure, from half a second to at most half a minute', () => {
  fc.assert(
    fc.property(fc.nat(2000), fc.double({ min: 0, max: 1, noNaN: true }), (failures, random) => {
      const delay = reconnectDelay(failures, random);
      return delay >= 500 && delay <= 30_000 && reconnectDelay(failures + 1, random) >= delay;
    }),
    { seed: 1 }
  );
});

test('after a refused token it asks for a checked one, reconnects and hears events', async () => {
  const seller = await market.seller();
  const socket = createEventSocket(async checked => (checked ? seller.accessToken : 'expired'));
  const heard = jest.fn();
  socket.onEvent(heard);
  let disconnect;
  await new Promise(opened => (disconnect = socket.connect(opened)));

  const { id } = await market.publish(seller);
  await waitFor(() => expect(heard).toHaveBeenCalledWith(expect.objectContaining({ type: 'listing.state', id, state: 'live' })));
  disconnect();
});
