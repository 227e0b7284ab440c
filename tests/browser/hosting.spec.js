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

test.describe("an unknown address", () => {
  test.use({ expectedErrors: /status of 404/ });

  test("leads back to Practice", async ({ app }) => {
    await app.open("/no/such/page");
    await app.tap("Back to Practice");
    await expect(app.button("Start")).toBeVisible();
  });
});
