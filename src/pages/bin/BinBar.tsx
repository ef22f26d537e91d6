import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { SelectionBar } from '../../components/fileList/SelectionBar';
import { Footer } from '../../components/screen/ScrollBody';
import { Note } from '../../components/theme/Typography';
import type { BinEntry } from '../../hooks/bin/rules/BinEntry';
import { useBinActions, useBinEntries } from '../../hooks/bin/useBin';
import type { IndexedFile } from '../../hooks/fileIndex/rules/IndexedFile';
import { useFormat } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';
import { useLostTicksNote } from '../../hooks/selection/useLostTicksNote';
import { useSelection } from '../../hooks/selection/useSelection';
import { useLockHolder } from '../../hooks/work/useJob';

interface Props {
  /** How many of the bin's files the page shows, if not all. */
  shownCount?: number;
}

const filesOf = (entries: readonly BinEntry[]): IndexedFile[] => entries.map(entry => entry.file);

export function EmptyBinButton({ shownCount }: Props): ReactElement | null {
  const t = useTranslate();
  const entries = useBinEntries() ?? [];
  const lockHolder = useLockHolder();
  const { remove } = useBinActions();
  if (entries.length === 0) return null;
  return (
    <Footer>
      {lockHolder && lockHolder !== 'operation' && (
        <Note variant="bodySmall">{t(`lock.${lockHolder}`)}</Note>
      )}
      <Button
        kind="tonal"
        icon="delete-empty-outline"
        label={t('bin.emptyIt')}
        disabled={lockHolder !== null}
        onPress={() => remove(filesOf(entries), entries.length - (shownCount ?? entries.length))}
      />
    </Footer>
  );
}

/** "Empty bin", until something is selected. Back then ends the selection, and not the page. */
export function BinBar({ shownCount }: Props): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const entries = useBinEntries() ?? [];
  const ticks = useSelection('bin');
  const lockHolder = useLockHolder();
  const { restore, remove } = useBinActions();
  const { count, bytes } = ticks.totalOf(entries);
  const selected = (): IndexedFile[] => filesOf(entries.filter(ticks.has));
  useEffect(() => ticks.leave, [ticks.leave]);
  usePreventRemove(useIsFocused() && count > 0, ticks.leave);
  const lostNote = useLostTicksNote('bin');
  if (count === 0 && !lostNote) return <EmptyBinButton shownCount={shownCount} />;
  return (
    <SelectionBar
      count={count}
      size={format.size(bytes)}
      lockHolder={lockHolder}
      note={lostNote}
      actionLabel={t('bin.restore')}
      onAction={() => restore(selected())}
      onClear={ticks.clear}
    >
      <Button
        kind="dangerText"
        label={t('operation.confirm')}
        disabled={count === 0 || lockHolder !== null}
        onPress={() => remove(selected())}
      />
    </SelectionBar>
  );
}
