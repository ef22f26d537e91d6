import compact from 'lodash/compact';
import { useFormat } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';
import type { FilesAndFolders } from '../../hooks/operations/transfer/rules/FilesAndFolders';

/** The one name, or "2 folders · 3 files". */
export function useTitleOf({ files, folders }: FilesAndFolders): string {
  const t = useTranslate();
  const format = useFormat();
  if (files.length + folders.length === 1) return format.name((files[0] ?? folders[0])?.name ?? '');
  return compact([
    folders.length > 0 && t('common.folders', { count: folders.length }),
    files.length > 0 && t('common.files', { count: files.length }),
  ]).join(' · ');
}
