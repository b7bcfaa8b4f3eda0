import { french, lingalaWe, lingalaYou } from './notation';

const NETWORKS = 'mpesa, m pesa, orange money, airtel money, afrimoney, afri money, mobile money, momo, illicocash';
const ONCE_RECEIVED =
  'a/apres la? livraison, a la reception/remise, a l arrivee, au retrait/livreur, sur place, en boutique/magasin, au magasin, ' +
  'en main propre?, a domicile, en face, satisfait, satisfied, cod, on/upon/at/after delivery/arrival/pickup/collection, in person/store, na maboko';

/** The words with which listings speak of paying, delivering and codes, in French, English and Lingala, with a little Swahili. */
export const DEALING = {
  pay: `${french('payer, regler, verser, encaisser, acquitter, debourser')}, paiement, payement, payable, reglement, versement, virement,
    prendre/prenez en charge, prenez juste/seulement en charge, pay, paid, paying, payment, settle, ${lingalaYou('futa')}, lifuti, lipa, kulipa, ulipe, malipo`,
  /** The buyer pays, as a verb. "Paiement cash, livraison gratuite" is only a list. */
  youPay: `payez, paie, paye, payer, payera, paiera, payerez, paierez, reglez, versez, pay, pays, ${lingalaYou('futa')}, lipa`,
  /** Beside a sum, these can only mean sending it. */
  remit: `envoyez, envoyer, envoie, envoyant, transferez, transferer, transfere, deposez, deposer, virez, virer, avancez, avancer, creditez, versez, verser, versant,
    investissez, send, sending, transfer, wire, invest, ${lingalaYou('tinda, bwaka')}, tuma`,
  /** Said of money as well as of goods or messages. */
  send: `${french('envoyer, transferer, deposer, donner, virer, avancer, crediter')}, envoi, faire, faites, fais, mettez, mettre, mets, recharger, rechargez, sala, osala, effectuez, effectuer,
    send, sent, sending, transfer, wire, give, put, drop, make, ${lingalaYou('tinda, pesa, tia, tya, bwaka')}, tuma, utume`,
  money: `l argent, largent, petite/modique somme, small amount/sum, le cash/fric/pognon/blé, la monnaie, une participation/contribution, participation de, votre/ton/mon argent, d argent, les/des sous, les/des fonds, la somme, une somme, le montant, la totalite, des/les? unites,
    money, funds, the amount/cash, airtime, mbongo, mosolo, misolo, falanga, lar, makuta`,
  /** A sum on its way. A "dépôt" alone is as often a warehouse. */
  transfer:
    'un/votre/ton/sala/osala depot/transfert, le transfert, fait/faites/faire/fais le/un depot/mpesa/m_pesa/orange_money/airtel_money, make a/the? payment, depot/transfert de_fonds/d_argent/mobile, your/the/bank transfer',
  /** A way of paying, when the sentence says when. */
  tender: 'depot, transfert, cash, espece, argent, transfer',
  currency: '$, €, usd, dollar, dol, fc, cdf, franc, euro, k, unite',
  share: '%, la? moitie, une partie, un tiers, premiere tranche, pour cent, half, percent, ndambo, kati kati, nusu',
  balance: 'le reste/solde, l autre moitie, the rest/balance/remainder, oyo etikali',
  channel: `${NETWORKS}, airtel, mon/ce/notre/le numero/compte, au numero, my/this number/account, numero na nga/ngai`,
  untraceable: `western union, western, moneygram, money gram, transcash, neosurf, paysafecard, coupon/recharge/carte/ticket pcs, mandat cash,
    bitcoin, btc, usdt, crypto, cryptomonnaie`,
  giftCard: 'gift card, carte cadeau, itunes/steam card, carte itunes/steam',

  deposit: `acompte, acount, arrhes, prepaiement, pre paiement, prepayment, prepay, prepayer, prepayez, commande/article prepaye/prepayee, prepaid order/only, strictly prepaid, depot de garantie, premier versement, deposit,
    down/advance/part/partial/initial payment, downpayment, paiement/payement/reglement/versement anticipe/prealable/partiel, une/petite avance, une caution, caution remboursable, gage, commitment/booking money`,
  /** A deposit only beside a sum or a demand: "avancé" and "caution" have other uses. */
  advance: 'avance, l avance, caution, la caution, advance, bonne foi, good faith, depot de, token, engagement de, inscription',
  guarantee: 'une? petite? garantie de',
  first: `d abord, dabord, dabor, d abor, en premier, premierement, d/a_l/en/par avance, davance, au prealable, prealablement, avant tout,
    first, in advance, upfront, up front, beforehand, au depart, au debut, liboso, yambo, nanu, nano, naino, kwanza, mbele`,
  before: 'avant, avan, precede, avant de/d/que/qu/toute/tout, before, prior to, ahead of, liboso ya, yambo ya, kabla',
  after: `apres, des que/qu/votre/le/confirmation, des/a reception, une fois, quand, lorsque, sitot, aussitot, contre, suite a, si, moyennant, a condition, if, after, once, when, upon, as soon as,
    soki, sima/nsima ya, na sima/nsima ya`,
  then: 'puis, ensuite, et apres, et on/je/nous/j/mon/notre, then, and i/we, sinon, nde, na? sima/nsima, kisha',
  now: 'maintenant, tout de suite, aujourd hui, a la commande/reservation, now, today, on/with order, when ordering, sikoyo, lelo',
  onOrder: 'a la commande/reservation, on/with order, when ordering',
  onReceipt: ONCE_RECEIVED,
  accepted: 'accepte, acceptee, acceptons, possible, au choix, accept, accepted, pouvez, peux, possibilite, can, tondimaka, tondimi, okoki',
  cashOnDelivery: 'paiement/payement/cash/payer a la livraison/reception, cash/pay/payment on delivery',

  deliver: `${french('livrer, expedier, apporter, acheminer, deplacer')}, livraison, expedition, envoi, livreur, coursier, chauffeur, transporteur, colis,
    j/on/vous/t/l envoie, nous/vous envoyons, enverrai, enverrons, sera envoye, je depose, mettons en route, deplacement,
    deliver, delivered, delivery, ship, shipped, shipping, shipment, dispatch, dispatched, courier, rider, driver, parcel, bring, i/we will? send/post,
    ${lingalaWe('tinda, mema, yela')}, nakoya, tokoya, nitakutumia`,
  /** The goods leave or arrive, as a verb. */
  handOver: `livre, livree, livrons, livrera, livrerons, expedie, expedions, expediee, apporte, apportera, recevez, recevrez, recois, j/on/vous/t/l envoie, nous/vous envoyons,
    je depose, i/we will? ship/deliver/send/post/dispatch/bring, receive, ${lingalaWe('tinda, mema, yela')}, ${lingalaYou('zwa, zua')}`,
  inspect: `${french('essayer, tester, verifier, controler, regarder')}, voir, voyez, avoir vu, essai, essayage, verification, inspection, venez, passez,
    see, check, checking, test, testing, try, inspect, view, viewing, ${lingalaYou('tala, meka, mona')}, yaka`,
  call: `${french('appeler, contacter, ecrire')}, ecrivez, message, inbox, call, contact, ${lingalaYou('benga')}`,
  view: 'voir, visite, l adresse, rendez vous, rencontre, see, view, viewing, meet, meeting, the address',
  reserve: `${french('reserver, bloquer, garder, valider, confirmer, securiser, liberer, prouver, lancer, beneficier')}, debloquer, activer, sortir, retirer, recuperer, finaliser, demarrer, commencer, etre sur/prioritaire, activate, clear, garantir, reservation, validation, de cote, serieux, serious, validate,
    reserve, hold, secure, book, confirm, release, unlock, prove, ${lingalaWe('bomba')}, ${lingalaYou('bomba')}`,
  order: 'commande, order',
  afterwards: 'ensuite, apres, afterwards, later, after',
  book: 'reservez, reserver, reservation, reserve, bloquez, confirmez, confirmer, validez, secure, book, hold',
  by: 'avec, par, contre, moyennant, en, with, by',
  inOrderTo: 'pour, afin, to, for, so, po, mpo',
  required: `obligatoire, obligatoirement, exige, exigee, exigeons, requis, requise, demande, demandee, necessaire, indispensable, remboursable, il? faut/faudra, devez, devrez, dois,
    required, mandatory, compulsory, needed, must, refundable, esengeli`,
  only: 'seulement, uniquement, juste, exclusivement, que, only, just, kaka',
  proof: 'preuve/capture/bordereau de/du paiement/payement/depot/transfert/versement, proof of payment, payment screenshot',

  /** Fees that only a parcel that never comes has. */
  pretextFee: `frais de/d/du/ya dossier/douane/dedouanement/reservation/deblocage/assurance/activation/inscription/engagement/liberation/visite/garde/gardiennage/traitement/validation/enregistrement/transit,
    frais douanier/administratif, le dedouanement, droit de douane, assurance du? colis,
    customs/clearance/clearing/booking/reservation/commitment/insurance/processing/registration/release/activation/handling/viewing/holding fee/charge, customs duty`,
  carriage: `frais de/d/du/ya livraison/transport/expedition/envoi/port/course/deplacement, le transport, la course, le carburant, transport,
    delivery/shipping/transport/courier fee/cost/charge/fare, the shipping/postage/transport, transport/fuel money`,
  fee: 'frais de/d, des/les frais, taxe, assurance, commission, fee, charge, tax, insurance',
  /** What follows an honest sale. */
  afterSale: 'facture, garantie, recu de, retour, echange, remboursement, rembourse, invoice, receipt, warranty, return, refund',
  discount: 'reduction, remise de, promo, solde, achetez, achete, moins, discount, off, buy',
  cover: 'cover, contre, a votre charge',
  customs: 'douane, dedouaner, au port, a l aeroport, customs',
  held: 'bloque, bloquee, saisi, saisie, retenu, retenue, held, seized, stuck',
  included: 'inclus, incluse, compris, deja, offert, gratuit, gratuite, included, already, free',
  giveaway: 'cadeau, don, donation, gratuitement, je le/la/les? donne, a donner, for free, free, giveaway, giving away, ofele',
  prize: `vous avez gagne, tu as gagne, tire/tiree au sort, heureux gagnant, reclamer/retirer votre prix/lot/gain, you have? won, claim your prize,
    lucky winner, olongi`,
  absent: `suis/sommes actuellement/presentement? en voyage/mission/deplacement/europe/france/belgique/province/brousse, suis/sommes/vis actuellement/presentement? a l etranger/interieur/exterieur,
    suis/sommes hors du pays, pas/plus sur place, am/m/work currently? abroad/overseas/away/travelling/traveling/offshore, out of the country, out of town, relocated, mutation, mute a, expatrie, nazali/naza na kinshasa/kin te,
    nazali/naza na mobembo/poto/voyage/mikili`,
  noViewing:
    'pas de visite/rencontre/rendez_vous/cash/retrait/remise_en_main_propre, no cash/pickup/collection, aucune visite/rencontre, impossible de se? voir/rencontrer/visiter, no viewing/meetup/meeting/inspection, no meet up, can_t/cannot meet',

  code: 'code, kode, chiffres, digit, sms/message que vous',
  /** No listing has a reason to speak of these. */
  oneTimeCode: `otp, cvv, cvc, code otp/sms/whatsapp/mpesa/m_pesa/orange_money/airtel_money, code de verification/confirmation/validation/retrait,
    verification/confirmation/sms/whatsapp code, one time password/code/pin, numero/chiffres recu par/sur`,
  secret: `code secret/pin/confidentiel, code de securite/connexion, pin,
    mot de passe, password, passcode, security/secret/login code, sms/message de confirmation/verification,
    numero de votre? carte, votre carte bancaire, coordonnees bancaires, bank details, card number/details, 6/six chiffres/digits/digit`,
  tell: `${french('envoyer, renvoyer, donner, communiquer, dicter, transferer, partager, indiquer, confirmer, repeter')}, reply, transmettre, transmettez, transmets,
    fournir, fournissez, dire, dites, dis, lire, lisez, besoin de/du, me faut, quel est, capture, what is, screenshot, send, give, tell, share, forward, read, provide, need, ${lingalaYou('tinda, pesa, yebisa, tanga')}`,
  enter: `${french('entrer, taper, composer')}, saisissez, enter, dial`,
  toMe: 'moi, me, m, nous, us, nga, ngai, biso',
  yours: 'votre, vos, ton, ta, your, na yo, na bino',
  received: `recu, recue, recevez, recevrez, recevoir, recois, recevras, arrive, arriver, arrivera, va/allez recevoir, be sent, sent to, va/vais/allons vous/t envoyer, sur/dans votre telephone/numero, sms, texto, receive, received, get, text, texted,
    ${lingalaYou('zwa, zua')}, ekoya, eye, ekokota`,
  sellerGives: 'je/nous/on vous/te/le? donne/donnons/donnerai/fournis/fournissons/communique, i/we will? give/provide',

  not: 'pas, aucun, aucune, jamais, rien, ni, non, zero, 0, no, not, never, nor, don t, dont, doesn t, won t, nothing, inutile, refusez, refusons, evitez, avoid',
  without: 'sans, without',
  /** Ends a Lingala clause, or follows what it rules out. */
  ruledOut: `te, aucun, interdit, non requis/demande/exige/necessaire/obligatoire/accepte/disponible, pas requis/demande/exige/necessaire/obligatoire/accepte,
    n est pas, not required/needed/necessary/accepted/available, is not, none`,
  /** What can stand between a negation and the thing denied. */
  filler: `de, d, du, des, le, la, les, l, un, une, a, ou, est, n, ne, vous, te, tout, toute, votre, ton, besoin, besoin de/du, question, meme,
    ${french('demander, exiger, accepter')}, prenons, prends, faisons, an, any, the, or, for, to, your, you, ask, take, need, require, accept, do, will, be, have, kosenga`,
  beware: `mefiez, mefie, quiconque, si quelqu un, if anyone/someone, attention aux, beware, anyone who, keba`,

  /** Phrases that only borrow one of the words above. */
  idiom: `merci d/par/a_l avance, thanks/thank_you in advance, pas cher/chere/serieux/negociable/de_credit, non negociable/remboursable,
    not negotiable, non refundable, safe/safety deposit, money back, value for money, first class/hand/owner/come/served/grade, premier choix,
    moitie prix, half price, code promo/barre/postal/qr/article/produit/couleur, code de l article, code du produit, code de reduction, dress/promo/bar/qr/zip/item/product/discount/vs code,
    2/3/4/8/24/30 pin, couleur argent, a/vers l avant, camera/face/poche/porte avant, prix avant, avant hier, de/en depot, au/notre/prix depot,
    transfert de donnees/fichiers, terminal de paiement, facilite de paiement, apple/google/samsung pay, se regle en hauteur, apres vente, western digital,
    prepaye, prepayee, advanced, dans un depot, payez moins, besoin d argent, reglez/regler la/le/l temperature/hauteur/vitesse/volume/minuterie/thermostat/heure/taille, perron, verset, vivement, verse/versez/verser l/de_l eau/huile`,
};
