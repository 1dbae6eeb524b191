import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PERMISSION_ELEMENT =
  /<uses-permission\b[^>]*android:name="(?:android\.permission\.)?([^"]+)"[^>]*>/g;

/**
 * Applies the manifest merger's rule for permissions, which takes the Android
 * SDK to run, to the app's manifests and those of all npm packages. It cannot
 * see the manifests of Maven dependencies.
 */
export function readReleasePermissions(projectDirectory: string): string[] {
  const moduleDirectories = [
    path.join(projectDirectory, 'android/app'),
    ...listPackageDirectories('node_modules').map((directory) =>
      path.join(directory, 'android'),
    ),
  ];
  const elements = moduleDirectories
    .flatMap((directory) => [
      path.join(directory, 'src/main/AndroidManifest.xml'),
      path.join(directory, 'src/release/AndroidManifest.xml'),
    ])
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, 'utf8').matchAll(PERMISSION_ELEMENT),
    ]);

  const permissions = new Set(elements.map(([, name]) => name));
  for (const [element, name] of elements) {
    if (element.includes('tools:node="remove"')) {
      permissions.delete(name);
    }
  }
  return [...permissions].sort();
}

function listPackageDirectories(parentDirectory: string): string[] {
  return readdirSync(parentDirectory).flatMap((name) => {
    const directory = path.join(parentDirectory, name);
    return name.startsWith('@') ? listPackageDirectories(directory) : directory;
  });
}
