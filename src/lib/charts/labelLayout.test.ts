import fc from 'fast-check';

import { layOutLabels } from './labelLayout';

it('puts labels of one point above it, below it, and then nowhere', () => {
  expect(layOutLabels([100, 100, 100], 15, 200)).toEqual([82, 103, null]);
});

it('puts a label below a point at the top edge', () => {
  expect(layOutLabels([10], 15, 200)).toEqual([13]);
});

it('never overlaps two labels', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(200), { maxLength: 13 }), (pointYs) => {
      const tops = layOutLabels(pointYs, 15, 200)
        .filter((top) => top !== null)
        .sort((first, second) => first - second);
      const distances = tops.slice(1).map((top, index) => top - tops[index]);
      expect(Math.min(...distances)).toBeGreaterThanOrEqual(15);
    }),
  );
});
