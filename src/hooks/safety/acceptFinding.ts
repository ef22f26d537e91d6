import type { AppThunk } from '../app/RootState';
import { addToKeepList } from '../keepList/keepActions';
import { entriesRemoved, selectKeepList } from '../keepList/keepListSlice';
import { entriesFor } from '../keepList/rules/KeepChoice';
import { KeepList } from '../keepList/rules/KeepList';
import { acceptanceUndone, findingAccepted, selectFindings } from './acceptedFindingsSlice';
import type { Finding } from './rules/Finding';

/** Puts those on the Keep list that are not on it. Returns whether there was room. */
export function putOnKeepList(findings: readonly Finding[]): AppThunk<boolean> {
  return (dispatch, getState, { services }) => {
    const list = selectKeepList(getState());
    const entries = findings.flatMap(({ file, fileHash }) =>
      entriesFor({ folders: [], files: [file] }, list, services.now()).map(entry => ({
        ...entry,
        hash: fileHash ?? undefined,
      })),
    );
    return entries.length === 0 || dispatch(addToKeepList(entries));
  };
}

/** Safety no longer lists this content, and Clean does not offer the files that have it. */
export function acceptFinding(hash: string): AppThunk<void> {
  return (dispatch, getState, { services }) => {
    const same = getState().safety.results?.findings.filter(({ fileHash }) => fileHash === hash);
    if (dispatch(putOnKeepList(same ?? [])))
      dispatch(findingAccepted({ hash, keptAtMs: services.now(), isListed: true }));
  };
}

/** An entry that the owner had made with the pin stays. */
export function undoKeep(hash: string): AppThunk<void> {
  return (dispatch, getState) => {
    dispatch(acceptanceUndone(hash));
    dispatch(entriesRemoved(getState().keepList.entries.filter(entry => entry.hash === hash)));
  };
}

/** A finding may have been on the Keep list through an entry of the owner's own, such as its folder's. */
export function undoKeepsThatLeft(list: KeepList, before: KeepList): AppThunk<void> {
  return (dispatch, getState) => {
    for (const finding of selectFindings(getState()).accepted) {
      // The review may not have caught up with a move yet.
      const file = getState().fileIndex.index?.byId[finding.file.id] ?? finding.file;
      if (finding.fileHash && before.has(file) && !list.has(file))
        dispatch(acceptanceUndone(finding.fileHash));
    }
  };
}
