import type { sms as english } from '../../en/server/sms';
import type { Translation } from '../../types';

// Keep to the GSM alphabet: one other character makes a text cost double.
export const sms: Translation<typeof english> = {
  signInCode: '{{code}} est votre code {{product}}. Ne le donnez à personne.',
  longCode: '{{code}} est votre code long {{product}}, valable {{hours}} h. Ne le donnez à personne.',
  shopNumberCode: '{{code}} est le code pour afficher ce numéro dans votre boutique {{product}}. Ne le donnez à personne.',
  unseenOrder: '{{product}}: nouvelle commande {{number}}, {{amount}}, à confirmer. {{link}}',
};
