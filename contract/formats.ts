import { LOCALES, type Language } from './language';

/** Figures that are already written with points, as "15.6x20.5", with the language's decimal mark. */
export const decimalText = (figures: string, language: Language): string => figures.replace(/\./g, LOCALES[language].formats.decimalMark);

/** "12,500.5" or "12 500,5". */
export function numberText(value: number, language: Language): string {
  const { groupMark, decimalMark } = LOCALES[language].formats;
  const [whole = '', decimals] = String(value).split('.');
  return whole.replace(/\B(?=(\d{3})+$)/g, groupMark) + (decimals ? decimalMark + decimals : '');
}

const DATE = { day: 'numeric', month: 'short', year: 'numeric' } as const;
const TIME = { hour: '2-digit', minute: '2-digit' } as const;

const TIME_STYLES = {
  date: DATE,
  time: TIME,
  dateTime: { ...DATE, ...TIME },
  weekday: { weekday: 'short' },
  month: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type TimeStyle = keyof typeof TIME_STYLES;
export type Instant = string | number | Date;

/** In the zone of the machine that writes it: the country has two. */
export const instantText = (instant: Instant, style: TimeStyle, language: Language): string =>
  new Date(instant).toLocaleString(LOCALES[language].formats.tag, TIME_STYLES[style]);
