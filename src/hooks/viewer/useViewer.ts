import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useId, useRef, useState } from 'react';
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

/** The pages that show a list's files one at a time. They must stay the same, as every row depends on them. */
export interface ViewerLinks {
  showViewer(): void;
  showSortThrough(onlyIds?: number[]): void;
}

export interface Viewing {
  open(file: IndexedFile): void;
  /** The whole list, or only these files of it. */
  sortThrough(only?: readonly IndexedFile[]): void;
  /** On each return from the viewer, the file that it showed last. */
  viewed: { id: number } | null;
}

/** Leads from a list to the viewer and to Sort through, which then follow `files`. */
export function useViewing(files: readonly IndexedFile[] | undefined, links: ViewerLinks): Viewing {
  const dispatch = useAppDispatch();
  const listId = useId();
  useEffect(() => {
    if (files) dispatch(listChanged({ listId, files }));
  }, [dispatch, listId, files]);

  const isViewing = useRef(false);
  const [viewed, setViewed] = useState<Viewing['viewed']>(null);
  useFocusEffect(
    useCallback(() => {
      if (!isViewing.current) return;
      isViewing.current = false;
      const viewer = dispatch((_, getState) => getState().viewer);
      const file = viewer.files[viewer.position];
      if (file) setViewed({ id: file.id });
    }, [dispatch]),
  );

  return {
    viewed,
    open: useCallback(
      file => {
        const shown = files?.includes(file) ? files : [file];
        dispatch(viewerOpened({ listId, files: shown, position: shown.indexOf(file) }));
        isViewing.current = true;
        links.showViewer();
      },
      [dispatch, listId, files, links],
    ),
    sortThrough: useCallback(
      only => {
        dispatch(viewerOpened({ listId, files: files ?? [], position: 0 }));
        links.showSortThrough(only?.map(file => file.id));
      },
      [dispatch, listId, files, links],
    ),
  };
}
