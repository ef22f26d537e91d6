import difference from 'lodash/difference';
import { KeepList } from '../../kept/rules/KeepList';
import {
  isSelected,
  NO_SELECTION,
  withTicks,
  type Selection,
} from '../../selection/rules/Selection';
import { isPlain } from './bulkRules';
import { duplicateGroup, type CopyFacts } from './duplicateGroups';
import {
  allSections,
  byCategory,
  itemsWhere,
  rowsOf,
  sectionOf,
  type Findings,
  type Section,
} from './Findings';
import type { JunkItem } from './JunkItem';
import type { ScanResults } from './ScanResults';

/** The sections that are left keep their places. A group without its kept copy is formed again. */
export function withoutFiles(
  { findings, copyFacts }: ScanResults,
  ids: ReadonlySet<number>,
): Findings {
  function without(section: Section): Section[] {
    const left = section.items.filter(item => !ids.has(item.id));
    if (section.kept && ids.has(section.kept.id))
      return duplicateGroup(section.id, left, copyFacts);
    return left.length === section.items.length
      ? [section]
      : sectionOf(section.id, left, section.kept);
  }
  return byCategory(category => findings[category].flatMap(without));
}

/** Not sorted again, so that a group stays under the finger that changed it. */
export function regrouped(
  results: ScanResults,
  change: Partial<CopyFacts>,
  applies: (group: Section) => boolean,
): ScanResults {
  const copyFacts = { ...results.copyFacts, ...change };
  const findings = byCategory(category =>
    results.findings[category].flatMap(section =>
      section.kept && applies(section)
        ? duplicateGroup(section.id, rowsOf(section), copyFacts)
        : [section],
    ),
  );
  return { ...results, copyFacts, findings };
}

/** Whether keeping Originals would leave a safe copy in any of these groups. */
export function hasSafeCopyWithOriginals(groups: readonly Section[], facts: CopyFacts): boolean {
  const originals: CopyFacts = { ...facts, rule: 'originals' };
  return groups.some(group =>
    duplicateGroup(group.id, rowsOf(group), originals)[0]?.items.some(isPlain),
  );
}

/** Takes the rows on the Keep list off offer. In a duplicate group, such a file becomes the kept copy. */
export function withKeepList(results: ScanResults, keepList: KeepList): ScanResults {
  const copyFacts = { ...results.copyFacts, keepList };
  if (keepList.entries.length === 0) return { ...results, copyFacts };
  function amended(section: Section): Section[] {
    if (!section.items.some(keepList.has)) return [section];
    if (section.kept) return duplicateGroup(section.id, rowsOf(section), copyFacts);
    return sectionOf(
      section.id,
      section.items.filter(item => !keepList.has(item)),
    );
  }
  return {
    ...results,
    copyFacts,
    findings: byCategory(category => results.findings[category].flatMap(amended)),
  };
}

/** A tick was set with a category, a kept copy and cautions in view. It stands only while they do. */
export function ticksThatStand(selection: Selection, before: Findings, after: Findings): Selection {
  if (selection === NO_SELECTION) return selection;
  const [old, fresh] = [allSections(before), allSections(after)];
  const ticked = itemsWhere(difference(old, fresh), item => isSelected(selection, item));
  const byId = new Map<number, JunkItem>();
  ticked.forEach(item => byId.set(item.id, item));
  const standing = itemsWhere(difference(fresh, old), item => {
    const was = byId.get(item.id);
    return (
      was?.category === item.category &&
      was.keptId === item.keptId &&
      was.cautions === item.cautions
    );
  });
  return withTicks(withTicks(selection, ticked, false), standing, true);
}
