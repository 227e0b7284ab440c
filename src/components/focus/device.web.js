import { useEffect, useEffectEvent } from "react";
import { InteractionManager } from "react-native";
import { sizes, space } from "@/theme";
import { scrollToShow } from "./scrolling";

// A list draws further rows when the browser is idle, which Chrome may never call a still page.
// With a deadline, here one frame, it draws them on a timer.
InteractionManager.setDeadline(16);

/** A browser speaks a view whose role is alert or status, unasked. */
export const announce = () => {};

export const moveFocus = (view) => view.focus({ preventScroll: true });

// A phone's keyboard lies over the page unannounced. So what is being typed always goes to the
// top of the window, and a page with a field has the room to scroll it there.
export const roomForKeyboard = {
  paddingBottom: `max(${space.lg}px, 100vh - ${sizes.aboveKeyboard}px)`,
};

const boxOf = (view) => view.getBoundingClientRect();

export function scrollIntoView(views, pane, { prefersEnd, isTyping } = {}) {
  const { top, bottom } = boxOf(pane);
  const clear = { top, bottom: isTyping ? Math.min(bottom, sizes.aboveKeyboard) : bottom };
  pane.scrollTop += scrollToShow(views.map(boxOf), clear, prefersEnd);
}

/** A browser lays a view out as soon as it is asked about it, so there is no onLayout to give. */
export function useOnceLaidOut(cue, act) {
  const onCue = useEffectEvent(act);
  useEffect(() => {
    if (cue) onCue();
  }, [cue]);
}
