import { screen, within } from "expo-router/testing-library";
import { banked, exercise } from "../support/questions";
import { customQuestion, mistakeOn } from "../support/records";
import { openApp, stored, submit, tap, type } from "./phone";

async function drillOn(...questions) {
  const customQuestions = questions.filter(({ source }) => source === "custom");
  await openApp("/mistakes", { customQuestions, mistakes: questions.map((one) => mistakeOn(one)) });
  await tap("Practise filtered");
}

async function helpWith(question) {
  await drillOn(question);
  await tap("Help me");
}

async function reply(text) {
  type("guide-input", text);
  await tap("Check");
}

const shown = (testId) => expect(screen.getByTestId(testId));

test("help goes on past a count that only rounds to the answer", async () => {
  await helpWith(customQuestion(exercise(["2 cm", "6 km"], "cm", "3 km")));
  await tap("Divide");
  await reply("0.5");
  shown("guide-sum").toHaveTextContent("0.5 × 2 cm = ?");
  await submit("1");
  shown("verdict").toHaveTextContent(/✔/);
});

test("the answer itself, typed into a step, is recognised and can be submitted", async () => {
  await helpWith(banked("b-r1"));
  await tap("Multiply");
  await reply("1.5");
  shown("guide-miss").toHaveTextContent(/^That is the answer itself, in km\./);
  expect(stored("attempts")).toEqual([]);
  await tap("Submit 1.5 km");
  shown("verdict").toHaveTextContent(/✔.* with help/);
  expect(stored("attempts")).toMatchObject([{ answeredValue: 1.5, helped: true }]);
});

test("a step that help has checked is not marked, on the verdict or in the summary", async () => {
  await helpWith(banked("b-m1"));
  await reply("150000");
  await tap("Divide");
  await submit("30");
  shown("step-4").toHaveTextContent(/Check this step/);
  await tap("Next");
  await tap("Show working");
  shown("step-4").toHaveTextContent(/Check this step/);
});

test("what was said goes as soon as the reply changes", async () => {
  await drillOn(banked("b-s1"));
  await tap("Submit");
  await tap("Help me");
  expect(screen.queryByText("Type a number first.")).toBeNull();
  await reply("15000");
  await tap("Submit");
  shown("guide-miss").toHaveTextContent(/10 times too small/);
  expect(screen.getByText("Type a number first.")).toBeOnTheScreen();
  type("guide-input", "150,000");
  expect(screen.queryByTestId("guide-miss")).toBeNull();
  expect(screen.queryByText("Type a number first.")).toBeNull();
});

test.each([
  ["b-r80", "4.5"],
  ["b-s84", "2.5"],
  ["b-m88", "1.5"],
])("%s shows no reading until it has been made, and no heading twice", async (id, reading) => {
  await helpWith(banked(id));
  const guide = () => within(screen.getByTestId("guide"));
  expect(guide().getByTestId("map-picture")).toBeOnTheScreen();
  expect(guide().queryByText(new RegExp(`${reading}\\scm`))).toBeNull();
  expect(screen.queryByTestId("number-line")).toBeNull();
  await reply(reading);
  shown("number-line").toHaveTextContent(new RegExp(`${reading}\\scm`));
  expect(guide().getAllByText("1. Unify the units")).toHaveLength(1);
});

test("that help earns no score is said once in a session", async () => {
  await drillOn(banked("b-r1"), banked("b-m1"));
  await tap("Help me");
  expect(screen.getByText(/earns no score/)).toBeOnTheScreen();
  await submit("7");
  await tap("Next");
  await tap("Help me");
  shown("guide").not.toHaveTextContent(/earns no score/);
});

test("the answer that masters a mistake says that new numbers are the real test", async () => {
  await openApp("/mistakes", { mistakes: [mistakeOn(banked("b-r1"), { consecutiveCorrect: 1 })] });
  await tap("Practise filtered");
  await submit("1.5");
  expect(screen.getByText("New numbers are the real test.")).toBeOnTheScreen();
  await tap("Try one like it");
  await submit("700000");
  expect(screen.queryByText("New numbers are the real test.")).toBeNull();
});

test("the keypad’s button is named for what it does", async () => {
  await helpWith(banked("b-m1"));
  shown("guide-input").toHaveProp("inputAccessoryViewButtonLabel", "Check");
  shown("answer-input").toHaveProp("inputAccessoryViewButtonLabel", "Submit");
});
