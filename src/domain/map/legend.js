import { Decimal } from "../decimal";
import { formatQuantity } from "../format";

const LONGEST_SHORT_SEGMENT_CM = 1.5;

/** How the map shows its scale: "ratio", "words", "bar", or null where that is the answer. */
export const legendForm = ({ type, scaleGivenAs }) =>
  type === "findScale" && scaleGivenAs !== "bar" ? null : scaleGivenAs;

/** The line printed in the corner of a map whose scale is a ratio or in words. */
export function legendText({ scaleGivenAs, scaleDenominator, scaleKey }) {
  if (scaleGivenAs === "ratio") return `Scale ${formatQuantity(scaleDenominator)}`;
  const { mapValue, mapUnit, realValue, realUnit } = scaleKey;
  return `${formatQuantity(mapValue, mapUnit)} represents ${formatQuantity(realValue, realUnit)}`;
}

/** The ground distance at each boundary of a bar scale, starting with 0. */
export function barValues({ mapValue, realValue }) {
  const counts = mapValue <= LONGEST_SHORT_SEGMENT_CM ? [0, 1, 2, 3] : [0, 1, 2];
  return counts.map((count) => Decimal(realValue).times(count));
}
