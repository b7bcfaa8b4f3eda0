import type { business as english } from '../../en/landing/business';
import type { Translation } from '../../types';

export const business: Translation<typeof english> = {
  title: 'Mon activité',
  services: {
    title: 'Services',
    retry: 'Services non chargés. Réessayer',
    modes: { quote: 'Sur devis' },
    from: 'Dès {{price}}',
  },
  requests: {
    title: 'Demandes de service',
    notices: {
      booking: 'Nouvelle réservation pour « {{title}} »',
      quote: 'Nouvelle demande de devis pour « {{title}} »',
      invoiced: 'Votre facture pour « {{title}} » est prête',
      paid: 'Votre paiement pour « {{title}} » est enregistré',
      closed: 'La demande pour « {{title}} » est close',
    },
  },
  corrected: { invoice: '{{shopName}} a annulé la facture {{number}}', receipt: '{{shopName}} a annulé le reçu {{number}}' },
};
