import { listingFields } from '@marketplace/contract/api/listingFields';
import { CATEGORY_IDS } from '@marketplace/contract/catalogue/table';
import { settleListing } from '@marketplace/contract/listingRules';
import { check } from '@marketplace/contract/validation';
import fc from 'fast-check';
import { draggedFrame, pixelsIn, WHOLE_PICTURE } from '../../utils/photoGeometry';
import { blankForm, readForm, withEdit } from './form';
import { proposalFor } from './proposals';

fc.configureGlobal({ seed: 243, numRuns: 300 });

const BLANK = blankForm({ city: 'kinshasa' }, 'fr');
const TECNO = { category: 'phones', kind: 'smartphone', brand: 'Tecno', colour: 'blue', attributes: { storage: 128, ram: 8 } } as const;

test('whatever is typed, what is sent is accepted by the server’s rules and stored unchanged', () => {
  const text = fc.oneof(fc.fullUnicodeString({ maxLength: 90, size: 'max' }), fc.stringOf(fc.constantFrom(...'0123456789 ,.kx\0')));
  const typed = fc.record({
    ...{ title: text, description: text, brand: text, price: text, oldPrice: text, deliveryFee: text, stock: text },
    category: fc.constantFrom(null, ...CATEGORY_IDS),
    currency: fc.constantFrom('CDF', 'USD'),
    deliveryMode: fc.constantFrom('free', 'paid'),
    attributes: fc.dictionary(fc.constantFrom('ram', 'model', 'dimensions', 'lengthYards'), text),
  });
  fc.assert(
    fc.property(typed, form => {
      const { fields } = readForm({ ...BLANK, ...form } as never);
      expect(check(listingFields, fields)).toEqual({ value: fields });
      expect(settleListing(fields)).toEqual({ content: fields, problems: {} });
    })
  );
});

test('a new category or city drops only what belonged to the old one', () => {
  const dress = withEdit(BLANK, { category: 'fashion', kind: 'dress', attributes: { sizes: ['M'], for: 'women' }, commune: 'lemba' });
  expect(withEdit(dress, { category: 'perfume' })).toMatchObject({ kind: null, commune: 'lemba' });
  expect(withEdit(dress, { category: 'perfume' }).attributes).toEqual({ for: 'women' });
  expect(withEdit(dress, { city: 'goma' })).toMatchObject({ kind: 'dress', commune: null });
});

test('a proposal fills only what is empty, and then has nothing more to offer', () => {
  const form = { ...BLANK, colour: 'black' as const, category: 'phones' as const, attributes: { ram: '4' } };
  const { edit } = proposalFor(form, TECNO, 'fr');
  expect(edit).toEqual({ kind: 'smartphone', brand: 'Tecno', attributes: { ram: '4', storage: 128 } });
  expect(proposalFor(withEdit(form, edit), TECNO, 'fr')).toBeNull();
});

test('a proposal gives way to the category that the seller chose', () => {
  expect(proposalFor({ ...BLANK, category: 'home' }, TECNO, 'fr').edit).toEqual({ brand: 'Tecno', colour: 'blue' });
});

test('however the crop frame is dragged, it names pixels inside the picture', () => {
  const share = fc.double({ min: -2, max: 2, noNaN: true });
  const grip = fc.oneof(fc.constant('whole'), fc.tuple(fc.constantFrom('left', 'right'), fc.constantFrom('top', 'bottom')));
  const edge = fc.integer({ min: 1, max: 1600 });
  fc.assert(
    fc.property(fc.array(fc.tuple(grip, share, share)), edge, edge, (drags, width, height) => {
      const frame = drags.reduce((current, [held, dx, dy]) => draggedFrame(current, held as never, dx, dy), WHOLE_PICTURE);
      const part = pixelsIn(frame, { width, height });
      expect(Math.min(part.originX, part.originY, part.width - 1, part.height - 1)).toBeGreaterThanOrEqual(0);
      expect(Math.max(part.originX + part.width - width, part.originY + part.height - height)).toBeLessThanOrEqual(0);
    })
  );
});
