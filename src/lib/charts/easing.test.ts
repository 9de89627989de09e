import { calculateEaseOut } from './easing';

it.each([
  [0, 0],
  [0.5, 0.875],
  [1, 1],
])('eases the progress %d to %d', (progress, expected) => {
  expect(calculateEaseOut(progress)).toBe(expected);
});

it('stays at the start for a negative progress', () => {
  expect(calculateEaseOut(-0.2)).toBe(0);
});
