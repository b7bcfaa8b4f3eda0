export const signIn = {
  title: 'Sign in',
  needed: 'Sign in to continue',
  neededHint: 'All it takes is your phone number.',
  finishProfile: 'Finish your profile',
  moderatorsOnly: 'This page is for moderators',
  sessionEnded: 'Your session has ended. Sign in again.',
};
