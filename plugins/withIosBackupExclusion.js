const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const EXCLUDE_DOCUMENTS = `\
    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var backupValues = URLResourceValues()
    backupValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(backupValues)`;

/**
 * Keeps Documents, which holds the database and the recordings, out of iCloud
 * backups. AsyncStorage excludes its own directory.
 */
module.exports = function withIosBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    // Throws if a new template no longer has the anchor.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'zerobeat-backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
