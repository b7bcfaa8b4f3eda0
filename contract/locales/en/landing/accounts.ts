export const accounts = {
  guestHeadline: 'Welcome',
  guestHint: 'Sign in to sell, order and keep your favourites on all your devices.',
  sections: { buying: 'Buying', selling: 'Selling', moderation: 'Moderation', general: 'My account' },
  moderator: 'Moderator',
  editProfile: 'Edit profile',
  settings: 'Settings',
};
