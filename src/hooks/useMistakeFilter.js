import { useState } from "react";
import { DEFAULT_MISTAKE_FILTER, matchesMistakeFilter, openedSince } from "@/domain/mistakes";

/**
 * The filter over rows, newest first. A mistake that opens is never out of sight: a filter that
 * would hide it is reset, and listKey changes, so that the list starts again at its top.
 */
export function useMistakeFilter(rows) {
  const [filter, setFilter] = useState(DEFAULT_MISTAKE_FILTER);
  const [seen, setSeen] = useState({ rows, listKey: 0 });
  const matches = (row) => matchesMistakeFilter(row, filter);

  if (seen.rows !== rows) {
    const opened = openedSince(seen.rows, rows);
    setSeen({ rows, listKey: seen.listKey + opened.length });
    if (!opened.every(matches)) setFilter(DEFAULT_MISTAKE_FILTER);
  }
  return { filter, setFilter, shown: rows.filter(matches), listKey: seen.listKey };
}
