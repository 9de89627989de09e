import { findExplicitSign, parseLatitude, parseLongitude, removeExplicitSign } from './coordinates';

describe('parseLatitude', () => {
  it.each([
    ['52.52', 52.52],
    ['52,52', 52.52],
    [' 52.52° ', 52.52],
    ['52.520000', 52.52],
    ['-33.87', -33.87],
    ['−33.87', -33.87],
    ['33.87 S', -33.87],
    ['s 33,87', -33.87],
    ['-33.87 S', -33.87],
    ['90', 90],
    ['-0', 0],
  ])('reads "%s" as %d', (text, value) => {
    expect(parseLatitude(text)).toEqual({ ok: true, value });
  });

  it.each([
    [' ', 'empty'],
    ['abc', 'notANumber'],
    ['1e1', 'notANumber'],
    ['52.52, 13.40', 'notANumber'],
    ['91', 'outOfRange'],
    ['52.12345', 'tooManyDecimals'],
    ['52 E', 'wrongHemisphere'],
    ['-52 N', 'conflictingSign'],
  ])('rejects "%s" with %s', (text, error) => {
    expect(parseLatitude(text)).toEqual({ ok: false, error });
  });

  it('applies the default sign to unsigned text', () => {
    expect(parseLatitude('33.87', -1)).toEqual({ ok: true, value: -33.87 });
  });
});

describe('parseLongitude', () => {
  it.each([
    ['13.4° E', 13.4],
    ['13,4 o', 13.4],
    ['74W', -74],
    ['-180', -180],
  ])('reads "%s" as %d', (text, value) => {
    expect(parseLongitude(text)).toEqual({ ok: true, value });
  });

  it('rejects more than 180 degrees', () => {
    expect(parseLongitude('180.1')).toEqual({ ok: false, error: 'outOfRange' });
  });
});

it('finds no explicit sign in a plain number', () => {
  expect(findExplicitSign('latitude', '33.87')).toBeNull();
});

it('keeps the decimal comma when removing the sign', () => {
  expect(removeExplicitSign('−33,87 S')).toBe('33,87');
});
