import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { Alert } from "react-native";
import { memoryStorage } from "../support/memoryStorage";
import { answerOf, bank, storedList, toStored, withPrompt } from "../support/records";

export const wait = (ms = 400) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function relaunch(initialUrl = "/") {
  screen.unmount();
  await mount(initialUrl);
}

async function mount(initialUrl) {
  renderRouter("./app", { initialUrl });
  await wait();
  await wait();
}

export async function openApp(initialUrl = "/", records = {}) {
  global.phoneStorage = memoryStorage(toStored(records));
  jest.spyOn(Alert, "alert").mockClear();
  await mount(initialUrl);
  return global.phoneStorage;
}

export const stored = (list) => storedList(global.phoneStorage.dump(), list);

export async function tap(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await wait();
}

export const type = (testId, text) =>
  fireEvent.changeText(screen.getByTestId(testId), String(text));

export async function answerAlert(label) {
  const [, , buttons] = Alert.alert.mock.lastCall;
  await act(async () => buttons.find(({ text }) => text === label).onPress());
  await wait();
}

export async function submit(text) {
  type("answer-input", text);
  await tap("Submit");
}

export function rightAnswer() {
  const prompt = screen.getByTestId("question").props.children;
  return answerOf(withPrompt(bank, prompt));
}
