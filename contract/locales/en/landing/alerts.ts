export const alerts = {
  title: 'Alerts',
  save: 'Alert me',
  isOn: 'Alert on',
  saved: 'Search saved. You will hear of new items.',
  removed: 'Search removed',
  everything: 'All items',
  notice: {
    search_one: 'New item for “{{name}}”',
    search_other: '{{count}} new items for “{{name}}”',
    shop_one: 'New item at {{name}}',
    shop_other: '{{count}} new items at {{name}}',
    price_one: 'One of your favourites costs less',
    price_other: '{{count}} of your favourites cost less',
  },
};
