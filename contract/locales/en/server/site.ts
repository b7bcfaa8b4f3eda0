export const site = {
  needsScript: 'To sign in, report a listing or search, turn JavaScript on, or open this link in another browser.',
  oldBrowser:
    'This browser is too old to sign in, report a listing or search. Update it, or open this link in another. You can still browse and call sellers.',
  about: 'Buy and sell near you in the Congo: fashion, wax fabric, shoes, phones, computers, perfume and home items.',
  notGiven: '[not given yet]',
  notLegalAdvice: 'This page came with the software, and describes how it works. It is not legal advice.',
  latest: 'New arrivals',
  aboutCategory: '{{category}}, latest listings in the Congo',
  confirmedOn: 'Availability confirmed on {{date}}',
};
