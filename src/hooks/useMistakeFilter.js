import { useMemo, useState } from "react";
import { DEFAULT_MISTAKE_FILTER, matchesMistakeFilter, missedSince } from "@/domain/mistakes";

const newestOrder = (rows) => rows[0].mistake.order ?? 0;

/**
 * The filter over rows, newest first. A new mistake is never out of sight: a filter that
 * would hide it is reset, and listKey changes, so that the list starts again at its top.
 */
export function useMistakeFilter(rows) {
  const [filter, setFilter] = useState(DEFAULT_MISTAKE_FILTER);
  const [seen, setSeen] = useState({ order: newestOrder(rows), listKey: 0 });

  if (seen.order !== newestOrder(rows)) {
    const missed = missedSince(rows, seen.order);
    setSeen({ order: newestOrder(rows), listKey: seen.listKey + (missed.length > 0 ? 1 : 0) });
    if (!missed.every((row) => matchesMistakeFilter(row, filter)))
      setFilter(DEFAULT_MISTAKE_FILTER);
  }
  const shown = useMemo(
    () => rows.filter((row) => matchesMistakeFilter(row, filter)),
    [rows, filter],
  );
  return { filter, setFilter, shown, listKey: seen.listKey };
}
