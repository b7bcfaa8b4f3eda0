// Keep to the GSM alphabet: one other character makes a text cost double.
export const sms = {
  signInCode: '{{code}} is your {{product}} code. Do not give it to anyone.',
  longCode: '{{code}} is your {{product}} long code, valid for {{hours}} h. Do not give it to anyone.',
  // Says what the code is for, because whoever asked for it may not own the number.
  shopNumberCode: '{{code}} is the code to show this number in your {{product}} shop. Do not give it to anyone.',
  unseenOrder: '{{product}}: new order {{number}}, {{amount}}. Confirm it in the app. {{link}}',
};
