export const business = {
  title: 'My business',
  services: {
    title: 'Services',
    retry: 'Services did not load. Retry',
    modes: { quote: 'On quote' },
    from: 'From {{price}}',
  },
  requests: {
    title: 'Service requests',
    notices: {
      booking: 'New booking for “{{title}}”',
      quote: 'New quote request for “{{title}}”',
      invoiced: 'Your invoice for “{{title}}” is ready',
      paid: 'Your payment for “{{title}}” was recorded',
      closed: 'The request for “{{title}}” was closed',
    },
  },
  corrected: { invoice: '{{shopName}} cancelled invoice {{number}}', receipt: '{{shopName}} voided receipt {{number}}' },
};
