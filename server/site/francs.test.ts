import { serverForTests } from '../testing/testServer';

const market = serverForTests();

test('on a listing’s page and in its link’s preview, every amount in dollars has its francs', async () => {
  await (await market.moderator()).put('/moderation/exchange-rate', { cdfPerUsd: 2000 });
  const { id } = await market.publish(await market.seller(), {
    title: 'Pagne',
    category: 'wax',
    attributes: { lengthYards: 6 },
    currency: 'USD',
    priceMinor: 6000,
    deliveryMode: 'paid',
    deliveryFeeMinor: 300,
  });
  const html = await market.guest.get(`/item/${id}`, undefined, { accept: 'text/html', 'accept-language': 'en' });
  const page = html.replaceAll('\u00A0', ' ');
  for (const text of ['content="Pagne · $60 (≈ 120,000 FC)"', '$10 (≈ 20,000 FC)', '$3 (≈ 6,000 FC)']) expect(page).toContain(text);
});
