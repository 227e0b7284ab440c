import { space } from "@/theme";

/** A browser speaks by role and aria-live. */
export const announce = () => {};

export const moveFocus = (view) => view.focus({ preventScroll: true });

export function scrollIntoView(view) {
  view.style.scrollMargin = `${space.sm}px`;
  view.scrollIntoView({ block: "nearest" });
}
