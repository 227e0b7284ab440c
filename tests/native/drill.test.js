import { fireEvent, screen, within } from "expo-router/testing-library";
import { Alert, StyleSheet } from "react-native";
import { bank, customQuestion, mistakeOn, spaced } from "../support/records";
import {
  answerAlert,
  appBecomes,
  goBack,
  heard,
  openApp,
  relaunch,
  rightAnswer,
  stored,
  submit,
  tap,
  tapAt,
  type,
  wait,
} from "./phone";

async function drillOwnQuestion(fields) {
  const storage = await openApp("/", { customQuestions: [customQuestion(fields)] });
  await tap("My questions", "radio");
  await tap("Start");
  return storage;
}

test.each(["Find scale", "Find map distance", "Find real distance"])(
  "a whole %s session, with its mistake there after a restart",
  async (name) => {
    await openApp();
    expect(screen).toHavePathname("/practice");
    await tap(new RegExp(`^${name}`), "radio");
    await tap("5", "radio");
    await tap("Start");

    const missed = screen.getByTestId("question").props.children;
    for (let number = 1; number <= 5; number += 1) {
      expect(screen.getByText(`Question ${number} of 5`)).toBeOnTheScreen();
      expect(screen.getByText(name)).toBeOnTheScreen();
      await submit(rightAnswer() * (number === 1 ? 2 : 1));
      expect(screen.getByTestId("verdict")).toHaveTextContent(number === 1 ? /✘/ : /✔/);
      expect(screen.getAllByTestId(/^step-/)).toHaveLength(5);
      await tap("Next");
    }
    expect(screen.getByText("4 / 5")).toBeOnTheScreen();
    expect(screen.getByText("80%")).toBeOnTheScreen();
    expect(within(screen.getByTestId("retry-item")).getByText(spaced(missed))).toBeOnTheScreen();
    await tap("Back to Practice");
    expect(screen.getAllByText(/80% correct/)).toHaveLength(2);

    await relaunch();
    await tap("Mistakes 1 open", "tab");
    expect(screen.getByText(spaced(missed))).toBeOnTheScreen();
    expect(screen.getByText(/^Wrong 1 time /)).toBeOnTheScreen();
  },
);

test("the field is ready to type in, and refused input is announced but not recorded", async () => {
  await drillOwnQuestion({ note: "The answer is 1.5" });
  expect(screen.getByTestId("answer-input").props).toMatchObject({
    autoFocus: true,
    inputMode: "decimal",
    returnKeyType: "done",
  });
  await submit("");
  await submit("1500 m");
  expect(stored("attempts")).toEqual([]);
  expect(screen.queryByText("The answer is 1.5")).toBeNull();

  type("answer-input", "150");
  fireEvent(screen.getByTestId("answer-input"), "submitEditing");
  await wait();
  expect(screen.getByText("The answer is 1.5")).toBeOnTheScreen();
  expect(heard().slice(-3)).toEqual([
    "Type a number first.",
    "Give this in km, not in m.",
    expect.stringMatching(
      /^Not quite. The answer is 1.5 km. It looks like you worked out 3 × 50 000 ÷ 1000/,
    ),
  ]);
});

test("Back asks the same question as Quit", async () => {
  await openApp();
  await tap("Start");
  await submit(rightAnswer());
  await tap("Quit");
  await answerAlert("Cancel");
  expect(screen).toHavePathname("/drill");

  await goBack();
  await answerAlert("Quit");
  expect(Alert.alert.mock.calls.map(([title]) => title)).toEqual(
    Array(2).fill("Quit this session?"),
  );
  expect(screen).toHavePathname("/practice");
  expect(stored("sessions")).toMatchObject([{ status: "abandoned", answeredCount: 1 }]);
});

test("the time taken includes reading the working, and no time in the background", async () => {
  await drillOwnQuestion();
  await wait(3000);
  appBecomes("background");
  await wait(600000);
  appBecomes("active");
  await submit("15");
  await wait(60000);
  await tap("Try one like it");
  await wait(2000);
  await submit(rightAnswer());
  await tap("Next");
  expect(screen.getByText("1 min 6 s")).toBeOnTheScreen();
  expect(stored("attempts").map(({ durationMs }) => Math.round(durationMs / 1000))).toEqual([3, 2]);
});

