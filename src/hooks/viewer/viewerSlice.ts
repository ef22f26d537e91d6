import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import clamp from 'lodash/clamp';
import { indexChanged, indexDropped } from '../fileIndex/indexSlice';
import { leftIn } from '../fileIndex/rules/IndexChange';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';

export interface ViewerState {
  /** Names the list that it was opened from, and follows. */
  listId: string | null;
  files: readonly IndexedFile[];
  position: number;
  /** The file that left the list while it was on screen. If it comes back, as by an Undo, it is on screen again. */
  departed: IndexedFile | null;
}

export const viewerOpened = createAction<Omit<ViewerState, 'departed'>>('viewer/opened');
export const viewerMoved = createAction<number>('viewer/moved');
export const listChanged =
  createAction<Pick<ViewerState, 'listId' | 'files'>>('viewer/listChanged');

const closed: ViewerState = { listId: null, files: [], position: 0, departed: null };

const within = (files: readonly IndexedFile[], position: number): number =>
  clamp(position, 0, Math.max(files.length - 1, 0));

/** A file that changed has a new id at its old path. */
const positionOf = (
  files: readonly IndexedFile[],
  wanted: IndexedFile | null | undefined,
): number =>
  wanted
    ? files.findIndex(
        ({ id, name, folder }) =>
          id === wanted.id || (folder === wanted.folder && name === wanted.name),
      )
    : -1;

function withFiles(state: ViewerState, files: readonly IndexedFile[]): ViewerState {
  const shown = state.files[state.position];
  const returnedAt = positionOf(files, state.departed);
  if (returnedAt >= 0) return { ...state, files, position: returnedAt, departed: null };
  const shownAt = positionOf(files, shown);
  if (shownAt >= 0) return { ...state, files, position: shownAt };
  // The file that followed takes its place.
  const earlierIds = new Set(state.files.slice(0, state.position).map(file => file.id));
  const position = within(files, files.filter(file => earlierIds.has(file.id)).length);
  return { ...state, files, position, departed: shown ?? state.departed };
}

export function viewerReducer(state = closed, action: UnknownAction): ViewerState {
  if (viewerOpened.match(action)) return { ...action.payload, departed: null };
  if (state === closed || indexDropped.match(action)) return closed;
  if (viewerMoved.match(action))
    return {
      ...state,
      position: within(state.files, state.position + action.payload),
      departed: null,
    };
  if (listChanged.match(action) && action.payload.listId === state.listId)
    return withFiles(state, action.payload.files);
  if (!indexChanged.match(action) || !action.payload.change) return state;
  // Its list takes a moment to follow, and a file that has left must not be acted on meanwhile.
  const { change } = action.payload;
  const leftIds = new Set(leftIn(change).map(file => file.id));
  const changed = new Map(change.changed.map(({ before, after }) => [before.id, after]));
  if (leftIds.size === 0) return state;
  const files = state.files.map(file => changed.get(file.id) ?? file);
  return withFiles(
    state,
    files.filter(file => !leftIds.has(file.id)),
  );
}
