// Usage: npm run generate:licenses
// Writes the notices that About shows: one for each package in a phone bundle,
// each package with native code, and each native library inside those.
import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import packageLock from '@/package-lock.json';

import { NATIVE_LIBRARIES } from './licenses/nativeLibraries';
import {
  getStandardText,
  readPackageNotice,
  type LicenseNotice,
} from './licenses/readPackageNotice';
import {
  exportPhoneBundles,
  listBundledPackages,
} from './node/exportPhoneBundles';

const OUTPUT_PATH = 'data/generated/licenses.json';

function listNativePackages(): string[] {
  return Object.entries(packageLock.packages)
    .filter(([directory, entry]) => directory !== '' && !('dev' in entry))
    .map(([directory]) => directory)
    .filter((directory) =>
      ['android', 'ios', 'apple'].some((name) =>
        existsSync(path.join(directory, name)),
      ),
    );
}

function listNotices(): LicenseNotice[] {
  const packageNotices = [
    ...exportPhoneBundles().flatMap(listBundledPackages),
    ...listNativePackages(),
  ].map(readPackageNotice);
  const libraryNotices = NATIVE_LIBRARIES.map(({ name, license, credit }) => ({
    name,
    license,
    text: `${credit}\n\n${getStandardText(license)}`,
  }));
  const noticesByName = new Map(
    [...packageNotices, ...libraryNotices].map((notice) => [
      notice.name,
      notice,
    ]),
  );
  return [...noticesByName.values()].sort((first, second) =>
    first.name.localeCompare(second.name, 'en'),
  );
}

/** Joins the lines of each paragraph, so that it wraps to a phone's width. */
function unwrapLines(text: string): string {
  return text
    .trim()
    .split(/\s*\n\s*\n\s*/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' '))
    .join('\n\n');
}

const notices = listNotices();
const texts = [...new Set(notices.map(({ text }) => unwrapLines(text)))];
const licenseData = {
  notices: notices.map(({ name, license, text }) => ({
    name,
    license,
    textIndex: texts.indexOf(unwrapLines(text)),
  })),
  texts,
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenseData, null, 1)}\n`);
console.log(`Wrote ${notices.length} notices to ${OUTPUT_PATH}`);
