// Exports the release bundles, and fails if one is too large or has a module from a dev/ directory.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 5_500_000;
// A source map lists each module by its path from the project root.
const ENTRY_MODULE = '/index.tsx';
const DEV_MODULE_PATTERN = /^\/(server\/)?dev\//;

function readJsonFile(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function exportBundles() {
  const exportArguments = ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  for (const platform of PLATFORMS) exportArguments.push('--platform', platform);
  // The Hermes compiler has no build for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64')
    exportArguments.push('--no-bytecode');
  execFileSync('expo', exportArguments, {
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', HOUSEWARM_API_URL: 'https://api.example.com', ...process.env },
  });
}

function checkBundle(platform, bundlePath) {
  const { sources } = readJsonFile(`${bundlePath}.map`);
  if (!sources.includes(ENTRY_MODULE)) {
    throw new Error(`the ${platform} source map does not list ${ENTRY_MODULE}`);
  }
  const devModules = sources.filter((source) => DEV_MODULE_PATTERN.test(source));
  if (devModules.length > 0) {
    throw new Error(`the ${platform} bundle contains dev modules: ${devModules.join(', ')}`);
  }
  const { size } = statSync(bundlePath);
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(
      `the ${platform} bundle must be at most ${MAX_BUNDLE_BYTES} bytes, received ${size}`,
    );
  }
  const sizeMegabytes = (size / 1e6).toFixed(2);
  console.log(`${platform}: ${sizeMegabytes} MB, ${sources.length} modules, none from dev/`);
}

exportBundles();
const { fileMetadata } = readJsonFile(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
for (const platform of PLATFORMS) {
  checkBundle(platform, path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle));
}
