export const selling = {
  title: 'Sell an item',
  intro: {
    headline: 'Sell it in under a minute',
    hint: 'Add a photo, a title and a price. Buyers near you call or write on WhatsApp. It is free.',
    start: 'Start selling',
  },
  editTitle: 'Edit listing',
  effect: {
    removed: 'A moderator removed this listing. It cannot be submitted again.',
  },
  amount: {
    setAside: { CDF: 'It was {{amount}}. Type it in francs.', USD: 'It was {{amount}}. Type it in dollars.' },
    otherSign: { CDF: 'Type this amount in francs: {{amount}}.', USD: 'Type this amount in dollars: {{amount}}.' },
  },
  mine: {
    title: 'My listings',
  },

  copyOf: 'Copy of',
};
