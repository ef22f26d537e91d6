import type { TFunction } from 'i18next';
import moment from 'moment';
import 'moment/locale/es';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Volume } from 'storage-module';
import type { Tally } from '../junk/rules/Findings';
import type { Folder } from '../junk/rules/Folder';

export interface Format {
  size(bytes: number): string;
  /** "3 files · 12 MB" */
  tally(tally: Tally): string;
  date(ms: number): string;
  dateTime(ms: number): string;
  time(ms: number): string;
  weekday(ms: number, length: 'short' | 'long'): string;
  volume(volume: Volume): string;
  folder(folder: Folder): string;
}

const UNITS = ['B', 'kB', 'MB', 'GB', 'TB'] as const;

export function createFormat(t: TFunction, language: string): Format {
  const local = (ms: number, pattern: string): string =>
    moment(ms).locale(language).format(pattern);

  /** Powers of 1000, as in Android's Settings, to three digits. */
  function size(bytes: number): string {
    const rounded = Number(bytes.toPrecision(3));
    const power = Math.min(Math.floor((String(rounded).length - 1) / 3), UNITS.length - 1);
    return t(`size.${UNITS[power] ?? 'B'}`, { value: rounded / 1000 ** power });
  }

  const volume = ({ isPrimary, label }: Volume): string =>
    isPrimary ? t('volume.internal') : (label ?? t('volume.card'));

  return {
    size,
    tally: ({ count, bytes }) => t('common.tally', { count, size: size(bytes) }),
    date: ms => local(ms, 'll'),
    dateTime: ms => local(ms, 'lll'),
    time: ms => local(ms, 'LTS'),
    weekday: (ms, length) => local(ms, length === 'short' ? 'ddd' : 'dddd').replace('.', ''),
    volume,
    folder(folder) {
      if (folder.path === '') return volume(folder.volume);
      return folder.volume.isPrimary ? folder.path : `${volume(folder.volume)}/${folder.path}`;
    },
  };
}

export function useFormat(): Format {
  const { t, i18n } = useTranslation();
  return useMemo(() => createFormat(t, i18n.language), [t, i18n.language]);
}
