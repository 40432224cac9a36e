const { withMainActivity } = require('expo/config-plugins');

const ANCHOR = 'super.onCreate(null)';

const GUARD = `// Android hands a recreated activity its original intent again, which would repeat a share.
    val isRecreated = savedInstanceState != null ||
      (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isRecreated && intent.type != null) {
      intent = android.content.Intent(android.content.Intent.ACTION_MAIN)
    }
    `;

/** Keeps expo-share-intent from reading a share again when the app is reopened from Android's recent apps. */
module.exports = function withShareReplayGuard(config) {
  return withMainActivity(config, (activityConfig) => {
    const { contents } = activityConfig.modResults;
    if (!contents.includes(ANCHOR)) throw new Error(`MainActivity does not contain "${ANCHOR}"`);
    if (!contents.includes(GUARD))
      activityConfig.modResults.contents = contents.replace(ANCHOR, GUARD + ANCHOR);
    return activityConfig;
  });
};
