import { formatValue } from './numberFormat';

it.each([
  [13.6, '+14'],
  [-52, '−52'],
  [-0.4, '0'],
  [-0, '0'],
])('formats %d as "%s"', (value, expected) => {
  expect(formatValue(value)).toBe(expected);
});
