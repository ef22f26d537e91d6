import type { Found } from '../../scan/rules/Found';
import type { Sections } from '../../scan/rules/Section';
import type { Suggestion } from '../../suggestions/rules/Suggestion';
import type { Choices } from './Choices';

export interface ScanResults extends Found {
  choices: Choices;
  /** What is on offer under those choices. */
  sections: Sections;
  /** In tier order, largest first. There are none while files are being compared. */
  suggestions: readonly Suggestion[];
}
