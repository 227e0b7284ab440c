const { serveFolder } = require("../support/serveFolder");
const { drive, expect, test } = require("./app");

test("the build runs from a subfolder of a plain static server", async ({ page }) => {
  const server = await serveFolder(".");
  const failed = [];
  page.on("response", (response) => response.status() >= 400 && failed.push(response.url()));
  const app = drive(page);
  try {
    await page.goto(`${server.url}/dist/`);
    await app.start();
    await app.submit("0.07");
    await expect.poll(() => app.stored("mistakes")).toHaveLength(1);
    await page.reload();
    await app.tab("Mistakes");
    await expect(page).toHaveURL(`${server.url}/dist/mistakes`);
    await page.reload();
    await expect(app.id("mistake")).toHaveCount(1);
    expect(failed).toEqual([]);
  } finally {
    server.close();
  }
});

test("the build runs on plain http, as from a home network's address", async ({
  page,
  baseURL,
}) => {
  // The name never reaches a network: every request is answered from the local server.
  const origin = "http://home.test";
  await page.route(`${origin}/**`, async (route) => {
    const url = route.request().url().replace(origin, baseURL);
    await route.fulfill({ response: await route.fetch({ url }) });
  });
  const errors = [];
  page.on("pageerror", (error) => errors.push(error.message));
  const app = drive(page);
  await page.goto(origin);
  expect(await page.evaluate(() => [isSecureContext, "locks" in navigator])).toEqual([
    false,
    false,
  ]);
  await app.start();
  await app.submit("0.07");
  await page.locator("link[rel=manifest]").waitFor({ state: "attached" });
  await page.goto(`${origin}/mistakes`);
  await expect(app.id("mistake")).toHaveCount(1);
  expect(errors).toEqual([]);
  await page.unrouteAll({ behavior: "ignoreErrors" });
});

test.describe("an unknown address", () => {
  test.use({ expectedErrors: /status of 404/ });

  test("leads back to Practice", async ({ app }) => {
    await app.open("/no/such/page");
    await app.tap("Back to Practice");
    await expect(app.button("Start")).toBeVisible();
  });
});
