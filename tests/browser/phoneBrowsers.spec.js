const { WITH_MISTAKE } = require("../support/records");
const { expect, test } = require("./app");

const OFFER = "Add this app to your Home Screen";
const RISK = "Safari erases these records";

const setStandalone = (page, value) =>
  page.addInitScript((standalone) => Object.assign(navigator, { standalone }), value);

test("a Safari tab offers the Home Screen first, and once it has records, one line", async ({
  app,
  page,
}) => {
  await setStandalone(page, false);
  await app.open();
  await expect(app.text(OFFER)).toBeVisible();
  await app.tap("Carry on in this tab");
  await app.tap("How scale works");
  await page.goBack();
  await expect(app.text(RISK)).toHaveCount(0);
  await app.start();
  await app.play([true]);
  await page.reload();
  await expect(app.text(RISK)).toBeVisible();
  await expect(app.button("Start")).toBeVisible();
});

for (const [name, standalone, userAgent] of [
  ["a Home Screen app", true, "Safari/604.1"],
  ["Chrome on an iPhone", false, "CriOS/150.0 Safari/604.1"],
  ["Chrome on Android", undefined, "Chrome/150.0 Safari/537.36"],
]) {
  test.describe(name, () => {
    test.use({ userAgent });

    test("sees neither", async ({ app, page }) => {
      await setStandalone(page, standalone);
      for (const records of [{}, WITH_MISTAKE]) {
        await app.open("/", records);
        await expect(app.button("Start")).toBeVisible();
        await expect(app.text("Home Screen")).toHaveCount(0);
      }
    });
  });
}

test("the page makes way for Chrome’s keyboard, stays light and is not pulled to refresh", async ({
  app,
  page,
}) => {
  await app.open("/convert");
  const meta = (name) => expect(page.locator(`meta[name=${name}]`));
  await meta("viewport").toHaveAttribute("content", /interactive-widget=resizes-content/);
  await meta("color-scheme").toHaveAttribute("content", "only light");
  await expect(page.locator("html")).toHaveCSS("overscroll-behavior-y", "none");
});
