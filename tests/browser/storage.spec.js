const { OWN, PREFIX, WITH_MISTAKE } = require("../support/records");
const { drive, expect, test } = require("./app");
const { doubleText, findLayoutFaults } = require("./layoutChecks");

const FEEDBACK = { id: "f", category: "bug", text: "x ".repeat(500), createdAt: OWN.createdAt };

/** Fills the browser's real store to its last character. */
function fillStorage() {
  let filler = "";
  for (let size = 2 ** 23; size >= 1; size /= 2) {
    try {
      localStorage.setItem("filler", filler + "x".repeat(size));
      filler += "x".repeat(size);
    } catch {
      // Too large: the next piece is half the size.
    }
  }
}

function lockStorage() {
  Storage.prototype.getItem = () => {
    throw new Error("Storage is locked");
  };
}

async function failToSaveAnAnswer(app) {
  await app.open("/", { ...WITH_MISTAKE, feedback: [FEEDBACK] });
  await app.page.evaluate(fillStorage);
  await app.start("My questions");
  await app.play([false]);
  await expect(app.text("Could not save — try again")).toBeVisible();
  await expect(app.text("Storage is full")).toBeVisible();
  await app.tap("Back to Practice");
}

for (const [list, tab, row, button] of [
  ["feedback", "More", "Feedback", "Delete"],
  ["customQuestions", "More", "My questions", "Delete"],
  ["mistakes", "Mistakes", OWN.prompt, "Remove"],
]) {
  test(`with the store full, a deletion from ${list} lasts`, async ({ app, page }) => {
    await failToSaveAnAnswer(app);
    await app.tab(tab);
    await app.row(row);
    await app.tap(button);
    await expect.poll(() => app.stored(list)).toEqual([]);
    await page.reload();
    await app.text(/No (feedback|questions|mistakes).* yet/).waitFor();
    expect(await app.stored(list)).toEqual([]);
  });
}

test("a reload asks first while something is unsaved, and only then", async ({ app, page }) => {
  await failToSaveAnAnswer(app);
  app.acceptsDialogs = false;
  const asked = page.waitForEvent("dialog");
  await page.evaluate(() => location.reload());
  expect((await asked).type()).toBe("beforeunload");

  await page.evaluate(() => localStorage.removeItem("filler"));
  await app.tap("Try again");
  await expect(app.text("Could not save")).toHaveCount(0);
  await page.reload();
  expect(app.dialogs).toHaveLength(1);
  expect(await app.stored("attempts")).toHaveLength(1);
});

test("a launch reads each page once, and reports the damage that it repairs", async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    window.reads = [];
    Storage.prototype.getItem = function (key) {
      window.reads.push(key);
      return getItem.call(this, key);
    };
  });
  await app.open("/", {}, { [`${PREFIX}attempts`]: "[{" });
  await expect(app.text("have been kept aside")).toBeVisible();
  const reads = await page.evaluate(() => window.reads);
  expect(reads.filter((key) => key === `${PREFIX}attempts`)).toHaveLength(1);
});

test("two tabs that submit together lose nothing", async ({ app, context }) => {
  const ROUNDS = 5;
  await app.open("/", { customQuestions: [OWN] });
  const tabs = [app, drive(await context.newPage())];
  await tabs[1].page.goto("/");
  const inBoth = (act) => Promise.all(tabs.map(act));

  for (let round = 0; round < ROUNDS; round += 1) {
    await inBoth(async (tab) => {
      await tab.start("My questions");
      await tab.id("answer-input").fill("7");
      await tab.button("Submit").click({ trial: true });
    });
    const pressAt = (button, moment) => {
      while (Date.now() < moment);
      button.click();
    };
    const moment = Date.now() + 500;
    await inBoth((tab) => tab.button("Submit").evaluate(pressAt, moment));
    await inBoth(async (tab) => {
      await tab.tap("Next");
      await tab.tap("Back to Practice");
    });
  }
  expect(await app.stored("attempts")).toHaveLength(2 * ROUNDS);
  expect(await app.stored("sessions")).toHaveLength(2 * ROUNDS);
  expect(await app.stored("mistakes")).toMatchObject([{ wrongCount: 2 * ROUNDS }]);
});

for (const [display, viewport] of Object.entries({
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  "large-text": { width: 320, height: 568 },
})) {
  test(`the messages about saving fit: ${display}`, async ({ app, page }) => {
    async function see(name, text) {
      await app.text(text).waitFor();
      await page.waitForTimeout(400);
      if (display === "large-text") await page.evaluate(doubleText);
      await page.screenshot({ path: `build/screenshots/${display}/${name}.png` });
      expect.soft(await page.evaluate(findLayoutFaults), name).toEqual([]);
    }
    await page.setViewportSize(viewport);
    await app.open("/", {}, { [`${PREFIX}attempts:1`]: "[]" });
    await see("missing", "damaged or missing");
    await app.tap("OK");
    await page.evaluate(fillStorage);
    await app.start();
    await app.submit("0.07");
    await see("storage-full", "Storage is full");

    await page.addInitScript(lockStorage);
    await page.goto("/convert");
    await see("unreadable", "Could not read");
    await app.tap("Carry on without saving");
    await expect(app.id("scale-input")).toBeVisible();
    await see("saving-off", "Nothing is being saved");
  });
}
