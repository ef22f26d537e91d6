import type { CopyChoices } from '../../scan/rules/duplicates/duplicateGroup';
import type { PhotoChoices } from '../../similar/rules/photoSections';
import type { SuggestionChoices } from '../../suggestions/rules/suggestionsOf';

/** What decides the offer besides the scan, and can change without one. */
export type Choices = CopyChoices & PhotoChoices & SuggestionChoices;
