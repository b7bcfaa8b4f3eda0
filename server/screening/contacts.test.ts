import { linksIn, numbersIn } from './contacts';

test.each([
  ['Appelez le 081 234 56 78', ['+243812345678']],
  ['+243 99-123-4567 ou 0822345678', ['+243991234567', '+243822345678']],
  ['O81 2️⃣34 5678', ['+243812345678']],
  ['zéro huit un deux trois quatre 5 6 7 huit', ['+243812345678']],
  ['WhatsApp +33 6 12 34 56 78', ['+33612345678']],
  ['Pointures 33 61 23 45 678', []],
  ['Tailles 36 38 40 42 44 46, prix 1 250 000 FC', []],
  ['IMEI 356938035643809', []],
])('the numbers in "%s"', (text, phones) => expect(numbersIn(text)).toEqual(phones));

test.each([
  ['Voir https://exemple.cd/promo?a=1.', ['https://exemple.cd/promo?a=1']],
  ['wa.me/243812345678 ou WWW.Exemple.net', ['wa.me/243812345678', 'www.exemple.net']],
  ['bit . ly/abc', ['bit . ly/abc']],
  ['exemple(point)com, autre point com', ['exemple(point)com', 'autre point com']],
  ['Écrivez à vendeur@exemple.fr', ['vendeur@exemple.fr']],
  ['Telegram : @vendeur_kin', ['telegram : @vendeur_kin']],
  ['Tout neuf.Me contacter.Top qualité, très propre.Net et 15.6 pouces. Complet', []],
])('the links in "%s"', (text, links) => expect(linksIn(text)).toEqual(links));
