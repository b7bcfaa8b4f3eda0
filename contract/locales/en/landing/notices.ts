export const notices = {
  title: 'Notifications',
  listing: {
    draft: '“{{title}}” is a draft again.',
    pending: '“{{title}}” is under review.',
    needs_fix: '“{{title}}” needs correction.',
    live: '“{{title}}” is live.',
    sold: '“{{title}}” is sold.',
    removed: '“{{title}}” was removed.',
  },
  unconfirmed_one: 'Is your older listing still available?',
  unconfirmed_other: 'Are your {{count}} older listings still available?',
  pricesApproved_one: 'Your new price is live',
  pricesApproved_other: 'Your {{count}} new prices are live',
};
