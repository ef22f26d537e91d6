import { useCallback, useEffect, useId } from 'react';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { useAppDispatch, useAppSelector } from '../store/useStore';
import { listChanged, viewerMoved, viewerOpened, type ViewerState } from './viewerSlice';

export function useViewer(): ViewerState & { move(by: number): void } {
  const dispatch = useAppDispatch();
  return { ...useAppSelector(({ viewer }) => viewer), move: by => dispatch(viewerMoved(by)) };
}

/** The result puts files in the viewer that are no list on screen, and calls `showViewer`. */
export function useShowInViewer(showViewer: () => void): (files: readonly IndexedFile[]) => void {
  const dispatch = useAppDispatch();
  return useCallback(
    files => {
      dispatch(viewerOpened({ listId: null, files, position: 0 }));
      showViewer();
    },
    [dispatch, showViewer],
  );
}

/** The result puts `file` of `files` in the viewer, and calls `showViewer`. The viewer then follows `files`. */
export function useOpenInViewer(
  files: readonly IndexedFile[] | undefined,
  showViewer: () => void,
): (file: IndexedFile) => void {
  const dispatch = useAppDispatch();
  const listId = useId();
  useEffect(() => {
    if (files) dispatch(listChanged({ listId, files }));
  }, [dispatch, listId, files]);
  return useCallback(
    file => {
      const shown = files?.includes(file) ? files : [file];
      dispatch(viewerOpened({ listId, files: shown, position: shown.indexOf(file) }));
      showViewer();
    },
    [dispatch, listId, files, showViewer],
  );
}
