import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CheckMark } from '../../components/CheckMark';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../components/layout';
import { LendingSheets } from '../../components/LendingSheets';
import { Live } from '../../components/Live';
import { Screen } from '../../components/Screen';
import { space, TOUCH_TARGET } from '../../components/theme';
import { Touch } from '../../components/Touch';
import { Note } from '../../components/Typography';
import type { IndexedFile } from '../../hooks/fileIndex/rules/IndexedFile';
import { useLockHolder } from '../../hooks/fileIndex/useIndex';
import { useLending } from '../../hooks/fileIndex/useLending';
import { usePresenter } from '../../hooks/fileIndex/usePresenter';
import type { Tab } from '../../hooks/selection/selectionReducer';
import { useSelection } from '../../hooks/selection/useSelection';
import { useViewer } from '../../hooks/viewer/useViewer';
import { KeepButton } from './KeepButton';
import { Preview } from './Preview';
import { Swiper } from './Swiper';
import { useTabActions } from './useTabActions';

interface Props {
  /** Whose list it shows, and whose selection and deletion it uses. With none, it only shows. */
  tab: Tab | null;
  onBack(): void;
  onOpenKept(): void;
}

function Viewer({ tab, file, onBack, onOpenKept }: Props & { file: IndexedFile }): ReactElement {
  const { t } = useTranslation();
  const { files, position, move } = useViewer();
  const text = usePresenter()(file);
  const ticks = useSelection(tab ?? 'files');
  const lending = useLending();
  const holder = useLockHolder();
  const waitsFor = holder === 'deletion' ? null : holder;
  const { canGo, remove, restore } = useTabActions(tab, file);
  const [hasPrevious, hasNext] = [position > 0, position < files.length - 1];
  const isTicked = ticks.has(file);
  const tick = canGo && (
    <Touch
      role="checkbox"
      label={t('viewer.select')}
      aria-checked={isTicked}
      onPress={() => ticks.set([file], !isTicked)}
      style={styles.tick}
    >
      <CheckMark checked={isTicked} />
    </Touch>
  );
  return (
    <Screen title={text.name} isName onBack={onBack} actions={tick}>
      <Swiper
        key={file.id}
        hasPrevious={hasPrevious}
        hasNext={hasNext}
        sparesControls={file.kind === 'video' || file.kind === 'audio'}
        onMove={move}
      >
        <Preview file={file} text={text} lending={lending} />
      </Swiper>
      <Live style={styles.facts}>
        <Note
          variant="bodySmall"
          numberOfLines={3}
          ellipsizeMode="middle"
          style={layout.centredText}
        >
          {[
            t('viewer.position', { position: position + 1, count: files.length }),
            text.size,
            text.date,
            text.place,
          ].join(' · ')}
        </Note>
        {waitsFor && (
          <Note variant="bodySmall" style={layout.centredText}>
            {t(`lock.${waitsFor}`)}
          </Note>
        )}
      </Live>
      <View style={styles.actions}>
        <IconButton
          icon="chevron-left"
          label={t('viewer.previous')}
          disabled={!hasPrevious}
          repeats
          onPress={() => move(-1)}
        />
        <IconButton
          icon="share-variant-outline"
          label={t('report.share')}
          onPress={() => lending.share([file])}
        />
        {lending.canOpen(file) && (
          <IconButton
            icon="open-in-new"
            label={t('viewer.openElsewhere')}
            onPress={() => lending.open(file)}
          />
        )}
        {restore ? (
          <IconButton
            icon="restore"
            label={t('bin.restore')}
            disabled={waitsFor !== null}
            onPress={restore}
          />
        ) : (
          tab && <KeepButton tab={tab} file={file} onOpenKept={onOpenKept} />
        )}
        {canGo && (
          <IconButton
            icon="delete-outline"
            label={t('common.delete')}
            disabled={waitsFor !== null}
            onPress={remove}
          />
        )}
        <IconButton
          icon="chevron-right"
          label={t('viewer.next')}
          disabled={!hasNext}
          repeats
          onPress={() => move(1)}
        />
      </View>
      <LendingSheets lending={lending} />
    </Screen>
  );
}

/** It closes when the last of its files has gone. */
export function ViewerPage(props: Props): ReactElement | null {
  const { files, position } = useViewer();
  const file = files[position];
  const isEmpty = !file;
  const { onBack } = props;
  useEffect(() => {
    if (isEmpty) onBack();
  }, [isEmpty, onBack]);
  return file ? <Viewer {...props} file={file} /> : null;
}

const styles = StyleSheet.create({
  tick: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  facts: { paddingHorizontal: space.lg, paddingTop: space.sm },
  actions: { flexDirection: 'row', justifyContent: 'space-around', paddingVertical: space.xs },
});
