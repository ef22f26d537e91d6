import { parseAmount } from '../../src/hooks/suggestions/rules/amounts';

test.each([
  ['10', 10e9],
  [' 7,5 ', 7.5e9],
  ['.5', 0.5e9],
  ['3.', 3e9],
  ['2 GB', 2e9],
  ['500mb', 0.5e9],
  ['１２', 12e9],
  ['१०', 10e9],
  ['2000', 2e12],
  ...['', '0', '.', '-1', '1,000', '2001', '1e3', 'ten', '1 2', '5 TB'].map(text => [text, null]),
])('the amount "%s" is %p bytes', (text, bytes) => {
  expect(parseAmount(text)).toBe(bytes);
});
