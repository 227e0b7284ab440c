import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { compileModsAsync } from "expo/config-plugins";
import packageJson from "../../package.json";
import withDebugInternet from "../../plugins/withDebugInternet";
import { runExpo } from "../../scripts/expo";

const config = JSON.parse(runExpo(["config", "--type", "introspect", "--json"]));
const { android, ios } = config._internal.modResults;
const permissions = android.manifest.manifest["uses-permission"].map(({ $ }) => $);

test("the release manifest asks for no permission and allows no backup", () => {
  expect(permissions.filter((permission) => permission["tools:node"] !== "remove")).toEqual([]);
  expect(android.manifest.manifest.application[0].$["android:allowBackup"]).toBe("false");
});

test("every permission that an installed library declares is blocked", () => {
  const declared = fs
    .readdirSync("node_modules")
    .flatMap((name) =>
      name.startsWith("@")
        ? fs.readdirSync(`node_modules/${name}`).map((inner) => `${name}/${inner}`)
        : name,
    )
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((file) => fs.existsSync(file))
    .flatMap((file) => fs.readFileSync(file, "utf8").match(/android\.permission\.\w+/g) ?? []);
  expect(declared).toContain("android.permission.INTERNET");
  expect(permissions.map((permission) => permission["android:name"])).toEqual(
    expect.arrayContaining(declared),
  );
});

test("iOS has no usage descriptions", () => {
  expect(ios.infoPlist.CFBundleDisplayName).toBe("Map Scale Practice");
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"))).toEqual([]);
});

test("Android has room for 100,000 answers", () => {
  const size = android.gradleProperties.find(({ key }) => key === "AsyncStorage_db_size_in_MB");
  expect(Number(size.value)).toBeGreaterThanOrEqual(64);
});

test("debug builds may reach Metro", async () => {
  const projectRoot = fs.mkdtempSync(path.join(os.tmpdir(), "manifests-"));
  const files = ["debug", "debugOptimized"].map((variant) =>
    path.join(projectRoot, "android/app/src", variant, "AndroidManifest.xml"),
  );
  for (const file of files) {
    fs.mkdirSync(path.dirname(file), { recursive: true });
    fs.writeFileSync(file, "<manifest><application /></manifest>");
  }
  await compileModsAsync(withDebugInternet({}), { projectRoot, platforms: ["android"] });
  for (const file of files) expect(fs.readFileSync(file, "utf8")).toContain("permission.INTERNET");
  fs.rmSync(projectRoot, { recursive: true });
});

test("every script that runs Expo turns its telemetry off", () => {
  const scripts = Object.values(packageJson.scripts).filter((script) => /\bexpo /.test(script));
  expect(scripts.length).toBeGreaterThan(0);
  for (const script of scripts) expect(script).toMatch(/^cross-env EXPO_NO_TELEMETRY=1 /);
});
