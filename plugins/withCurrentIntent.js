const { AndroidConfig, CodeGenerator, withMainActivity } = require("expo/config-plugins");

const INSERTIONS = [
  {
    tag: "clear-restored-url",
    anchor: /super\.onCreate\(/,
    newSrc: "    if (savedInstanceState != null) intent.data = null",
  },
  {
    tag: "store-new-intent",
    anchor: /override fun onCreate\(/,
    newSrc: [
      "  override fun onNewIntent(intent: Intent) {",
      "    setIntent(intent)",
      "    super.onNewIntent(intent)",
      "  }",
    ].join("\n"),
  },
];

/**
 * Keeps MainActivity's intent, which Linking.getInitialURL reads, up to date.
 *
 * After process death, Android restores the activity with its original intent and passes the
 * widget's link to onNewIntent before JavaScript has loaded. Without this plugin, React Native drops
 * that link and reports the URL of the original intent.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
const withCurrentIntent = (config) =>
  withMainActivity(config, (modConfig) => {
    const { modResults } = modConfig;
    const isJava = false;
    let source = AndroidConfig.CodeMod.addImports(
      modResults.contents,
      ["android.content.Intent"],
      isJava
    );
    for (const insertion of INSERTIONS) {
      source = CodeGenerator.mergeContents({
        ...insertion,
        src: source,
        offset: 0,
        comment: "//",
      }).contents;
    }
    modResults.contents = source;
    return modConfig;
  });

module.exports = withCurrentIntent;
