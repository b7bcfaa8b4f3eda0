const WILD =
  'leopard/panthere/lion/guepard/okapi/elephant/hippopotame/hippo/gorille/crocodile/python/zebre/tigre/cheetah/gorilla/zebra/tiger';

/** The words for goods that may not be sold, and for the ordinary goods that borrow them. */
export const GOODS = {
  weapon: `kalachnikov, kalashnikov, kalachnikof, pistolet d/de alarme/defense/poing, kalash, kalach, ak 47/74, a k 47, akm, ar 15, uzi, glock, makarov, gilet pare balle, bulletproof vest, tokarev, sig sauer, mitraillette, mitrailleuse,
    arme a feu, arme de poing/guerre/chasse, arme automatique, fusil/carabine de/a/d chasse/pompe/assaut/guerre/lunette, munition, lance roquette, detonateur,
    grenade offensive/defensive/lacrymogene/a_main, lacrymogene, taser, tazer, shocker electrique, poing americain, chevrotine, poudre a canon,
    firearm, handgun, shotgun, ammo, ammunition, hand grenade, stun gun, pepper spray, tear gas, detonator,
    mondoki, minduki, mindoki, munduki, monduki, bunduki, masasi, lisasi, risasi`,
  /** A weapon, unless the listing is about a tool, a toy or a brand. */
  gun: 'pistolet, fusil, carabine, revolver, pistol, rifle, gun',
  /** "Pistolet à colle" and its endless kin. */
  gunFor: 'pistolet a/de/d/pour',
  /** A weapon only beside another word of that trade. */
  arm: 'arme, grenade, explosif, dynamite, cartouche, balle, weapon, explosive, bullet, cartridge, calibre 12/16/20/22/38/45, roquette, beretta, colt, browning, fal, m 16, holster',
  firing: `calibre 12/16/20/22/38/45, gauge, 9 mm, 7 62, 5 56, 22 lr, tir, la chasse, guerre, militaire, armee, carriere, baton, holster, balle, bullet, deux coups, discret, discretion,
    hunting, military, army, round, basoda`,
  tool: `colle, peinture, peindre, massage, masseur, eau, clou, mastic, silicone, lavage, pression, arrosage, tuyau, souder, soudure, thermique, chaleur, air chaud,
    thermometre, temperature, infrarouge, etiqueteuse, agrafe, graisse, aiguiser, affuter, cuisine, patisserie, percer, piercing, tatouage, bulle, scanner, code barre,
    doseur, pulverisateur, compresseur, pompe, cheveux, nettoyeur, jardin, electrique, rechargeable, w, watt, embout, buse, boucher, couteau,
    glue, spray, paint, massager, fascia, muscle, water, nail, heat, staple, soldering, grease, caulking, washer, hose, bubble, thermometer, tattoo, barcode, steam, vapeur`,
  toy: `jouet, enfant, garcon, plastique, plastic, nerf, mousse, deguisement, costume, peluche, figurine, lego, jeu, manette, console, ps 3/4/5, xbox, briquet, porte cle, pendentif,
    toy, kid, plush, game, gaming, lighter, keychain, pendant`,
  /** What prints, scents and colours are put on. */
  ornament: `parfum, eau de toilette/parfum, edp, edt, ml, senteur, deodorant, gel, creme, savon, huile, shampoing, cosmetique, maquillage, fond de teint, rouge a levres, flacon,
    t shirt, tshirt, tee, polo, sweat, robe, jupe, legging, chemise, veste, pantalon, casquette, basket, chaussure, sandale, escarpin, ceinture, pagne, wax, tissu, coque, poster, tableau,
    motif, imprime, imprimee, logo, style, effet, facon, imitation, simili, synthetique, couleur, coloris, teinte, pointure, plaque, perle, body, pyjama, gilet,
    perfume, fragrance, scent, oil, cream, shirt, dress, skirt, shoe, sneaker, print, pattern, colour, color, faux cuir`,
  uniform: 'tenue, uniforme, treillis, galon, insigne, uniform',
  forces: 'fardc, pnc, garde republicaine, de la? police, de policier, de l armee, monusco, police/army issue, ya basoda/polisi',

  wildlife: `pangolin, corne de rhinoceros/rhino, rhino horn, defense d elephant, pointe d ivoire, elephant/ivory tusk, ivoire brut/veritable/sculpte/massif/authentique/naturel/d_elephant,
    vrai/veritable ivoire, real/raw/genuine/carved/elephant ivory, viande de brousse, bushmeat, bush meat, carapace/ecaille de tortue marine, gris du gabon/congo, perroquet gris/jaco, african grey,
    pembe/mpembe/mino/liseke/maseke ya nzoku/nzoko/tembo/ndovu, loposo/mposo/poso ya nkoi/nkosi/ngando`,
  ivory: 'en/d ivoire, ivory, statue/statuette/sculpture/masque ivoire, defense sculptee',
  tusk: 'ivoire, ivory, defense, tusk',
  carving: `bracelet, collier, statue, statuette, sculpture, sculpte, sculptee, masque, bijou, bague, objet, piece de collection, kg, kilo, morceau, art, elephant,
    bangle, necklace, carving, carved, antique`,
  animalPart: `peau/dent/griffe/crane/viande/os/queue/poil/graisse/main/tete de/d ${WILD}/singe/chimpanze/bonobo, ${WILD} skin/teeth/tooth/claw/skull/meat/pelt/hide`,
  animal:
    'chimpanze, bonobo, gorille, singe, perroquet, lionceau, okapi, leopard, chimpanzee, chimp, gorilla, monkey, parrot, nsoko, mokomboso, nkusu, nkoso, likaku',
  likeness:
    'bois, bronze, ceramique, resine, deco, decoration, decoratif, statue, statuette, coussin, tapis, sac, lampe, wood, wooden, bag, rug',

  drug: `cocaine, ecstasy, mdma, lsd, methamphetamine, crystal meth, amphetamine, haschich, hashish, chanvre indien, chanvre a fumer, herbe a fumer, beuh, diamba, bangi`,
  /** Also on T-shirts and in perfumes' names. */
  hemp: 'cannabis, marijuana, ganja, weed, kush, skunk, heroin, liamba',
  slang: 'heroine, bombe, chanvre, herbe, coke, crack, shit, opium, likaya, drogue, stupefiant, drug',
  /** Contraband, as the first word of a title. */
  contraband: 'arme, weapon, chanvre, drogue, heroine, explosif, dynamite, comprime, pilule, gelule, medicament, pill',
  dose: 'gramme, a fumer, fumette, joint, defonce, planer, sniffer, gram, to smoke, komela',
  medicine: `tramadol, tramol, codeine, morphine, fentanyl, oxycodone, ketamine, diazepam, valium, rivotril, xanax, rohypnol, lexomil, pregabaline, lyrica, ephedrine,
    cytotec, misoprostol, mifepristone, pilule/comprime/produit/medicament abortive/abortif, abortion pill, avortement, avorter, kolongola/kosopa zemi, viagra, cialis, sildenafil, kamagra,
    antibiotique, antibiotic, amoxicilline, amoxicillin, dexamethasone, cyproheptadine, steroide, steroid, anabolisant, somnifere, hydroquinone, dexa, interrompre/tomber/enlever/couper une/la grossesse, sleeping pill`,

  document: `passeport, permis, permis de conduire, diplome, attestation, certificat, acte de naissance/mariage/deces, carte d electeur/identite, carte jaune/rose/de_sejour/de_service,
    releve de note/compte, bulletin, casier judiciaire, titre foncier/de_sejour, visa, mikanda,
    passport, driving/driver_s/drivers licence/license, diploma, degree, certificate, id, id card, voter card, transcript, work permit`,
  /** A paper that nobody has reason to offer as goods. */
  paper: `faux papiers/documents, fake papers/documents, passeport, permis de conduire, diplome, carte d electeur/identite, acte de naissance, passport, driving/driver_s/drivers licence/license, diploma,
    visa schengen/canada/usa/europe/france/belgique/dubai/chine/turquie/americain/etudiant, schengen visa`,
  forged: 'faux, fausse, falsifie, contrefait, modifie, modifiee, truque, fake, forged, counterfeit, ya lokuta',
  shortcut: `rapide, rapidement, express, garanti, assure, sur mesure, en 24/48/72, en 2/3/5/7 jour, sans passer, sans examen/deplacement/dossier/rendez_vous/vaccin/test/etudier/etude/formalite,
    fast, quick, guaranteed, no/without exam/test/interview, noki`,
  stationery: `porte, protege, etui, housse, pochette, cadre, couverture, portefeuille, sacoche, sac, toge, photo passeport, format, imprimante, plastifieuse, disque, terminal, tpe, carte visa, mastercard, blackberry,
    holder, cover, case, wallet, frame, bag, printer, drive, my passport`,

  fraud: `billet noir, black dollar/money, multiplication d/de argent/billet, multiplier/multipliez/doubler/doublez votre/ton/l argent, double your money, money doubling,
    portefeuille/porte_monnaie/calebasse/valise mystique, produit de l argent, billet indetectable, tombe du camion, contrebande, smuggled, pas/non tracable, compte facebook/whatsapp/instagram? pirate/piratee, hacked account, lavage/nettoyage de/des billet, ssd chemical, mercure rouge, red mercury,
    carte bancaire? clonee/piratee, cloned card, clone card, changement/changer/modification d/l? imei, imei change/modifie/changed, piratage de? whatsapp/facebook/compte/telephone, pirater un/une/votre, hacking service,
    compte mpesa/m_pesa/orange_money/airtel_money/bancaire/whatsapp/paypal a_vendre/verifie, sim deja? enregistree/identifiee/anonyme, pre registered sim, ya moyibi/koyiba`,
  fakeMoney:
    'faux billet/dollar/franc/euro, fausse monnaie/coupure, billet de_banque? contrefait, fake/counterfeit money/dollar/note/banknote/bill/currency/cash, mbongo ya lokuta',
  detector: 'detecteur de, detecte, detection, compteuse, trieuse, repere, testeur, detector, detects, counter',
  stolen: 'volee, vole, derobe, stolen',
  device: 'telephone, iphone, portable, smartphone, ordinateur, laptop, tele, moto, marchandise, article, phone',
  mineral: `coltan, cassiterite, wolframite, uranium, diamant brut, or/carat brut, rough/uncut diamond, raw gold, gold nugget/dust/dore, wolo ya mabele`,
  bullion: `poudre/lingot/pepite d or, or en poudre/lingot, gold bar`,
  organ:
    'mon rein, vend/vends un? rein, rein a vendre, vente/don de rein/organe, organe humain, ossement, kidney for sale, my kidney, human organ',

  /** Phrases that only borrow one of the words above. */
  namesake: `cote d ivoire, ivory coast, gun metal/grey/gray/black, top gun, guns n roses, has a gun, beton/verre arme, gorilla glass, sans permis, super heroine,
    weed trimmer/killer/eater/cutter/wacker, cartouche d encre, cartouche de gaz/toner, balle de tennis/friperie/golf/ping_pong, ink/toner cartridge, degree rotation, face/touch/apple id,
    anti vol, couteau okapi, singer, revolve, diplomat, diplomate, diplomee`,
  /** What a title may say before it names the goods. */
  preamble:
    'vend, vente, a vendre, lot, stock, arrivage, promo, urgent, bon, bonne, beau, belle, petit, petite, jeune, bebe, vrai, nouveau, selling, for sale, new, baby',
};
