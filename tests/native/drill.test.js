import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { AccessibilityInfo, Alert, AppState } from "react-native";
import { customQuestion, mistakeOn } from "../support/records";
import {
  answerAlert,
  openApp,
  relaunch,
  rightAnswer,
  stored,
  submit,
  tap,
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
    await tap("Back to Practice");
    expect(screen.getAllByText(/80% correct/)).toHaveLength(2);

    await relaunch();
    await tap("Mistakes 1 open", "tab");
    expect(screen.getByText(missed)).toBeOnTheScreen();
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
  expect(AccessibilityInfo.announceForAccessibility.mock.calls.slice(-3).flat()).toEqual([
    "Type a number first.",
    "Give this in km, not in m.",
    expect.stringMatching(/^Not quite. The answer is 1.5 km. Your answer is 100 times too large/),
  ]);
});

test("Back asks the same question as Quit", async () => {
  await openApp();
  await tap("Start");
  await submit(rightAnswer());
  await tap("Quit");
  await answerAlert("Cancel");
  expect(screen).toHavePathname("/drill");

  act(() => router.back());
  await answerAlert("Quit");
  expect(Alert.alert.mock.calls.map(([title]) => title)).toEqual(
    Array(2).fill("Quit this session?"),
  );
  expect(screen).toHavePathname("/practice");
  expect(stored("sessions")).toMatchObject([{ status: "abandoned", answeredCount: 1 }]);
});

test("time in the background is not counted", async () => {
  await drillOwnQuestion();
  const becomes = (state) => AppState.addEventListener.mock.lastCall[1](state);
  await wait(3000);
  becomes("background");
  await wait(600000);
  becomes("active");
  await wait(2000);
  await submit("1.5");
  await tap("Next");
  expect(screen.getByText("5 s")).toBeOnTheScreen();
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

test("Remove asks first", async () => {
  const question = customQuestion();
  await openApp("/mistakes", { customQuestions: [question], mistakes: [mistakeOn(question)] });
  await tap("Remove");
  await answerAlert("Cancel");
  expect(stored("mistakes")).toHaveLength(1);
  await tap("Remove");
  await answerAlert("Remove");
  expect(screen.getByText("No mistakes yet — finish a drill to see them here.")).toBeOnTheScreen();
});

test.each(["/", "/drill", "/drill/summary"])(
  "%s with no session goes to Practice",
  async (path) => {
    await openApp(path);
    expect(screen).toHavePathname("/practice");
  },
);
