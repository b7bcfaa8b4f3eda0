import { listingFields } from '@marketplace/contract/api/listingFields';
import { CATEGORY_IDS } from '@marketplace/contract/catalogue/table';
import { settleListing } from '@marketplace/contract/listings/listingRules';
import { check } from '@marketplace/contract/validation';
import fc from 'fast-check';
import { draggedFrame, pixelsIn, WHOLE_PICTURE } from '../../domain/media/photoGeometry';
import { withEdit, withoutEndedDiscount } from './edits';
import { blankForm, readForm } from './form';
import { proposalFor } from './proposals';
import { submitWarningsFor } from './submitWarnings';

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

test('coming back to a category or city, by whatever way, restores what was typed there', () => {
  const typed = { kind: 'dress', attributes: { sizes: ['M'], for: 'women' }, commune: 'lemba' };
  const dress = withEdit(BLANK, { category: 'fashion', ...typed });
  const slips = fc.oneof(
    fc.record({ category: fc.constantFrom(...CATEGORY_IDS) }),
    fc.record({ city: fc.constantFrom('goma', 'lubumbashi') })
  );
  fc.assert(
    fc.property(fc.array(slips), edits => {
      const back = withEdit(edits.reduce(withEdit, dress), { category: 'fashion', city: 'kinshasa' });
      expect(readForm(back).fields).toEqual(readForm(dress).fields);
    })
  );
});

test('through any edits, a fee or an old price is only ever sent in the currency in which it was typed', () => {
  const start = blankForm({ currency: 'CDF', deliveryMode: 'paid', deliveryFeeMinor: 500_000 }, 'fr');
  const currency = fc.constantFrom('CDF', 'USD');
  const edit = fc.oneof(
    fc.record({ currency }),
    fc.record({ deliveryMode: fc.constantFrom('free', 'paid') }),
    ...['price', 'oldPrice', 'deliveryFee'].map(name => currency.map(unit => ({ currency: unit, [name]: unit === 'CDF' ? '5 000' : '2' })))
  );
  fc.assert(
    fc.property(fc.array(edit), edits => {
      const { fields } = readForm(edits.reduce(withEdit, start));
      for (const minor of [fields.oldPriceMinor, fields.deliveryFeeMinor])
        expect([null, 0, fields.currency === 'CDF' ? 500_000 : 200]).toContain(minor);
    })
  );
  const inDollars = withEdit(start, { price: '25$', currency: 'USD' });
  expect(readForm(inDollars).missing.deliveryFeeMinor).toBe('required');
  expect(readForm(withEdit(inDollars, { currency: 'CDF' })).fields).toMatchObject({ priceMinor: 2500, deliveryFeeMinor: 500_000 });
});

test.each([
  ['1.000', 1000],
  ['1 000', 1000],
  [' 12 ', 12],
])('a stock of "%s" is %i', (stock, count) => {
  expect(readForm({ ...BLANK, stock })).toMatchObject({ fields: { stock: count }, problems: {} });
});

test('an ended discount leaves the price that buyers see, and no end date to catch the next one', () => {
  const form = { ...BLANK, price: '80 000', oldPrice: '100 000', discountEndsAt: '2027-01-04T00:00:00.000Z' };
  const end = Date.parse(form.discountEndsAt);
  expect(withoutEndedDiscount(form, end - 1)).toBe(form);
  expect(withoutEndedDiscount(form, end)).toMatchObject({ price: '100 000', oldPrice: '', discountEndsAt: null });
  expect(withoutEndedDiscount({ ...form, oldPrice: '' }, end)).toMatchObject({ price: '80 000', discountEndsAt: null });
});

test.each([
  [{ price: '15.000', currency: 'USD' }, [{ field: 'priceMinor', fitsOther: true }]],
  [{ price: '25' }, [{ field: 'priceMinor', fitsOther: true }]],
  [{ price: '25 000 000' }, [{ field: 'priceMinor', fitsOther: false }]],
  [{ price: '1200', category: 'phones' }, [{ field: 'priceMinor' }]],
  [{ price: '25', oldPrice: '90 000', currency: 'USD' }, [{ field: 'oldPriceMinor' }]],
  [{ price: '25', deliveryMode: 'paid', deliveryFee: '5000', currency: 'USD' }, [{ field: 'deliveryFeeMinor' }]],
  [{ price: '15.000', title: 'Copie de Copy of Robe' }, [{ field: 'title', prefix: 'Copie de Copy of' }]],
  [{ price: '15.000', title: 'Copie des clés', deliveryMode: 'paid', deliveryFee: '2000' }, []],
  [{ price: '1200', category: 'phones', currency: 'USD', deliveryMode: 'paid', deliveryFee: '5' }, []],
  [{ price: '1000', category: 'home' }, []],
])('before submitting %j, the seller is asked about %j', (typed, warnings) => {
  expect(submitWarningsFor(readForm({ ...BLANK, category: 'fashion', ...typed } as never).fields)).toMatchObject(warnings);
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
