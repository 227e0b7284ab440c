import { screen } from "expo-router/testing-library";
import { OWN, PREFIX } from "../support/records";
import { answerAlert, openApp, relaunch, stored, submit, tap, type } from "./phone";

test("where storage cannot be read, the app carries on and writes nothing", async () => {
  const storage = await openApp("/", { customQuestions: [OWN] });
  storage.unreadableKey = `${PREFIX}customQuestions`;
  await relaunch();
  await tap("Carry on without saving");
  await tap("More", "tab");
  await tap(/^My questions/);
  await tap("Add question");
  type("map-input", "4");
  type("real-input", "2");
  await tap("Save");

  expect(screen.getAllByTestId("custom-question")).toHaveLength(1);
  expect(screen.getByText("Nothing is being saved")).toBeOnTheScreen();
  expect(screen.queryByText("Could not save — try again")).toBeNull();
  expect(storage.writes).toEqual([]);
});

test("a full store says so, and a deletion still lasts", async () => {
  const storage = await openApp("/", { customQuestions: [OWN] });
  storage.fill();
  await tap("Start");
  await submit("0.07");
  expect(screen.getByText("Could not save — try again")).toBeOnTheScreen();
  expect(screen.getByText(/^Storage is full\. Delete/)).toBeOnTheScreen();

  await relaunch("/questions");
  await tap("Delete");
  await answerAlert("Delete");
  expect(stored("customQuestions")).toEqual([]);
  expect(screen.queryByText("Could not save — try again")).toBeNull();
});

test("another failure is not blamed on a full store", async () => {
  const storage = await openApp();
  storage.writesLeft = 0;
  await tap("Start");
  await submit("0.07");
  expect(screen.getByText("Could not save — try again")).toBeOnTheScreen();
  expect(screen.queryByText(/Storage is full/)).toBeNull();
});

test("damage is said to be kept aside only once it is", async () => {
  const storage = await openApp();
  storage.values.set(`${PREFIX}attempts`, "[{");
  storage.fill();
  await relaunch();
  expect(screen.getByText(/^Some saved records are damaged or missing/)).toBeOnTheScreen();

  storage.capacity = Infinity;
  await tap("Try again");
  expect(screen.getByText(/have been kept aside/)).toBeOnTheScreen();
});
