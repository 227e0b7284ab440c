const { bank, history, mistakeOn, OWN, WITH_MISTAKE } = require("../support/records");
const { drive, expect, test } = require("./app");
const { byId } = require("./tour");

async function swipeLeft(app) {
  const { x, y, width } = await app.id("mistake").boundingBox();
  await app.page.mouse.move(x + width - 30, y + 60);
  await app.page.mouse.down();
  await app.page.mouse.move(x + 60, y + 60, { steps: 12 });
  await app.page.mouse.up();
}

test("a swipe removes a mistake only after its confirmation", async ({ app, page }) => {
  await app.open("/mistakes", WITH_MISTAKE);
  const resting = await app.id("mistake").boundingBox();
  app.acceptsDialogs = false;
  await swipeLeft(app);
  await expect.poll(() => app.dialogs).toEqual([expect.stringContaining("Remove this mistake?")]);
  await expect.poll(() => app.id("mistake").boundingBox()).toEqual(resting);
  await expect(app.id("step-5")).toHaveCount(0);

  app.acceptsDialogs = true;
  await swipeLeft(app);
  await expect(app.text("No mistakes yet")).toBeVisible();
  await page.reload();
  await expect(app.text("No mistakes yet")).toBeVisible();
});

test.describe("with a finger", () => {
  test.use({ hasTouch: true });

  test("only a long swipe to the left asks to remove", async ({ app }) => {
    await app.open("/mistakes", WITH_MISTAKE);
    const { y } = await app.id("mistake").boundingBox();
    const drag = (dx, dy) => app.drag({ x: 250, y: y + 60 }, dx, dy);
    await drag(-40, 0);
    await drag(-30, -150);
    expect(app.dialogs).toEqual([]);
    await drag(-200, 10);
    await expect(app.text("No mistakes yet")).toBeVisible();
  });
});

test("a row opens to the last wrong answer, its slip and the steps", async ({ app }) => {
  await app.open("/mistakes", WITH_MISTAKE);
  await app.text(OWN.prompt).click();
  await expect(app.text("Last wrong answer: 15 km")).toBeVisible();
  await expect(app.id("diagnosis")).toContainText("10 times too large");
  await expect(app.id("step-5")).toContainText("Check this step");
});

test("filters combine, and Practise filtered takes the whole set", async ({ app }) => {
  const banked = [
    bank[0],
    bank[1],
    ...bank.filter(({ type }) => type === "findReal").slice(-2),
  ].map((question) => mistakeOn(question));
  await app.open("/mistakes", { ...WITH_MISTAKE, mistakes: [...banked, mistakeOn(OWN)] });
  await app.tap("Show more filters");
  await app.choose("Real distance");
  await expect(app.id("mistake")).toHaveCount(3);
  await app.choose("Bank");
  await expect(app.id("mistake")).toHaveCount(2);
  await app.tap("Practise filtered");
  await expect(app.text("Question 1 of 2")).toBeVisible();
});

test("1,000 mistakes are counted on the tab but not all drawn", async ({ app, page }) => {
  await app.open("/mistakes", history({ answers: 2000, mistakes: 1000 }));
  await expect(page.getByRole("tab", { name: "Mistakes" })).toContainText("99+");
  await expect(app.text("750 mistakes")).toBeVisible();
  const seen = new Set();
  await app.id("mistake").first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    for (const row of await app.id("mistake").allTextContents()) seen.add(row);
    expect(seen.size).toBeGreaterThan(100);
  }).toPass({ intervals: [100] });
  expect(await app.id("mistake").count()).toBeLessThan(50);
});

test("a list draws its rows in a browser that never calls itself idle", async ({ app, page }) => {
  await page.addInitScript(() => (window.requestIdleCallback = () => 1));
  await app.open("/mistakes", { mistakes: bank.slice(0, 10).map((each) => mistakeOn(each)) });
  await app.choose("Mastered");
  await expect(app.id("mistake")).toHaveCount(0);
  await app.choose("Open");
  await expect(app.id("mistake")).toHaveCount(10);
});

test("five rows fit a phone, each one press target", async ({ app }) => {
  await app.open("/mistakes", history({ answers: 100, mistakes: bank.length }));
  const fifth = app.id("mistake").nth(4);
  await expect(fifth).toBeInViewport({ ratio: 1 });
  await expect(fifth.getByRole("button")).toHaveCount(1);
});

test("the filter and the place outlast a visit to Stats, after each of two drills", async ({
  app,
  page,
}) => {
  await app.open();
  for (let drills = 0; drills < 2; drills += 1) {
    await app.tab("Practice");
    await app.start("Find map distance", "5");
    await app.play(Array(5).fill(false));
    await app.tap("Back to Practice");
    await app.tab("Mistakes");
  }
  const leaveAndReturn = async () => {
    await app.tab("Stats");
    await app.tab("Mistakes");
  };
  await app.choose("Mastered");
  await leaveAndReturn();
  await expect(app.radio("Mastered")).toBeChecked();

  await app.choose("Open");
  const last = app.id("mistake").nth(9);
  await last.waitFor();
  await page.mouse.wheel(0, 2000);
  await expect(last).toBeInViewport();
  await page.waitForTimeout(300);
  const place = await last.boundingBox();
  await leaveAndReturn();
  expect(await last.boundingBox()).toEqual(place);
});

