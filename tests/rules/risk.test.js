import range from 'lodash/range';
import { INDICATORS, riskLevelOf } from '../../src/hooks/safety/rules/Finding';

/** One letter for each of the 32 sets: bit 0 is the first indicator. Written out from the rule's words. */
const EXPECTED = 'LMLHMHHHMHMHHHHHMHHHHHHHHHHHHHHH';

test.each(range(32))('the set of indicators %i has its level', bits => {
  const indicators = INDICATORS.filter((_, at) => Math.floor(bits / 2 ** at) % 2 === 1);
  expect(riskLevelOf(indicators)[0].toUpperCase()).toBe(EXPECTED[bits]);
});
