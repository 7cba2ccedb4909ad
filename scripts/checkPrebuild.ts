import assert from "node:assert/strict";
import path from "node:path";
import { after, before, describe, test } from "node:test";

import { AndroidConfig, type IOSConfig } from "expo/config-plugins";

import { expo as appConfig } from "../app.json";
import { LANGUAGES } from "../src/i18n/languages";
import {
  getStringsPath,
  listDefinedResources,
  listPermissions,
  listReferencedResources,
  listValueNames,
  MODULE_DIRECTORY,
  MODULE_MANIFEST,
  readManifest,
} from "./prebuiltAndroid";
import {
  EXTENSION_DIRECTORY,
  getBuildSetting,
  getTargetObjects,
  readPlist,
  readStringCatalog,
  type PrivacyManifest,
  type XcodeReference,
} from "./prebuiltIos";
import {
  deleteProject,
  findMatches,
  generateProject,
  listAndroidLibraryManifests,
  listAndroidModuleClasses,
  listAppleModuleClasses,
  listFiles,
  readText,
} from "./prebuiltProject";

const SORTED_LANGUAGES = [...LANGUAGES].sort();
const APP_GROUP = `group.${appConfig.ios.bundleIdentifier}`;

const APP_TARGET = "Fivefold";
const WIDGET_TARGET = "FivefoldWidget";
const APP_INFO_PLIST = "ios/Fivefold/Info.plist";

const APP_MANIFEST = "android/app/src/main/AndroidManifest.xml";
const APP_RESOURCES = "android/app/src/main/res";
const MAIN_ACTIVITY = `android/app/src/main/java/${appConfig.android.package.replaceAll(".", "/")}/MainActivity.kt`;

before(generateProject);
after(deleteProject);

