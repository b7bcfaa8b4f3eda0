export const readyNotes = {
  unclear_photo: { label: 'Unclear photo', text: 'Add a sharp, well-lit photo that shows the whole item.' },
  own_photo: { label: 'Not their photo', text: 'Use your own photos of the item that you are selling.' },
  real_price: { label: 'Wrong price', text: 'Give the real price, in the right currency.' },
  more_detail: { label: 'Too vague', text: 'Say exactly what you are selling, and in what condition.' },
  no_contact: {
    label: 'Number or link',
    text: 'Take numbers and links out of the text and photos. Buyers use the Call and WhatsApp buttons.',
  },
  money_first: { label: 'Money first', text: 'Do not ask for money or a code before the buyer has seen the item.' },
  scam: { label: 'Scam', text: 'Moderators judged this to be a scam.' },
  forbidden: { label: 'Forbidden goods', text: 'This may not be offered here.' },
  duplicate: { label: 'Duplicate', text: 'You already have a listing for this item. Edit that one instead.' },
};