test("Back on the last verdict leads to the summary", async () => {
  await drillOwnQuestion();
  await submit("1.5");
  await goBack();
  expect(screen).toHavePathname("/drill/summary");
  expect(Alert.alert).not.toHaveBeenCalled();
});

test("quitting the extra question of a finished session leads to its summary", async () => {
  await drillOwnQuestion();
  await submit("15");
  await tap("Try one like it");
  await tap("Quit");
  expect(screen.getByText("0 / 1")).toBeOnTheScreen();
  expect(stored("sessions")).toMatchObject([{ length: 1, status: "completed" }]);
});

test.each([
  ["a wrong answer whose advice holds it", "6", /Your answer: 6 km/],
  ["a helped answer", "1.501", /With help/],
])("the summary keeps the right answer inside the working, after %s", async (_, typed, said) => {
  await drillOwnQuestion();
  await tap("Help me");
  await submit(typed);
  await tap("Next");
  expect(screen.getByTestId("retry-item")).toHaveTextContent(said);
  expect(screen.getByTestId("retry-item")).not.toHaveTextContent(/1\.5/);
  await tap("Show working");
  expect(screen.getByText("Correct answer: 1.5 km")).toBeOnTheScreen();
});

test("a double tap skips no verdict, and a quick tap elsewhere counts", async () => {
  await drillOwnQuestion();
  type("answer-input", "15");
  await tapAt("Submit", 300, 700);
  await tapAt("Next", 305, 695);
  expect(screen.getByTestId("verdict")).toBeOnTheScreen();
  await tapAt("Try one like it", 100, 700);
  expect(screen.getByText("Question 2 of 2")).toBeOnTheScreen();
});

test("a double tap does not reach a field that its first half brought", async () => {
  const takesTouches = () =>
    screen.UNSAFE_root.findAll(({ props }) => StyleSheet.flatten(props.style)?.pointerEvents)
      .length === 0;
  await drillOwnQuestion({ type: "findMap" });
  await tapAt("Help me", 100, 400);
  expect(takesTouches()).toBe(false);
  await wait();
  expect(takesTouches()).toBe(true);
});

test("the keyboard waits on a drawn map", async () => {
  await openApp("/mistakes", { mistakes: [mistakeOn(bank.find(({ picture }) => picture))] });
  await tap("Practise filtered");
  expect(screen.getByTestId("map-picture")).toBeOnTheScreen();
  expect(screen.getByTestId("answer-input").props.autoFocus).toBe(false);
});

test("help is spoken step by step, and quitting it stores nothing", async () => {
  await drillOwnQuestion();
  await tap("Help me");
  heard();
  await tap("Divide");
  await tap("Multiply");
  type("guide-input", "abc");
  await tap("Check");
  type("guide-input", "150000");
  await tap("Check");
  expect(heard()).toEqual([
    "Not quite. The ground is larger than the map, so multiply.",
    expect.stringMatching(/^That’s right. real distance = map distance × N/),
    "That is not a number. Use digits.",
    "That’s right. 3 cm × 50 000 = 150 000 cm",
    expect.stringMatching(/^Last sum.* five places left. 150 000 ÷ 100 000 = \?$/),
  ]);

  await goBack();
  await answerAlert("Quit");
  expect(global.phoneStorage.writes).toEqual([]);
});

test("a failed write is shown until Try again stores it, once", async () => {
  const storage = await drillOwnQuestion();
  storage.writesLeft = 2;
  await submit("15");
  await tap("Next");
  await tap("Try again");
  expect(screen.getByText("Could not save — try again")).toBeOnTheScreen();

  storage.writesLeft = Infinity;
  await tap("Try again");
  expect(screen.queryByText("Could not save — try again")).toBeNull();
  expect([stored("attempts").length, stored("mistakes")[0].wrongCount]).toEqual([1, 1]);
});

test.each(["/", "/drill", "/drill/summary"])(
  "%s with no session goes to Practice",
  async (path) => {
    await openApp(path);
    expect(screen).toHavePathname("/practice");
  },
);
