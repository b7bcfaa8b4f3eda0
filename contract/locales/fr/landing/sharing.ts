import type { sharing as english } from '../../en/landing/sharing';
import type { Translation } from '../../types';

export const sharing: Translation<typeof english> = { title: 'Statut WhatsApp', offer: 'Mettre en statut' };
