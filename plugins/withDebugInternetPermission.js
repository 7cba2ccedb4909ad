const path = require("node:path");
const { AndroidConfig, withDangerousMod } = require("expo/config-plugins");

const INTERNET_PERMISSION = "android.permission.INTERNET";
const DEBUG_BUILD_TYPES = ["debug", "debugOptimized"];

/**
 * @param {string} manifestPath
 * @returns {Promise<void>}
 */
async function addInternetPermission(manifestPath) {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const otherPermissions = (manifest["uses-permission"] ?? []).filter(
    (permission) => permission.$["android:name"] !== INTERNET_PERMISSION
  );
  manifest["uses-permission"] = [
    ...otherPermissions,
    // "replace" overrides the tools:node="remove" entry of the lower-priority main manifest.
    { $: { "android:name": INTERNET_PERMISSION, "tools:node": "replace" } },
  ];
  await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, { manifest });
}

/**
 * Restores INTERNET in debug builds, which load JavaScript from Metro.
 * android.blockedPermissions alone removes it from every build type.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
const withDebugInternetPermission = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, "app", "src");
      for (const buildType of DEBUG_BUILD_TYPES) {
        await addInternetPermission(path.join(sourceDirectory, buildType, "AndroidManifest.xml"));
      }
      return modConfig;
    },
  ]);

module.exports = withDebugInternetPermission;
