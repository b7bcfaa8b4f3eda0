export const staff = {
  byDay: 'The last 30 days',
  column: { day: 'Day', people: 'New people', listings: 'New listings', contacts: 'Contacts', orders: 'Orders', reports: 'Reports', texts: 'Texts sent', wait: 'Review wait' },
  total: 'Total',
  minutes: '{{minutes}} min',
  hours: '{{hours}} h',
  emptySearches: 'Searches that found nothing',
  noEmptySearch: 'None in the last 30 days.',
  missing: 'The site’s pages lack the owner’s details',
  missingHint: 'Ask whoever runs the server to set {{names}}.',
  secondFactor: {
    hint: 'Type the code that your authenticator app shows for this site.',
    wrong: 'That code is wrong or already used. Try the next one.',
    notSetUp: 'Moderating needs an authenticator app',
    askOwner: 'Ask the site’s owner to set yours up.',
  },
};
