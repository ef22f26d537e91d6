import { KeepList } from '../../kept/rules/KeepList';
import { duplicateGroup, type CopyFacts } from './duplicateGroups';
import { byCategory, rowsOf, sectionOf, type Findings, type Section } from './Findings';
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
