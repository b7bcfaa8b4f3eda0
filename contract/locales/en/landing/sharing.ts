export const sharing = { title: 'WhatsApp status', offer: 'Share as a status' };
