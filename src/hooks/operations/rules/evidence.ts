import type { Evidence } from 'storage-module';
import { NO_SELECTION, withTicks } from '../../selection/rules/Selection';
import type { PlanItem } from './Plan';

export type EvidenceKind = Evidence['kind'] | 'identical';

type WithEvidence = Partial<Pick<PlanItem, 'keptCopyId' | 'evidence'>>;

const NO_IDS: readonly number[] = [];

/** Null for a file that goes with nothing in its place. */
export const evidenceKindOf = ({ keptCopyId, evidence }: WithEvidence): EvidenceKind | null =>
  evidence?.kind ?? (typeof keptCopyId === 'number' ? 'identical' : null);

/** The files that must outlive this one. */
export const evidenceIdsOf = ({ keptCopyId, evidence }: WithEvidence): readonly number[] =>
  evidence?.ids ?? (typeof keptCopyId === 'number' ? [keptCopyId] : NO_IDS);

/** Without the files whose evidence is among them: the guard would refuse those. */
export function withEvidenceStaying<Item extends PlanItem>(
  items: readonly Item[],
): readonly Item[] {
  if (!items.some(evidenceKindOf)) return items;
  const isGoing = withTicks(NO_SELECTION, items, true);
  return items.filter(item => !evidenceIdsOf(item).some(id => isGoing[id] === 1));
}
