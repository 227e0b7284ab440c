const { answerOf, bank, customQuestion } = require("../support/records");
const { expect, test } = require("./app");
const { drillOn } = require("./tour");

for (const type of ["Find scale", "Find map distance", "Find real distance"]) {
  test(`a whole ${type} session, then its wrong ones again`, async ({ app }) => {
    await app.open();
    await app.start(type, "5");
    await app.play([true, false, true, false, true]);
    await expect(app.text("3 / 5")).toBeVisible();
    await expect(app.id("diagnosis")).toHaveCount(2);
    await app.text("Show working").first().click();
    await expect(app.id("step-5")).toBeVisible();

    await app.tap("Retry wrong ones");
    await app.play([true, true]);
    await app.tap("Back to Practice");
    await expect(app.radio(type)).toContainText("71% correct");
    expect((await app.stored("sessions")).map(({ mode }) => mode)).toEqual(["bank", "mistakes"]);
    expect(app.dialogs).toEqual([]);
  });
}

test("a whole drill works from the keyboard", async ({ app, page }) => {
  async function press(control, key) {
    await control.waitFor();
    for (let stops = 0; stops < 30; stops += 1) {
      if (await control.evaluate((element) => element === document.activeElement)) break;
      await page.keyboard.press("Tab");
    }
    await page.keyboard.press(key);
  }
  await app.open();
  await press(app.radio("5"), "Space");
  await press(app.button("Start"), "Enter");
  for (let count = 0; count < 5; count += 1) {
    await expect(app.id("answer-input")).toBeFocused();
    await page.keyboard.type(String(answerOf(await app.currentQuestion())));
    await page.keyboard.press("Enter");
    await page.keyboard.press("Enter");
    await expect(app.id("verdict")).toContainText("✔");
    await expect(app.button("Next")).toBeFocused();
    await page.keyboard.press("Enter");
  }
  await expect(app.text("5 / 5")).toBeVisible();
  await expect(app.button("Back to Practice")).toBeEnabled();
  await press(app.button("Back to Practice"), "Enter");
  await expect(page).toHaveURL("/practice");
});

test("double taps skip neither a verdict, a question nor the summary", async ({ app, page }) => {
  const customQuestions = [customQuestion(), customQuestion({ id: "other", mapValue: 4 })];
  const doubleTap = (name) => app.button(name).dblclick({ delay: 30 });
  await app.open("/", { customQuestions });
  await app.choose("My questions");
  await expect(app.text("Only 2 questions available")).toBeVisible();
  await doubleTap("Start");
  for (const number of [1, 2]) {
    await expect(app.text(`Question ${number} of 2`)).toBeVisible();
    await expect(page.getByRole("alert")).toHaveCount(0);
    await app.id("answer-input").fill("7");
    await doubleTap("Submit");
    await expect(app.id("verdict")).toBeVisible();
    await doubleTap("Next");
  }
  await expect(app.text("0 / 2")).toBeVisible();
  expect(await app.stored("attempts")).toHaveLength(2);
});

test("an empty pool disables Start", async ({ app }) => {
  await app.open();
  await app.choose("My questions");
  await expect(app.text("No questions of this type yet")).toBeVisible();
  await expect(app.button("Start")).toBeDisabled();
});

test("typing is echoed, never guessed, and refusals record nothing", async ({ app, page }) => {
  await drillOn(app, customQuestion());
  await app.id("answer-input").fill("0.");
  await expect(page.getByRole("alert")).toHaveCount(0);
  for (const [text, cause] of [
    ["", "Type a number first"],
    ["0.", "greater than 0"],
    ["1500 m", "in km, not in m"],
    ["1,500", "two ways"],
  ]) {
    await app.submit(text);
    await expect(page.getByRole("alert")).toContainText(cause);
  }
  expect(await app.stored("attempts")).toEqual([]);
  await app.tap("1.5 km");
  await expect(app.id("answer-input")).toHaveValue("1.5");
  await expect(app.id("answer-input")).toBeFocused();
  await app.id("answer-input").fill("١٫٥٠٥");
  await expect(app.text("Read as 1.505 km")).toBeVisible();
  await app.tap("Submit");
  await expect(app.id("verdict")).toContainText("✔");
  await expect(app.text("Correct answer: 1.5 km")).toBeVisible();
});

const goBack = (app) => app.page.evaluate(() => history.back());

for (const [way, openedAt, leave] of [
  ["Quit", "/", (app) => app.tap("Quit")],
  ["Back", "/", goBack],
  ["Back", "/practice", goBack],
]) {
  test(`${way} asks first and keeps the answers, opened at ${openedAt}`, async ({ app, page }) => {
    await app.open(openedAt);
    await app.start();
    await app.play([false]);
    app.acceptsDialogs = false;
    await leave(app);
    await expect.poll(() => app.dialogs).toHaveLength(1);
    await expect(page).toHaveURL("/drill");
    await app.play([true]);

    app.acceptsDialogs = true;
    await leave(app);
    await expect(app.button("Start")).toBeVisible();
    await expect(page).toHaveURL("/practice");
    expect(app.dialogs).toHaveLength(2);
    await app.tab("Stats");
    await expect(app.id("session")).toContainText("Abandoned after 2 of 10");
    await app.tab("Practice");
    await app.start();
    await expect(app.text("Question 1 of 10")).toBeVisible();
  });
}

test("a reload mid-drill goes to Practice and abandons the session", async ({ app, page }) => {
  await app.open();
  await app.start("20");
  await app.play([true]);
  await page.reload();
  await expect(app.radio("20")).toBeChecked();
  expect(await app.stored("sessions")).toMatchObject([{ status: "abandoned", answeredCount: 1 }]);
});

test("a graded question can be reported without leaving the drill", async ({ app, page }) => {
  await app.open();
  await app.start();
  const { prompt } = await app.currentQuestion();
  await app.submit("0.07");
  await app.tap("Report this question");
  await page.getByLabel("Your feedback").fill("Unclear");
  await app.tap("Save");
  await expect(app.id("feedback-entry")).toContainText(prompt);
  await app.tap("Back");
  await expect(page).toHaveURL("/drill");
  await page.goForward();
  await expect(app.id("feedback-entry")).toBeVisible();
  await page.goBack();
  await app.tap("Next");
  await expect(app.text("Question 2 of 10")).toBeVisible();
  expect(app.dialogs).toEqual([]);
});

test.describe("on a small phone", () => {
  test.use({ viewport: { width: 320, height: 568 } });

  for (const [id, given, step] of [
    ["b-r38", "2300000", 5],
    ["b-s29", "500000", 1],
    ["b-m63", "0.119", 2],
  ]) {
    test(`the verdict and the slip of ${id} need no scrolling`, async ({ app, page }) => {
      await drillOn(
        app,
        bank.find((question) => question.id === id),
      );
      await app.submit(given);
      for (const part of [app.id("verdict"), app.text("Correct answer"), app.id("diagnosis")]) {
        await expect(part).toBeInViewport({ ratio: 1 });
      }
      await expect(page.locator("input")).toHaveCount(0);
      await expect(app.id(`step-${step}`)).toContainText("Check this step");
      await expect(app.text("Check this step")).toHaveCount(1);
    });
  }
});
