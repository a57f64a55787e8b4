const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

// When Android recreates the activity, it passes the intent that first created it, and
// expo-share-intent would deliver that share again. It ignores an intent without a type.
const IGNORE_REPLAYED_SHARE = `    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (intent.type != null && (savedInstanceState != null || isFromRecents)) {
      intent.type = null
    }`;

// If Android ended the process but kept the task, a share arrives in onNewIntent before React
// Native has started, and React Native drops it. Held here, it is what `getShareIntent` returns.
// A share that the module does receive is cleared by the listener in expoShareIn.ts.
const HOLD_EARLY_SHARE = `  override fun onNewIntent(intent: android.content.Intent) {
    if (intent.type != null) {
      expo.modules.shareintent.ExpoShareIntentSingleton.intent = intent
    }
    super.onNewIntent(intent)
  }
`;

const INSERTIONS = [
  { tag: 'replayed-share', newSrc: IGNORE_REPLAYED_SHARE, anchor: /super\.onCreate\(/, offset: 0 },
  { tag: 'early-share', newSrc: HOLD_EARLY_SHARE, anchor: /^class MainActivity/, offset: 1 },
];

/** Makes Android deliver each share exactly once, also after it has ended the app's process. */
module.exports = function withShareIntentDelivery(config) {
  return withMainActivity(config, (modConfig) => {
    for (const insertion of INSERTIONS) {
      modConfig.modResults.contents = CodeGenerator.mergeContents({
        ...insertion,
        src: modConfig.modResults.contents,
        comment: '//',
      }).contents;
    }
    return modConfig;
  });
};
