// Exports the web build to dist/ so that it runs from any folder of any static server, and offline.
// Expo fixes the folder at build time and expects a server that rewrites unknown paths.
const assert = require("node:assert");
const fs = require("node:fs");
const path = require("node:path");
const vm = require("node:vm");
const { generateSW } = require("workbox-build");
const { runExpo } = require("./expo");
const { routesOf } = require("./routes");
const { startPage } = require("./startPage");

const STAND_IN = "/APP_FOLDER";
const PART_COUNT = 4;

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
    .replaceAll(new RegExp(`(?<!\\\\)"${STAND_IN}([^"]*)"`, "g"), '(appFolder+"$1")');
  assert(code.includes('(appFolder+"")'), "The router no longer takes its folder from a string.");
  assert(!code.includes(STAND_IN), "The bundle names its folder in a new way.");
  return code;
}

/** Cuts the bundle between modules, since a browser parses each script on a thread of its own. */
function writeParts(bundle) {
  const file = path.join("dist", bundle);
  const code = freeFromFolder(fs.readFileSync(file, "utf8"));
  fs.rmSync(file);
  const cutAt = (index) => index && code.indexOf("\n__d(", (index * code.length) / PART_COUNT);
  return Array.from({ length: PART_COUNT }, (_, index) => {
    const part = code.slice(cutAt(index), index + 1 < PART_COUNT ? cutAt(index + 1) : undefined);
    assert(part.includes("__d("), "The bundle no longer has one module to a line.");
    assert.doesNotThrow(() => new vm.Script(part), "The changed bundle does not parse.");
    const name = bundle.replace(/\.js$/, `-${index + 1}.js`);
    fs.writeFileSync(path.join("dist", name), part);
    return name;
  });
}

function writePages(routes) {
  const html = fs.readFileSync("dist/index.html", "utf8");
  const [scriptTag, bundle] = findOne(html, `<script src="${STAND_IN}([^"]+)"[^>]*></script>`);
  const [iconPath] = findOne(html, `${STAND_IN}/favicon.ico`);
  // Inline, because a browser fetches the icon again on each change of screen.
  const icon = `data:image/png;base64,${fs.readFileSync("assets/favicon.png", "base64")}`;
  const parts = writeParts(bundle);

  // Only the front page has one address, and so can name the scripts before any of its own runs.
  const links = parts.map((part) => `<link rel="preload" as="script" href=".${part}">`);
  const preloads = `${links.join("")}</head>`;

  for (const route of routes) {
    const start = `<script>(${startPage})(...${JSON.stringify([route, parts])})</script>`;
    const page = html.replace(iconPath, icon).replace(scriptTag, () => start);
    assert(!page.includes(STAND_IN), "Expo's page names another file.");
    fs.mkdirSync(`dist${route}`, { recursive: true });
    // A server answers /stats from stats/index.html, and Workbox from stats.html.
    fs.writeFileSync(`dist${route}/index.html`, route ? page : page.replace("</head>", preloads));
    fs.writeFileSync(`dist${route || "/404"}.html`, page);
  }
}

/** Without skipWaiting, a new release takes over only once every tab of the old one has closed. */
async function writeServiceWorker() {
  const { warnings } = await generateSW({
    swDest: "dist/sw.js",
    globDirectory: "dist",
    globPatterns: ["**/*"],
    globIgnores: ["404.html", "metadata.json"],
    ignoreURLParametersMatching: [/./],
    maximumFileSizeToCacheInBytes: 4 * 2 ** 20,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  assert.deepEqual(warnings, []);
}

const routes = routesOf(fs.readdirSync("app", { recursive: true }));
runExpo(["export", "--platform", "web", ...process.argv.slice(2)], {
  env: { WEB_BASE_URL: STAND_IN },
  stdio: "inherit",
});
writePages(routes);
writeServiceWorker();
