const { answerOf, bank, customQuestion } = require("../support/records");
const { expect, test } = require("./app");
const { byId, drillOn } = require("./tour");

for (const type of ["Find scale", "Find map distance", "Find real distance"]) {
  test(`a whole ${type} session, then its wrong ones again`, async ({ app }) => {
    await app.open();
    await app.start(type, "5");
    await app.play([true, false, true, false, true]);
    await expect(app.text("3 / 5")).toBeVisible();
    await expect(app.id("retry-item")).toHaveCount(2);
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
    const question = await app.currentQuestion();
    if (question.picture) await page.keyboard.press("Tab");
    await expect(app.id("answer-input")).toBeFocused();
    await page.keyboard.type(String(answerOf(question)));
    await page.keyboard.press("Enter");
    await page.keyboard.press("Enter");
    await expect(app.id("verdict")).toContainText("✔");
    await expect(app.button("Next")).toBeFocused();
    await page.waitForTimeout(400);
    await page.keyboard.press("Enter");
  }
  await expect(app.text("5 / 5")).toBeVisible();
  await press(app.button("Back to Practice"), "Enter");
  await expect(page).toHaveURL("/practice");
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
    ["b-m53", "0.013", 1],
    ["b-s29", "500000", 1],
    ["b-m63", "0.476", 2],
  ]) {
    test(`the verdict and the slip of ${id} need no scrolling`, async ({ app, page }) => {
      await drillOn(app, byId(id));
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

for (const [way, leave] of [
  ["Quit", (app) => app.tap("Quit")],
  ["Back", goBack],
]) {
  test(`${way} on the last verdict leads to the summary`, async ({ app, page }) => {
    await drillOn(app, customQuestion());
    await app.submit("1.5");
    await leave(app);
    await expect(app.text("1 / 1")).toBeVisible();
    await expect(page).toHaveURL("/drill/summary");
    expect(app.dialogs).toEqual([]);
  });
}

test("the number line is in view after a wrong answer, and the link finds the step", async ({
  app,
}) => {
  const plain = bank.filter(({ picture, scaleGivenAs }) => !picture && scaleGivenAs !== "bar");
  const longest = [...plain].sort((a, b) => b.prompt.length - a.prompt.length).slice(0, 4);
  for (const [question, typed] of [
    ...longest.map((question) => [question, Math.round(answerOf(question) * 100)]),
    [byId("b-r38"), 23],
    [byId("b-m53"), 0.13],
    [byId("b-s29"), 500000],
  ]) {
    await drillOn(app, question);
    await app.submit(typed);
    await expect(app.id("number-line")).toBeInViewport({ ratio: 1 });
    if (/The steps show/.test(await app.id("diagnosis").textContent())) continue;
    await app.row("Look at step");
    const marked = app.id(/^step-/).filter({ hasText: "Check this step" });
    await expect(marked).toBeInViewport({ ratio: 1 });
    await expect(marked).toBeFocused();
  }
});

test("a doubtful scale costs no attempt, and a calculator's digits take one tap", async ({
  app,
}) => {
  await drillOn(app, byId("b-s2"));
  await app.submit("1.25000");
  await app.tap("1:25000");
  await app.tap("Submit");
  await expect(app.id("verdict")).toContainText("✔");

  await drillOn(app, byId("b-m1"));
  await app.submit("7500000000");
  await expect(app.text("Check the units, and whether you need × or ÷")).toBeVisible();
  await app.submit("3.858333333");
  await app.tap("3.858333 cm");
  await expect(app.id("answer-input")).toHaveValue("3.858333");
});

test("Try one like it goes straight to new numbers, from a verdict or a mistake", async ({
  app,
}) => {
  await drillOn(app, byId("b-r49"));
  await app.submit("1");
  await app.tap("Try one like it");
  await expect(app.text("Question 2 of 2")).toBeVisible();
  expect(await app.currentQuestion()).toMatchObject({ type: "findReal", scaleGivenAs: "words" });
  await app.submit(answerOf(await app.currentQuestion()));
  await expect(app.button("Try one like it")).toHaveCount(0);
  await app.tap("Next");
  await app.tap("Back to Practice");

  await app.tab("Mistakes");
  await app.openMistake();
  await app.tap("Try one like it");
  await expect(app.text("Question 1 of 1")).toBeVisible();
  expect((await app.currentQuestion()).id).not.toBe("b-r49");
});

test("unsaved answers outlast the browser's Back", async ({ app }) => {
  await app.open();
  await app.start();
  await app.breakStorage();
  await app.play([false]);
  await goBack(app);
  await app.tab("Stats");
  await expect(app.id("total-answered")).toHaveText("1");
  await app.breakStorage(false);
  await app.tap("Try again");
  expect(await app.stored("sessions")).toMatchObject([{ status: "abandoned", answeredCount: 1 }]);
});
