const { setTimeout: delay } = require("node:timers/promises");
const { expect, test: base } = require("@playwright/test");
const { answerOf, bank, PREFIX, storedList, toStored, withPrompt } = require("../support/records");

/** The app as a user meets it: by roles, names and what is on screen. */
function drive(page) {
  const visible = (locator) => locator.filter({ visible: true });
  let lastPress = { at: 0 };
  const app = {
    page,
    dialogs: [],
    acceptsDialogs: true,
    button: (name) => page.getByRole("button", { name, exact: true }),
    radio: (name) => page.getByRole("radio", { name: new RegExp(`^${name}(\\s|$)`) }),
    text: (text) => visible(page.getByText(text)),
    id: (testId) => visible(page.getByTestId(testId)),
    /** A deliberate press: one on or near the last control waits until it is no double tap. */
    async press(control) {
      await control.scrollIntoViewIfNeeded();
      const { y, height } = await control.boundingBox();
      const [name, middle] = [String(control), y + height / 2];
      const isAgain = name === lastPress.name || Math.abs(middle - lastPress.middle) < 40;
      if (isAgain) await delay(lastPress.at + 360 - Date.now());
      await control.click();
      lastPress = { name, middle, at: Date.now() };
    },
    tap: (name) => app.press(app.button(name)),
    choose: (name) => app.press(app.radio(name)),
    chooseIn: (group, name) =>
      app.press(
        page
          .getByRole("radiogroup", { name: group, exact: true })
          .getByRole("radio", { name, exact: true }),
      ),
    tab: (name) => app.press(page.getByRole("tab", { name })),
    row: (name) => app.press(page.getByRole("button", { name })),
    openMistake: () => app.press(app.id("mistake").first().getByRole("button").first()),

    /** Two separate taps at one place, as a finger makes them. */
    async doubleTap(control) {
      await delay(400);
      await control.click({ trial: true });
      const { x, y, width, height } = await control.boundingBox();
      await page.mouse.click(x + width / 2, y + height / 2);
      await delay(40);
      await page.mouse.click(x + width / 2 + 4, y + height / 2 - 3);
    },

    /** A finger's drag, in a context with touch. */
    async drag({ x, y }, dx, dy) {
      const devtools = await page.context().newCDPSession(page);
      const touch = (type, ...touchPoints) =>
        devtools.send("Input.dispatchTouchEvent", { type, touchPoints });
      await touch("touchStart", { x, y });
      for (let step = 1; step <= 10; step += 1) {
        await touch("touchMove", { x: x + (dx * step) / 10, y: y + (dy * step) / 10 });
      }
      await touch("touchEnd");
      await page.waitForTimeout(300);
    },

    /** Scrolls a list until its first row is well out of sight. */
    async scrollPast(testId) {
      const { y } = await app.id(testId).first().boundingBox();
      await page.mouse.move(150, 400);
      await expect(async () => {
        await page.mouse.wheel(0, 800);
        expect((await app.id(testId).first().boundingBox()).y).toBeLessThan(y - 700);
      }).toPass();
    },

    /** Opens a path with exactly these records, and any raw values, in storage. */
    async open(path = "/", records = {}, raw = {}) {
      await page.goto("/metadata.json");
      await page.evaluate(
        (stored) => {
          localStorage.clear();
          Object.assign(localStorage, stored);
        },
        { ...toStored(records), ...raw },
      );
      await page.goto(path);
    },
    /** The app's lock makes this wait for a write that is under way. */
    async stored(list) {
      const read = (lock) => navigator.locks.request(lock, () => ({ ...localStorage }));
      return storedList(await page.evaluate(read, `${PREFIX}journal`), list);
    },

    async start(...choices) {
      for (const choice of choices) await app.choose(choice);
      await app.tap("Start");
    },
    async submit(text) {
      await app.id("answer-input").fill(String(text));
      await app.tap("Submit");
    },
    async currentQuestion() {
      await app.id("answer-input").waitFor();
      const prompt = await app.id("question").textContent();
      return withPrompt(bank, prompt) ?? withPrompt(await app.stored("customQuestions"), prompt);
    },
    /** Answers one question for each entry, right or wrong, and moves on. */
    async play(results) {
      for (const isRight of results) {
        await app.submit(answerOf(await app.currentQuestion()) + (isRight ? 0 : 700000));
        await expect(app.id("verdict")).toContainText(isRight ? "✔" : "✘");
        await app.tap("Next");
      }
    },

    breakStorage: (isBroken = true) =>
      page.evaluate((broken) => {
        window.realSetItem ??= Storage.prototype.setItem;
        const refuse = () => {
          throw new Error("Storage is full");
        };
        Storage.prototype.setItem = broken ? refuse : window.realSetItem;
      }, isBroken),
  };
  page.on("dialog", (dialog) => {
    app.dialogs.push(dialog.message());
    return app.acceptsDialogs ? dialog.accept() : dialog.dismiss();
  });
  return app;
}

/** Every test also fails on a console error or a request that leaves the app. */
const test = base.extend({
  expectedErrors: [null, { option: true }],
  app: async ({ page, context, baseURL, expectedErrors }, run) => {
    const faults = [];
    context.on("weberror", (error) => faults.push(error.error().stack));
    context.on("console", (message) => {
      if (["error", "warning"].includes(message.type())) faults.push(message.text());
    });
    context.on("request", (request) => {
      const isByScript = ["fetch", "xhr"].includes(request.resourceType());
      const isOwnFile =
        request.url().startsWith(baseURL) && (!isByScript || request.serviceWorker());
      if (!isOwnFile) faults.push(`Request to ${request.url()}`);
    });
    await run(drive(page));
    expect(faults.filter((fault) => !expectedErrors?.test(fault))).toEqual([]);
  },
});

module.exports = { drive, expect, test };
