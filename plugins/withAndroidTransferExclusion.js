const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const withAndroidSourceFile = require('./withAndroidSourceFile');

const RESOURCE_NAME = 'data_extraction_rules';

const exclusions = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

const EXTRACTION_RULES = `<data-extraction-rules>
  <cloud-backup>
${exclusions}
  </cloud-backup>
  <device-transfer>
${exclusions}
  </device-transfer>
</data-extraction-rules>
`;

/** Since Android 12, `allowBackup: false` does not stop device transfers. */
module.exports = function withAndroidTransferExclusion(config) {
  const configWithRules = withAndroidSourceFile(
    config,
    `main/res/xml/${RESOURCE_NAME}.xml`,
    EXTRACTION_RULES,
  );
  return withAndroidManifest(configWithRules, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      modConfig.modResults,
    );
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
};
