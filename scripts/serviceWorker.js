const assert = require("node:assert");
const { createHash } = require("node:crypto");
const fs = require("node:fs");
const path = require("node:path");
const { generateSW } = require("workbox-build");

/** A release takes over as soon as every file of it has arrived whole, and not before. */
exports.writeServiceWorker = async (folder) => {
  function withIntegrity(entry) {
    const hash = createHash("sha256").update(fs.readFileSync(path.join(folder, entry.url)));
    return { ...entry, integrity: `sha256-${hash.digest("base64")}` };
  }
  const { warnings } = await generateSW({
    swDest: path.join(folder, "sw.js"),
    globDirectory: folder,
    globPatterns: ["**/*"],
    globIgnores: ["404.html", "metadata.json"],
    manifestTransforms: [(entries) => ({ manifest: entries.map(withIntegrity) })],
    ignoreURLParametersMatching: [/./],
    maximumFileSizeToCacheInBytes: 8 * 2 ** 20,
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  assert.deepEqual(warnings, []);
};
