import { PAGE_REPLIES_ID } from '@marketplace/contract/site/serverPage';
import { serverForTests } from '../testing/testServer';

const market = serverForTests();

async function repliesIn(address, cookie = '') {
  const { body } = await market.guest.send('GET', address, undefined, { accept: 'text/html', cookie });
  return JSON.parse(new RegExp(`id="${PAGE_REPLIES_ID}">(.*?)</script>`).exec(body)?.[1] ?? '[]');
}

const addressOf = ({ call, input }) => `${call.slice('GET '.length).replace(':id', input.params?.id)}?${new URLSearchParams(input.query)}`;

test('a page carries exactly what the API answers a guest, whatever a seller wrote', async () => {
  const { id, category } = await market.publish(await market.seller(), { title: 'Robe $& fine', description: '</script><!-- <b>Neuve' });
  for (const page of ['/', `/item/${id}`, `/browse/${category}`, '/browse?q=robe']) {
    const replies = await repliesIn(page);
    expect(JSON.stringify(replies)).toContain('Robe $& fine');
    for (const carried of replies) expect(carried.reply).toEqual(await market.guest.get(addressOf(carried)));
  }
});

test('a browser that the app has left a cookie in gets none', async () => {
  const { id } = await market.publish(await market.seller());
  for (const cookie of ['lists=all', 'hidden=OTHER']) expect(await repliesIn(`/item/${id}`, cookie)).toEqual([]);
});
