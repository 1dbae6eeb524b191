const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const INSERTIONS = [
  {
    // Android restores a task with its first intent, whose file is already imported.
    tag: 'zerobeat-restored-intent',
    anchor: /super\.onCreate\(/,
    offset: 0,
    newSrc: `\
    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isFromRecents || savedInstanceState != null) {
      setIntent(android.content.Intent.makeMainActivity(componentName))
    }`,
  },
  {
    // JavaScript that outlived an earlier Activity has read its initial URL.
    tag: 'zerobeat-running-runtime-intent',
    anchor: /super\.onCreate\(/,
    offset: 1,
    newSrc: `\
    if (intent.data != null && reactDelegate?.reactHost?.currentReactContext != null) {
      onNewIntent(intent)
    }`,
  },
  {
    // A restored task gets a new file before JavaScript runs, which then finds
    // it as the initial URL.
    tag: 'zerobeat-early-intent',
    anchor: /override fun onCreate\(/,
    offset: 0,
    newSrc: `\
  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`,
  },
];

/** Makes each Open with or Share reach Linking once, in any state of the app. */
module.exports = function withAndroidIncomingIntents(config) {
  return withMainActivity(config, (modConfig) => {
    // Throws if a new template no longer has an anchor.
    modConfig.modResults.contents = INSERTIONS.reduce(
      (src, insertion) =>
        CodeGenerator.mergeContents({ ...insertion, src, comment: '//' })
          .contents,
      modConfig.modResults.contents,
    );
    return modConfig;
  });
};
