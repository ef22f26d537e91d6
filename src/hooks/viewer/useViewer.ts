import { useCallback } from 'react';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { useAppDispatch, useAppSelector } from '../store/useStore';
import { viewerMoved, viewerOpened, type ViewerState } from './viewerSlice';

export function useViewer(): ViewerState & { move(by: number): void } {
  const dispatch = useAppDispatch();
  return { ...useAppSelector(({ viewer }) => viewer), move: by => dispatch(viewerMoved(by)) };
}

/** The result puts files in the viewer, and calls `showViewer`. */
export function useShowInViewer(
  showViewer: () => void,
): (files: readonly IndexedFile[], position: number) => void {
  const dispatch = useAppDispatch();
  return useCallback(
    (files, position) => {
      dispatch(viewerOpened({ files, position }));
      showViewer();
    },
    [dispatch, showViewer],
  );
}

/** The result puts `file` of `files` in the viewer, and calls `showViewer`. */
export function useOpenInViewer(
  files: readonly IndexedFile[] | undefined,
  showViewer: () => void,
): (file: IndexedFile) => void {
  const show = useShowInViewer(showViewer);
  return useCallback(
    file => {
      const position = files?.indexOf(file) ?? -1;
      if (files && position >= 0) show(files, position);
      else show([file], 0);
    },
    [files, show],
  );
}
