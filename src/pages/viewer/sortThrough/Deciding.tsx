import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { layout } from '../../../components/theme/layout';
import { Screen } from '../../../components/screen/Screen';
import { SharingSheets } from '../../../components/sheets/SharingSheets';
import { space } from '../../../components/theme/theme';
import { Note } from '../../../components/theme/Typography';
import type { IndexedFile } from '../../../hooks/fileIndex/rules/IndexedFile';
import { useTranslate } from '../../../hooks/language/useTranslate';
import { usePresenter } from '../../../hooks/presenting/usePresenter';
import { useSharing } from '../../../hooks/sharing/useSharing';
import type { SortThrough } from '../../../hooks/sortThrough/useSortThrough';
import { FileFacts } from '../FileFacts';
import { Stage } from '../Stage';
import { useZoom } from '../useZoom';
import { ZoomButton } from '../ZoomButton';
import { SwipeHints } from './SwipeHints';

interface Props {
  file: IndexedFile;
  sorting: SortThrough;
  /** The running total in words. */
  total: string;
  canFinish: boolean;
  onFinish(): void;
  onBack(): void;
}

/** One file, with Discard, Keep and Skip. A swipe goes towards Discard or Keep. */
export function Deciding({
  file,
  sorting,
  total,
  canFinish,
  onFinish,
  onBack,
}: Props): ReactElement {
  const t = useTranslate();
  const sharing = useSharing();
  const zoom = useZoom(file.id);
  const { upcoming, decided, latest, count, decide } = sorting;
  const neighbours = useMemo(() => [latest, ...upcoming], [latest, upcoming]);
  return (
    <Screen
      title={usePresenter()(file).name}
      isName
      onBack={onBack}
      actions={
        <>
          <IconButton
            icon="undo"
            label={t('sortThrough.stepBack')}
            disabled={!latest}
            onPress={sorting.stepBack}
          />
          {file.kind === 'image' && <ZoomButton zoom={zoom} />}
        </>
      }
    >
      <Stage
        {...{ file, neighbours, zoom, sharing }}
        isMuted
        onSwipe={isTowardsStart => decide(isTowardsStart ? 'discard' : 'keep')}
      >
        {!zoom.isZoomed && <SwipeHints dragX={zoom.offset.x} />}
      </Stage>
      <FileFacts file={file} position={decided.length + 1} count={count} />
      <View style={[layout.wrappingRow, styles.total]}>
        <Note variant="labelLarge" style={layout.shrink}>
          {total}
        </Note>
        <View style={styles.actions}>
          <Button kind="text" label={t('sortThrough.skip')} onPress={() => decide('skip')} />
          <Button
            kind="text"
            label={t('sortThrough.finish')}
            disabled={!canFinish}
            onPress={onFinish}
          />
        </View>
      </View>
      <View style={styles.choices}>
        <Button
          kind="dangerTonal"
          icon="delete-outline"
          label={t('sortThrough.discard')}
          onPress={() => decide('discard')}
          style={layout.grow}
        />
        <Button
          kind="tonal"
          icon="check"
          label={t('keepList.keep')}
          onPress={() => decide('keep')}
          style={layout.grow}
        />
      </View>
      <SharingSheets sharing={sharing} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  total: { paddingStart: space.lg, paddingEnd: space.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, marginStart: 'auto' },
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
  },
});
