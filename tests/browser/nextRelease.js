const { execFileSync } = require("node:child_process");
const fs = require("node:fs");

const FOLDER = "build/next-release";

/** Playwright's global setup: a second real build, left unminified so that its bundle differs. */
module.exports = function buildNextRelease() {
  const builtAt = (folder) => fs.statSync(`${folder}/sw.js`, { throwIfNoEntry: false })?.mtimeMs;
  if (builtAt(FOLDER) > builtAt("dist")) return;
  execFileSync(process.execPath, ["scripts/build-web.js", FOLDER, "--no-minify"]);
};

module.exports.NEXT_RELEASE = FOLDER;
