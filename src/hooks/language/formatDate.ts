import memoize from 'lodash/memoize';

const DAY = { year: 'numeric', month: 'short', day: 'numeric' } as const;
const MINUTE = { hour: 'numeric', minute: '2-digit' } as const;

const STYLES = {
  date: DAY,
  month: { year: 'numeric', month: 'long' },
  dateTime: { ...DAY, ...MINUTE },
  time: { ...MINUTE, second: '2-digit' },
  shortWeekday: { weekday: 'short' },
  longWeekday: { weekday: 'long' },
} as const;

export type DateStyle = keyof typeof STYLES;

// Each is a Java object on Android, so they are made once. That would also fix their time zone, hence UTC.
const formatterFor = memoize(
  (locale: string, style: DateStyle) =>
    new Intl.DateTimeFormat(locale, { ...STYLES[style], timeZone: 'UTC' }),
  (locale, style) => `${locale} ${style}`,
);

/** In the phone's present time zone. */
export function formatDate(ms: number, locale: string, style: DateStyle): string {
  return formatterFor(locale, style).format(ms - new Date(ms).getTimezoneOffset() * 60_000);
}
