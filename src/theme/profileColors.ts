import { type ColorScheme, mixColors } from './color';

export const PROFILE_COLORS = [
  { name: 'blue', color: '#3b93f7' },
  { name: 'teal', color: '#14b8a6' },
  { name: 'green', color: '#84cc16' },
  { name: 'orange', color: '#f97316' },
  { name: 'red', color: '#f43f5e' },
  { name: 'purple', color: '#a855f7' },
] as const;

export const PROFILE_CHECKMARK_COLOR = '#18181b';

const NEUTRAL_PROFILE_COLOR = '#7c8aa5';

const AVATAR_BASE_COLORS = {
  light: { background: '#ffffff', text: '#000000' },
  dark: { background: '#18181b', text: '#ffffff' },
};

export function getAvatarColors(profileColor: string | null, scheme: ColorScheme) {
  const color = profileColor ?? NEUTRAL_PROFILE_COLOR;
  const { background, text } = AVATAR_BASE_COLORS[scheme];
  return { background: mixColors(color, background, 0.78), text: mixColors(color, text, 0.42) };
}
