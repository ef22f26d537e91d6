import { firstTwo } from '../language/rules/firstTwo';
import { useFormat } from '../language/useFormat';
import type { EndedRun } from '../operations/OperationRun';
import { useUndoable } from '../operations/useOperation';
import { useResultText } from './useResultText';

export interface UndoOffer {
  id: string;
  /** Such as "Moved to Documents". */
  result: string;
  names: string;
  undo(): void;
}

/** By the names that they had: its top folders, or else its files. */
function subjectsOf({ plan, handled }: EndedRun): readonly { name: string }[] {
  const folders = new Set(plan?.folders.map(({ from }) => from));
  const tops = [...folders].filter(({ parent }) => !parent || !folders.has(parent));
  return tops.length > 0 ? tops : handled;
}

/** The latest moves and renames whose summaries have closed, newest first. */
export function useUndoOffers(): UndoOffer[] {
  const format = useFormat();
  const resultOf = useResultText();
  const { runs, undo } = useUndoable();
  return runs.map(run => ({
    id: run.id,
    result: resultOf(run),
    names: firstTwo(subjectsOf(run), ({ name }) => format.name(name)),
    undo: () => undo(run),
  }));
}
