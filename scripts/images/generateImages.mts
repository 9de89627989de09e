import { Brain, Heart, Zap } from 'lucide-static';
import { writeFileSync } from 'node:fs';
import sharp from 'sharp';

import { buildLogoSvg, getLogoColors, type LogoColors } from './logo';
import { writeMoonImages } from './moonImages';

const WHITE: LogoColors = ['#ffffff', '#ffffff', '#ffffff'];
const APP_ICON = { colors: getLogoColors('dark'), scale: 0.68, hasBackground: true };
/** Android masks an adaptive icon to a circle of 61 % of its width. */
const ADAPTIVE_SCALE = 0.46;

const LOGO_FILES = [
  { path: 'assets/icon.png', size: 1024, ...APP_ICON },
  { path: 'src/assets/logo.webp', size: 264, ...APP_ICON },
  {
    path: 'assets/adaptive-icon.png',
    size: 1024,
    colors: getLogoColors('dark'),
    scale: ADAPTIVE_SCALE,
  },
  { path: 'assets/monochrome-icon.png', size: 1024, colors: WHITE, scale: ADAPTIVE_SCALE },
  { path: 'assets/notification-icon.png', size: 96, colors: WHITE, scale: 0.92 },
  { path: 'assets/splash-light.png', size: 640, colors: getLogoColors('light'), scale: 0.8 },
  { path: 'assets/splash-dark.png', size: 640, colors: getLogoColors('dark'), scale: 0.8 },
];

for (const { path, size, ...options } of LOGO_FILES) {
  await sharp(Buffer.from(buildLogoSvg(options)))
    .resize(size)
    .toFile(path);
}

await writeMoonImages('src/assets/moon');

// Widgets take SVG text, which lucide-react-native does not provide.
const collapseWhitespace = (svg: string) => svg.trim().replace(/\s+/g, ' ');
const rhythmIcons = {
  physical: collapseWhitespace(Zap),
  emotional: collapseWhitespace(Heart),
  intellectual: collapseWhitespace(Brain),
};
writeFileSync('src/assets/rhythmIcons.json', `${JSON.stringify(rhythmIcons, null, 2)}\n`);
