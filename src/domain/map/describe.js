import { formatQuantity } from "../format";
import { legendForm, legendText } from "./legend";
import { rulerOf } from "./ruler";

const mark = (cm) => `the ${formatQuantity(cm, "cm")} mark`;

function describeBar({ mapValue, mapUnit, realValue, realUnit }, ruler) {
  const segment = `The bar scale’s first segment runs from 0 to ${formatQuantity(realValue, realUnit)}`;
  return ruler?.isOnBar
    ? `${segment}. On a ruler, it starts at ${mark(ruler.start)} and ends at ${mark(ruler.end)}.`
    : `${segment} and is labelled ${formatQuantity(mapValue, mapUnit)}.`;
}

/** What a sighted pupil reads off the map. It does none of the working. */
export function describeMap(question, sceneTitle) {
  const { from, to } = question.picture;
  const ruler = rulerOf(question);
  const form = legendForm(question);
  return [
    `${sceneTitle}, with two places marked: ${from} and ${to}.`,
    ruler?.isOnBar === false &&
      `A ruler lies between them, with ${from} at ${mark(ruler.start)} and ${to} at ${mark(ruler.end)}.`,
    form === "bar"
      ? describeBar(question.scaleKey, ruler)
      : form && `The key says: ${legendText(question)}.`,
  ]
    .filter(Boolean)
    .join(" ");
}
