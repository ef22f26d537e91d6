import type { AppThunk } from '../app/RootState';
import { asRestored } from '../fileIndex/rules/binPlace';
import type { FileIndex } from '../fileIndex/rules/FileIndex';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { entriesMoved } from '../keepList/keepListSlice';
import { KeepList, volumeNameOf, type KeepEntry } from '../keepList/rules/KeepList';
import { isListedChanged, selectFindings, stampsFlagged } from './acceptedFindingsSlice';
import { putOnKeepList } from './acceptFinding';
import { stampOf } from './rules/reviewScope';
import type { ReviewResults } from './runReview';

function noteFlagged(files: readonly IndexedFile[]): AppThunk<void> {
  return (dispatch, getState) => {
    const [stamps, known] = [files.map(stampOf), getState().acceptedFindings.flaggedStamps];
    if (stamps.some(stamp => !known.includes(stamp))) dispatch(stampsFlagged(stamps));
  };
}

/** An entry that Keep made in Safety is for one content. It has ended once its file is gone, or its hash is shown to be another. */
function entriesThatEnded({ index, findings }: ReviewResults): AppThunk<Promise<KeepEntry[]>> {
  return async (dispatch, getState, { services: { storage } }) => {
    const { keepList, acceptedFindings } = getState();
    const own = new KeepList(keepList.entries.filter(({ hash, isFolder }) => hash && !isFolder));
    if (own.entries.length === 0 || !showsEveryFile(index)) return [];
    const files = index.present.files.filter(file => own.has(asRestored(file)));
    const hashes = new Map(findings.map(({ file, fileHash }) => [file.id, fileHash]));
    // A new name can end a finding, and leaves the content as it was.
    const doubtful = files.filter(
      file => !hashes.has(file.id) && !acceptedFindings.flaggedStamps.includes(stampOf(file)),
    );
    const ids = doubtful.map(({ id }) => id);
    await storage.readHashes(index.indexId, ids, batch => {
      batch.ids.forEach((id, at) => hashes.set(id, batch.facts[at] ?? null));
      return true;
    });
    const entriesFor = (file: IndexedFile): KeepEntry[] =>
      own.entriesOf(asRestored(file)).filter(({ hash }) => (hashes.get(file.id) ?? hash) === hash);
    dispatch(noteFlagged(doubtful.filter(file => entriesFor(file).length > 0)));
    const standing = new Set(files.flatMap(entriesFor));
    const mounted = index.volumes.map(volumeNameOf);
    return own.entries.filter(entry => mounted.includes(entry.volume) && !standing.has(entry));
  };
}

const showsEveryFile = ({ status, access, unreadable }: FileIndex): boolean =>
  status === 'done' && access.allFiles && unreadable === 0;

/** Remembers what a review has flagged, and keeps the Keep list true to the accepted content, which can turn up under another name. */
export function followReview(results: ReviewResults): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(noteFlagged(results.findings.map(({ file }) => file)));
    const removed = await dispatch(entriesThatEnded(results));
    if (removed.length > 0) {
      dispatch(entriesMoved({ added: [], removed }));
      const hashes = removed.flatMap(({ hash }) => hash ?? []);
      dispatch(isListedChanged({ hashes, isListed: false }));
    }
    const { keepList, acceptedFindings } = getState();
    const unlisted = acceptedFindings.entries.filter(({ isListed }) => !isListed);
    const wanted = new Set([...keepList.entries, ...unlisted].flatMap(({ hash }) => hash ?? []));
    const findings = selectFindings(getState()).accepted.filter(({ fileHash }) =>
      wanted.has(fileHash ?? ''),
    );
    const hashes = findings.flatMap(({ fileHash }) => fileHash ?? []);
    if (findings.length > 0 && dispatch(putOnKeepList(findings)))
      dispatch(isListedChanged({ hashes, isListed: true }));
  };
}
