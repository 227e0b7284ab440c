const fs = require("node:fs");
const path = require("node:path");
const { test: base, expect } = require("@playwright/test");
const { routesOf } = require("../../scripts/routes");
const { serveFolder } = require("../support/serveFolder");
const { drive } = require("./app");

const ROUTES = routesOf(fs.readdirSync("app", { recursive: true }));
// Named like a screen, which must not be mistaken for one.
const FOLDER = "school/practice";

/** A copy of the build on a server of its own, which a test may change or stop. */
const test = base.extend({
  site: async ({ context }, run, testInfo) => {
    const folder = testInfo.outputPath(FOLDER);
    fs.cpSync("dist", folder, { recursive: true });
    const server = await serveFolder(testInfo.outputDir);
    const url = `${server.url}/${FOLDER}`;
    async function newTab(route = "/") {
      const app = drive(await context.newPage());
      await app.page.goto(url + route);
      return app;
    }
    await run({ folder, url, newTab, stop: server.close });
    server.close();
  },
});

async function install(site) {
  const app = await site.newTab();
  await app.page.waitForFunction(() => navigator.serviceWorker.controller);
  return app;
}

/** Renames the bundle and gives the worker new revisions, as a new build would. */
function publishNewRelease(folder) {
  for (const name of fs.readdirSync(folder, { recursive: true })) {
    const file = path.join(folder, name);
    if (/entry-[\w-]+\.js$/.test(name)) fs.renameSync(file, file.replace("entry-", "entry-new"));
    if (!/(\.html|^sw\.js)$/.test(name)) continue;
    const text = fs
      .readFileSync(file, "utf8")
      .replaceAll("entry-", "entry-new")
      .replaceAll('revision:"', 'revision:"new');
    fs.writeFileSync(file, text);
  }
}

const isNewRelease = ({ page }) =>
  page.evaluate(() => document.querySelector("script[src]").src.includes("entry-new"));

test("after one visit, every screen opens and a drill runs with no server", async ({
  site,
  context,
}) => {
  await (await install(site)).page.close();
  site.stop();
  // Routing turns off the browser's own cache, which could hide a file that the worker lacks.
  await context.route("**", (route) => route.continue());
  const failed = [];
  context.on("requestfailed", (request) => failed.push(request.url()));

  for (const route of [...ROUTES.map((own) => own || "/"), "/stats/", "/feedback?question=b-r1"]) {
    const app = await site.newTab(route);
    await expect(app.page.getByRole("heading").first(), route).toBeVisible();
    await expect(app.page).toHaveURL(new RegExp(`^${site.url}/.`));
    await app.page.close();
  }
  const app = await site.newTab("/mistakes");
  await app.tab("Practice");
  await app.start("5");
  await app.play([true, false, true, true, true]);
  expect(await app.stored("sessions")).toMatchObject([{ status: "completed", correctCount: 4 }]);
  expect(await app.page.evaluate(() => [...document.fonts].map(({ status }) => status))).toEqual([
    "loaded",
  ]);
  expect(failed.filter((url) => !url.endsWith("/sw.js"))).toEqual([]);
});

test("a new release waits for a running drill, then replaces the old one", async ({ site }) => {
  const app = await install(site);
  await app.start("5");
  await app.play([false, true]);

  publishNewRelease(site.folder);
  const hasNewWorker = async () =>
    Boolean((await (await navigator.serviceWorker.ready).update()).waiting);
  await expect.poll(() => app.page.evaluate(hasNewWorker), { timeout: 30000 }).toBe(true);
  site.stop();
  await app.play([true, true, true]);
  expect(await isNewRelease(app)).toBe(false);
  await expect.poll(() => app.stored("attempts")).toHaveLength(5);
  const records = await app.page.evaluate(() => ({ ...localStorage }));
  await app.page.close();

  await expect(async () => {
    const next = await site.newTab("/mistakes");
    try {
      expect(await isNewRelease(next)).toBe(true);
      await expect(next.id("mistake")).toHaveCount(1);
      expect(await next.page.evaluate(() => ({ ...localStorage }))).toEqual(records);
    } finally {
      await next.page.close();
    }
  }).toPass({ timeout: 30000 });
});

test("the browser can install it from any screen", async ({ site, context }) => {
  const { page } = await site.newTab("/questions/edit");
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const devtools = await context.newCDPSession(page);
  const { errors, manifest } = await devtools.send("Page.getAppManifest");
  expect([errors, manifest.startUrl, manifest.scope]).toEqual([[], `${site.url}/`, `${site.url}/`]);
  const { installabilityErrors } = await devtools.send("Page.getInstallabilityErrors");
  expect(installabilityErrors.filter(({ errorId }) => errorId !== "in-incognito")).toEqual([]);
});

for (const [browser, asks] of [
  ["Chrome", true],
  ["Firefox", false],
]) {
  test.describe(browser, () => {
    test.use({ userAgent: `Mozilla/5.0 ${browser}/150.0` });

    test(`is ${asks ? "" : "not "}asked to keep the storage`, async ({ site, context }) => {
      await context.addInitScript(() => {
        window.wasAsked = false;
        navigator.storage.persist = async () => (window.wasAsked = true);
      });
      const { page } = await install(site);
      expect(await page.evaluate(() => window.wasAsked)).toBe(asks);
    });
  });
}
