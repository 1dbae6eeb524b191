// Exports the phone bundles, prints their sizes and checks their contents.
import assert from 'node:assert/strict';
import { statSync } from 'node:fs';

import licenseData from '@/data/generated/licenses.json';
import { readPackageNotice } from '@/scripts/licenses/readPackageNotice';
import {
  exportPhoneBundles,
  listBundledPackages,
  type PhoneBundle,
} from '@/scripts/node/exportPhoneBundles';

const TOOLING_SOURCE =
  /^\/(dev|test|simulation|scripts|training)\/|\.test\.tsx?$/;
/** Its presence shows that source paths have the form that is matched above. */
const DEVICE_SOURCE = '/services/device/createDeviceServices.ts';

function formatTotalSize(paths: string[]): string {
  const sizeBytes = paths
    .map((file) => statSync(file).size)
    .reduce((total, size) => total + size, 0);
  return `${(sizeBytes / 1e6).toFixed(2)} MB`;
}

function checkContents({ platform, sources, assets }: PhoneBundle): void {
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
}

function checkLicenses(bundle: PhoneBundle): void {
  const listedNames = new Set(licenseData.notices.map(({ name }) => name));
  const missingNames = listBundledPackages(bundle)
    .map((directory) => readPackageNotice(directory).name)
    .filter((name) => !listedNames.has(name));
  assert.ok(
    missingNames.length === 0,
    `About lacks the licence of ${missingNames.join(', ')}; run npm run generate:licenses`,
  );
}

function printSizes({
  platform,
  bytecodePath,
  sources,
  assets,
}: PhoneBundle): void {
  const bytecodeSize = formatTotalSize([bytecodePath]);
  const assetSize = formatTotalSize(assets.map((asset) => asset.path));
  console.log(
    `${platform}: ${bytecodeSize} of bytecode from ${sources.length} modules, ${assetSize} of assets`,
  );
}

for (const bundle of exportPhoneBundles()) {
  checkContents(bundle);
  checkLicenses(bundle);
  printSizes(bundle);
}
