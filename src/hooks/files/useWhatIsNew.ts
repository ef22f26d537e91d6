import { useCallback } from 'react';
import { useKnownIndex } from '../fileIndex/useIndex';
import { useAppSelector, useServices } from '../store/useStore';
import { useSliced } from '../work/useSliced';
import { sinceOf, whatIsNew, type WhatIsNew } from './rules/WhatIsNew';

/** Null while there is no index, or only the part of one that was cancelled. */
export function useWhatIsNew(): WhatIsNew | null {
  const { now } = useServices();
  const index = useKnownIndex();
  // A running operation rewrites its record many times a second.
  const records = useAppSelector(
    ({ history, operation }) => (operation.phase === 'running' ? null : history.records),
    (before, after) => after === null || after === before,
  );
  return useSliced(
    useCallback(
      function* () {
        if (!index || index.status === 'cancelled' || !records) return null;
        return yield* whatIsNew(index.present.files, sinceOf(records, now()));
      },
      [index, records, now],
    ),
  ).value;
}
