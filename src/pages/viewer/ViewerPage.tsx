import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CheckMark } from '../../components/CheckMark';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../components/layout';
import { Live } from '../../components/Live';
import { Screen } from '../../components/Screen';
import { SharingSheets } from '../../components/SharingSheets';
import { space, TOUCH_TARGET } from '../../components/theme';
import { Touch } from '../../components/Touch';
import { Note } from '../../components/Typography';
import type { IndexedFile } from '../../hooks/fileIndex/rules/IndexedFile';
import { useIsOperationSheetOpen } from '../../hooks/operations/useOperation';
import { usePresenter } from '../../hooks/presenting/usePresenter';
import type { Tab } from '../../hooks/selection/selectionReducer';
import { useSelection } from '../../hooks/selection/useSelection';
import { useSharing } from '../../hooks/sharing/useSharing';
import { useViewer } from '../../hooks/viewer/useViewer';
import { useLockHolder } from '../../hooks/work/useJob';
import { KeepButton } from './KeepButton';
import { Preview } from './Preview';
import { Swiper } from './Swiper';
import { useTabActions } from './useTabActions';

interface Props {
  /** Whose list it shows, and whose selection and deletion it uses. With none, it only shows. */
  tab: Tab | null;
  onBack(): void;
  onOpenKeepList(): void;
}

function Viewer({
  tab,
  file,
  onBack,
  onOpenKeepList,
}: Props & { file: IndexedFile }): ReactElement {
  const { t } = useTranslation();
  const { files, position, move } = useViewer();
  const text = usePresenter()(file);
  const ticks = useSelection(tab ?? 'files');
  const sharing = useSharing();
  const holder = useLockHolder();
  const waitsFor = holder === 'operation' ? null : holder;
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
        <Preview file={file} text={text} sharing={sharing} />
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
          onPress={() => sharing.share([file])}
        />
        {sharing.canOpen(file) && (
          <IconButton
            icon="open-in-new"
            label={t('viewer.openElsewhere')}
            onPress={() => sharing.open(file)}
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
          tab && <KeepButton file={file} onOpenKeepList={onOpenKeepList} />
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
      <SharingSheets sharing={sharing} />
    </Screen>
  );
}

/** It closes when the last of its files has gone, and no Undo can bring it back. */
export function ViewerPage(props: Props): ReactElement {
  const { files, position } = useViewer();
  const file = files[position];
  const isOver = !useIsOperationSheetOpen() && !file;
  const { onBack } = props;
  useEffect(() => {
    if (isOver) onBack();
  }, [isOver, onBack]);
  return file ? <Viewer {...props} file={file} /> : <Screen>{null}</Screen>;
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
