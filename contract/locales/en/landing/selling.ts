export const selling = {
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
