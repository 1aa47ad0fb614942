// Checks the output of `npm run export`: its size, and that it holds production code only.
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'dist/native';
const MAX_EXPORT_BYTES = 5_300_000;
const NON_PRODUCTION_SOURCE = /^\/?(dev|test|e2e|bench)\//;

/** @param {string} relativePath */
function readJson(relativePath) {
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

/**
 * @param {string[]} relativePaths
 * @returns {number} The total size in bytes. A repeated path counts once.
 */
function sumFileSizes(relativePaths) {
  return [...new Set(relativePaths)].reduce(
    (total, path) => total + statSync(join(OUTPUT_DIRECTORY, path)).size,
    0
  );
}

for (const [platform, { bundle, assets }] of Object.entries(
  readJson('metadata.json').fileMetadata
)) {
  const bytecodeBytes = sumFileSizes([bundle]);
  const assetBytes = sumFileSizes(assets.map((asset) => asset.path));
  const totalBytes = bytecodeBytes + assetBytes;
  console.log(`${platform}: ${totalBytes} bytes (bytecode ${bytecodeBytes}, assets ${assetBytes})`);

  if (totalBytes > MAX_EXPORT_BYTES) {
    throw new RangeError(
      `The ${platform} export must be at most ${MAX_EXPORT_BYTES} bytes, got ${totalBytes}`
    );
  }
  const forbiddenSources = readJson(`${bundle}.map`).sources.filter((source) =>
    NON_PRODUCTION_SOURCE.test(source)
  );
  if (forbiddenSources.length > 0) {
    throw new Error(
      `The ${platform} bundle holds non-production code: ${forbiddenSources.join(', ')}`
    );
  }
}
