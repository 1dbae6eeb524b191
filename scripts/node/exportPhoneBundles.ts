import { readFileSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from '@/scripts/checks/runExpo';

import { createTemporaryDirectory } from './createTemporaryDirectory';

const PLATFORMS = ['android', 'ios'];

export interface PhoneBundle {
  platform: string;
  bytecodePath: string;
  assets: { path: string; ext: string }[];
  /** The path of each bundled module, with the project's root as `/`. */
  sources: string[];
}

interface ExportMetadata {
  fileMetadata: Record<
    string,
    { bundle: string; assets: PhoneBundle['assets'] }
  >;
}

/** Exports the release bundles to a temporary directory. */
export function exportPhoneBundles(): PhoneBundle[] {
  const outputDirectory = createTemporaryDirectory();
  const resolvePath = (file: string) => path.join(outputDirectory, file);
  const readJson = (file: string) =>
    JSON.parse(readFileSync(resolvePath(file), 'utf8'));
  runExpo([
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--output-dir',
    outputDirectory,
    '--source-maps',
  ]);

  const { fileMetadata }: ExportMetadata = readJson('metadata.json');
  return PLATFORMS.map((platform) => {
    const { bundle, assets } = fileMetadata[platform];
    return {
      platform,
      bytecodePath: resolvePath(bundle),
      assets: assets.map((asset) => ({
        ...asset,
        path: resolvePath(asset.path),
      })),
      sources: readJson(`${bundle}.map`).sources,
    };
  });
}

/** Returns the directory of each npm package that has a module in `bundle`. */
export function listBundledPackages({ sources }: PhoneBundle): string[] {
  const directories = sources.flatMap(
    (source) =>
      /^\/(.*node_modules\/(?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? [],
  );
  return [...new Set(directories)];
}
