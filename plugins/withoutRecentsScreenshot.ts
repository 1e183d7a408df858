import { CodeGenerator, type ConfigPlugin, withMainActivity } from "expo/config-plugins";

/** `FLAG_SECURE` also blocks the user's screenshots, so it is set only without window focus. */
const KOTLIN_SOURCE = `  override fun onWindowFocusChanged(hasFocus: Boolean) {
    super.onWindowFocusChanged(hasFocus)
    if (Build.VERSION.SDK_INT >= Build.VERSION_CODES.TIRAMISU) {
      setRecentsScreenshotEnabled(false)
    } else if (hasFocus) {
      window.clearFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)
    } else {
      window.addFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)
    }
  }`;

/** Android captures the app switcher's image before JavaScript receives the `background` state. */
const withoutRecentsScreenshot: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: "recents-screenshot",
      comment: "//",
      src: modConfig.modResults.contents,
      newSrc: KOTLIN_SOURCE,
      anchor: /^class MainActivity /,
      offset: 1,
    }).contents;
    return modConfig;
  });

export default withoutRecentsScreenshot;
