/** What a question's ruler measures, in cm: the route, or one segment of the bar. Null if none. */
export function rulerOf({ picture, mapValue, scaleKey }) {
  if (!picture?.ruler) return null;
  const { along, start } = picture.ruler;
  const isOnBar = along === "bar";
  return { isOnBar, start, end: start + (isOnBar ? scaleKey.mapValue : mapValue) };
}
