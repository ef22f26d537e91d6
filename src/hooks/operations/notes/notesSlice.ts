import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { RootState } from '../../app/RootState';
import { canBeSettled, type Note } from './rules/Note';

/** What the owner is told of an operation that was cut short. */
export interface Settled {
  note: Note;
  doneCount: number;
  /** Still only where they were. */
  leftCount: number;
  /** Whole both there and at their destination. */
  bothCount: number;
}

export interface NotesState {
  waiting: readonly Note[];
  settled: Settled | null;
}

export const notesRead = createAction<Note[]>('notes/read');
export const noteSettled = createAction<Settled>('notes/settled');
export const settledClosed = createAction('notes/settledClosed');

/** A plain reducer: a note can hold 100,000 files. */
export function notesReducer(
  state: NotesState = { waiting: [], settled: null },
  action: UnknownAction,
): NotesState {
  if (notesRead.match(action)) return { ...state, waiting: action.payload };
  if (settledClosed.match(action)) return { ...state, settled: null };
  if (!noteSettled.match(action)) return state;
  const { note } = action.payload;
  // Of the rename of a folder, the folder's name says enough.
  const settled = note.files?.length === 0 ? null : action.payload;
  return { waiting: state.waiting.filter(({ id }) => id !== note.id), settled };
}

/** One at a time, and never behind another sheet. */
export function selectNoteToSettle({ notes, operation, fileIndex }: RootState): Note | null {
  const { index } = fileIndex;
  if (!index || notes.settled || operation.phase !== 'idle') return null;
  return notes.waiting.find(note => canBeSettled(note, index)) ?? null;
}
