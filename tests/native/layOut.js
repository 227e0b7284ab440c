import { act, screen } from "expo-router/testing-library";
import { wait } from "./phone";

const PLACE = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 100 } } };

/** Jest lays nothing out. This tells each view in a scrolling body that it has been. */
export async function layOut() {
  const views = screen.UNSAFE_root.findAll(({ type }) => type === "RCTScrollView").flatMap((body) =>
    body.findAll((view) => view !== body && typeof view.type === "string" && view.props.onLayout),
  );
  act(() => views.forEach((view) => view.props.onLayout(PLACE)));
  await wait();
}
