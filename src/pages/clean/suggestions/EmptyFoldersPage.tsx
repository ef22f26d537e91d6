import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { CheckMark } from '../../../components/controls/CheckMark';
import { Hero } from '../../../components/status/Hero';
import { Icon } from '../../../components/theme/Icon';
import { layout } from '../../../components/theme/layout';
import { LongList } from '../../../components/screen/LongList';
import { Notice } from '../../../components/status/Notice';
import { QuestionSheet } from '../../../components/sheets/QuestionSheet';
import { Screen } from '../../../components/screen/Screen';
import { Footer } from '../../../components/screen/ScrollBody';
import { TOUCH_TARGET } from '../../../components/theme/theme';
import { Touch } from '../../../components/controls/Touch';
import { Line, Note } from '../../../components/theme/Typography';
import { useEmptyFolders } from '../../../hooks/scan/useEmptyFolders';
import type { Folder } from '../../../hooks/fileIndex/rules/Folder';
import { useMaySelectMany } from '../../../hooks/keepList/useKeepList';
import { useFormat } from '../../../hooks/language/useFormat';
import { useTranslate } from '../../../hooks/language/useTranslate';
import { useEmptyText } from '../group/useEmptyText';

type Step =
  | { phase: 'choosing' | 'asking' | 'removing' }
  | { phase: 'done'; text: string; hasFailed: boolean };

/** Trees with nothing in them. They free no room, so they have a selection and a question of their own. */
export function EmptyFoldersPage({ onBack }: { onBack(): void }): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const emptyText = useEmptyText();
  const { folders, remove } = useEmptyFolders();
  const maySelectMany = useMaySelectMany();
  const [ticked, setTicked] = useState<ReadonlySet<Folder>>(new Set());
  const [step, setStep] = useState<Step>({ phase: 'choosing' });
  const chosen = folders.filter(folder => ticked.has(folder));
  const count = chosen.length;

  function toggle(folder: Folder): void {
    setTicked(
      new Set(ticked.has(folder) ? chosen.filter(each => each !== folder) : [...chosen, folder]),
    );
  }

  async function removeChosen(): Promise<void> {
    setStep({ phase: 'removing' });
    const { removedCount, failureCause } = await remove(chosen);
    const lines = [
      t('emptyFolders.removed', { count: removedCount }),
      ...(removedCount < count
        ? [failureCause ?? t('emptyFolders.left', { count: count - removedCount })]
        : []),
    ];
    setTicked(new Set());
    setStep({ phase: 'done', text: lines.join(' '), hasFailed: removedCount < count });
  }

  const header = (
    <View style={[layout.gutter, layout.tightStack]}>
      {step.phase === 'done' && (
        <Notice tone={step.hasFailed ? 'caution' : 'neutral'} text={step.text} />
      )}
      {folders.length > 0 && (
        <View style={layout.wrappingRow}>
          <Note style={layout.shrink}>{t('emptyFolders.about')}</Note>
          <Button
            kind="text"
            label={t('select.all')}
            disabled={count === folders.length}
            onPress={() => maySelectMany() && setTicked(new Set(folders))}
          />
        </View>
      )}
    </View>
  );
  return (
    <Screen title={t('emptyFolders.title')} onBack={onBack}>
      <LongList
        entries={folders}
        header={header}
        footer={folders.length === 0 ? <Hero icon="check" title={emptyText} /> : undefined}
        render={folder => (
          <Touch
            role="checkbox"
            label={format.folder(folder)}
            aria-checked={ticked.has(folder)}
            onPress={() => toggle(folder)}
            style={[layout.row, layout.gutter, styles.row]}
          >
            <Icon name="folder-outline" />
            <Line variant="bodyMedium" style={layout.fill}>
              {format.folder(folder)}
            </Line>
            <CheckMark checked={ticked.has(folder)} />
          </Touch>
        )}
      />
      {folders.length > 0 && (
        <Footer>
          <Button
            label={t(step.phase === 'removing' ? 'operation.delete.working' : 'common.delete')}
            disabled={count === 0 || step.phase === 'removing'}
            onPress={() => setStep({ phase: 'asking' })}
          />
        </Footer>
      )}
      {step.phase === 'asking' && (
        <QuestionSheet
          title={t('emptyFolders.question', { count })}
          body={t('emptyFolders.terms')}
          confirmLabel={t('operation.confirm')}
          cancelLabel={t('common.cancel')}
          onConfirm={removeChosen}
          onCancel={() => setStep({ phase: 'choosing' })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { minHeight: TOUCH_TARGET } });
