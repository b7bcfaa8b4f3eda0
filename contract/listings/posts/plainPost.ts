import { plainNumberText, tidyParagraphs } from '../../text';

/** Not after a letter or digit. Safari before 16.4 has no lookbehind. */
export const WORD_START = String.raw`(?:\b(?=\w)|\B(?=\W))`;

/** A pattern of whole words, in any case. `\b` will not do, since it takes "é" for the end of a word. */
export const wholeWords = (pattern: string, flags = ''): RegExp => new RegExp(`${WORD_START}(?:${pattern})(?![a-zà-ÿ\\d])`, `i${flags}`);

const DAY = String.raw`\d{1,4}[/.-]\d{1,2}(?:[/.-]\d{2,4})?`;
const TIME = String.raw`\d{1,2}[:h]\d\d(?::\d\d)?(?: ?[ap]\.?m\.?)?`;
const MOMENT = `(?:${DAY},? (?:à )?${TIME}|${TIME}(?:,? ${DAY})?)`;
/** What WhatsApp puts before a copied or exported message: its time, then its sender. */
const STAMP = new RegExp(`(?:\\[${MOMENT}\\]|^${MOMENT} -)(?: [^:\\n]{1,40}:)?|^${MOMENT}$`, 'gim');
const ATTACHMENT = /<[^<>\n]{0,40}(?:omis|omitted|modifié|edited)>|^(?:transféré|forwarded|image (?:absente|omitted)|IMG-\d.*)$/gim;
const LINK_OR_TAG = /(?:https?:\/\/|www\.|wa\.me\/)\S+|#[a-zà-ÿ]\S*/gi;

/** Emoji that traders use to start a new point. Any other only decorates. */
const BULLET = /[✅✔☑👉📍📌💰💵📞☎📲🚚🛵▪▫🔹🔸•●►|]/gu;
const EMOJI = /[\p{Extended_Pictographic}\p{Regional_Indicator}\p{Emoji_Modifier}\u2190-\u21FF\u2500-\u27BF]/gu;

const CONGO_NUMBER = String.raw`(?:\(?(?:\+ ?|00)?243\)?[ .-]?(?:\(?0\)? ?)?|0)[89](?:[ .-]?\d){8}|[89]\d{8}`;
const FOREIGN_NUMBER = String.raw`\+\d(?:[ .-]?\d){9,12}`;
const CALL_WORD =
  "contact(?:e[zr]|s)?|appel(?:e[zr]|s|le)?|[ée]cri(?:vez|re|s)|call|t[ée]l(?:[ée]phone)?|phone|num[ée]ro|wh?att?s?'?app?|wtsp|sms|infos?(?:line)?|commande[zrs]?|inbox";
const CALL_FILLER = "moi|nous|me|us|au|sur|le|ce|ou|et|or|on|via|par|pour|vos|toute|plus d['’]infos?|uniquement|seulement";
const INVITATION = `(?:(?:pour|nous|me|vos|toute|plus) |d['’]){0,3}(?:${CALL_WORD})(?:[ :.,/&-]{1,3}(?:${CALL_WORD}|${CALL_FILLER})){0,6}`;
const PHONE = wholeWords(`(?:${INVITATION}[\\s:.,-]{0,5})?(?:${CONGO_NUMBER}|${FOREIGN_NUMBER})(?: \\(?${INVITATION}\\)?$)?`, 'gm');

/**
 * A post without time stamps, emoji, bold and italic marks, links or phone numbers. Tildes stay, since they strike out an old price.
 * What is taken from the middle of a line breaks it in two.
 */
export function plainPost(post: string): string {
  const undecorated = tidyParagraphs(post)
    .replace(/💲/gu, '$')
    .replace(/[❌✖🚫]/gu, '~')
    .replace(/[➡→⇒]|[-=]>/gu, ' > ')
    .replace(BULLET, '\n')
    .replace(EMOJI, ' ');
  return plainNumberText(undecorated)
    .replace(/(\d)\*(?=\d)/g, '$1x')
    .replace(/[*_`]/g, ' ')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/^ | $/gm, '')
    .replace(STAMP, '\n')
    .replace(/^ /gm, '')
    .replace(ATTACHMENT, '')
    .replace(LINK_OR_TAG, '\n')
    .replace(PHONE, '\n');
}

export const ONLY_AN_INVITATION = new RegExp(`^(?:${INVITATION})$`, 'i');
