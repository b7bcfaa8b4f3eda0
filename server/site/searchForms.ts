import type { Language } from '@marketplace/contract/language';
import { LIMITS } from '@marketplace/contract/limits';
import { CURRENCY_IDS, readAmount, readSign, writeAmount, type AmountProblem } from '@marketplace/contract/money';
import { FILTERS } from '@marketplace/contract/search/filters';
import { isSameValue, oneOf, readFilters, type Filters } from '@marketplace/contract/search/searchFilters';
import { markup, type Markup } from '@marketplace/contract/site/markup';
import { translatorFor } from '@marketplace/contract/translator';
import { mdiMagnify } from '@mdi/js';
import { icon } from './parts';

/** The form's fields for the API's bounds. People type whole francs or dollars, where the address has hundredths. */
const PRICE_FIELDS = [
  ['min', 'minPrice'],
  ['max', 'maxPrice'],
] as const;

export interface FilledForm {
  filters: Filters;
  /** By field, a price that could not be read. */
  unread: Partial<Record<'min' | 'max', { typed: string; problem: AmountProblem }>>;
}

/** What an address asks for, whether the app wrote it or the filter form did. */
export function readForm(query: Record<string, unknown>): FilledForm {
  const typedIn = (field: string) =>
    String(query[field] ?? '')
      .trim()
      .slice(0, LIMITS.queryMax);
  const signed = readSign(typedIn('max')) ?? readSign(typedIn('min'));
  const currency = signed?.currency ?? oneOf(CURRENCY_IDS, typedIn('currency')) ?? 'CDF';
  const asked = { ...query };
  const unread: FilledForm['unread'] = {};
  for (const [field, bound] of PRICE_FIELDS) {
    const typed = typedIn(field);
    if (!typed) continue;
    const amount = readAmount(typed, currency);
    if ('minor' in amount) Object.assign(asked, { [bound]: amount.minor, currency });
    else unread[field] = { typed, problem: amount.problem };
  }
  return { filters: readFilters(asked), unread };
}

const carried = (filters: Filters, except: string[]) =>
  Object.entries(filters).map(([name, value]) => !except.includes(name) && markup`<input type="hidden" name="${name}" value="${value}">`);

/** Searches within the filters given. */
export function searchBox(language: Language, filters: Filters = {}): Markup {
  const name = translatorFor(language)('common.search');
  return markup`
    <form class="search" role="search" action="/browse">
      <input type="search" name="q" value="${filters.q}" maxlength="${LIMITS.queryMax}" aria-label="${name}" placeholder="${name}">
      <button aria-label="${name}">${icon(mdiMagnify)}</button>${carried(filters, ['q'])}
    </form>`;
}

function select(name: string, label: string, options: [value: string, text: string][], chosen = ''): Markup {
  const option = ([value, text]: [string, string]) =>
    markup`<option value="${value}"${isSameValue(value, chosen) && ' selected'}>${text}</option>`;
  return markup`<label>${label}<select name="${name}">${options.map(option)}</select></label>`;
}

/** The main filters. Those that only the app offers, such as sizes, are kept as they are. */
export function filterForm(action: string, { filters, unread }: FilledForm, fixed: string[], language: Language): Markup {
  const t = translatorFor(language);
  const offered = FILTERS.filter(({ name, within }) => !fixed.includes(name) && (!within || filters[within]));
  const lists = offered.map(({ name, label, offered: valuesIn, word }) => {
    const [chosen, values] = [filters[name], valuesIn(filters)];
    const all = chosen && !values.some(value => isSameValue(value, chosen)) ? [chosen, ...values] : values;
    const options = all.map((value): [string, string] => [value, word(value, language, filters)]);
    return all.length > 0 && select(name, label[language], [['', t('site.any')], ...options], chosen);
  });
  const prices = PRICE_FIELDS.map(([field, bound]) => {
    const { typed = filters[bound] && writeAmount(Number(filters[bound]), language), problem } = unread[field] ?? {};
    const error = problem && markup`<small role="alert">${t(`errors.field.${problem}`)}</small>`;
    return markup`<label>${t(`site.price.${field}`)}<input name="${field}" inputmode="decimal" value="${typed}">${error}</label>`;
  });
  const currencies = CURRENCY_IDS.map((id): [string, string] => [id, t(`search.filters.${id}`)]);
  const sorts = (['relevance', 'newest', 'price_asc', 'price_desc'] as const)
    .slice(filters.q ? 0 : 1)
    .map((id, index): [string, string] => [index === 0 ? '' : id, t(`search.sort.${id}`)]);
  return markup`
    <form class="fields" action="${action}">
      ${lists}${select('sort', t('search.sort.title'), sorts, filters.sort)}
      <div>${prices}</div>
      ${select('currency', t('site.currency'), currencies, filters.currency)}
      <label class="tick"><input type="checkbox" name="discounted" value="true"${filters.discounted && ' checked'}>${t('search.filters.discounted')}</label>
      ${carried(filters, [...offered.map(({ name }) => name), ...fixed, 'minPrice', 'maxPrice', 'currency', 'sort', 'discounted'])}
      <button class="button">${t('search.filters.showAll')}</button>
    </form>`;
}
