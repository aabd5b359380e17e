// Exports the Android and iOS bundles, and fails when one holds development code or Android's is too large.
import assert from 'node:assert/strict';
import { globSync, statSync } from 'node:fs';

import { exportBundles, listBundledSources } from './export-bundles.mts';

const MAX_ANDROID_BYTES = 10_000_000;

// The Hermes compiler has no build for Linux on Arm.
const hasBytecode = !(process.platform === 'linux' && process.arch === 'arm64');
const outputDirectory = exportBundles({ hasBytecode });

const developmentSources = listBundledSources(outputDirectory).filter((source) =>
  /^\/?(dev|test|e2e)\//.test(source),
);
assert.deepEqual(developmentSources, [], 'A phone bundle holds development sources');

if (hasBytecode) {
  const byteCount = globSync(`${outputDirectory}/**/android/*.hbc`).reduce(
    (sum, path) => sum + statSync(path).size,
    0,
  );
  console.log(`Android bytecode: ${(byteCount / 1e6).toFixed(2)} MB`);
  assert(
    byteCount > 0 && byteCount < MAX_ANDROID_BYTES,
    `Android bytecode of ${byteCount} bytes is not under ${MAX_ANDROID_BYTES}`,
  );
}
