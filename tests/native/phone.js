import { router } from "expo-router";
import { act, fireEvent, renderRouter, screen, within } from "expo-router/testing-library";
import { StrictMode } from "react";
import { Alert, AccessibilityInfo, AppState, DeviceEventEmitter, Platform } from "react-native";
import { appStore } from "@/store/appStore";
import { memoryStorage } from "../support/memoryStorage";
import { answerOf, bank, spaced, storedList, toStored, withPrompt } from "../support/records";

export const wait = (ms = 400) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function relaunch(path = "/") {
  screen.unmount();
  await mount(path);
}

async function mount(path) {
  appStore.clearCache();
  renderRouter("./app", { wrapper: StrictMode });
  await wait();
  // Under StrictMode the router forgets an initialUrl.
  if (path !== "/") act(() => router.navigate(path));
  await wait();
}

export async function openApp(path = "/", records = {}) {
  global.phoneStorage = memoryStorage(toStored(records));
  jest.spyOn(Alert, "alert").mockClear();
  heard();
  await mount(path);
  return global.phoneStorage;
}

export async function chooseIn(group, name) {
  fireEvent.press(within(screen.getByLabelText(group)).getByRole("radio", { name }));
  await wait();
}

export const stored = (list) => storedList(global.phoneStorage.dump(), list);

/** On iOS a tab is a button. */
export const control = (name, role = "button") =>
  screen.getByRole(role === "tab" && Platform.OS === "ios" ? "button" : role, { name });

export async function tap(name, role) {
  fireEvent.press(control(name, role));
  await wait();
}

/** A finger's tap at a place on the screen, and the short time before the next one. */
export async function tapAt(name, pageX, pageY, role) {
  fireEvent.press(control(name, role), { nativeEvent: { pageX, pageY }, timeStamp: Date.now() });
  await wait(100);
}

/** Android's Back key, or the pop that the iOS swipe asks for. */
export async function goBack() {
  act(() => {
    if (Platform.OS === "ios") router.back();
    else DeviceEventEmitter.emit("hardwareBackPress");
  });
  await wait();
}

export const showKeyboard = (isShown = true) =>
  act(() =>
    DeviceEventEmitter.emit(isShown ? "keyboardDidShow" : "keyboardDidHide", {
      endCoordinates: { screenY: 400 },
    }),
  );

export function appBecomes(state) {
  for (const [event, listener] of AppState.addEventListener.mock.calls) {
    if (event === "change") listener(state);
  }
}

/** What a screen reader has been told since the last call. */
export function heard() {
  const { mock } = AccessibilityInfo.announceForAccessibilityWithOptions;
  return mock.calls.splice(0).map(([message]) => spaced(message));
}

export const type = (testId, text) =>
  fireEvent.changeText(screen.getByTestId(testId), String(text));

export async function answerAlert(label) {
  const [, , buttons] = Alert.alert.mock.lastCall;
  await act(async () => buttons.find(({ text }) => text === label).onPress?.());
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
