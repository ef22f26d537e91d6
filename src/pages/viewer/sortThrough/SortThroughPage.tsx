import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Hero } from '../../../components/status/Hero';
import { layout } from '../../../components/theme/layout';
import { Screen } from '../../../components/screen/Screen';
import { ButtonRow, ScrollBody } from '../../../components/screen/ScrollBody';
import { useHoldTapsOn } from '../../../components/controls/TapGuard';
import { Note } from '../../../components/theme/Typography';
import { tallyOf } from '../../../hooks/fileIndex/rules/Tally';
import { useFormat } from '../../../hooks/language/useFormat';
import { useTranslate } from '../../../hooks/language/useTranslate';
import { useIsOperationSheetOpen } from '../../../hooks/operations/useOperation';
import type { Tab } from '../../../hooks/selection/selectionReducer';
import { useSelection } from '../../../hooks/selection/useSelection';
import { useSortThrough } from '../../../hooks/sortThrough/useSortThrough';
import { useViewer } from '../../../hooks/viewer/useViewer';
import { useLockHolder } from '../../../hooks/work/useJob';
import { useTabActions } from '../useTabActions';
import { Deciding } from './Deciding';

interface Props {
  tab: Tab;
  /** With them, only that part of the list, such as a month. */
  onlyIds?: number[];
  onBack(): void;
}

/** Goes through the viewer's list one file at a time. It passes over the Keep list, favourites and Clean's kept copies. */
export function SortThroughPage({ tab, onlyIds, onBack }: Props): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const { canGo, remove } = useTabActions(tab);
  const { isProtected } = useSelection(tab);
  const listed = useViewer().files;
  const files = useMemo(() => {
    const only = onlyIds && new Set(onlyIds);
    return listed.filter(file => only?.has(file.id) !== false && canGo(file) && !isProtected(file));
  }, [listed, onlyIds, canGo, isProtected]);
  const sorting = useSortThrough(tab, files);
  const {
    upcoming: [file],
    discarded,
  } = sorting;
  const holder = useLockHolder();
  const canFinish = discarded.length > 0 && holder === null;
  const total = t('sortThrough.total', { total: format.tally(tallyOf(discarded)) });
  useHoldTapsOn(!file);

  const hasFinished = useRef(false);
  function finish(): void {
    hasFinished.current = true;
    remove(discarded);
  }
  const isOver = !useIsOperationSheetOpen() && !file && discarded.length === 0;
  useEffect(() => {
    if (isOver && hasFinished.current) onBack();
  }, [isOver, onBack]);

  if (file) return <Deciding {...{ file, sorting, total, canFinish, onBack }} onFinish={finish} />;
  // Nothing lies where Discard and Keep were, so that one tap too many does nothing.
  return (
    <Screen title={t('sortThrough.title')} onBack={onBack}>
      <ScrollBody>
        {sorting.count === 0 ? (
          <Hero icon="check" title={t('sortThrough.nothing')} body={t('sortThrough.passesOver')} />
        ) : (
          <>
            <View>
              <Hero icon="check" title={t('sortThrough.done')} body={total} />
            </View>
            {discarded.length > 0 && (
              <Button
                label={t('viewer.ticked.delete', { count: discarded.length })}
                disabled={!canFinish}
                onPress={finish}
              />
            )}
            {holder && holder !== 'operation' && (
              <Note style={layout.centredText}>{t(`lock.${holder}`)}</Note>
            )}
            <ButtonRow>
              <Button
                kind="text"
                label={t('sortThrough.stepBack')}
                onPress={sorting.stepBack}
                style={layout.grow}
              />
              <Button
                kind="text"
                label={t('sortThrough.startAgain')}
                onPress={sorting.startAgain}
                style={layout.grow}
              />
            </ButtonRow>
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
