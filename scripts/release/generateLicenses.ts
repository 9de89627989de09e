import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { PLATFORMS, readPhoneExport } from './phoneExport';

const OUTPUT_PATH = 'src/assets/licenses.json';
const COPYRIGHT_LINE = /^\s*Copyright (\(c\)|©|\d{4}).*$/gim;

interface LicenseGroup {
  licenseName: string;
  packageNames: string[];
  copyrights: string[];
  terms: string;
}

function listBundledPackageDirectories(): string[] {
  const sourcePaths = PLATFORMS.flatMap((platform) => readPhoneExport(platform).sourcePaths);
  const directories = sourcePaths.flatMap(
    (path) => /^\/(.*node_modules\/(@[^/]+\/)?[^/]+)/.exec(path)?.[1] ?? [],
  );
  return [...new Set(directories)].filter(existsSync).sort();
}

/** Removes the copyright lines and hard line breaks, so that equal licences compare equal. */
function extractTerms(text: string): string {
  const paragraphs = text
    .replace(COPYRIGHT_LINE, '')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.trim().replace(/\s+/g, ' ')).join('\n\n');
}

/** MIT license files differ only in formatting, so all MIT packages share one text. */
const MIT_TERMS = extractTerms(readFileSync('node_modules/react/LICENSE', 'utf8'));

function readLicenses(directory: string): LicenseGroup[] {
  const { name, license } = JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8')) as {
    name: string;
    license: string;
  };
  const texts = readdirSync(directory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .map((fileName) => readFileSync(join(directory, fileName), 'utf8'));
  const createGroup = (text: string, terms: string) => ({
    licenseName: license,
    packageNames: [name],
    copyrights: (text.match(COPYRIGHT_LINE) ?? []).map((line) => line.trim()),
    terms,
  });

  if (license === 'MIT') return [createGroup(texts.join('\n'), MIT_TERMS)];
  if (texts.length === 0) throw new Error(`${name} has the license ${license} but no license file`);
  return texts.map((text) => createGroup(text, extractTerms(text)));
}

const groupsByTerms = new Map<string, LicenseGroup>();
for (const {
  licenseName,
  packageNames,
  copyrights,
  terms,
} of listBundledPackageDirectories().flatMap(readLicenses)) {
  const group = groupsByTerms.get(terms);
  groupsByTerms.set(terms, {
    licenseName: group?.licenseName ?? licenseName,
    packageNames: [...new Set([...(group?.packageNames ?? []), ...packageNames])],
    copyrights: [...new Set([...(group?.copyrights ?? []), ...copyrights])],
    terms,
  });
}
writeFileSync(OUTPUT_PATH, `${JSON.stringify([...groupsByTerms.values()], null, 2)}\n`);
