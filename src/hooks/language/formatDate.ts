import memoize from 'lodash/memoize';

const DAY = { year: 'numeric', month: 'short', day: 'numeric' } as const;
const MINUTE = { hour: 'numeric', minute: '2-digit' } as const;

const STYLES = {
  date: DAY,
  month: { year: 'numeric', month: 'long' },
  monthName: { month: 'long' },
  year: { year: 'numeric' },
  dateTime: { ...DAY, ...MINUTE },
  time: { ...MINUTE, second: '2-digit' },
  narrowWeekday: { weekday: 'narrow' },
  longWeekday: { weekday: 'long' },
} as const;

export type DateStyle = keyof typeof STYLES;

// Each is a Java object on Android, so they are made once. They work in UTC, so that `Date` alone decides the time zone.
const formatterFor = memoize(
  (locale: string, style: DateStyle) =>
    new Intl.DateTimeFormat(locale, { ...STYLES[style], timeZone: 'UTC' }),
  (locale, style) => `${locale} ${style}`,
);

/** In the time zone of `Date`. On a phone that is the one in which the app started. */
export function formatDate(ms: number, locale: string, style: DateStyle): string {
  return formatterFor(locale, style).format(ms - new Date(ms).getTimezoneOffset() * 60_000);
}
