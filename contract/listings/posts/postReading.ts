import type { PostSuggestion } from '../../api/posts';
import { titleAttributes } from '../../catalogue/titleAttributes';
import { readTitle } from '../../catalogue/titleReading';
import { LIMITS } from '../../limits';
import { characterCount, shorten } from '../../text';
import { ONLY_AN_INVITATION, plainPost, wholeWords } from './plainPost';
import { takeAmounts } from './postAmounts';
import { takeSizes } from './postSizes';

const FIRM = wholeWords(
  '(?:prix )?(?:non|pas)[ -](?:n[ée]gociable|discutable|[àa] (?:discuter|d[ée]battre))|prix (?:fixe|ferme)|fixed price|no[nt][ -]negotiable',
  'g'
);
const NEGOTIABLE = wholeWords(
  '(?:prix )?(?:l[ée]g[èe]rement |un peu )?(?:[àa] (?:discuter|d[ée]battre|n[ée]gocier)|n[ée]go(?:[ct]iable)?|discutable)',
  'g'
);
const ASK_FOR_PRICE = wholeWords(
  '(?:prix|price)[ :]{1,3}(?:en |in |sur |par )?(?:inbox|ib|priv[ée]|dm|mp|demande)|(?:inbox|ib|dm) (?:pour le|for) (?:prix|price)',
  'g'
);
// Only with nothing after it: "livraison gratuite à Gombe" is no promise to everyone.
const FREE_DELIVERY = wholeWords('(?:livraison (?:gratuite|offerte|incluse|comprise)|free delivery)(?: partout)?(?= ?(?:$|[,.!)]))', 'gm');
const NO_DELIVERY = wholeWords(
  'pas de livraison(?= ?(?:$|[\\n,.!]))|no delivery|(?:collection|pick ?up) only|retrait (?:sur place|en boutique) uniquement',
  'g'
);

const PATTER = [
  'bonjour|bjr|bonsoir|bsr|salut|slt|coucou|mbote|hello|[àa] tou(?:te)?s|la famille|les amis|(?:mes )?ch[èe]re?s? cliente?s?|mesdames',
  '(?:(?:nouvel(?:le)?s?|nouveaux?|gros|grand|new) )?(?:arrivages?|arrivals?|stock(?! limit))|(?:nouvelle|new) collection|nouveaut[ée]s?',
  '(?:(?:en|super|grande?s?|m[ée]ga) )?(?:promo(?:tion)?s?|soldes?|liquidation|d[ée]stockage)(?: (?:flash|du jour|du week-?end|totale?|sp[ée]ciale?))?',
  'offre sp[ée]ciale|vente flash|bonne affaire|bon plan|urgent|alerte|[àa] saisir|[àa] vendre|en vente|(?:je )?vends?|for sale',
  '(?:(?:encore|toujours|d[ée]j[àa]|now) )?(?:dispo(?:nible)?s?|available)|(?:de retour )?en stock',
].join('|');
const OPENING_PATTER = new RegExp(`^(?:(?:${PATTER})(?![a-zà-ÿ])[ !:,.–—-]*(?:des? |d['’])?)+`, 'i');
const CLOSING_PATTER = wholeWords(
  '(?:(?:est |sont )?dispo(?:nible)?s?|available|(?:ou )?[àa] vendre|for sale|en (?:promo(?:tion)?|solde|vente|stock))$'
);
const LEFT_OVER = /^(?:ou|et|or|soit|prix|price|seulement|nb|int[ée]ress[ée]e?s? ?\??)?$/i;

/** Without the punctuation that is left hanging where something was taken out. */
const trimmed = (line: string): string =>
  line
    .replace(/~/g, '')
    .replace(/ +/g, ' ')
    .replace(/ (?=[,.])/g, '')
    .replace(/^(?:[ ,.;:!?/=>)+–—]|-(?!\d+ ?%))+|[ ,.;:!/=>(–—-]{1,20}$| \+ ?$/g, '');

