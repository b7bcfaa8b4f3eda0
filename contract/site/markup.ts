import { withoutStackedAccents } from '../text';

/** Text that is already safe to put in a page. */
export class Markup {
  constructor(readonly text: string) {}
}

type Part = Markup | string | number | false | null | undefined | Part[];

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

const written = (part: Part): string => {
  if (part instanceof Markup) return part.text;
  if (Array.isArray(part)) return part.map(written).join('');
  return part || part === 0 ? withoutStackedAccents(String(part)).replace(/[&<>"']/g, mark => ENTITIES[mark] ?? mark) : '';
};

/** Escapes every value that is not itself `Markup`, and drops the template's own indentation. For XML too. */
export const markup = (literals: TemplateStringsArray, ...parts: Part[]): Markup =>
  new Markup(literals.map((literal, i) => literal.replace(/\n\s*/g, '') + written(parts[i])).join(''));
