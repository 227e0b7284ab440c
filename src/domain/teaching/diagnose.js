import { Decimal, decimalPlaces } from "../decimal";
import { formatNumber } from "../format";
import { isWithinTolerance } from "../grading";
import { MAX_DECIMALS } from "../limits";
import { methodSlips } from "./methodSlips";
import { unitSlips } from "./unitSlips";

function isSlipResult(given, value) {
  if (isWithinTolerance(given, value)) return true;
  // A result too long to type arrives rounded: 0.33 for a third.
  const places = decimalPlaces(given);
  const keepsEnough = given.c.length >= 2 || places === MAX_DECIMALS;
  return decimalPlaces(value) > MAX_DECIMALS && keepsEnough && given.eq(value.round(places));
}

/** How far the answer is out, and the power of ten that it is out by, if any. */
function measureGap(given, exact) {
  const isTooLarge = given.gt(exact);
  const ratio = isTooLarge ? given.div(exact) : exact.div(given);
  const zeros = ratio.prec(1).e;
  const power = Decimal(10).pow(zeros);
  const isPowerOfTen = zeros > 0 && isWithinTolerance(ratio, power);

  const times = isPowerOfTen ? power : ratio.round();
  const about = times.eq(ratio) ? "" : "about ";
  const size = isPowerOfTen || !about ? `${about}${formatNumber(times)} times ` : "";
  return {
    fact: `Your answer is ${size}too ${isTooLarge ? "large" : "small"}.`,
    zeros: isPowerOfTen ? zeros : 0,
    isTooLarge,
  };
}

function zeroSlip({ zeros, isTooLarge }) {
  if (zeros === 0) return null;
  const count = zeros === 1 ? "a zero" : `${zeros} zeros`;
  return {
    step: 4,
    cause: `You may have ${isTooLarge ? "gained" : "lost"} ${count}, or moved the decimal point.`,
  };
}

function roundingSlip(given, exact) {
  const isRounded = given.eq(exact.round(decimalPlaces(given))) || given.eq(exact.prec(2));
  return isRounded
    ? { step: 5, cause: "You may have rounded too far. Keep more of the digits." }
    : null;
}

/**
 * Explains a wrong answer as { fact, cause, step }. Cause and step are null where no
 * known slip gives that answer. Where slips collide, one that the units explain wins.
 */
export function diagnose(solution, answeredValue) {
  const given = Decimal(answeredValue);
  const gap = measureGap(given, solution.exact);
  // A slip that happens to give the right answer explains no wrong one.
  const matches = ({ value }) =>
    isSlipResult(given, value) && !isWithinTolerance(value, solution.exact);
  const slip =
    unitSlips(solution).find(matches) ??
    methodSlips(solution).find(matches) ??
    zeroSlip(gap) ??
    roundingSlip(given, solution.exact);
  return { fact: gap.fact, cause: slip?.cause ?? null, step: slip?.step ?? null };
}
