import sortBy from 'lodash/sortBy';
import type { AppThunk } from '../../app/RootState';
import { DAY_MS } from '../../fileIndex/rules/dates';
import type { Follower } from '../../keepList/rules/Follower';
import type { OperationRun } from '../OperationRun';
import type { Plan } from '../rules/Plan';
import { linesOfNote, noteIn } from './noteLines';
import { notesRead } from './notesSlice';
import type { Note } from './rules/Note';

/** A note holds names of files, so it does not wait for ever for a card that has gone. */
const LONGEST_WAIT_MS = 30 * DAY_MS;

/** Resolves to whether there was room. With limited access no note could be settled, so none is written. */
export function writeNote(
  run: OperationRun,
  plan: Plan,
  followers: readonly Follower[],
): AppThunk<Promise<boolean>> {
  return async (_, __, { services: { storage, now } }) => {
    if (!plan.index.access.allFiles) return false;
    // Each line is put together while the one before it is written.
    let written = Promise.resolve(true);
    for (const line of linesOfNote(run, plan, followers, now())) {
      if (!(await written)) return false;
      written = storage.appendToNote(run.id, line);
    }
    return written;
  };
}

/** Takes in the notes of operations that were cut short, oldest first. No operation may be changing files meanwhile. */
export function readNotes(): AppThunk<Promise<void>> {
  return async (dispatch, _, { services: { storage, now } }) => {
    const waiting: Note[] = [];
    // Notes that cannot be read now are still there at the next start.
    for (const [id, lines] of Object.entries(await storage.readNotes().catch(() => ({})))) {
      const note = noteIn(id, lines);
      if (note && now() - note.startedMs < LONGEST_WAIT_MS) waiting.push(note);
      else await storage.removeNote(id).catch(() => {});
    }
    dispatch(notesRead(sortBy(waiting, 'startedMs')));
  };
}

/** At the app's start. Android also mounts the app anew while an operation runs, whose note is not to be settled. */
export const readNotesOfEarlierRuns = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  if (getState().work.holder !== 'operation') await dispatch(readNotes());
};