describe("iOS widget", () => {
  test("the app target embeds the extension", () => {
    const embeddedFiles = getTargetObjects<{ files: XcodeReference[] }>(
      APP_TARGET,
      "buildPhases",
      "PBXCopyFilesBuildPhase"
    ).flatMap((phase) => phase.files.map((file) => file.comment));

    assert.deepEqual(embeddedFiles, [`${WIDGET_TARGET}.appex in Embed Foundation Extensions`]);
  });

  test("the extension target contains the widget directory", () => {
    const directories = getTargetObjects<{ path: string }>(
      WIDGET_TARGET,
      "fileSystemSynchronizedGroups",
      "PBXFileSystemSynchronizedRootGroup"
    ).map((group) => group.path);

    assert.deepEqual(directories, [path.basename(EXTENSION_DIRECTORY)]);
  });

  test("the extension point is WidgetKit", () => {
    const { NSExtension } = readPlist<{ NSExtension: Record<string, string> }>(
      `ios/${getBuildSetting(WIDGET_TARGET, "INFOPLIST_FILE")}`
    );

    assert.equal(NSExtension.NSExtensionPointIdentifier, "com.apple.widgetkit-extension");
  });

  test("the extension's bundle identifier extends the app's", () => {
    assert.equal(
      getBuildSetting(WIDGET_TARGET, "PRODUCT_BUNDLE_IDENTIFIER"),
      `${getBuildSetting(APP_TARGET, "PRODUCT_BUNDLE_IDENTIFIER")}.widget`
    );
  });

  test("the extension's deployment target is iOS 17", () => {
    assert.equal(getBuildSetting(WIDGET_TARGET, "IPHONEOS_DEPLOYMENT_TARGET"), "17.0");
  });

  test("the extension registers each of its font files", () => {
    const fontFiles = listFiles(EXTENSION_DIRECTORY, ".ttf").map((file) => path.basename(file));

    assert.deepEqual(readPlist(`${EXTENSION_DIRECTORY}/Info.plist`).UIAppFonts, fontFiles);
  });

  test("the string catalog has a key for each localized Swift literal", () => {
    const literals = findMatches(
      listFiles(EXTENSION_DIRECTORY, ".swift"),
      /(?<=(localized: |configurationDisplayName\(|description\()")[^"]+/g
    );

    assert.deepEqual(Object.keys(readStringCatalog().strings).sort(), literals);
  });

  test("autolinking registers HomeWidgetModule", () => {
    assert.ok(listAppleModuleClasses().includes("HomeWidgetModule"));
  });
});

describe("App Group", () => {
  for (const targetName of [APP_TARGET, WIDGET_TARGET]) {
    test(`target ${targetName} is entitled to ${APP_GROUP} only`, () => {
      const entitlements = readPlist(
        `ios/${getBuildSetting(targetName, "CODE_SIGN_ENTITLEMENTS")}`
      );

      assert.deepEqual(entitlements["com.apple.security.application-groups"], [APP_GROUP]);
    });
  }

  for (const directory of ["modules/home-widget/ios", EXTENSION_DIRECTORY]) {
    test(`the Swift code in ${directory} uses ${APP_GROUP} only`, () => {
      const appGroups = findMatches(listFiles(directory, ".swift"), /(?<=")group\.[^"]+/g);

      assert.deepEqual(appGroups, [APP_GROUP]);
    });
  }

  for (const directory of ["ios/Fivefold", EXTENSION_DIRECTORY]) {
    test(`the privacy manifest in ${directory} declares App Group UserDefaults`, () => {
      const manifest = readPlist<PrivacyManifest>(`${directory}/PrivacyInfo.xcprivacy`);
      const userDefaultsEntry = manifest.NSPrivacyAccessedAPITypes.find(
        (entry) => entry.NSPrivacyAccessedAPIType === "NSPrivacyAccessedAPICategoryUserDefaults"
      );

      assert.ok(userDefaultsEntry?.NSPrivacyAccessedAPITypeReasons.includes("1C8F.1"));
    });
  }
});

describe("iOS app", () => {
  test("registers the fivefold URL scheme", () => {
    const { CFBundleURLTypes } = readPlist<IOSConfig.InfoPlist>(APP_INFO_PLIST);

    assert.ok(CFBundleURLTypes?.some((urlType) => urlType.CFBundleURLSchemes.includes("fivefold")));
  });

  test("includes AsyncStorage in the device backup", () => {
    assert.equal(readPlist(APP_INFO_PLIST).RCTAsyncStorageExcludeFromBackup, false);
  });

  test("adopts the scene lifecycle", () => {
    assert.ok("UIApplicationSceneManifest" in readPlist(APP_INFO_PLIST));
  });

  test("targets iPhone and iPad", () => {
    assert.equal(getBuildSetting(APP_TARGET, "TARGETED_DEVICE_FAMILY"), "1,2");
  });

  test("declares every language", () => {
    const infoPlist = readPlist<{ CFBundleLocalizations: string[] }>(APP_INFO_PLIST);

    assert.deepEqual(infoPlist.CFBundleLocalizations.sort(), SORTED_LANGUAGES);
  });
});

describe("Android widget", () => {
  test("autolinking registers HomeWidgetModule", () => {
    assert.ok(listAndroidModuleClasses().includes("com.fivefold.homewidget.HomeWidgetModule"));
  });

  test("the receiver names an AppWidgetProvider subclass", async () => {
    const { manifest } = await readManifest(MODULE_MANIFEST);
    const className = manifest.application?.[0]?.receiver?.[0]?.$["android:name"] ?? "";
    const classPath = className.replaceAll(".", "/");

    assert.match(
      readText(`${MODULE_DIRECTORY}/java/${classPath}.kt`),
      new RegExp(`^class ${path.basename(classPath)} : AppWidgetProvider\\(\\)`, "m")
    );
  });

  test("the receiver handles APPWIDGET_UPDATE", async () => {
    const { manifest } = await readManifest(MODULE_MANIFEST);
    const action = manifest.application?.[0]?.receiver?.[0]?.["intent-filter"]?.[0]?.action?.[0];

    assert.equal(action?.$["android:name"], "android.appwidget.action.APPWIDGET_UPDATE");
  });

  test("the receiver's metadata names the provider info", () => {
    assert.match(
      readText(MODULE_MANIFEST),
      /android:name="android\.appwidget\.provider"\s+android:resource="@xml\/home_widget_info"/
    );
  });

  test("the module defines exactly the resources that its XML and Kotlin reference", () => {
    assert.deepEqual(listDefinedResources(), listReferencedResources());
  });

  test("every color has a night variant", () => {
    assert.deepEqual(
      listValueNames("values-night/colors.xml"),
      listValueNames("values/colors.xml")
    );
  });
});

describe("Android app", () => {
  test("registers the fivefold URL scheme", async () => {
    const schemes = AndroidConfig.Scheme.getSchemesFromManifest(await readManifest(APP_MANIFEST));

    assert.deepEqual(schemes, ["fivefold"]);
  });

  test("MainActivity stores a new intent for getInitialURL", () => {
    assert.match(
      readText(MAIN_ACTIVITY),
      /onNewIntent\(intent: Intent\) \{\s+setIntent\(intent\)\s+super\.onNewIntent\(intent\)/
    );
  });

  test("a restored MainActivity clears the URL of its original intent", () => {
    assert.match(readText(MAIN_ACTIVITY), /if \(savedInstanceState != null\) intent\.data = null/);
  });

  test("blocks the network, storage and overlay permissions", async () => {
    assert.deepEqual(await listPermissions(APP_MANIFEST, "remove"), [
      "android.permission.INTERNET",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ]);
  });

  test("VIBRATE is the only unblocked permission of the app and its libraries", async () => {
    const blockedPermissions = await listPermissions(APP_MANIFEST, "remove");
    const unblockedPermissions = findMatches(
      [APP_MANIFEST, ...listAndroidLibraryManifests()],
      /(?<=<uses-permission[^>]+android:name=")[^"]+/g
    ).filter((permission) => !blockedPermissions.includes(permission));

    assert.deepEqual(unblockedPermissions, ["android.permission.VIBRATE"]);
  });

  for (const buildType of ["debug", "debugOptimized"]) {
    test(`build type ${buildType} restores INTERNET for Metro`, async () => {
      const manifestPath = `android/app/src/${buildType}/AndroidManifest.xml`;

      assert.deepEqual(await listPermissions(manifestPath, "replace"), [
        "android.permission.INTERNET",
      ]);
    });
  }

  test("raises the AsyncStorage limit to 128 MB", () => {
    assert.match(readText("android/gradle.properties"), /^AsyncStorage_db_size_in_MB=128$/m);
  });

  test("allows backup", async () => {
    const { manifest } = await readManifest(APP_MANIFEST);

    assert.equal(manifest.application?.[0]?.$["android:allowBackup"], "true");
  });

  test("the adaptive icon has a monochrome layer", () => {
    assert.match(readText(`${APP_RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`), /<monochrome /);
  });

  test("declares every language", () => {
    const localesConfig = `${APP_RESOURCES}/xml/locales_config.xml`;

    assert.deepEqual(findMatches([localesConfig], /(?<=android:name=")\w+/g), SORTED_LANGUAGES);
  });
});

describe("widget translations", () => {
  for (const language of LANGUAGES) {
    test(`language ${language} has the same strings on iOS and Android`, () => {
      const iosStrings = Object.values(readStringCatalog().strings).map(
        ({ localizations }) => localizations[language]?.stringUnit.value
      );
      const androidStrings = findMatches([getStringsPath(language)], /(?<= name="\w+">)[^<]+/g);

      assert.deepEqual(iosStrings.sort(), androidStrings);
    });
  }
});
