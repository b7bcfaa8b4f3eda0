import type { flags as english } from '../../en/deferred/flags';
import type { Translation } from '../../types';

export const flags: Translation<typeof english> = {
  hint: 'Ce ne sont que des indices : vérifiez avant de décider.',
  unfinished: 'Les contrôles automatiques ne sont pas terminés. D’autres indices peuvent apparaître.',
  checking: 'Contrôle en cours',
  quote: '« {{text}} »',
  reference: 'Réf. {{ref}}',
  openOtherShop: 'Ouvrir la fiche de cette boutique',

  wording: {
    money_first: 'L’annonce semble demander de l’argent avant de montrer l’article.',
    code_request: 'L’annonce semble demander un code ou un mot de passe.',
    weapons: 'L’annonce semble proposer des armes ou du matériel militaire.',
    wildlife: 'L’annonce semble proposer des animaux protégés ou leurs produits.',
    drugs: 'L’annonce semble proposer des drogues ou des médicaments.',
    documents: 'L’annonce semble proposer des papiers officiels.',
    illicit_trade: 'L’annonce semble proposer des biens volés, contrefaits ou interdits.',
    term: 'L’annonce emploie le terme « {{term}} ».',
  },
  price: {
    below: 'Le prix est très inférieur au prix habituel.',
    above: 'Le prix est très supérieur au prix habituel.',
    discount: 'La remise est peu vraisemblable.',
  },
  usualPrice: '{{price}}, alors que {{listings}} annonces comparables demandent en général de {{low}} à {{high}}.',
  discount: '{{price}} au lieu de {{oldPrice}}, soit {{percent}} % de remise.',

  link: 'Le texte contient un lien ou une adresse.',
  ownNumber: 'Le texte contient le numéro de la boutique.',
  otherNumber: 'Le texte contient un numéro que la boutique n’a pas confirmé.',
  suspendedNumberInText: 'Le texte contient un numéro de « {{name}} », qui est suspendue.',

  copiedPhoto: 'Une photo ressemble à celle que « {{name}} » avait en premier.',
  suspendedPhoto: 'Une photo ressemble à celle de « {{name}} », qui est suspendue.',
  removedPhoto: 'Une photo ressemble à celle d’une annonce retirée.',
  thisPhoto: 'Cette annonce',
  removed: 'Retirée',

  duplicate: {
    own_listing: 'Cette boutique a déjà déposé la même annonce.',
    removed_text: 'Le texte est celui d’une annonce retirée de « {{name}} ».',
    suspended_text: 'Le texte est celui d’une annonce de « {{name}} », qui est suspendue.',
    suspended_name: 'Le nom de cette boutique ressemble à « {{name}} », qui est suspendue.',
  },
  suspended_number: 'Cette boutique utilise un numéro de « {{name}} », qui est suspendue.',
  former_shop: 'Ce vendeur tenait la boutique « {{name}} », qui a été signalée, puis a supprimé son compte.',
  open_case: 'Cette annonce ou sa boutique a des signalements en attente.',

  terms: {
    new: 'Ajouter un terme',
    text: 'Mot ou expression',
    textHint: 'Écrivez-le une fois, correctement. Majuscules, accents et déguisements comme « m0t » sont reconnus aussi.',
    effect: 'Son effet',
    add: 'Ajouter',
    added: 'Ajouté. Les annonces en attente sont contrôlées à nouveau.',
    removed: '« {{text}} » retiré',
    none: 'Aucun pour l’instant. Les règles intégrées s’appliquent quand même.',
    flag: {
      title: 'Termes surveillés',
      choice: 'Le surveiller',
      hint: 'Pour une nouvelle arnaque, ou un nouveau nom d’un article interdit.',
    },
    allow: { title: 'Termes autorisés', choice: 'L’autoriser', hint: 'Pour une expression honnête qui déclenche souvent un indice.' },
  },
  scamNumber: 'La modération a confirmé une arnaque avec un numéro de cette boutique ou de ce texte.',
  filter: {
    any: 'Avec alerte',
    none: 'Sans alerte',
    wording: 'Mots suspects',
    price: 'Prix',
    number_in_text: 'Numéro ou lien dans le texte',
    copied_photo: 'Photo copiée',
    removed_photo: 'Photo d’une annonce retirée',
    duplicate: 'Même annonce, nom ou texte',
    scam_number: 'Numéro d’un escroc',
    suspended_number: 'Numéro d’une boutique suspendue',
    former_shop: 'Ancienne boutique',
    open_case: 'Signalée',
  },
};
