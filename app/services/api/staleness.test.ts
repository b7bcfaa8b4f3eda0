import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { serverForApp } from '../../testing/serverForApp';
import { CallFailure } from '../../utils/failure';
import { createAppServices } from '../appServices';
import { refillLongSearches } from '../moderation/cachedLists';
import { followStaleness } from './staleness';
import { httpTransport } from './transport';

const market = serverForApp();

/** An app with no socket. `show` puts a list of so many pages on screen, and gives its fetches since. */
async function appOf(person, transport = httpTransport) {
  const services = createAppServices(transport);
  await market.guest.post('/auth/otp/request', { phone: person.phone });
  await services.session.signIn(person.phone, '123456');
  function show(path, pageCount = 1) {
    const data = { pages: Array(pageCount).fill({ items: [] }) };
    const queryFn = jest.fn(async () => data);
    const options = { queryKey: [path, pageCount], queryFn, initialData: data, staleTime: Infinity, gcTime: Infinity };
    new QueryObserver(services.queryClient, options).subscribe(() => {});
    return queryFn;
  }
  return { ...services, show };
}
const counts = fetches => fetches.map(fetch => fetch.mock.calls.length);

test('a write refetches what its reply names, except a long search, and nothing else', async () => {
  const seller = await market.seller();
  const { id } = await market.publish(seller);
  const { api, queryClient, show } = await appOf(seller);
  const lists = [show('/promotions', 9), show('/deals'), show(`/listings/${id}`), show('/feed', 9), show('/invoices')];
  await api.call('POST /promotions', { body: { percent: 10, endsAt: new Date(Date.now() + 86_400_000).toISOString(), listingIds: [id] } });
  expect(counts(lists)).toEqual([1, 1, 1, 0, 0]);
  expect(queryClient.getQueryState(['/feed', 9]).isInvalidated).toBe(true);

  refillLongSearches(queryClient);
  expect(counts(lists)).toEqual([1, 1, 1, 1, 0]);
});

test('the repeat of a write whose reply was lost refetches, although it changes nothing', async () => {
  const { id } = await market.publish(await market.seller());
  let losesReply = true;
  const { api, show } = await appOf(await market.buyer(), async (call, input, token) => {
    if (!call.startsWith('PUT') || !losesReply) return httpTransport(call, input, token);
    await httpTransport(call, { ...input, onStale: undefined }, token);
    throw new CallFailure('timeout');
  });
  const favourites = show('/me/favourites');
  const save = () => api.call('PUT /me/favourites/:listingId', { params: { listingId: id } });
  await expect(save()).rejects.toMatchObject({ code: 'timeout' });
  losesReply = false;
  await save();
  expect(favourites).toHaveBeenCalledTimes(1);
});

test('a change named both on the socket and in the reply costs one refetch', async () => {
  const { queryClient, show } = await appOf(await market.buyer());
  const cart = show('/cart');
  const staleness = followStaleness(queryClient, jest.fn());
  const write = staleness.watching(async (_call, { onStale }) => {
    staleness.onStale(['/cart']);
    onStale(['/cart']);
    return undefined;
  });
  await write('POST /orders', {}, 'token');
  expect(cart).toHaveBeenCalledTimes(1);

  staleness.onStale(['/cart']);
  await waitFor(() => expect(cart).toHaveBeenCalledTimes(2));
});
