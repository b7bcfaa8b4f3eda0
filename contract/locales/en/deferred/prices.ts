export const prices = {
  basis: 'From {{count}} comparable items.',
  explained:
    'The middle price is {{typical}}. The range leaves out the lowest and highest prices, and each shop counts equally. These are asking prices.',
  yoursIs: {
    below: 'Your price is far below this, so buyers will see a caution. Check the amount and the currency.',
    above: 'Your price is far above this. Check the amount and the currency.',
  },
};
