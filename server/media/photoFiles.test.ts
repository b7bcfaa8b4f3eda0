import { serverForTests } from '../testing/testServer';

const market = serverForTests();

test('a photo is sent with its type and length, to be kept for good', async () => {
  const { photo } = await market.seller();
  for (const [size, type] of Object.entries({ thumb: 'image/webp', share: 'image/jpeg' })) {
    const url = `${market.url}/media/${photo.key}/${size}`;
    const reply = await fetch(url);
    const length = String((await reply.arrayBuffer()).byteLength);
    const expected = { 'content-type': type, 'content-length': length, 'cache-control': 'private, max-age=31536000, immutable' };
    expect(Object.fromEntries(reply.headers)).toMatchObject(expected);
    expect(Object.fromEntries((await fetch(url, { method: 'HEAD' })).headers)).toMatchObject(expected);
    expect((await fetch(url, { headers: { 'if-none-match': reply.headers.get('etag') } })).status).toBe(304);
  }
});
