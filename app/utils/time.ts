import { serverNow } from '@marketplace/contract/clock';
import i18next, { t } from 'i18next';

type Instant = string | number | Date;

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

/** In the device's zone: the country has two. */
const written = (options: Intl.DateTimeFormatOptions) => (instant: Instant) =>
  new Date(instant).toLocaleString(i18next.language === 'en' ? 'en-GB' : 'fr-FR', options);

const DATE = { day: 'numeric', month: 'short', year: 'numeric' } as const;
const TIME = { hour: '2-digit', minute: '2-digit' } as const;

export const dateText = written(DATE);
export const timeText = written(TIME);
export const dateTimeText = written({ ...DATE, ...TIME });
export const weekdayText = written({ weekday: 'short' });
export const monthText = written({ month: 'long', year: 'numeric' });

/** "5 min", "3 h", "2 days": rounded down, and never under a minute. */
export function spanText(milliseconds: number): string {
  if (milliseconds < HOUR) return t('common.minutes', { count: Math.max(1, Math.floor(milliseconds / MINUTE)) });
  if (milliseconds < DAY) return t('common.hours', { count: Math.floor(milliseconds / HOUR) });
  return t('common.days', { count: Math.floor(milliseconds / DAY) });
}

/** "just now", "3 h ago", and the date after a month. Hermes has no Intl.RelativeTimeFormat. */
export function ageText(instant: Instant, now: number = serverNow()): string {
  const age = now - new Date(instant).getTime();
  if (age < MINUTE) return t('common.justNow');
  return age < 31 * DAY ? t('common.ago', { span: spanText(age) }) : dateText(instant);
}

/** A countdown, as "4:05". */
export const clockText = (seconds: number): string => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
