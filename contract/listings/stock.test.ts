import fc from 'fast-check';
import { fitToSizes, lessSales, stockBySize, totalOf } from './stock';

const size = fc.constantFrom('40', '41', '42', '43');
const counts = fc.dictionary(size, fc.nat(20), { minKeys: 1 });

test('through any sales and any change of sizes, the stock is the sum of the offered sizes, none of them below 0', () => {
  fc.assert(
    fc.property(counts, counts, fc.uniqueArray(size, { minLength: 1 }), (typed, sizesSold, sizes) => {
      const counted = stockBySize(Object.keys(typed), id => typed[id]);
      const { stock, sizeStock } = fitToSizes(lessSales(counted, { sizesSold: {} }, { sizesSold }), {
        category: 'shoes',
        attributes: { sizes },
      });
      expect(Object.keys(sizeStock)).toEqual([...sizes].sort());
      expect(stock).toBe(totalOf(sizeStock));
      for (const id of sizes) expect(sizeStock[id]).toBe(Math.max(0, (typed[id] ?? 0) - (sizesSold[id] ?? 0)));
    }),
    { seed: 1 }
  );
});
