import type { TFunction } from 'i18next';
import memoize from 'lodash/memoize';
import { createContext, useContext } from 'react';
import type { Volume } from 'storage-module';
import { binPlaceOf } from '../fileIndex/rules/binPlace';
import type { Folder } from '../fileIndex/rules/Folder';
import { visibleName } from '../fileIndex/rules/names';
import type { Source } from '../fileIndex/rules/Source';
import type { Tally } from '../fileIndex/rules/Tally';
import { rowOf } from '../settings/rules/languages';
import { formatDate } from './formatDate';
import type { Locale } from './localeOf';

type Rounding = 'nearest' | 'down';

export interface Format {
  size(bytes: number, rounding?: Rounding): string;
  /** Free space is rounded down, so that it never promises more room than there is. */
  free(bytes: number): string;
  /** "3 files · 12 MB" */
  tally(tally: Tally, rounding?: Rounding): string;
  date(ms: number): string;
  month(ms: number): string;
  monthName(ms: number): string;
  year(ms: number): string;
  dateTime(ms: number): string;
  time(ms: number): string;
  weekday(ms: number, length: 'narrow' | 'long'): string;
  /** A name from outside the app, so that it reads the same whatever stands around it. */
  name(text: string): string;
  volume(volume: Volume): string;
  folder(folder: Pick<Folder, 'path' | 'volume'>): string;
  /** As `folder`, but a chat app's goes by its source, as in "WhatsApp videos/Sent". */
  heading(folder: Folder): string;
  source(source: Source): string;
}

const UNITS = ['B', 'kB', 'MB', 'GB', 'TB'] as const;

const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc]/;

export function createFormat(t: TFunction, { language, tag: locale }: Locale): Format {
  const { isRightToLeft } = rowOf(language);

  /** Between these two marks it runs from left to right, so its ending stays at its end. */
  function name(text: string): string {
    const visible = visibleName(text);
    const needsMarks = isRightToLeft ? text !== '' : RIGHT_TO_LEFT_LETTER.test(text);
    return needsMarks ? `\u2066${visible}\u2069` : visible;
  }

  const roundedSize = memoize((bytes: number): string => {
    const power = Math.min(Math.floor((String(bytes).length - 1) / 3), UNITS.length - 1);
    return t(`size.${UNITS[power] ?? 'B'}`, { value: bytes / 1000 ** power });
  });

  /** Powers of 1000, as in Android's Settings, to three digits. */
  function size(bytes: number, rounding: Rounding = 'nearest'): string {
    const step = 10 ** Math.max(String(bytes).length - 3, 0);
    return roundedSize((rounding === 'down' ? Math.floor : Math.round)(bytes / step) * step);
  }

  const volume = ({ isPrimary, label }: Volume): string =>
    isPrimary ? t('volume.internal') : (label ?? t('volume.card'));

  const folder: Format['folder'] = ({ path, volume: on }) => {
    const binned = binPlaceOf({ path });
    if (binned)
      return t('bin.place', { folder: folder({ path: binned.originalPath, volume: on }) });
    if (path === '') return volume(on);
    return on.isPrimary ? name(path) : `${volume(on)}/${name(path)}`;
  };

  function source(named: Source): string {
    if (named.type === 'chat') return t(`source.chat.${named.media}`, { app: name(named.app) });
    if (named.type !== 'folder') return t(`source.${named.type}`);
    return named.folder.path.toLowerCase() === 'android' ? t('source.apps') : folder(named.folder);
  }

  function heading(place: Folder): string {
    if (place.source.type !== 'chat' || !place.volume.isPrimary) return folder(place);
    return place.parent?.source === place.source
      ? `${heading(place.parent)}/${name(place.name)}`
      : source(place.source);
  }

  return {
    size,
    free: bytes => size(bytes, 'down'),
    tally: ({ count, bytes }, rounding) =>
      t('common.tally', { count, size: size(bytes, rounding) }),
    date: ms => formatDate(ms, locale, 'date'),
    month: ms => formatDate(ms, locale, 'month'),
    monthName: ms => formatDate(ms, locale, 'monthName'),
    year: ms => formatDate(ms, locale, 'year'),
    dateTime: ms => formatDate(ms, locale, 'dateTime'),
    time: ms => formatDate(ms, locale, 'time'),
    weekday: (ms, length) => formatDate(ms, locale, `${length}Weekday`),
    name,
    volume,
    folder,
    heading,
    source,
  };
}

export const FormatContext = createContext<Format | null>(null);

export function useFormat(): Format {
  const format = useContext(FormatContext);
  if (!format) throw new Error('useFormat needs a FormatContext above it');
  return format;
}
