import { resolveLanguage } from './language';

it('prefers the setting to the device language', () => {
  expect(resolveLanguage('en', ['de'])).toBe('en');
});

it('selects the first supported device language', () => {
  expect(resolveLanguage('system', ['fr', 'de', 'en'])).toBe('de');
});

it('defaults to English without a supported device language', () => {
  expect(resolveLanguage('system', ['ja'])).toBe('en');
});
