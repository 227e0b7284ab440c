import { space } from "@/theme";

/**
 * The least scroll that shows each box in turn, so that the last one wins. Boxes are
 * { top, bottom }, in the window. Of one too tall, it shows the start, or the end if asked.
 */
export const scrollToShow = (boxes, pane, prefersEnd) =>
  boxes.reduce((by, { top, bottom }) => {
    const [toStart, toEnd] = [top - space.sm - pane.top, bottom + space.sm - pane.bottom];
    return prefersEnd
      ? Math.max(toEnd, Math.min(toStart, by))
      : Math.min(toStart, Math.max(toEnd, by));
  }, 0);
