export const prices = {
  usual: 'Usual price: {{range}}',
  compare: 'See {{count}} comparable items',
  comparables: 'Comparable items',
  unusuallyLow: 'Unusually low price',
  caution: 'Scams often use prices this low. See the item and try it before you pay anything.',
};