for (const [path, testId, leaveAndReturn] of [
  ["/mistakes", "mistake", (app) => app.tab("Stats").then(() => app.tab("Mistakes"))],
  ["/questions", "custom-question", (app) => app.tap("Add question").then(() => app.tap("Back"))],
]) {
  test(`a place far down ${path} is kept`, async ({ app, page }) => {
    const seen = async () => {
      await page.waitForTimeout(800);
      return app
        .id(testId)
        .evaluateAll((rows) =>
          rows
            .map((row) => [Math.round(row.getBoundingClientRect().top), row.textContent])
            .filter(([top]) => top > 0 && top < innerHeight),
        );
    };
    await app.open(path, history({ answers: 100, mistakes: 1000 }));
    await app.id(testId).first().hover();
    for (let turns = 0; turns < 20; turns += 1) {
      await page.mouse.wheel(0, 600);
      await page.waitForTimeout(200);
    }
    const before = await seen();
    expect(before.length).toBeGreaterThan(2);
    await leaveAndReturn(app);
    expect(await seen()).toEqual(before);
  });
}

test("a failed write is shown on every screen, and the drill carries on", async ({ app }) => {
  await app.open();
  await app.start();
  await app.breakStorage();
  await app.play([false, true]);
  await app.tap("Quit");
  await app.tab("Stats");
  await expect(app.text("Could not save — try again")).toBeVisible();
  await expect(app.id("total-answered")).toHaveText("2");

  await app.breakStorage(false);
  await app.tap("Try again");
  await expect(app.text("Could not save")).toHaveCount(0);
  expect(await app.stored("attempts")).toHaveLength(2);
  expect(await app.stored("mistakes")).toMatchObject([{ wrongCount: 1 }]);
});

test("two tabs keep each other's records", async ({ app, context }) => {
  await app.open("/", { customQuestions: [OWN] });
  const other = drive(await context.newPage());
  await other.page.goto("/");
  await app.start("My questions");
  await other.start("My questions");
  await app.play([false]);
  await other.play([false]);
  await app.tap("Back to Practice");
  await app.tab("Mistakes");
  await expect(app.id("mistake")).toContainText("Wrong 2 times");
  expect(await app.stored("attempts")).toHaveLength(2);
  expect(await app.stored("sessions")).toHaveLength(2);
});

for (const [how, hide] of [
  ["a filter", (app) => app.choose("Mastered")],
  ["scrolling", (app) => app.scrollPast("mistake")],
]) {
  test(`a new mistake is in view, whatever ${how} had done`, async ({ app }) => {
    await app.open("/mistakes", history({ answers: 40, mistakes: 40 }));
    await hide(app);
    await app.tab("Practice");
    await app.start();
    const { prompt } = await app.currentQuestion();
    await app.play([false]);
    await app.tap("Quit");
    await app.tab("Mistakes");
    await expect(app.id("mistake").first()).toContainText(prompt);
    await expect(app.id("mistake").first()).toBeInViewport();
  });
}

test("an opened row and the summary draw the question's bar", async ({ app, page }) => {
  const bar = page.getByRole("img", { name: /^Bar scale/ });
  await app.open("/mistakes", { mistakes: [mistakeOn(byId("b-r60"))] });
  await app.openMistake();
  await expect(bar).toBeVisible();
  await app.tap("Practise filtered");
  await app.submit("35");
  await app.tap("Next");
  await app.tap("Show working");
  await expect(bar).toBeVisible();
  await app.tap("Look at step 4");
  await expect(app.id("step-4")).toBeInViewport({ ratio: 1 });
});

test.describe("on a small phone", () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test("the filters leave room for a row, and the count leaves the icon clear", async ({
    app,
    page,
  }) => {
    const mistakes = bank
      .slice(0, 113)
      .map((question, index) => mistakeOn(question, { order: 200 - index }));
    await app.open("/mistakes", { mistakes });
    await expect(app.id("mistake").first()).toBeInViewport({ ratio: 1 });
    const tab = page.getByRole("tab", { name: "Mistakes" });
    const icon = await tab.locator("div[aria-hidden]").first().boundingBox();
    expect((await app.id("tab-count").boundingBox()).x).toBeGreaterThanOrEqual(icon.x + icon.width);

    await app.tap("Practise filtered");
    await expect(app.text("Question 1 of 20")).toBeVisible();
    await expect(app.text("takes 20 of the 113")).toBeVisible();
  });
});
