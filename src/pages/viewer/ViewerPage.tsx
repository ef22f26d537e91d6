import { useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckMark } from '../../components/controls/CheckMark';
import { IconButton } from '../../components/controls/IconButton';
import { layout } from '../../components/theme/layout';
import { MoreButton } from '../../components/controls/MoreButton';
import { Screen } from '../../components/screen/Screen';
import { SharingSheets } from '../../components/sheets/SharingSheets';
import { space, TOUCH_TARGET } from '../../components/theme/theme';
import { Touch } from '../../components/controls/Touch';
import { Note } from '../../components/theme/Typography';
import type { IndexedFile } from '../../hooks/fileIndex/rules/IndexedFile';
import { useTranslate } from '../../hooks/language/useTranslate';
import { useIsOperationSheetOpen } from '../../hooks/operations/useOperation';
import { usePresenter } from '../../hooks/presenting/usePresenter';
import type { Tab } from '../../hooks/selection/selectionReducer';
import { useTabSelection } from '../../hooks/selection/useTabSelection';
import { useSharing } from '../../hooks/sharing/useSharing';
import { useViewer } from '../../hooks/viewer/useViewer';
import { useLockHolder } from '../../hooks/work/useJob';
import { FileFacts } from './FileFacts';
import { KeepButton } from './KeepButton';
import { Stage } from './Stage';
import { TickedBar } from './TickedBar';
import { useTabActions } from './useTabActions';
import { useZoom } from './useZoom';
import { ZoomButton } from './ZoomButton';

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
  const t = useTranslate();
  const { files, position, move } = useViewer();
  const text = usePresenter()(file);
  const selection = useTabSelection(tab ?? 'files');
  const sharing = useSharing();
  const zoom = useZoom(file.id);
  const holder = useLockHolder();
  const waitsFor = holder === 'operation' ? null : holder;
  const actions = useTabActions(tab);
  const { remove, restore, openMore } = actions;
  const canGo = actions.canGo(file);
  const [previous, next] = [files[position - 1], files[position + 1]];
  const neighbours = useMemo(() => [previous, next], [previous, next]);
  const isTicked = selection.ticks.has(file);
  const hasTicks = tab !== null && selection.total.count > 0;
  const headerActions = (
    <>
      {file.kind === 'image' && <ZoomButton zoom={zoom} />}
      {canGo && (
        <Touch
          role="checkbox"
          label={t('viewer.select')}
          aria-checked={isTicked}
          onPress={() => selection.ticks.set([file], !isTicked)}
          style={styles.tick}
        >
          <CheckMark checked={isTicked} />
        </Touch>
      )}
      {openMore && !hasTicks && <MoreButton onPress={() => openMore([file])} />}
    </>
  );
  const forThisFile = (
    <>
      <IconButton
        icon="share-variant-outline"
        label={t('report.share')}
        onPress={() => sharing.share([file])}
      />
      {restore && (
        <IconButton
          icon="restore"
          label={t('bin.restore')}
          disabled={waitsFor !== null}
          onPress={() => restore([file])}
        />
      )}
      {canGo && (
        <IconButton
          icon="delete-outline"
          label={t('common.delete')}
          disabled={waitsFor !== null}
          onPress={() => remove([file])}
        />
      )}
    </>
  );
  return (
    <Screen title={text.name} isName onBack={onBack} actions={headerActions}>
      <Stage
        {...{ file, neighbours, zoom, sharing }}
        onSwipe={isTowardsStart => move(isTowardsStart ? 1 : -1)}
      />
      <FileFacts file={file} position={position + 1} count={files.length} />
      {waitsFor && !hasTicks && (
        <Note variant="bodySmall" style={layout.centredText}>
          {t(`lock.${waitsFor}`)}
        </Note>
      )}
      {hasTicks && <TickedBar {...{ selection, actions, sharing }} />}
      <View style={styles.actions}>
        <IconButton
          icon="chevron-left"
          label={t('viewer.previous')}
          disabled={!previous}
          repeats
          onPress={() => move(-1)}
        />
        {sharing.canOpen(file) && (
          <IconButton
            icon="open-in-new"
            label={t('viewer.openElsewhere')}
            onPress={() => sharing.open(file)}
          />
        )}
        {tab && !restore && <KeepButton file={file} onOpenKeepList={onOpenKeepList} />}
        {!hasTicks && forThisFile}
        <IconButton
          icon="chevron-right"
          label={t('viewer.next')}
          disabled={!next}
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
  actions: { flexDirection: 'row', justifyContent: 'space-between', padding: space.xs },
});
