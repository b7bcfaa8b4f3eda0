import fc from 'fast-check';
import { listingFields } from '../../api/listingFields';
import { priceText } from '../../money';
import { SAMPLE_POSTS } from '../../testing/samplePosts';
import { BLANK_LISTING, settleListing } from '../listingRules';
import { readPost } from './postReading';

test.each(SAMPLE_POSTS)('%j', (post, expectedTitle, expectedTerms) => {
  const { title, description, category: _category, kind: _kind, brand: _brand, colour: _colour, attributes, ...terms } = readPost(post);
  expect({ title, ...terms, sizes: attributes.sizes }).toEqual({ title: expectedTitle, ...expectedTerms });
  expect(`${title} ${description}`).not.toMatch(/[*_~\p{Extended_Pictographic}]|999|\d:\d\d/u);
});

test('the description keeps what no field took, and the other lines fill in details', () => {
  expect(readPost('*Dell Latitude 5400*\n_i5 8ème, 16Go, 512 SSD_\n230$\nLivraison 5000 FC\n📍 Gombe\nInfos : 0999999002')).toMatchObject({
    description: 'i5 8ème, 16Go, 512 SSD\nLivraison 5000 FC\nGombe',
    category: 'computers',
    brand: 'Dell',
    attributes: { processor: 'i5', ram: 16, storage: 512, disk: 'ssd' },
  });
  expect(readPost('iPhone 13\n128Go : 420$\n256Go : 480$').description).toBe('128Go : 420$\n256Go : 480$');
});

test('any price that the app writes is read back from a post', () => {
  const written = fc.tuple(fc.integer({ min: 1, max: 4_000_000 }), fc.constantFrom('CDF', 'USD'), fc.constantFrom('fr', 'en'));
  const readsBack = fc.property(written, fc.constantFrom('\n', ' prix : ', '\n💰 '), ([figure, currency, language], lead) => {
    const post = `Tecno Spark 10${lead}${priceText(figure * 100, currency, language)}\n0999999002`;
    expect(readPost(post)).toMatchObject({ title: 'Tecno Spark 10', priceMinor: figure * 100, currency, description: undefined });
  });
  fc.assert(readsBack, { seed: 243 });
});

test('whatever is pasted, what is proposed can be saved', () => {
  const piece = fc.oneof(fc.constantFrom(...SAMPLE_POSTS.flatMap(([post]) => post.split(' '))), fc.string({ unit: 'grapheme' }));
  const isValid = fc.property(fc.array(piece, { maxLength: 40, size: 'max' }), pieces => {
    const fields = listingFields.parse(JSON.parse(JSON.stringify(readPost(pieces.join(' ')))));
    expect(settleListing({ ...BLANK_LISTING, ...fields }).problems).toEqual({});
  });
  fc.assert(isValid, { seed: 243, numRuns: 300 });
});
