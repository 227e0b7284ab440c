// Exports the web build to dist/ so that it runs from any folder of any static server, and offline.
// Expo fixes the folder at build time and expects a server that rewrites unknown paths.
const assert = require("node:assert");
const fs = require("node:fs");
const path = require("node:path");
const vm = require("node:vm");
const { runExpo } = require("./expo");
const { routesOf } = require("./routes");
const { writeServiceWorker } = require("./serviceWorker");
const { startPage } = require("./startPage");

const [FOLDER = "dist", ...EXPORT_FLAGS] = process.argv.slice(2);
const STAND_IN = "/APP_FOLDER";
const PART_COUNT = 4;

// Common hosts drop a folder named node_modules, or one whose name starts with _.
const DROPPED_FOLDERS = ["/_expo", "/assets/node_modules"];

const hosted = (file) =>
  DROPPED_FOLDERS.some((folder) => file.startsWith(folder))
    ? `/assets/${path.basename(file)}`
    : file;

/** Each file's name holds its hash, so they can share one folder. */
function flattenAssets() {
  for (const folder of DROPPED_FOLDERS) {
    for (const name of fs.readdirSync(FOLDER + folder, { recursive: true })) {
      const file = `${folder}/${name}`;
      if (fs.statSync(FOLDER + file).isFile()) fs.renameSync(FOLDER + file, FOLDER + hosted(file));
    }
    fs.rmSync(FOLDER + folder, { recursive: true });
  }
}

function findOne(text, pattern) {
  const matches = [...text.matchAll(new RegExp(pattern, "g"))];
  assert.equal(matches.length, 1, `Expo's page should have one ${pattern}`);
  return matches[0];
}

/** Makes each string that starts with the stand-in start with the page's folder instead. */
function freeFromFolder(exported) {
  const code = exported
    // The copy of the app's config, which nothing takes an address from.
    .replace(`\\"${STAND_IN}\\"`, '\\"\\"')
    .replaceAll(
      new RegExp(`(?<!\\\\)"${STAND_IN}([^"]*)"`, "g"),
      (_, file) => `(appFolder+"${hosted(file)}")`,
    );
  assert(code.includes('(appFolder+"")'), "The router no longer takes its folder from a string.");
  assert(!code.includes(STAND_IN), "The bundle names its folder in a new way.");
  return code;
}

/** Cuts the bundle between modules, since a browser parses each script on a thread of its own. */
function writeParts(bundle) {
  const file = FOLDER + bundle;
  const code = freeFromFolder(fs.readFileSync(file, "utf8"));
  fs.rmSync(file);
  const cutAt = (index) => index && code.indexOf("\n__d(", (index * code.length) / PART_COUNT);
  return Array.from({ length: PART_COUNT }, (_, index) => {
    const part = code.slice(cutAt(index), index + 1 < PART_COUNT ? cutAt(index + 1) : undefined);
    assert(part.includes("__d("), "The bundle no longer has one module to a line.");
    assert.doesNotThrow(() => new vm.Script(part), "The changed bundle does not parse.");
    const name = bundle.replace(/\.js$/, `-${index + 1}.js`);
    fs.writeFileSync(FOLDER + name, part);
    return name;
  });
}

function writePages(routes) {
  const html = fs.readFileSync(`${FOLDER}/index.html`, "utf8");
  const [scriptTag, bundle] = findOne(html, `<script src="${STAND_IN}([^"]+)"[^>]*></script>`);
  const [iconPath] = findOne(html, `${STAND_IN}/favicon.ico`);
  // Inline, because a browser fetches the icon again on each change of screen.
  const icon = `data:image/png;base64,${fs.readFileSync("assets/favicon.png", "base64")}`;
  const parts = writeParts(hosted(bundle));

  // Only the front page has one address, and so can name the scripts before any of its own runs.
  const links = parts.map((part) => `<link rel="preload" as="script" href=".${part}">`);
  const preloads = `${links.join("")}</head>`;

  for (const route of routes) {
    const start = `<script>(${startPage})(...${JSON.stringify([route, parts])})</script>`;
    const page = html.replace(iconPath, icon).replace(scriptTag, () => start);
    assert(!page.includes(STAND_IN), "Expo's page names another file.");
    fs.mkdirSync(`${FOLDER}${route}`, { recursive: true });
    // A server answers /stats from stats/index.html, and Workbox from stats.html.
    fs.writeFileSync(
      `${FOLDER}${route}/index.html`,
      route ? page : page.replace("</head>", preloads),
    );
    fs.writeFileSync(`${FOLDER}${route || "/404"}.html`, page);
  }
}

const routes = routesOf(fs.readdirSync("app", { recursive: true }));
runExpo(["export", "--platform", "web", "--output-dir", FOLDER, ...EXPORT_FLAGS], {
  env: { WEB_BASE_URL: STAND_IN },
  stdio: "inherit",
});
flattenAssets();
writePages(routes);
writeServiceWorker(FOLDER);
