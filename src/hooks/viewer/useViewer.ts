import { useCallback } from 'react';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { useAppDispatch, useAppSelector } from '../store/useStore';
import { viewerMoved, viewerOpened, type ViewerState } from './viewerSlice';

export function useViewer(): ViewerState & { move(by: number): void } {
  const dispatch = useAppDispatch();
  return { ...useAppSelector(({ viewer }) => viewer), move: by => dispatch(viewerMoved(by)) };
}

/** The result puts `file` of `files` in the viewer, and calls `showViewer`. */
export function useOpenInViewer(
  files: readonly IndexedFile[] | undefined,
  showViewer: () => void,
): (file: IndexedFile) => void {
  const dispatch = useAppDispatch();
  return useCallback(
    file => {
      const position = files?.indexOf(file) ?? -1;
      dispatch(
        viewerOpened(files && position >= 0 ? { files, position } : { files: [file], position: 0 }),
      );
      showViewer();
    },
    [dispatch, files, showViewer],
  );
}
