import { useMemo, type ReactElement } from 'react';
import { Note } from '../../components/theme/Typography';
import { useKnownIndex } from '../../hooks/fileIndex/useIndex';
import { useFormat } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';
import type { EndedRun } from '../../hooks/operations/OperationRun';

const MOST_NAMED = 3;

/** The folders that an operation's files are in now. */
export function ArrivalFolders({ run }: { run: EndedRun }): ReactElement | null {
  const t = useTranslate();
  const format = useFormat();
  const index = useKnownIndex();
  const folders = useMemo(
    () => [...new Set(run.handled.flatMap(({ id }) => index?.byId[id]?.folder ?? []))],
    [run, index],
  );
  if (folders.length === 0) return null;
  const named = folders.slice(0, MOST_NAMED).map(folder => format.folder(folder));
  const rest = folders.length - named.length;
  const more = rest > 0 ? [t('report.andMore', { count: rest })] : [];
  return <Note>{t('operation.nowIn', { folders: [...named, ...more].join(', ') })}</Note>;
}
