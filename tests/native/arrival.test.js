import * as device from "@/components/focus/device";
import { OWN } from "../support/records";
import { layOut } from "./layOut";
import { openApp, submit, tap } from "./phone";

async function startDrill() {
  await openApp("/", { customQuestions: [OWN] });
  await tap("My questions", "radio");
  await tap("Start");
  const spies = ["scrollIntoView", "moveFocus"].map((name) => jest.spyOn(device, name));
  /** The testID of each view scrolled to, and of each one focused, since the last call. */
  return () =>
    spies.map(({ mock }) => mock.calls.splice(0).map(([views]) => [views].flat()[0].props.testID));
}

test("Help me scrolls and moves the screen reader once its views are laid out, and only once", async () => {
  const moves = await startDrill();
  await tap("Help me");
  expect(moves()).toEqual([[], []]);
  await layOut();
  expect(moves()).toEqual([["guide-start", "guide-task"], ["guide-start"]]);
  await layOut();
  expect(moves()).toEqual([[], []]);
});

test("so does the verdict, and a view that is already laid out is gone to at each new cue", async () => {
  const moves = await startDrill();
  await submit("15");
  expect(moves()).toEqual([[], []]);
  await layOut();
  expect(moves()).toEqual([["verdict"], ["verdict"]]);
  for (let looks = 0; looks < 2; looks += 1) {
    await tap(/^Look at step/);
    expect(moves()).toEqual([["step-5"], ["step-5"]]);
  }
});
