export const site = {
  needsScript: 'To sign in or report a listing, turn JavaScript on, or open this link in another browser.',
  oldBrowser:
    'This browser is too old to sign in or report a listing. Update it, or open this link in another. You can still search and call sellers.',
  about: 'Buy and sell near you in the Congo: fashion, wax fabric, shoes, phones, computers, perfume and home items.',
  notGiven: '[not given yet]',
  notLegalAdvice: 'This page came with the software, and describes how it works. It is not legal advice.',
  any: 'Any',
  price: { min: 'Minimum price', max: 'Maximum price' },
  currency: 'Prices in',
  nextPage: 'Next page',
  latest: 'New arrivals',
  aboutCategory: '{{category}}, latest listings in the Congo',
  confirmedOn: 'Availability confirmed on {{date}}',
};
