import { dehydrate, QueryClient } from '@tanstack/react-query';
import { CallFailure } from '../utils/failure';
import { writeBounded } from './boundedCache';

function stored(fill) {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  fill(client);
  const text = writeBounded({ timestamp: 1, buster: '', clientState: dehydrate(client, { shouldDehydrateQuery: () => true }) });
  return { text, states: Object.fromEntries(JSON.parse(text).clientState.queries.map(query => [query.queryKey[0], query.state])) };
}

test('stays under Android’s 2 MB in the widest characters, keeping the feed, favourites and the listings opened last', () => {
  const pages = Array.from({ length: 50 }, (_, page) => ({ items: [{ title: 'Robe' }], nextCursor: `after ${page}` }));
  const { text, states } = stored(client => {
    for (const path of ['/feed', '/me/favourites']) client.setQueryData([path], { pages, pageParams: pages.map(String) }, { updatedAt: 1 });
    for (let n = 1; n <= 1000; n++) client.setQueryData([`/listings/${n}`], { description: '€'.repeat(4000) }, { updatedAt: n + 1 });
  });

  expect(Buffer.byteLength(text)).toBeLessThan(2_000_000);
  expect(states['/feed'].data.pages).toEqual(pages.slice(0, 3));
  expect(states['/me/favourites'].data.pages).toHaveLength(15);
  expect(Object.keys(states)).toEqual(expect.arrayContaining(['/listings/1000', '/listings/900']));
  expect(states['/listings/1']).toBeUndefined();
});

test('a reply outlasts a failed refetch, but not the server saying that it is gone', () => {
  const { states } = stored(client => {
    for (const code of ['network', 'not_found'] as const) {
      client.setQueryData([code], { title: 'Robe' });
      client
        .getQueryCache()
        .find({ queryKey: [code] })
        .setState({ status: 'error', error: new CallFailure(code) });
    }
  });
  expect(states).toEqual({ network: expect.objectContaining({ status: 'success', error: null, data: { title: 'Robe' } }) });
});
