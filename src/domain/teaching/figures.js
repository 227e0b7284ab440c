import { runsOn } from "../decimal";
import { ROUNDED_DIGITS } from "../format";
import { piecesOf, valueOf, workedPieces } from "../work/pieces";

/** A product always ends. Only a quotient, and what is worked from it, may need rounding. */
const isRounded = (amount) =>
  runsOn(valueOf(amount)) &&
  workedPieces(amount).some(({ kind, operator }) => kind !== "convert" && operator === "÷");

/** Enough digits that the last figure rounds to the answer: 48 780.49, and not 48 780.5. */
function digitsNeeded({ exact, places, shown }, rounded) {
  let digits = Math.max(ROUNDED_DIGITS, ...rounded.map((part) => valueOf(part).e + 1));
  while (!exact.prec(digits).round(places).eq(shown)) digits += 1;
  return digits;
}

/**
 * The work as it is written down. `pieces` are { piece, kind, step, left, operator, right,
 * result }, in order, and `last` is the figure that they end in. A figure is { value, unit, isExact }.
 */
export function writeWork(solution) {
  const rounded = piecesOf(solution.work).filter(isRounded);
  const digits = rounded.length > 0 && digitsNeeded(solution, rounded);
  function figureOf(amount) {
    const isExact = !rounded.includes(amount);
    const value = valueOf(amount);
    return { value: isExact ? value : value.prec(digits), unit: amount.unit, isExact };
  }
  const pieces = workedPieces(solution.work)
    // A bar is measured before anything is converted.
    .sort((a, b) => (b.kind === "read") - (a.kind === "read"))
    .map((part) => ({
      piece: part,
      kind: part.kind,
      step: part.step,
      left: figureOf(part.left),
      operator: part.operator,
      right: figureOf(part.right),
      result: figureOf(part),
    }));
  return { pieces, last: figureOf(solution.work) };
}
