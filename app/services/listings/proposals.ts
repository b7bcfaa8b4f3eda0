import type { ListingSuggestion } from '@marketplace/contract/api/search';
import { COLOURS } from '@marketplace/contract/catalogue/colours';
import { CATALOGUE } from '@marketplace/contract/catalogue/table';
import { attributeRows, kindText } from '@marketplace/contract/catalogue/wording';
import type { Language } from '@marketplace/contract/language';
import type { DraftForm } from '../../domain/listings/draftTypes';

export interface Proposal {
  edit: Partial<DraftForm>;
  /** What it adds, worded. */
  labels: string[];
}

/** What a suggestion adds to a form. It fills empty fields only, and gives way to a category that the seller chose. */
export function proposalFor(form: DraftForm, suggestion: ListingSuggestion, language: Language): Proposal | null {
  const edit: Partial<DraftForm> = {};
  const labels: string[] = [];
  function offer<Name extends keyof DraftForm>(name: Name, value: DraftForm[Name] | undefined, text: string | undefined) {
    if (form[name] || !value || !text) return;
    edit[name] = value;
    labels.push(text);
  }

  const { kind, brand, colour } = suggestion;
  const category = !form.category || form.category === suggestion.category ? suggestion.category : undefined;
  offer('category', category, category && CATALOGUE[category].label[language]);
  offer('kind', kind, category && kind && kindText(category, kind, language));
  offer('brand', brand, brand);
  offer('colour', colour, colour && COLOURS[colour].label[language]);

  const added = Object.fromEntries(Object.entries(suggestion.attributes).filter(([name]) => String(form.attributes[name] ?? '') === ''));
  const rows = category ? attributeRows(category, added, language) : [];
  if (rows.length > 0) edit.attributes = { ...form.attributes, ...added };
  labels.push(...rows.map(row => row.text));
  return labels.length > 0 ? { edit, labels } : null;
}
