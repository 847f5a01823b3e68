import { execSync } from "node:child_process";
import { join } from "node:path";

test("the native projects have the link scheme, a splash, follow the system theme and ask only for the network", () => {
  const output = execSync("expo config --type introspect --json", {
    cwd: join(__dirname, "../.."),
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
  const { android, ios } = JSON.parse(String(output))._internal.modResults;
  const { manifest } = android.manifest;
  const asked = manifest["uses-permission"].filter(({ $ }) => $["tools:node"] !== "remove");

  expect(asked.map(({ $ }) => $["android:name"])).toEqual(["android.permission.INTERNET"]);
  expect(JSON.stringify(manifest.application)).toContain('"android:scheme":"setuprandomizer"');
  expect(manifest.application[0].$["android:supportsRtl"]).toBe("false");
  expect(ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  expect(ios.infoPlist.UIUserInterfaceStyle).toBe("Automatic");
  expect(JSON.stringify(ios.infoPlist.CFBundleURLTypes)).toContain('"setuprandomizer"');
  // The development client adds this one, and removes it from release builds itself.
  const usages = Object.keys(ios.infoPlist).filter(
    (key) => /UsageDescription$/.test(key) && key !== "NSLocalNetworkUsageDescription"
  );
  expect(usages).toEqual([]);
  expect(JSON.stringify(android.styles)).toContain("windowSplashScreenAnimatedIcon");
  expect(ios.infoPlist.UILaunchStoryboardName).toBe("SplashScreen");
  expect(JSON.stringify(ios.splashScreenStoryboard)).toContain("SplashScreenLogo");
});
