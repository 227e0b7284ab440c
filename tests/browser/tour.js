const { bank, customQuestion, history, mistakeOn, PREFIX } = require("../support/records");

const byId = (id) => bank.find((question) => question.id === id);

async function drillOn(app, question) {
  const customQuestions = question.source === "custom" ? [question] : [];
  await app.open("/mistakes", { customQuestions, mistakes: [mistakeOn(question)] });
  await app.tap("Practise filtered");
  await app.id("answer-input").waitFor();
}

/** Every screen and state. Each leg calls see(name) when there is something to look at. */
const TOUR = {
  async "empty screens"(app, see) {
    await app.open();
    await app.button("Start").waitFor();
    await see("practice");
    await app.choose("My questions");
    await see("practice-empty-pool");
    for (const tab of ["Convert", "Mistakes", "Stats", "More"]) {
      await app.tab(tab);
      await see(`${tab.toLowerCase()}-empty`);
    }
    await app.row("My questions");
    await see("questions-empty");
    await app.tap("Back");
    await app.row("Feedback");
    await see("feedback-empty");
  },

  async drill(app, see) {
    await drillOn(app, byId("b-r1"));
    await see("drill-asking");
    await app.submit("1500 m");
    await see("drill-refused");
    await app.submit("1,500");
    await see("drill-ambiguous");
    await app.submit("150");
    await see("drill-wrong");
    await app.button("Report this question").scrollIntoViewIfNeeded();
    await see("drill-working");
    await app.tap("Next");
    await see("summary");
    await app.row("Show working");
    await app.id("step-1").scrollIntoViewIfNeeded();
    await see("summary-working");
    await app.tap("Retry wrong ones");
    await app.submit("1.505");
    await see("drill-close-enough");
    await app.tap("Next");
    await see("summary-all-right");
  },

  async help(app, see) {
    await app.open();
    await app.tap("How scale works");
    await see("how-scale-works");
    await app.button("Show working").last().click();
    await app.id("step-5").scrollIntoViewIfNeeded();
    await see("how-scale-works-example");

    await drillOn(app, byId("b-m64"));
    await app.tap("Help me");
    await see("help-opened");
    await app.id("guide-input").fill("16");
    await app.tap("Check");
    await see("help-wrong-number");
    await app.tap("Show me");
    await app.tap("Multiply");
    await see("help-wrong-choice");
    await app.tap("Divide");
    await app.tap("Show me");
    await see("help-last-sum");
    await app.submit("6.4");
    await see("help-verdict");
    await app.tap("Next");
    await see("help-summary");
  },

  async "a drawn map"(app, see) {
    await drillOn(app, byId("b-r80"));
    await see("map-asking");
    await app.tap("Help me");
    await see("map-help");
    await app.submit("0.07");
    await app.id("number-line").scrollIntoViewIfNeeded();
    await see("map-working");
    await app.page.goto("/mistakes");
    await app.openMistake();
    await app.id("map-picture").scrollIntoViewIfNeeded();
    await see("map-card");
  },

  async "longest questions"(app, see) {
    await drillOn(app, byId("b-m63"));
    await see("drill-bar");
    await drillOn(app, byId("b-s29"));
    await app.submit("500 000");
    await see("drill-atlas");
    await app.button("Report this question").scrollIntoViewIfNeeded();
    await see("drill-atlas-working");
    const longest = {
      scaleDenominator: 99999999,
      mapValue: 999999.999999,
      realValue: 999999989.999,
    };
    await drillOn(app, customQuestion({ ...longest, note: "Page 12, exercise 4" }));
    await app.submit("0.000001");
    await see("drill-longest");
    await app.button("Report this question").scrollIntoViewIfNeeded();
    await see("drill-longest-working");
  },

  async "a history"(app, see) {
    await app.open("/practice", history({ answers: 300, mistakes: bank.length + 2 }));
    await app.choose("Find scale");
    await app.choose("My questions");
    await see("practice-short-pool");
    await app.tab("Mistakes");
    await see("mistakes");
    await app.openMistake();
    await app.id("step-1").scrollIntoViewIfNeeded();
    await see("mistakes-working");
    await app.tap("Show more filters");
    await see("mistakes-filters");
    await app.choose("Mastered");
    await app.choose("Real distance");
    await app.choose("My questions");
    await see("mistakes-no-match");
    await app.tab("Stats");
    await see("stats");
    await app.button("Reset statistics").scrollIntoViewIfNeeded();
    await see("stats-sessions");
  },

  async converter(app, see) {
    await app.open("/convert");
    await app.id("scale-input").fill("50 000");
    await app.id("distance-input").fill("3");
    await see("convert-numeric");
    await app.id("scale-input").fill("99999999");
    await app.id("distance-input").fill("1000000000");
    await app.choose("km");
    await app.tap("Show steps");
    await app.id("step-2").scrollIntoViewIfNeeded();
    await see("convert-longest");
    await app.id("distance-input").fill("-3");
    await see("convert-refused");
    await app.choose("Bar scale");
    await app.id("segment-input").fill("7");
    await app.id("represents-input").fill("1");
    await see("convert-bar");
    await app.id("distance-input").fill("14");
    await see("convert-bar-distance");
    await app.chooseIn("Bar segment length unit", "km");
    await see("convert-out-of-range");
  },

  async forms(app, see) {
    await app.open("/questions");
    await app.tap("Add question");
    await app.id("map-input").fill("0");
    await app.tap("Save");
    await see("editor-refused");
    await app.id("map-input").fill("4");
    await app.id("real-input").fill("2");
    await see("editor");
    for (const choice of ["Find real distance", "The scale"]) await app.choose(choice);
    await app.id("editor-scale-input").fill("25000");
    await see("editor-scale");
    await app.choose("In words");
    await see("editor-words");
    await app.choose("Find scale");
    await app.tap("Save");
    await app.id("custom-question").waitFor();
    await see("questions");
    await app.page.goto("/feedback");
    await app.tap("Save");
    await see("feedback-refused");
    await app.tap("Link a question");
    await see("feedback-picker");
    await app.row("A real distance of 1 km");
    await app.page.getByLabel("Your feedback").fill(`The wording is unclear. ${"x".repeat(80)}`);
    await app.tap("Save");
    await app.tap("Share");
    await app.text("Sharing is not available").scrollIntoViewIfNeeded();
    await see("feedback");
  },

  async "a Safari tab"(app, see) {
    await app.page.addInitScript(() => (navigator.standalone = false));
    await app.open();
    await app.button("Carry on in this tab").waitFor();
    await see("safari-install");
    await app.open("/", history({ answers: 10 }));
    await app.button("Start").waitFor();
    await see("safari-practice");
  },

  async problems(app, see) {
    await app.open("/practice", {}, { [`${PREFIX}attempts`]: "[{" });
    await app.button("OK").waitFor();
    await see("damaged");
    await app.tap("OK");
    await app.start();
    await app.breakStorage();
    await app.submit("0.07");
    await see("save-failed");
    await app.page.goto("/nowhere");
    await app.button("Back to Practice").waitFor();
    await see("not-found");
    await app.page.addInitScript(() => {
      Storage.prototype.getItem = () => {
        throw new Error("Storage is locked");
      };
    });
    await app.page.goto("/practice");
    await app.button("Try again").waitFor();
    await see("unreadable");
  },
};

module.exports = { byId, drillOn, TOUR };
