import type { readyNotes as english } from '../../en/deferred/readyNotes';
import type { Translation } from '../../types';

export const readyNotes: Translation<typeof english> = {
  unclear_photo: { label: 'Photo peu claire', text: 'Ajoutez une photo nette et bien éclairée, qui montre tout l’article.' },
  own_photo: { label: 'Photo d’un autre', text: 'Utilisez vos propres photos de l’article que vous vendez.' },
  real_price: { label: 'Prix incorrect', text: 'Indiquez le vrai prix, dans la bonne monnaie.' },
  more_detail: { label: 'Trop vague', text: 'Dites précisément ce que vous vendez, et dans quel état.' },
  no_contact: {
    label: 'Numéro ou lien',
    text: 'Retirez les numéros et les liens du texte et des photos. Les acheteurs utilisent les boutons Appeler et WhatsApp.',
  },
  money_first: { label: 'Argent d’abord', text: 'Ne demandez ni argent ni code avant que l’acheteur ait vu l’article.' },
  scam: { label: 'Arnaque', text: 'La modération a conclu à une arnaque.' },
  forbidden: { label: 'Article interdit', text: 'Ceci ne peut pas être proposé ici.' },
  duplicate: { label: 'Doublon', text: 'Vous avez déjà une annonce pour cet article. Modifiez plutôt celle-là.' },
};
