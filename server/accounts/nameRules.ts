import type { FieldProblem } from '@marketplace/contract/errors';
import { PRODUCT_NAME } from '@marketplace/contract/language';
import { LIMITS } from '@marketplace/contract/limits';
import { characterCount } from '@marketplace/contract/text';
import { lookalikeKey, phonesIn, readingsOf, withoutInvisible } from './lookalikes';

const keysOf = (list: string): string[] => list.split(', ').map(lookalikeKey);

/** These claim authority but have honest uses ("Support TV Goma"): they neither make a name alone, nor set it apart from another. */
const CLAIMS = keysOf(
  'officielle, officiel, official, certifiée, certifié, certified, support, assistance, helpdesk, service clientèle, service clients, ' +
    'service client, customer service, administrateur, administration, administrator, admin, équipe, team, staff'
).join('|');
const CLAIMS_AT_ENDS = new RegExp(`^(?:${CLAIMS})+|(?:${CLAIMS})+$`, 'g');

const LINKING_WORDS = keysOf('de, du');
const TICKS = /[✅✓✔☑🗸🗹√]/u;

const coreOf = (words: string[]): string => words.join('').replace(CLAIMS_AT_ENDS, '');

const withoutLinks = (reading: string[]): string[] => reading.filter(word => !LINKING_WORDS.includes(word));

/** No name may hold these. The owner's choice is reduced as the names checked against it are. */
const RESERVED = [
  ...readingsOf(PRODUCT_NAME).map(reading => coreOf(withoutLinks(reading))),
  ...keysOf('modérateur, modératrice, modération, moderator, vérifié, vérifiée, verified'),
].filter(Boolean);

/** Whole words only, so that "Supermarché Congolais" is free, but however they are spaced. */
function holdsReserved(reading: string[]): boolean {
  const words = withoutLinks(reading);
  const runs = words.flatMap((_first, start) => words.slice(start).map((_last, extra) => words.slice(start, start + extra + 1)));
  return runs.some(run => RESERVED.includes(coreOf(run))) || (words.length > 0 && coreOf(words) === '');
}

/** What is wrong with a public name in itself: it cannot be read, shows a number, or poses as the marketplace or its badge. */
export function nameProblem(name: string): FieldProblem | undefined {
  const readable = withoutInvisible(name).replace(/[^\p{L}\p{N}]/gu, '');
  if (characterCount(readable) < LIMITS.nameMin) return 'name_unreadable';
  if (phonesIn(name).length) return 'name_holds_number';
  if (TICKS.test(name) || readingsOf(name).some(holdsReserved)) return 'name_reserved';
}

/** Two names could be taken for each other when they share one of these. */
export const imitationKeys = (name: string): string[] => [...new Set(readingsOf(name).map(coreOf))].filter(Boolean);
