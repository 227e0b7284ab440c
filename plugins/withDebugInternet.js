const path = require("node:path");
const { AndroidConfig, withDangerousMod } = require("expo/config-plugins");

const { readAndroidManifestAsync, writeAndroidManifestAsync } = AndroidConfig.Manifest;

// The main manifest blocks INTERNET, but a debug build needs it to reach Metro.
async function allowInternet(file) {
  const manifest = await readAndroidManifestAsync(file);
  AndroidConfig.Permissions.ensurePermission(manifest, "android.permission.INTERNET");
  await writeAndroidManifestAsync(file, manifest);
}

module.exports = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const sources = path.join(mod.modRequest.platformProjectRoot, "app", "src");
      for (const variant of ["debug", "debugOptimized"]) {
        await allowInternet(path.join(sources, variant, "AndroidManifest.xml"));
      }
      return mod;
    },
  ]);
