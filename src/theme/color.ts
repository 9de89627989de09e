export type HexColor = `#${string}`;

export type ColorScheme = 'light' | 'dark';

function formatChannel(channel: number): string {
  return Math.round(channel).toString(16).padStart(2, '0');
}

/** Appends `alpha`, from 0 to 1, to the `#rrggbb` value `color`. */
export function addAlpha(color: string, alpha: number): HexColor {
  return `#${color.slice(1)}${formatChannel(alpha * 255)}`;
}

/** Interpolates between two `#rrggbb` values. A `ratio` of 1 gives `targetColor`. */
export function mixColors(color: string, targetColor: string, ratio: number): HexColor {
  const channels = [1, 3, 5].map((offset) => {
    const parseChannel = (hexColor: string) => parseInt(hexColor.slice(offset, offset + 2), 16);
    return formatChannel(parseChannel(color) * (1 - ratio) + parseChannel(targetColor) * ratio);
  });
  return `#${channels.join('')}`;
}
