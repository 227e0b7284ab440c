import { Decimal } from "./decimal";

const TOLERANCE = "0.005";

export const isWithinTolerance = (value, target) =>
  value.minus(target).abs().lte(target.times(TOLERANCE));

export function isCorrect({ unit, work }, answeredValue) {
  const given = unit ? Decimal(answeredValue) : Decimal(answeredValue).round();
  return isWithinTolerance(given.times(work.divisor), work.dividend);
}
