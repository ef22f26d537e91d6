import type { AppThunk } from '../app/RootState';
import { asRestored } from '../fileIndex/rules/binPlace';
import { addToKeepList } from '../keepList/keepActions';
import { entriesMoved, entriesRemoved, selectKeepList } from '../keepList/keepListSlice';
import { entriesFor } from '../keepList/rules/KeepChoice';
import { KeepList, volumeNameOf, type KeepEntry } from '../keepList/rules/KeepList';
import {
  acceptanceUndone,
  findingAccepted,
  isListedChanged,
  selectFindings,
} from './acceptedFindingsSlice';
import type { Finding } from './rules/Finding';
import type { ReviewResults } from './runReview';

/** Puts those on the Keep list that are not on it. Returns whether there was room. */
function putOnKeepList(findings: readonly Finding[]): AppThunk<boolean> {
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

/** An entry that Keep made here is for one content. It ends once its file is gone, or another has taken its name. */
function entriesThatEnded(list: KeepList, { index, judged }: ReviewResults): KeepEntry[] {
  const own = new KeepList(list.entries.filter(({ hash, isFolder }) => hash && !isFolder));
  if (own.entries.length === 0 || index.status !== 'done' || !index.access.allFiles) return [];
  const standing = new Set<KeepEntry>();
  for (const file of index.present.files) {
    for (const entry of own.entriesOf(asRestored(file))) {
      const { verdict = 'stopped' } = judged.get(file.id) ?? {};
      const isUnknown = typeof verdict === 'string' || verdict?.fileHash === null;
      if (isUnknown || verdict?.fileHash === entry.hash) standing.add(entry);
    }
  }
  const mounted = index.volumes.map(volumeNameOf);
  return own.entries.filter(entry => mounted.includes(entry.volume) && !standing.has(entry));
}

/** Keeps the Keep list true to the accepted content that a review has found, which can turn up under another name. */
export function followReview(results: ReviewResults): AppThunk<void> {
  return (dispatch, getState) => {
    const removed = entriesThatEnded(selectKeepList(getState()), results);
    if (removed.length > 0) {
      dispatch(entriesMoved({ added: [], removed }));
      const hashes = removed.flatMap(({ hash }) => hash ?? []);
      dispatch(isListedChanged({ hashes, isListed: false }));
    }
    const { keepList, acceptedFindings } = getState();
    const unlisted = acceptedFindings.entries.filter(({ isListed }) => !isListed);
    const wanted = new Set([...keepList.entries, ...unlisted].map(({ hash }) => hash ?? ''));
    const findings = selectFindings(getState()).accepted.filter(({ fileHash }) =>
      wanted.has(fileHash ?? ''),
    );
    const hashes = findings.flatMap(({ fileHash }) => fileHash ?? []);
    if (findings.length > 0 && dispatch(putOnKeepList(findings)))
      dispatch(isListedChanged({ hashes, isListed: true }));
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
