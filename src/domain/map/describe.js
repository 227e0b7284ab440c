import { formatQuantity } from "../format";
import { legendForm, legendText } from "./legend";

const mark = (cm) => `the ${formatQuantity(cm, "cm")} mark`;

function describeRouteRuler({ mapValue, picture: { from, to, ruler } }) {
  const [near, far] = [mark(ruler.start), mark(ruler.start + mapValue)];
  return `A ruler lies between them, with ${from} at ${near} and ${to} at ${far}.`;
}

function describeBar({ scaleKey, picture: { ruler } }) {
  const { mapValue, mapUnit, realValue, realUnit } = scaleKey;
  const segment = `The bar scale’s first segment runs from 0 to ${formatQuantity(realValue, realUnit)}`;
  return ruler?.along === "bar"
    ? `${segment}. On a ruler, it starts at ${mark(ruler.start)} and ends at ${mark(ruler.start + mapValue)}.`
    : `${segment} and is labelled ${formatQuantity(mapValue, mapUnit)}.`;
}

/** What a sighted pupil reads off the map. It does none of the working. */
export function describeMap(question, sceneTitle) {
  const { from, to, ruler } = question.picture;
  const form = legendForm(question);
  return [
    `${sceneTitle}, with two places marked: ${from} and ${to}.`,
    ruler?.along === "route" && describeRouteRuler(question),
    form && (form === "bar" ? describeBar(question) : `The key says: ${legendText(question)}.`),
  ]
    .filter(Boolean)
    .join(" ");
}
