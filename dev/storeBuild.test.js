// What Expo would hand to Xcode and Gradle, which can be worked out without either.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import sharp from "sharp";
import { appDir, expoCli, WITHOUT_OUTSIDE_HOSTS } from "../scripts/expo.js";

const inApp = (...names) => path.join(appDir, ...names);
const read = (file) => fs.readFileSync(file, "utf8");
const { version, dependencies } = JSON.parse(read(inApp("package.json")));

const config = JSON.parse(
  execFileSync(process.execPath, [expoCli, "config", "--type", "introspect", "--json"], {
    cwd: appDir,
    env: { ...process.env, ...WITHOUT_OUTSIDE_HOSTS },
  }),
);
const { ios, android } = config;
const { manifest } = config._internal.modResults.android.manifest;

/** What matches in the native libraries' own files of this name, which a build merges with the app's. */
function declaredByLibraries(fileName, pattern) {
  const texts = Object.keys(dependencies)
    .flatMap((name) =>
      ["android/src/main", "ios", "React", "ReactCommon"].map((part) => inApp("../node_modules", name, part)),
    )
    .filter(fs.existsSync)
    .flatMap((folder) => fs.readdirSync(folder, { recursive: true }).map((name) => path.join(folder, name)))
    .filter((file) => path.basename(file) === fileName)
    .map(read);
  return texts.join().match(pattern);
}

test("both stores get one identifier, the package's version, a build number and the app's links", () => {
  assert.equal(ios.bundleIdentifier, android.package);
  assert.deepEqual([config.version, JSON.parse(read(inApp("../package.json"))).version], [version, version]);
  assert.equal(ios.buildNumber, String(android.versionCode));

  assert.ok(read(inApp("src/navigation/addresses.js")).includes(`"${config.scheme}://"`));
  assert.ok(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes.includes(config.scheme));
  assert.ok(JSON.stringify(manifest.application).includes(`"android:scheme":"${config.scheme}"`));
});

test("a tablet can turn it and share its screen", () => {
  assert.deepEqual([ios.supportsTablet, ios.infoPlist.UIRequiresFullScreen], [true, false]);
  assert.equal(ios.infoPlist["UISupportedInterfaceOrientations~ipad"].length, 4);
  assert.equal(manifest.application[0].activity[0].$["android:screenOrientation"], "unspecified");
});

test("the store's icon has no alpha, and Android's are shapes on nothing", async () => {
  const [, notifications] = config.plugins.find(([name]) => name === "expo-notifications");
  for (const [file, size, isShape] of [
    [config.icon, 1024, false],
    [android.adaptiveIcon.foregroundImage, 1024, true],
    [android.adaptiveIcon.monochromeImage, 1024, true],
    [notifications.icon, 96, true],
  ]) {
    const { width, height, hasAlpha } = await sharp(inApp(file)).metadata();
    const { isOpaque } = await sharp(inApp(file)).stats();
    assert.deepEqual([width, height, hasAlpha, isOpaque], [size, size, isShape, !isShape], file);
  }
});

test("iOS is asked only for what the app uses, in the app's own words", () => {
  const asked = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith("UsageDescription"));
  assert.deepEqual(asked.map(([key]) => /^NS(.+)Usage/.exec(key)[1]).sort(), [
    "Camera",
    "LocalNetwork",
    "PhotoLibrary",
    // Without it, Save Image in the share sheet ends the app.
    "PhotoLibraryAdd",
  ]);
  for (const [, text] of asked) assert.match(text, /^Quittance .+\.$/);
});

test("Android is asked only for what the app uses", () => {
  const entries = manifest["uses-permission"].map(({ $ }) => $);
  const asked = new Set([
    ...entries.map((entry) => entry["android:name"]),
    ...declaredByLibraries("AndroidManifest.xml", /android\.permission\.\w+/g),
  ]);
  for (const entry of entries) if (entry["tools:node"] === "remove") asked.delete(entry["android:name"]);
  assert.deepEqual([...asked].map((name) => name.split(".").at(-1)).sort(), [
    "ACCESS_NETWORK_STATE",
    "CAMERA",
    "INTERNET",
    "POST_NOTIFICATIONS",
    "RECEIVE_BOOT_COMPLETED",
    "SCHEDULE_EXACT_ALARM",
    "VIBRATE",
    // The camera needs it before Android 10.
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("Apple is told every reason that a library declares, and that there is no tracking or cipher of the app's own", () => {
  const { NSPrivacyTracking, NSPrivacyAccessedAPITypes } = ios.privacyManifests;
  assert.deepEqual(
    new Set(NSPrivacyAccessedAPITypes.flatMap((type) => type.NSPrivacyAccessedAPITypeReasons)),
    new Set(declaredByLibraries("PrivacyInfo.xcprivacy", /(?<=>)\w{4}\.\d(?=<)/g)),
  );
  assert.deepEqual([NSPrivacyTracking, ios.infoPlist.ITSAppUsesNonExemptEncryption], [false, false]);
});
