// Exports the phone bundles, prints their sizes and checks their contents.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from '@/scripts/node/createTemporaryDirectory';
import { runExpo } from './runExpo';

const PLATFORMS = ['android', 'ios'];
const TOOLING_SOURCE =
  /^\/(dev|test|simulation|scripts|training)\/|\.test\.tsx?$/;
/** Its presence shows that source paths have the form that is matched above. */
const DEVICE_SOURCE = '/services/device/createDeviceServices.ts';

interface ExportMetadata {
  fileMetadata: Record<
    string,
    { bundle: string; assets: { path: string; ext: string }[] }
  >;
}

const outputDirectory = createTemporaryDirectory();

function readJson<Value>(relativePath: string): Value {
  return JSON.parse(
    readFileSync(path.join(outputDirectory, relativePath), 'utf8'),
  );
}

function formatTotalSize(relativePaths: string[]): string {
  const sizeBytes = relativePaths
    .map((file) => statSync(path.join(outputDirectory, file)).size)
    .reduce((total, size) => total + size, 0);
  return `${(sizeBytes / 1e6).toFixed(2)} MB`;
}

function checkBundle(platform: string): void {
  const { bundle, assets } =
    readJson<ExportMetadata>('metadata.json').fileMetadata[platform];
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);

  assert.ok(
    sources.includes(DEVICE_SOURCE),
    `The ${platform} bundle lacks ${DEVICE_SOURCE}`,
  );
  const toolingSources = sources.filter((source) =>
    TOOLING_SOURCE.test(source),
  );
  assert.ok(
    toolingSources.length === 0,
    `The ${platform} bundle contains ${toolingSources.join(', ')}`,
  );
  assert.ok(
    assets.some((asset) => asset.ext === 'tflite'),
    `The ${platform} export lacks the Autocorrect model`,
  );

  const bytecodeSize = formatTotalSize([bundle]);
  const assetSize = formatTotalSize(assets.map((asset) => asset.path));
  console.log(
    `${platform}: ${bytecodeSize} of bytecode from ${sources.length} modules, ${assetSize} of assets`,
  );
}

runExpo([
  'export',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  '--output-dir',
  outputDirectory,
  '--source-maps',
]);
PLATFORMS.forEach(checkBundle);
