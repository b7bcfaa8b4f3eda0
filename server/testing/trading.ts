export const daysAhead = days => new Date(Date.now() + days * 86_400_000).toISOString();

export const offerService = (seller, fields = {}) =>
  seller.post('/services', { title: 'Couture sur mesure', pricingMode: 'quote', currency: 'CDF', ...fields });

export const askQuote = (buyer, service, message = 'Une robe pour samedi') =>
  buyer.post('/service-requests', { serviceId: service.id, kind: 'quote', message });

export const invoiceBody = (totalMinor, fields = {}) => ({
  customerName: 'Mme Ilunga',
  currency: 'CDF',
  lines: [{ label: 'Robe', qty: 1, unitMinor: totalMinor }],
  ...fields,
});

export const paymentBody = (invoice, amountMinor = invoice.totalMinor) => ({
  invoiceId: invoice.id,
  method: 'cash',
  amountMinor,
  currency: invoice.currency,
});
