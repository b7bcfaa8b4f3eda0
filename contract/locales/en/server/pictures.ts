export const pictures = {
  reference: 'Ref. {{ref}}',
  labelled: '{{label}}: {{text}}',
  scan: 'Scan to see all our items and prices',
  orType: 'or type this address',
};
