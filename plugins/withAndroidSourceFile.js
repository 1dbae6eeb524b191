const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** Writes a file of our own at `relativePath` below android/app/src. */
module.exports = function withAndroidSourceFile(config, relativePath, text) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const filePath = path.join(platformProjectRoot, 'app/src', relativePath);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, text);
      return modConfig;
    },
  ]);
};
