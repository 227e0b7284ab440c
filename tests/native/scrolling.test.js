import { scrollIntoView } from "@/components/focus/device";

const placed = (top, height) => ({ measureInWindow: (report) => report(0, top, 320, height) });

// The pane runs from 100 to 400 in the window, and is scrolled by 1000. The margin is 8.
test.each([
  ["in view", 150, 100, false, []],
  ["under the keyboard", 380, 100, false, [1088]],
  ["scrolled past", 20, 100, false, [912]],
  ["too tall", 200, 500, false, [1092]],
  ["too tall, with the caret at its end", 200, 500, true, [1308]],
])("a view that is %s is brought into view", async (_, top, height, prefersEnd, offsets) => {
  const pane = { ...placed(100, 300), scrollTop: 1000, scrollTo: jest.fn() };
  await scrollIntoView([placed(top, height)], pane, { prefersEnd });
  expect(pane.scrollTo.mock.calls.map(([{ y }]) => y)).toEqual(offsets);
});
