import { screen } from "expo-router/testing-library";
import { exercise } from "../support/questions";
import { customQuestion, mistakeOn, OWN } from "../support/records";
import { chooseIn, openApp, stored, tap, type } from "./phone";

async function edit(question, mistakes = []) {
  await openApp("/questions", { customQuestions: [question], mistakes });
  await tap("Edit");
}

test("a new given distance reopens a mastered question, even with the same answer", async () => {
  await edit(OWN, [mistakeOn(OWN, { status: "mastered", consecutiveCorrect: 2 })]);
  type("map-input", "6");
  await tap("Save");
  expect(stored("mistakes")).toMatchObject([{ status: "open", consecutiveCorrect: 0 }]);
});

test.each([
  ["3", "1500"],
  ["4", "2000"],
  ["", ""],
])("with %j cm at 1:50000 in m, another type is given %j m", async (map, real) => {
  await edit(customQuestion(exercise(50000, "3 cm", "km")));
  await chooseIn("Answer unit", "m");
  type("map-input", map);
  await tap(/^Find map/, "radio");
  expect(screen.getByTestId("real-input")).toHaveDisplayValue(real);
});

test("a scale in words shows its 1:N, and its fault is marked on the scale", async () => {
  await openApp("/questions/edit");
  for (const choice of [/^Find real/, "The scale", "In words"]) await tap(choice, "radio");
  type("key-map-input", "5");
  type("key-real-input", "2");
  expect(screen.getByText("Scale 1:40000")).toBeOnTheScreen();
  type("map-input", "3");
  expect(screen.getByTestId("question-preview")).toHaveTextContent(/1:40000.*Answer: 1.2 km/);

  await chooseIn("Scale: on the ground unit", "cm");
  await tap("Save");
  expect(screen.getByText(/^Scale out of range/)).toBeOnTheScreen();
  expect(screen.getByTestId("key-real-input")).toHaveProp("aria-invalid", true);
  expect(screen.getByTestId("map-input")).toHaveProp("aria-invalid", false);
});