const withoutPatter = (line: string): string => trimmed(line.replace(OPENING_PATTER, '').replace(CLOSING_PATTER, ''));

const saysSomething = (line: string): boolean =>
  /[\p{L}\d]/u.test(line) && !LEFT_OVER.test(withoutPatter(line)) && !ONLY_AN_INVITATION.test(line);

const NO_TITLE =
  /^(?:livraison|delivery|adresse|prix|price|tailles?|pointures?|couleurs?|boutique|chez|ets|merci|[àa] partir)(?![a-zà-ÿ])|\$|\d ?fc/i;

/** A line's first sentence, or as many of its clauses or words as a title holds, and then the remainder. */
function cutToTitle(line: string): [title: string, remainder: string] {
  const sentence = /^.{8,}?(?=[.!?]+ )/.exec(line)?.[0] ?? line;
  const head = [...sentence].slice(0, LIMITS.titleMax).join('');
  const title = head === sentence ? head : ((/^.{8,}?(?=, | - )/.exec(head) ?? /^.+(?= )/.exec(head))?.[0] ?? head);
  return [withoutPatter(trimmed(title)), trimmed(line.slice(title.length))];
}

/** The title is the first line that names goods or a brand, near the top, or else the first line. */
function titleAndDescription(text: string): Pick<PostSuggestion, 'title' | 'description'> {
  const lines = text.split('\n').map(trimmed).filter(saysSomething);
  const candidates = lines.filter(line => /\p{L}{2}/u.test(line) && !NO_TITLE.test(withoutPatter(line))).slice(0, 3);
  const namesGoods = (line: string) => {
    const { kind, brand, category } = readTitle(line);
    return line === candidates[0] ? category : (kind ?? brand) && !/^(?:avec|pour|marque|compatible|id[ée]al|with|for)/i.test(line);
  };
  const chosen = candidates.find(namesGoods) ?? candidates[0];
  const [title, remainder] = cutToTitle(withoutPatter(chosen ?? ''));
  const hasTitle = characterCount(title) >= LIMITS.titleMin;
  const others = lines.map(line => (hasTitle && line === chosen ? remainder : line)).filter(Boolean);
  return { title: hasTitle ? title : undefined, description: shorten(others.join('\n'), LIMITS.descriptionMax) || undefined };
}

/** What the editor proposes from a trader's whole post. What could be read in two ways is left out, and stays in the description. */
export function readPost(post: string): PostSuggestion {
  const { amounts, rest } = takeAmounts(plainPost(post.slice(0, LIMITS.postMax * 2)));
  const says = (pattern: RegExp) => rest.search(pattern) >= 0;
  const text = [FIRM, NEGOTIABLE, ASK_FOR_PRICE, FREE_DELIVERY, NO_DELIVERY].reduce((left, terms) => left.replace(terms, '\n'), rest);

  // The title says what is sold. The other lines may name what comes with it, so they only fill gaps.
  const ofTitle = readTitle(titleAndDescription(text).title ?? '');
  const ofAll = readTitle(text);
  const category = ofTitle.category ?? ofAll.category;
  const more = ofAll.category === category ? ofAll : undefined;
  const { sizes, rest: wording } = takeSizes(text, category);
  const { sizes: _unchecked, ...attributes } = { ...(category && titleAttributes(category, wording)), ...ofTitle.attributes };

  return {
    ...titleAndDescription(wording),
    ...amounts,
    category,
    kind: ofTitle.kind ?? more?.kind,
    brand: ofTitle.brand ?? more?.brand,
    colour: ofTitle.colour,
    attributes: { ...attributes, ...(sizes && { sizes }) },
    negotiable: says(FIRM) ? false : says(NEGOTIABLE) || undefined,
    deliveryMode: amounts.deliveryFeeMinor ? 'paid' : says(NO_DELIVERY) ? 'collection' : says(FREE_DELIVERY) ? 'free' : undefined,
  };
}
