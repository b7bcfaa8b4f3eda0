export const notices = {
  empty: 'No notifications yet',
  emptyHint: 'News of your listings, orders and reports will appear here.',
  unread: 'New',
};
