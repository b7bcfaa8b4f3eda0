export const contact = {
  recentHint: 'Items that you call or write about stay here, so that you can reach the seller again or report a problem.',
  last: { call: 'Call, {{age}}', whatsapp: 'WhatsApp, {{age}}' },
  unreachable: 'This seller can no longer be reached.',
  removed: 'Removed from the list',
};
