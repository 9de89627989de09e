import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const EXPORT_DIRECTORY = 'build/phone';

export const PLATFORMS = ['android', 'ios'] as const;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

/** Reads the output of `npm run export:phone`. */
export function readPhoneExport(platform: Platform) {
  const metadata = JSON.parse(
    readFileSync(join(EXPORT_DIRECTORY, 'metadata.json'), 'utf8'),
  ) as ExportMetadata;
  const { bundle, assets } = metadata.fileMetadata[platform];
  const bundlePath = join(EXPORT_DIRECTORY, bundle);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  return {
    bundlePath,
    assetPaths: assets.map(({ path }) => join(EXPORT_DIRECTORY, path)),
    sourcePaths: sources,
  };
}
