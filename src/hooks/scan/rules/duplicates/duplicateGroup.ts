import type { IndexedFile } from '../../../fileIndex/rules/IndexedFile';
import type { KeepList } from '../../../keepList/rules/KeepList';
import type { KeepRule } from '../../../settings/settingRules';
import { toRow } from '../CleanRow';
import { sectionOf, type Section } from '../Section';
import { cautionsOfCopy, type Surroundings } from './copyCautions';
import { firstOf, mostOriginalFirst, newestFirst, type CopyGroup } from './CopyGroup';

/** What decides which copy of a group stays. */
export interface CopyChoices {
  rule: KeepRule;
  keepList: KeepList;
  /** Kept copies that were chosen by hand. */
  chosenIds: ReadonlySet<number>;
  /** The originals that a ticked card relies on. */
  cardKeptIds: ReadonlySet<number>;
}

export interface CopyFacts extends CopyChoices, Surroundings {
  /** The kept copies of the groups in which the owner has ticked by hand. They stay the kept ones. */
  handKeptIds: ReadonlySet<number>;
}

function keptByRule(copies: readonly IndexedFile[], facts: CopyFacts): IndexedFile {
  const listed = copies.filter(facts.keepList.has);
  return firstOf(
    listed.length > 0 ? listed : copies,
    facts.rule === 'newest' ? newestFirst : mostOriginalFirst(facts),
  );
}

/** The group with its kept copy, as a section. There is none if the Keep list leaves no copy to offer. */
export function duplicateGroup(
  { category, label, copies }: CopyGroup,
  facts: CopyFacts,
): Section[] {
  const copyIn = (ids: ReadonlySet<number>): IndexedFile | undefined =>
    ids.size > 0 ? copies.find(copy => ids.has(copy.id)) : undefined;
  const [chosen, ofCard] = [copyIn(facts.chosenIds), copyIn(facts.cardKeptIds)];
  const byRule = keptByRule(copies, facts);
  const keptCopy = chosen ?? copyIn(facts.handKeptIds) ?? ofCard ?? byRule;
  const extras = copies
    .filter(copy => copy !== keptCopy && !facts.keepList.has(copy))
    .map(copy =>
      toRow(
        copy,
        category,
        'spareCopy',
        cautionsOfCopy(copy, keptCopy, keptCopy === chosen, facts),
        keptCopy.id,
      ),
    );
  const sections = sectionOf(`${category} ${label}`, extras, {
    ...toRow(keptCopy, category, 'keptCopy', 0),
    cautions: 0,
  });
  const keptBy = chosen ? 'owner' : keptCopy === ofCard && ofCard !== byRule ? 'card' : null;
  return keptBy ? sections.map(section => ({ ...section, keptBy })) : sections;
}
