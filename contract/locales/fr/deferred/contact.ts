import type { contact as english } from '../../en/deferred/contact';
import type { Translation } from '../../types';

export const contact: Translation<typeof english> = {
  recentHint: 'Les articles pour lesquels vous appelez ou écrivez restent ici, pour recontacter le vendeur ou signaler un problème.',
  last: { call: 'Appel, {{age}}', whatsapp: 'WhatsApp, {{age}}' },
  unreachable: 'Ce vendeur n’est plus joignable.',
  removed: 'Retiré de la liste',
};
