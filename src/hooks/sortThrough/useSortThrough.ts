import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { keepFiles } from '../decisions/decisionActions';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import type { Tab } from '../selection/selectionReducer';
import { useSelection } from '../selection/useSelection';
import { useAppDispatch, useAppSelector } from '../store/useStore';
import type { Answer } from './rules/Answer';
import { progressIn, type Progress } from './rules/Progress';
import { answersTakenBack, fileAnswered } from './sortThroughSlice';

export interface SortThrough extends Progress {
  /** Of all its files, decided or not. */
  count: number;
  /** Of the file on screen. Discarding only ticks it. */
  decide(answer: Answer): void;
  stepBack(): void;
  /** Asks about every file again. The ticks stay until their files come up. */
  startAgain(): void;
}

interface Kept {
  file: IndexedFile;
  undo(): void;
}

export function useSortThrough(tab: Tab, listed: readonly IndexedFile[]): SortThrough {
  const dispatch = useAppDispatch();
  const ticks = useSelection(tab);
  const answers = useAppSelector(state => state.sortThrough.answers);
  // A file that is kept leaves its card, and must still count and be reached by a step back.
  const [kept, setKept] = useState<readonly Kept[]>([]);
  const files = useMemo(() => {
    const absent = new Map(kept.map(({ file }) => [file.id, file]));
    if (absent.size > 0) listed.forEach(({ id }) => absent.delete(id));
    return absent.size > 0 ? [...absent.values(), ...listed] : listed;
  }, [listed, kept]);
  const progress = useMemo(() => progressIn(files, answers), [files, answers]);

  // The selection ends with its list, and with the app.
  const atStart = useRef({ ticks, progress });
  useLayoutEffect(() => {
    const start = atStart.current;
    start.ticks.set(start.progress.discarded, true);
  }, []);

  function takeBack(some: readonly IndexedFile[]): void {
    dispatch(answersTakenBack(some));
    const ids = new Set(some.map(file => file.id));
    kept.forEach(({ file, undo }) => ids.has(file.id) && undo());
    setKept(kept.filter(({ file }) => !ids.has(file.id)));
  }

  return {
    ...progress,
    count: files.length,
    decide(answer) {
      const [file] = progress.upcoming;
      if (!file) return;
      ticks.set([file], answer === 'discard');
      dispatch(fileAnswered({ file, answer }));
      if (answer === 'keep') setKept([...kept, { file, undo: dispatch(keepFiles([file])) }]);
    },
    stepBack() {
      if (!progress.latest) return;
      ticks.set([progress.latest], false);
      takeBack([progress.latest]);
    },
    startAgain: () => takeBack(files),
  };
}
