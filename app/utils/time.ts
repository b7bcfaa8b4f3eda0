import { serverNow } from '@marketplace/contract/clock';
import { instantText, type Instant, type TimeStyle } from '@marketplace/contract/formats';
import { t } from 'i18next';
import { currentLanguage } from '../locales';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

const written = (style: TimeStyle) => (instant: Instant) => instantText(instant, style, currentLanguage());

export const dateText = written('date');
export const timeText = written('time');
export const dateTimeText = written('dateTime');
export const weekdayText = written('weekday');
export const monthText = written('month');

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
