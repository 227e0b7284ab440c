import { createContext, use, useEffect, useRef } from "react";
import { moveFocus, scrollIntoView, useOnceLaidOut } from "./device";

/** The scrolling part of the screen, for whatever inside it has to be seen. */
export const Pane = createContext(null);

/** For Body and ListBody: the value for Pane, and the props for their scroll view. */
export function usePane() {
  const scroller = useRef(null);
  const typing = useRef(null);
  const result = useRef(null);
  const show = (views, how) => scrollIntoView(views, scroller.current.getNativeScrollRef(), how);
  function showTyping() {
    if (!typing.current) return;
    const { field, prefersEnd } = typing.current;
    show([result.current, field].filter(Boolean), { prefersEnd, isTyping: true });
  }
  function follow(focused) {
    typing.current = focused;
    showTyping();
    return () => {
      if (typing.current === focused) typing.current = null;
    };
  }
  return [
    { show, follow, showTyping, result },
    { ref: scroller, onLayout: showTyping },
  ];
}

/** Props for a field that stays in sight while it grows, or while the keyboard shrinks the pane. */
export function useKeptInView(isFocused, prefersEnd) {
  const { follow, showTyping } = use(Pane);
  const ref = useRef(null);
  useEffect(
    () => (isFocused ? follow({ field: ref.current, prefersEnd }) : undefined),
    [isFocused, follow, prefersEnd],
  );
  return { ref, collapsable: false, onLayout: showTyping };
}

/** Props for the one view that stays in sight along with whichever field has the focus. */
export function useShownWhileTyping() {
  const { result, showTyping } = use(Pane);
  return { ref: result, collapsable: false, onLayout: showTyping };
}

/**
 * Each time that `cue` takes a new, true value, the pupil is taken to a part of the screen.
 * Gives props for the block to scroll to, and for what in it takes the focus. Either will do alone.
 */
export function useArrival(cue) {
  const pane = use(Pane);
  const block = useRef(null);
  const start = useRef(null);
  const onLayout = useOnceLaidOut(cue, () => {
    pane.show([block.current ?? start.current]);
    if (start.current) moveFocus(start.current);
  });
  return [
    { ref: block, onLayout, collapsable: false },
    { ref: start, onLayout, accessible: true, tabIndex: -1 },
  ];
}
