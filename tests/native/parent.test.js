import * as Localization from "expo-localization";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { DeviceEventEmitter, Share } from "react-native";
import * as statistics from "@/domain/statistics";
import * as keyboard from "@/components/useIsKeyboardOpen";
import { answerAlert, openApp, stored, tap, type } from "./phone";

test("the converter follows the device's decimal mark, and shows its result over the keyboard", async () => {
  jest.spyOn(Localization, "getLocales").mockReturnValue([{ decimalSeparator: "," }]);
  await openApp("/convert");
  type("scale-input", "50.000");
  type("distance-input", "1,500");
  expect(screen.getByTestId("convert-result")).toHaveTextContent(/Real distance750 m/);

  act(() => DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates: { screenY: 400 } }));
  expect(screen.getAllByText("750 m")).toHaveLength(2);
  expect(screen.queryByRole("tab")).toBeNull();
});

test("a question is added, edited and deleted", async () => {
  await openApp("/questions");
  await tap("Add question");
  type("map-input", "4");
  type("real-input", "2");
  await tap("Save");
  await tap("Edit");
  type("real-input", "1");
  await tap("Save");
  expect(screen.getByText(/^A real distance of 1 km measures 4 cm/)).toBeOnTheScreen();
  expect(stored("customQuestions")).toMatchObject([{ scaleDenominator: 25000 }]);

  await tap("Delete");
  await answerAlert("Delete");
  expect(stored("customQuestions")).toEqual([]);
});

test("feedback goes to the share sheet with its question, and a cancel loses nothing", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "dismissedAction" });
  const storage = await openApp("/feedback?question=b-r1");
  fireEvent.changeText(screen.getByLabelText("Your feedback"), "  Too easy ");
  await tap("Save");
  const writeCount = storage.writes.length;
  await tap("Share");

  expect(share.mock.lastCall[0].message).toMatch(
    /Wrong question\n\nToo easy\n\nQuestion b-r1: On a 1:50000 walking map/,
  );
  expect(screen.getByText("Too easy")).toBeOnTheScreen();
  expect(storage.writes).toHaveLength(writeCount);
});

test("a render error shows a plain screen with a way back", async () => {
  await openApp();
  console.error.mockImplementation(() => {});
  const broken = jest.spyOn(statistics, "accuracyPercent").mockImplementation(() => {
    throw new Error("Broken");
  });
  await tap("Stats", "tab");
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();

  await tap("Back to Practice");
  expect(screen.getByRole("button", { name: "Start" })).toBeOnTheScreen();
  await tap("Stats", "tab");
  broken.mockRestore();
  await tap("Back to Practice");
  await tap("Stats", "tab");
  expect(screen.getByTestId("total-answered")).toHaveTextContent("0");
  console.error.mockClear();
});

test("an error in a layout can be retried", async () => {
  console.error.mockImplementation(() => {});
  const broken = jest.spyOn(keyboard, "useIsKeyboardOpen").mockImplementation(() => {
    throw new Error("Broken");
  });
  await openApp();
  broken.mockRestore();
  await tap("Try again");
  expect(screen.getByRole("button", { name: "Start" })).toBeOnTheScreen();
  console.error.mockClear();
});
