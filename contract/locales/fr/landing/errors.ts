import type { errors as english } from '../../en/landing/errors';
import type { Translation } from '../../types';

export const errors: Translation<typeof english> = {
  unexpected: 'Un problème est survenu. Réessayez.',

  refusal: {
    network: 'Pas de connexion. Vérifiez votre réseau et réessayez.',
    timeout: 'Le réseau est trop lent. Réessayez.',

    invalid: 'Certains champs sont à corriger.',
    malformed: 'La demande n’a pas pu être lue. Réessayez.',
    signed_out: 'Connectez-vous pour continuer.',
    forbidden: 'Votre compte ne permet pas cette action.',
    not_found: 'Ce contenu n’est plus disponible.',
    stale_version: 'Ce contenu a changé entre-temps. Vérifiez-le et réessayez.',
    wrong_state: 'Cette action n’est plus possible.',
    key_reused: 'Votre premier envoi a bien été enregistré. Fermez ce formulaire pour le vérifier.',
    too_large: 'C’est trop volumineux pour être envoyé.',
    too_many: 'Trop de tentatives. Réessayez plus tard.',
    server_fault: 'Un problème est survenu de notre côté. Réessayez.',
    unavailable: 'Le service est indisponible. Réessayez dans un instant.',

    wrong_code: 'Code incorrect. Vérifiez le SMS et réessayez.',
    expired_code: 'Ce code a expiré. Demandez-en un nouveau.',
    account_deleted: 'Votre compte a été supprimé.',
    sms_country: 'Nous ne pouvons pas envoyer de code dans ce pays. Utilisez un autre numéro.',
    sms_unavailable: 'Le SMS n’a pas pu être envoyé. Réessayez dans quelques minutes.',

    not_a_picture: 'Ce fichier n’est pas une image lisible. Utilisez JPEG, PNG ou WebP.',
    photo_heic: 'Cette photo est au format HEIC de l’iPhone, illisible ici. Choisissez un JPEG, ou ajoutez-la depuis l’application.',
    photo_damaged: 'Cette photo est abîmée ou incomplète. Ajoutez-la à nouveau.',
    photo_too_many_bytes: 'Ce fichier dépasse 12 Mo. Choisissez-en un plus léger.',
    photo_too_many_pixels: 'Cette image est trop grande pour être ouverte. Choisissez-en une plus petite.',
    photos_await_approval: 'Votre boutique pourra ajouter d’autres photos dès qu’une de ses annonces sera validée.',
    review_queue_full:
      'Beaucoup de vos annonces sont en vérification. Ce brouillon est gardé : envoyez-le quand certaines auront été vérifiées.',

    shop_exists: 'Vous avez déjà une boutique.',
    shop_required: 'Ouvrez d’abord votre boutique.',
    account_suspended: 'Votre compte est suspendu. Lisez pourquoi, et répondez, dans Compte.',
    shop_suspended: 'Cette boutique est suspendue.',
    contact_needs_account: 'Beaucoup de vendeurs ont été contactés depuis votre réseau. Connectez-vous pour continuer.',

    out_of_stock: 'Un article n’est plus disponible dans cette quantité.',
    total_changed: 'Le total a changé. Vérifiez-le et confirmez à nouveau.',
    cart_empty: 'Votre panier est vide.',
    cart_full: 'Votre panier est plein. Retirez d’abord un article.',
    unpaid_order: 'Cette commande n’est pas encore payée.',
    order_limit:
      'C’est plus que votre compte ne peut commander pour le moment. Pour une grosse commande, appelez le vendeur ou écrivez-lui sur WhatsApp.',
    order_lapsed: 'Cette commande n’a pas été payée à temps. Commandez à nouveau, au prix du jour.',
    shop_away: 'Cette boutique est en pause, et reprendra les commandes à son retour.',
    buyer_refused: 'Cette boutique n’accepte ni commandes ni réservations de votre compte.',
    already_reviewed: 'Vous avez déjà donné votre avis sur cet article.',

    favourites_full: 'Vos favoris sont pleins. Retirez-en pour garder celui-ci.',
    searches_full: 'Vous avez déjà le maximum de recherches. Retirez-en une dans Alertes.',
    follows_full: 'Vous suivez déjà le maximum de boutiques. Retirez-en une d’abord.',
    too_many_services: 'Votre boutique a atteint le nombre maximal de services. Supprimez-en un.',
    already_invoiced: 'Une facture a déjà été émise.',
    invoice_has_payments: 'Annulez d’abord les paiements de cette facture.',

    reporting_stopped: 'La modération a bloqué vos signalements.',
    own_shop: 'Impossible pour votre propre boutique.',
    already_decided: 'La modération a déjà pris une décision.',
    already_answered: 'Vous avez déjà répondu à cette décision.',
  },

  untilTomorrow: 'Vous avez atteint la limite du jour pour {{what}}. Réessayez demain.',
  dailyLimit: {
    profileChangesPerDay: 'les modifications du profil et de la boutique',
    savedSearchesPerDay: 'les recherches enregistrées',
    blocksPerDay: 'les blocages et les refus',
    repeatsPerDay: 'les tentatives',
    photosWithoutShopPerDay: 'les photos d’un compte sans boutique',
    draftsPerDay: 'les nouvelles annonces',
    submissionsPerDay: 'les annonces envoyées en vérification',
    stockChangesPerDay: 'les modifications de stock',
    bulkChangesPerDay: 'les modifications groupées',
    promotionsPerDay: 'les promotions',
    serviceChangesPerDay: 'les modifications de services',
    invoicesPerDay: 'les factures',
    ledgerEntriesPerDay: 'les paiements et les dépenses',
  },

  field: {
    required: 'Ce champ est obligatoire.',
    invalid: 'Cette valeur n’est pas valide.',
    too_short: 'C’est trop court.',
    too_long: 'C’est trop long.',
    too_small: 'Cette valeur est trop petite.',
    too_big: 'Cette valeur est trop grande.',
    too_many_items: 'Il y en a trop.',
    unknown_value: 'Choisissez dans la liste.',
    bad_characters: 'Certains caractères ne peuvent pas être enregistrés.',

    name_unreadable: 'Écrivez le nom en lettres ou en chiffres.',
    name_holds_number: 'Retirez le numéro de téléphone du nom.',
    name_reserved: 'Ce nom peut passer pour le marché, son équipe ou le badge vérifié. Choisissez-en un autre, sans coche.',
    name_taken: 'Une boutique vérifiée porte ce nom, ou un nom qui lui ressemble. Choisissez-en un autre.',
    phone_invalid: 'Saisissez un numéro mobile valide, par exemple 081 234 5678.',

    amount_unreadable: 'Saisissez un seul montant, par exemple 25 000.',
    amount_zero: 'Le montant doit être supérieur à zéro.',
    amount_too_large: 'Ce montant est trop élevé.',
    amount_whole_francs: 'Les francs s’écrivent sans décimales.',
    amount_currency: 'Ce montant est dans l’autre devise.',

    unavailable: 'N’est plus en vente.',
    out_of_stock: 'Rupture de stock.',
    size_gone: 'N’est plus proposé dans cette taille.',
    price_changed: 'Le prix ou les frais de livraison ont changé.',
    not_offered: 'Ce choix n’est pas proposé ici.',

    in_the_future: 'Choisissez aujourd’hui ou un jour passé.',
    in_the_past: 'Choisissez un moment à venir.',
    repeated: 'Ce nom est déjà utilisé.',
    over_due: 'Ce montant dépasse le reste à payer.',
    over_order: 'Le total dépasse celui de la commande. Facturez les suppléments à part.',
    in_promotion: 'Déjà en promotion.',
    discount_ends_later: 'Sa propre remise finit plus tard. Repoussez la fin, ou retirez cet article.',

    not_in_category: 'Cette valeur ne correspond pas à la catégorie.',
    not_in_city: 'Cette commune n’est pas dans la ville choisie.',
    photo_not_yours: 'Ajoutez cette photo à nouveau.',
  },
};
