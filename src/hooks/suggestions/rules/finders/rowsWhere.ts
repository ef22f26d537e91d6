import type { CleanRow } from '../../../scan/rules/CleanRow';
import type { Section } from '../../../scan/rules/Section';
import { joined } from '../../../work/rules/joined';
import { filtered, type Work } from '../../../work/rules/Work';

export const rowsWhere = (
  sections: readonly Section[],
  test: (row: CleanRow) => boolean,
): Work<CleanRow[]> => filtered(joined(sections.map(section => section.items)), test);
