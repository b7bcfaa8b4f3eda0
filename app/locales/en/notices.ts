export const notices = {
  title: 'Notifications',
  empty: 'No notifications yet',
  emptyHint: 'News of your listings, orders and reports will appear here.',
  unread: 'New',
  listing: {
    draft: '“{{title}}” is a draft again.',
    pending: '“{{title}}” is under review.',
    needs_fix: '“{{title}}” needs correction.',
    live: '“{{title}}” is live.',
    sold: '“{{title}}” is sold.',
    removed: '“{{title}}” was removed.',
  },
};
