import { screen } from "expo-router/testing-library";
import { Alert, Platform } from "react-native";
import { tones } from "@/theme";
import { banked } from "../support/questions";
import { history, mistakeOn, OWN, WITH_MISTAKE } from "../support/records";
import { answerAlert, goBack, heard, openApp, stored, submit, tap, tapAt } from "./phone";

test("Remove asks once, however it is tapped, and only its action removes", async () => {
  await openApp("/mistakes", WITH_MISTAKE);
  await tap(/Wrong 1 time/);
  await tapAt("Remove", 300, 400);
  await tapAt("Remove", 300, 400);
  expect(Alert.alert).toHaveBeenCalledTimes(1);
  await answerAlert("Cancel");

  // Android dismisses a cancelable dialog without calling any button.
  await tap("Remove");
  expect(Alert.alert.mock.lastCall[3]).toEqual({ cancelable: true });
  expect(stored("mistakes")).toHaveLength(1);

  await tap("Remove");
  await answerAlert("Remove");
  expect(screen.getByText("No mistakes yet — finish a drill to see them here.")).toBeOnTheScreen();
});

test("each filter narrows the list, and the count is spoken", async () => {
  const mistakes = [
    mistakeOn(OWN),
    mistakeOn(banked("b-r2")),
    mistakeOn(banked("b-s1")),
    mistakeOn(banked("b-r3"), { status: "mastered", consecutiveCorrect: 2 }),
  ];
  await openApp("/mistakes", { customQuestions: [OWN], mistakes });
  await tap("Show more filters");
  const counts = [];
  for (const choice of ["Real distance", "Bank", "Any status", "My questions", "Mastered"]) {
    await tap(choice, "radio");
    counts.push(screen.queryAllByTestId("mistake").length);
  }
  expect(counts).toEqual([2, 1, 2, 1, 0]);
  expect(screen.getByText("No mistakes match these filters")).toBeOnTheScreen();
  expect(heard().slice(0, 2)).toEqual(["3 mistakes", "2 mistakes · Real distance"]);
});

test("a new mistake clears a filter that hides it, even once it has been got right", async () => {
  const mastered = mistakeOn(banked("b-r3"), { status: "mastered", consecutiveCorrect: 2 });
  await openApp("/mistakes", { customQuestions: [OWN], mistakes: [mastered] });
  await tap("Mastered", "radio");
  await tap("Practice", "tab");
  await tap("My questions", "radio");
  for (const [start, typed] of [
    ["Start", "15"],
    ["Retry wrong ones", "1.5"],
  ]) {
    await tap(start);
    await submit(typed);
    await tap("Next");
  }
  await tap("Back to Practice");
  await tap("Mistakes 1 open", "tab");
  expect(screen.getByTestId("mistake")).toHaveTextContent(/Open · 1 of 2/);
});

test("so does one that follows the deletion of the newest mistake’s question", async () => {
  const mistakes = [mistakeOn(banked("b-s29"), { order: 1 }), mistakeOn(OWN, { order: 2 })];
  await openApp("/mistakes", { customQuestions: [OWN], mistakes });
  await tap("Mastered", "radio");
  await tap("More", "tab");
  await tap(/^My questions/);
  await tap("Delete");
  await answerAlert("Delete");
  await tap("Back");
  await tap("Practice", "tab");
  await tap("Start");
  await submit("0.07");
  await tap("Quit");
  await answerAlert("Quit");
  await tap("Mistakes 2 open", "tab");
  expect(screen.getAllByTestId("mistake")).toHaveLength(2);
});

test("Stats lists the newest ten sessions, newest first", async () => {
  const records = history({ answers: 120 });
  records.sessions.forEach((session, index) => {
    Object.assign(session, { correctCount: index, answeredCount: 20 });
  });
  await openApp("/stats", records);
  const scores = screen.getAllByText(/ \/ 20$/).map(({ props }) => parseInt(props.children, 10));
  expect(scores).toEqual([11, 10, 9, 8, 7, 6, 5, 4, 3, 2]);
});

test.each([
  [4, "warning"],
  [7, "correct"],
])("with %d of 10 right, the accuracy tile's tone is %s", async (right, tone) => {
  const records = history({ answers: 10 });
  records.attempts.forEach((attempt, index) => Object.assign(attempt, { correct: index < right }));
  await openApp("/stats", records);
  expect(screen.getByTestId("accuracy")).toHaveStyle({ color: tones[tone].color });
});

test("answers right with help are named as that, and bring no warning colour", async () => {
  const records = history({ answers: 5 });
  for (const attempt of records.attempts) {
    Object.assign(attempt, { type: "findMap", correct: true, helped: true });
  }
  await openApp("/stats", records);
  expect(screen.getByTestId("accuracy")).toHaveTextContent("0%");
  expect(screen.getByTestId("accuracy")).toHaveStyle({ color: tones.primary.color });
  for (const text of [
    "Right with help",
    "Accuracy on your own",
    "0% · 5 answered: 0 right on your own, 5 with help",
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("a pool too short for the session is spoken", async () => {
  await openApp();
  await tap("My questions", "radio");
  expect(heard()).toEqual(["No questions of this type yet"]);
});

test("a covered tab is hidden and keeps its choices, and Android's Back leads to Practice", async () => {
  await openApp();
  await tap("20", "radio");
  await tap("Stats", "tab");
  await tap("More", "tab");
  expect(screen.queryByRole("button", { name: "Start" })).toBeNull();
  await (Platform.OS === "android" ? goBack() : tap("Practice", "tab"));
  expect(screen.getByRole("radio", { name: "20" })).toBeChecked();
});
