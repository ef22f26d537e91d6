import type { KeepList } from '../../keepList/rules/KeepList';
import type { KeepRule } from '../../settings/settingRules';
import type { PhotoChoices, SimilarPhotos } from '../../similar/rules/SimilarPhotos';

/** What decides the offer besides the scan, and can change without one. */
export interface Choices extends PhotoChoices {
  rule: KeepRule;
  /** Kept copies that were chosen by hand. */
  chosenIds: ReadonlySet<number>;
  keepList: KeepList;
  /** By a suggestion's key: the age in days that its chips have set. */
  ages: Readonly<Record<string, number>>;
  /** Null until the search for them has told of any. */
  similar: SimilarPhotos | null;
}
