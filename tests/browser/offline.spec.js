const fs = require("node:fs");
const { routesOf } = require("../../scripts/routes");
const { expect, test } = require("./site");

const ROUTES = routesOf(fs.readdirSync("app", { recursive: true }));

test("after one visit, every screen opens and a drill runs with no server", async ({
  site,
  context,
}) => {
  await (await site.install()).page.close();
  await site.stop();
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
      const { page } = await site.install();
      expect(await page.evaluate(() => window.wasAsked)).toBe(asks);
    });
  });
}
