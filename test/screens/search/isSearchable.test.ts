import { isSearchable } from '../../../src/screens/search/isSearchable';

test.each([
  ['b', false],
  ['@b', false],
  [' b ', false],
  ['🦢', false],
  ['bi', true],
  ['@bi', true],
])('isSearchable("%s") is %s', (text, expected) => {
  expect(isSearchable(text)).toBe(expected);
});
