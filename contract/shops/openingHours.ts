import { instantText } from '../formats';
import type { Language } from '../language';
import { clockIn } from '../timeZones';
import { translatorFor } from '../translator';

/** The same hours on each day that a shop opens, in its city's time. */
export interface OpeningHours {
  /** 1 is Monday, and 7 Sunday. */
  days: number[];
  /** As "08:30". */
  opens: string;
  /** Earlier than `opens` for a shop that closes after midnight, and the same for one that is open round the clock. */
  closes: string;
}

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const weekdayAfter = (weekday: number, days: number): number => ((weekday + days + 13) % 7) + 1;

/** The day on which a closed shop opens next. Nothing while it is open. */
export function nextOpening(
  { days, opens, closes }: OpeningHours,
  city: string,
  now: number
): { inDays: number; weekday: number } | undefined {
  const clock = clockIn(city, now);
  const [today, time] = [clock.getUTCDay(), clock.toISOString().slice(11, 16)];
  const opensIn = (count: number) => days.includes(weekdayAfter(today, count));
  const hasOpened = opensIn(0) && time >= opens;
  if (opens < closes ? hasOpened && time < closes : hasOpened || (opensIn(-1) && time < closes)) return undefined;
  const inDays = opensIn(0) && time < opens ? 0 : (WEEKDAYS.find(opensIn) ?? 0);
  return { inDays, weekday: weekdayAfter(today, inDays) };
}

// 1 January 2024 was a Monday.
export const weekdayName = (weekday: number, language: Language): string =>
  instantText(new Date(2024, 0, weekday, 12), 'weekday', language);

/** "Closed · opens tomorrow at 08:00". Nothing for a shop that is open, gives no hours, or is away and will not keep them. */
export function closedText(
  { hours, city, awayUntil }: { hours: OpeningHours | null; city: string; awayUntil?: string },
  now: number,
  language: Language
): string | undefined {
  const next = hours && nextOpening(hours, city, now);
  if (!next || awayUntil) return undefined;
  const when = (['today', 'tomorrow'] as const)[next.inDays] ?? 'later';
  return translatorFor(language)(`shops.closed.${when}`, { time: hours.opens, day: weekdayName(next.weekday, language) });
}

/** "Mon–Wed, Sat · 08:00–18:00". */
export function hoursText({ days, opens, closes }: OpeningHours, language: Language): string {
  const lasts = days.filter(day => !days.includes(day + 1));
  const runs = days
    .filter(day => !days.includes(day - 1))
    .map((first, run) => [...new Set([first, lasts[run] ?? first])].map(day => weekdayName(day, language)).join('–'));
  return `${runs.join(', ')} · ${opens}–${closes}`;
}
