import { getInitial } from './initial';

it.each([
  [' kim', 'K'],
  ['o\u0308mer', 'O\u0308'],
  ['👨‍👩‍👧 Family', '👨‍👩‍👧'],
  ['🇩🇪 Oma', '🇩🇪'],
  ['', ''],
])('takes from "%s" the initial "%s"', (name, expected) => {
  expect(getInitial(name)).toBe(expected);
});
