// Exports the web build to dist/ so that it runs from any folder of any static server.
// Expo fixes the folder at build time and expects a server that rewrites unknown paths.
const fs = require("node:fs");
const path = require("node:path");
const { runExpo } = require("./expo");

const STAND_IN = "/APP_FOLDER";

const routes = fs
  .readdirSync("app", { recursive: true })
  .map((file) => `/${file.replaceAll(path.sep, "/")}`)
  .filter((file) => /\/[a-z]+\.js$/.test(file))
  .map((file) => file.replace("/(tabs)", "").replace(/(\/index)?\.js$/, ""));

/** Runs in the page. The folder is the page's own address less its route. */
function startApp(route, bundle) {
  const ending = route ? `${route}(/|/index.html)?$` : "/(index.html)?$";
  const end = location.pathname.search(ending);
  window.appFolder = location.pathname.slice(0, Math.max(end, 0));
  // The front page goes straight to Practice, and saves the render that app/index.js would take.
  if (end >= 0)
    history.replaceState(null, "", window.appFolder + (route || "/practice") + location.search);
  const script = document.createElement("script");
  script.src = window.appFolder + bundle;
  document.head.append(script);
}

runExpo(["export", "--platform", "web", ...process.argv.slice(2)], {
  env: { WEB_BASE_URL: STAND_IN },
  stdio: "inherit",
});

const html = fs.readFileSync("dist/index.html", "utf8");
const [scriptTag, bundle] = html.match(`<script src="${STAND_IN}([^"]+)"[^>]*></script>`);
// Inline, because a browser fetches the icon again on each change of screen.
const icon = `data:image/png;base64,${fs.readFileSync("assets/favicon.png", "base64")}`;

const bundleFile = path.join("dist", bundle);
const code = fs.readFileSync(bundleFile, "utf8");
fs.writeFileSync(
  bundleFile,
  code.replace(new RegExp(`(?<!\\\\)"${STAND_IN}([^"]*)"`, "g"), '(appFolder+"$1")'),
);

function writePage(file, route) {
  const start = `<script>(${startApp})(...${JSON.stringify([route, bundle])})</script>`;
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(
    file,
    html.replace(`${STAND_IN}/favicon.ico`, icon).replace(scriptTag, () => start),
  );
}

for (const route of routes) writePage(path.join("dist", route, "index.html"), route);
writePage("dist/404.html", "");
