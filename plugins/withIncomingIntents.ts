import { CodeGenerator, type ConfigPlugin, withMainActivity } from "expo/config-plugins";

/** A recreated activity receives its launch intent again, whose file was already opened. */
const RESET_LAUNCH_INTENT = {
  tag: "reset-launch-intent",
  newSrc: `    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) {
      setIntent(android.content.Intent.makeMainActivity(componentName))
    }`,
  anchor: /super\.onCreate\(/,
  offset: 0,
};

/**
 * After the process was killed, a file arrives in `onNewIntent` before JavaScript runs. React Native
 * then drops the `url` event, and `Linking.getInitialURL` reads only the activity's own intent.
 */
const STORE_NEW_INTENT = {
  tag: "store-new-intent",
  newSrc: `  override fun onNewIntent(intent: android.content.Intent) {
    super.onNewIntent(intent)
    setIntent(intent)
  }`,
  anchor: /^class MainActivity /,
  offset: 1,
};

/** Makes Android deliver each incoming file exactly once, also when it recreates `MainActivity`. */
const withIncomingIntents: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    for (const insertion of [RESET_LAUNCH_INTENT, STORE_NEW_INTENT]) {
      modConfig.modResults.contents = CodeGenerator.mergeContents({
        ...insertion,
        comment: "//",
        src: modConfig.modResults.contents,
      }).contents;
    }
    return modConfig;
  });

export default withIncomingIntents;
