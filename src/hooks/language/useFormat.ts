import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Volume } from 'storage-module';
import { binPlaceOf } from '../fileIndex/rules/binPlace';
import type { Folder } from '../fileIndex/rules/Folder';
import { visibleName } from '../fileIndex/rules/names';
import type { Source } from '../fileIndex/rules/Source';
import type { Tally } from '../fileIndex/rules/Tally';
import { formatDate } from './formatDate';

type Rounding = 'nearest' | 'down';

export interface Format {
  size(bytes: number, rounding?: Rounding): string;
  /** "3 files · 12 MB" */
  tally(tally: Tally, rounding?: Rounding): string;
  date(ms: number): string;
  month(ms: number): string;
  monthName(ms: number): string;
  year(ms: number): string;
  dateTime(ms: number): string;
  time(ms: number): string;
  weekday(ms: number, length: 'narrow' | 'long'): string;
  volume(volume: Volume): string;
  folder(folder: Pick<Folder, 'path' | 'volume'>): string;
  source(source: Source): string;
}

const UNITS = ['B', 'kB', 'MB', 'GB', 'TB'] as const;

export function createFormat(t: TFunction, locale: string): Format {
  /** Powers of 1000, as in Android's Settings, to three digits. */
  function size(bytes: number, rounding: Rounding = 'nearest'): string {
    const step = 10 ** Math.max(String(bytes).length - 3, 0);
    const rounded = (rounding === 'down' ? Math.floor : Math.round)(bytes / step) * step;
    const power = Math.min(Math.floor((String(rounded).length - 1) / 3), UNITS.length - 1);
    return t(`size.${UNITS[power] ?? 'B'}`, { value: rounded / 1000 ** power });
  }

  const volume = ({ isPrimary, label }: Volume): string =>
    isPrimary ? t('volume.internal') : (label ?? t('volume.card'));

  const folder: Format['folder'] = ({ path, volume: on }) => {
    const binned = binPlaceOf({ path });
    if (binned)
      return t('bin.place', { folder: folder({ path: binned.originalPath, volume: on }) });
    if (path === '') return volume(on);
    return visibleName(on.isPrimary ? path : `${volume(on)}/${path}`);
  };

  return {
    size,
    tally: ({ count, bytes }, rounding) =>
      t('common.tally', { count, size: size(bytes, rounding) }),
    date: ms => formatDate(ms, locale, 'date'),
    month: ms => formatDate(ms, locale, 'month'),
    monthName: ms => formatDate(ms, locale, 'monthName'),
    year: ms => formatDate(ms, locale, 'year'),
    dateTime: ms => formatDate(ms, locale, 'dateTime'),
    time: ms => formatDate(ms, locale, 'time'),
    weekday: (ms, length) => formatDate(ms, locale, `${length}Weekday`),
    volume,
    folder,
    source(source) {
      if (source.type === 'folder') return folder(source.folder);
      if (source.type !== 'chat') return t(`source.${source.type}`);
      return t(`source.chat.${source.media}`, { app: visibleName(source.app) });
    },
  };
}

export function useFormat(): Format {
  const { t, i18n } = useTranslation();
  return useMemo(() => createFormat(t, i18n.language), [t, i18n.language]);
}
