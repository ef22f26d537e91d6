import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import clamp from 'lodash/clamp';
import { filesGone, indexDropped } from '../fileIndex/indexSlice';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';

/** The list that the viewer swipes through, and its place in it. */
export interface ViewerState {
  files: readonly IndexedFile[];
  position: number;
}

export const viewerOpened = createAction<ViewerState>('viewer/opened');
export const viewerMoved = createAction<number>('viewer/moved');

const closed: ViewerState = { files: [], position: 0 };

const at = (files: readonly IndexedFile[], position: number): ViewerState => ({
  files,
  position: clamp(position, 0, Math.max(files.length - 1, 0)),
});

export function viewerReducer(state = closed, action: UnknownAction): ViewerState {
  if (viewerOpened.match(action)) return action.payload;
  if (viewerMoved.match(action)) return at(state.files, state.position + action.payload);
  if (filesGone.match(action)) {
    const isLeft = (file: IndexedFile): boolean => !action.payload.ids.has(file.id);
    // The file that followed a deleted one takes its place.
    return at(
      state.files.filter(isLeft),
      state.files.slice(0, state.position).filter(isLeft).length,
    );
  }
  return indexDropped.match(action) ? closed : state;
}
