const { customQuestion, OWN } = require("../support/records");
const { expect, test } = require("./app");

test("a drill loses neither a verdict, a question nor the summary", async ({ app, page }) => {
  const customQuestions = [customQuestion(), customQuestion({ id: "other", mapValue: 4 })];
  await app.open("/", { customQuestions });
  await app.choose("My questions");
  await expect(app.text("Only 2 questions available")).toBeVisible();
  await app.doubleTap(app.button("Start"));
  for (const number of [1, 2]) {
    await expect(app.text(`Question ${number} of 2`)).toBeVisible();
    await expect(page.getByRole("alert")).toHaveCount(0);
    await expect(app.id("answer-input")).toBeFocused();
    await app.id("answer-input").fill("7");
    await app.doubleTap(app.button("Submit"));
    await expect(app.id("verdict")).toBeVisible();
    await app.doubleTap(app.button("Next"));
  }
  await expect(app.text("0 / 2")).toBeVisible();
  await app.doubleTap(app.button("Back to Practice"));
  await expect(page).toHaveURL("/practice");
  expect(await app.stored("attempts")).toHaveLength(2);
});

test("the picker links nothing by itself, and its row does not reach the form", async ({
  app,
  page,
}) => {
  await app.open("/feedback");
  await page.getByLabel("Your feedback").fill("Unclear");
  await app.doubleTap(app.button("Link a question"));
  await expect(page).toHaveURL("/feedback/link");
  const overSave = page.getByRole("button").nth(8);
  await overSave.evaluate((row) => row.scrollIntoView({ block: "end" }));
  await app.doubleTap(overSave);
  await expect(app.button("Unlink question")).toBeVisible();
  expect(await app.stored("feedback")).toEqual([]);
});

test("the editor's Back skips no screen", async ({ app, page }) => {
  await app.open("/more");
  await app.row("My questions");
  await app.tap("Add question");
  await app.doubleTap(app.button("Back"));
  await page.waitForTimeout(400);
  await expect(page).toHaveURL("/questions");
});

test("a held Enter stops at the verdict", async ({ app, page }) => {
  await app.open("/", { customQuestions: [OWN] });
  await app.start("My questions");
  await app.id("answer-input").fill("7");
  for (let repeats = 0; repeats < 12; repeats += 1) {
    await page.keyboard.down("Enter");
    await page.waitForTimeout(60);
  }
  await page.keyboard.up("Enter");
  await expect(app.id("verdict")).toBeVisible();
  await page.keyboard.press("Enter");
  await expect(app.text("0 / 1")).toBeVisible();
});

test("a tap somewhere else is never held up", async ({ app, page }) => {
  await app.open();
  const boxes = [await app.radio("5").boundingBox(), await app.button("Start").boundingBox()];
  for (const { x, y } of boxes) await page.mouse.click(x + 20, y + 20);
  await app.button("Help me").click();
  await expect(app.text("Question 1 of 5")).toBeVisible();
  await expect(app.id("guide")).toBeVisible();
});

test("a quick correction to the next unit counts", async ({ app, page }) => {
  await app.open("/convert");
  const { x, y } = await app.radio("m").boundingBox();
  for (const offset of [-10, 10]) await page.mouse.click(x + offset, y + 20);
  await expect(app.radio("m")).toBeChecked();
});

test.describe("with a finger", () => {
  test.use({ hasTouch: true, viewport: { width: 320, height: 568 } });

  test("a scroll can start where the last tap was", async ({ app, page }) => {
    await app.open();
    const { y } = await app.radio("Find real distance").boundingBox();
    await page.touchscreen.tap(150, y + 30);
    await app.drag({ x: 150, y: y + 30 }, 0, -120);
    expect((await app.radio("Find real distance").boundingBox()).y).toBeLessThan(y - 50);
  });
});
