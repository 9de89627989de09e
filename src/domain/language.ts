export const LANGUAGES = ['de', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

export type LocalizedText = Record<Language, string>;

/** Resolves `system` to the first supported entry of `deviceLanguageCodes`, or to English. */
export function resolveLanguage(
  setting: Language | 'system',
  deviceLanguageCodes: readonly string[],
): Language {
  if (setting !== 'system') return setting;
  return deviceLanguageCodes.find((code) => code === 'de' || code === 'en') ?? 'en';
}
