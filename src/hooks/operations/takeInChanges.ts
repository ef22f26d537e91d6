import type { AppThunk } from '../app/RootState';
import { listFiles, listOwnChanges } from '../fileIndex/refreshIndex';
import { isPartOfMarker } from '../fileIndex/rules/Folder';
import { absolutePathOf, isHidden } from '../fileIndex/rules/IndexedFile';
import type { OperationRun } from './OperationRun';

function touchesMarker({ handled, arrivals, plan }: OperationRun): boolean {
  const { routes = [], folders = [] } = plan ?? {};
  return (
    handled.some(file => isHidden(file) && isPartOfMarker(absolutePathOf(file))) ||
    (routes.length > 0 && arrivals.some(({ absolutePath }) => isPartOfMarker(absolutePath))) ||
    folders.some(({ from, prefix }) => isPartOfMarker(from.prefix) || isPartOfMarker(prefix))
  );
}

/** Tells the index, and through it every tab. Only a walk can tell what lies where something was not as listed. */
export function takeInChanges(run: OperationRun): AppThunk<Promise<unknown>> {
  const needsWalk =
    !run.hasEnded ||
    run.isListingOutdated ||
    run.failures.some(({ outcome }) => outcome === 'stale' || outcome === 'nameTaken') ||
    run.folderOutcomes.some(
      outcome => outcome !== 'ok' && (outcome !== 'notEmpty' || run.hasTakenAllFiles),
    ) ||
    touchesMarker(run);
  // A listing that fails says so itself.
  return dispatch => dispatch(needsWalk ? listFiles() : listOwnChanges()).catch(() => {});
}
