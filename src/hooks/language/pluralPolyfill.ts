// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

// The polyfill chooses a form from the number as text. It cannot read 1003 once that is written "1,003".
if ('polyfill' in Intl.PluralRules) {
  class UngroupedPluralRules extends Intl.PluralRules {
    constructor(locales?: string | string[], options?: Intl.PluralRulesOptions) {
      const ungrouped = { ...options, useGrouping: false };
      super(locales, ungrouped);
    }
  }
  Object.assign(Intl, { PluralRules: UngroupedPluralRules });
}
