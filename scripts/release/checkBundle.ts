import assert from 'node:assert/strict';
import { statSync } from 'node:fs';

import { PLATFORMS, readPhoneExport } from './phoneExport';

const MAXIMUM_BYTECODE_BYTES = 5_600_000;
const MAXIMUM_ASSET_BYTES = 1_500_000;

for (const platform of PLATFORMS) {
  const { bundlePath, assetPaths, sourcePaths } = readPhoneExport(platform);
  const bytecodeBytes = statSync(bundlePath).size;
  const assetBytes = assetPaths.reduce((sum, path) => sum + statSync(path).size, 0);
  console.log(
    `${platform}: ${bytecodeBytes} bytes of bytecode, ${assetBytes} bytes of fonts and images`,
  );

  assert.match(bundlePath, /\.hbc$/);
  assert.ok(
    bytecodeBytes <= MAXIMUM_BYTECODE_BYTES,
    `Bytecode exceeds ${MAXIMUM_BYTECODE_BYTES} bytes`,
  );
  assert.ok(assetBytes <= MAXIMUM_ASSET_BYTES, `Assets exceed ${MAXIMUM_ASSET_BYTES} bytes`);
  assert.ok(sourcePaths.includes('/src/App.tsx'), 'The source map does not list /src/App.tsx');
  assert.deepEqual(
    sourcePaths.filter((path) => /^\/(dev|test|e2e|scripts)\/|^\/src\/.*\.test\./.test(path)),
    [],
  );
}
