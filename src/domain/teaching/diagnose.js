import { Decimal, decimalPlaces } from "../decimal";
import { formatNumber } from "../format";
import { isWithinTolerance } from "../grading";
import { MAX_DECIMALS } from "../limits";
import { isPiece, valueOf, workedPieces } from "../work/pieces";
import { STEP } from "../work/plan";
import { adviceFor, factOf, firstMove } from "./advice";
import { slipsOf } from "./slips";
import { termsOf } from "./slipSum";

const LONGEST_UNROUNDED = 2;

const givesExactly = ({ dividend, divisor }, typed) => typed.times(divisor).eq(dividend);

/** A long result arrives rounded or cut short: 0.33 for a third, 7142.85 for 50 000 ÷ 7. */
function givesOnceRounded(work, typed) {
  const places = decimalPlaces(typed);
  const gap = typed.times(work.divisor).minus(work.dividend).abs();
  if (gap.gte(work.divisor.times(`1e-${places}`))) return false;

  const value = valueOf(work);
  if (decimalPlaces(value) <= LONGEST_UNROUNDED) return false;
  const keepsEnough = typed.c.length >= 2 || places === MAX_DECIMALS;
  const isCut = typed.eq(value.round(places, Decimal.roundDown)) && isWithinTolerance(typed, value);
  return isCut || (keepsEnough && typed.eq(value.round(places)));
}

/** Of the slips that give the typed number, an exact one wins, and then the shortest sum. */
function likeliest(slips, typed, exact) {
  const shortest = (candidates, gives) =>
    candidates
      .filter(({ work }) => gives(work, typed) && !isWithinTolerance(valueOf(work), exact))
      .map((slip) => ({ ...slip, terms: termsOf(slip.work) }))
      .sort((a, b) => a.terms.length - b.terms.length)[0];
  const worked = slips.filter(({ work }) => isPiece(work));
  return shortest(slips, givesExactly) ?? shortest(worked, givesOnceRounded);
}

/** How far the number is out, and the power of ten that it is out by, if any. */
function measureGap(typed, exact, isScale) {
  const isTooLarge = typed.gt(exact);
  const ratio = isTooLarge ? typed.div(exact) : exact.div(typed);
  const zeros = ratio.prec(1).e;
  const power = Decimal(10).pow(zeros);
  const isPowerOfTen = zeros > 0 && isWithinTolerance(ratio, power);

  const times = isPowerOfTen ? power : ratio.round();
  const about = times.eq(ratio) ? "" : "about ";
  const size = isPowerOfTen || !about ? `${about}${formatNumber(times)} times ` : "";
  // 1:5000 is a larger scale than 1:50000, so a scale is never called large or small.
  const fact = isScale
    ? `The number after 1: should be ${size}${isTooLarge ? "lower" : "higher"}.`
    : `Your answer is ${size}too ${isTooLarge ? "large" : "small"}.`;
  return { fact, zeros: isPowerOfTen ? zeros : 0, isTooLarge };
}

function zeroAdvice({ zeros, isTooLarge }, pieces) {
  const count = zeros === 1 ? "a zero" : `${zeros} zeros`;
  const conversion = pieces.find(({ kind }) => kind === "convert");
  const guess = `You may have ${isTooLarge ? "gained" : "lost"} ${count}, or moved the decimal point.`;
  return conversion ? `${guess} ${factOf(conversion)}` : guess;
}

const METHOD_FAULTS = ["wrongOperation", "dividedBackwards", "upsideDown", "swapped", "copied"];

/** A wrong method is in the formula. Anything else is in its own piece's step. */
const stepOf = ({ fault, piece, isByWayOfRatio }) =>
  METHOD_FAULTS.includes(fault) || isByWayOfRatio ? STEP.formula : piece.step;

function explain(slip, typed, pieces, solution) {
  if (slip.fault === "copied") {
    const guess = `It looks like you copied ${slip.what}.`;
    return { sum: null, advice: `${guess} ${firstMove(pieces, solution)}`.trim() };
  }
  const advice = adviceFor(slip, solution);
  if (slip.terms.length === 1) return { sum: null, advice: `This may be the slip. ${advice}` };
  const sign = givesExactly(slip.work, typed) ? "=" : "≈";
  return { sum: `${slip.terms.join(" ")} ${sign}\u00A0${formatNumber(typed)}`, advice };
}

/**
 * Explains a wrong result of some work as { fact, sum, advice, step }. All but the fact are
 * null where no known slip gives that result. The work is the whole of the solution's,
 * unless help passes one piece of it with that piece's slips.
 */
export function diagnose(solution, value, work = solution.work, slips = slipsOf(solution)) {
  const [typed, exact] = [Decimal(value), valueOf(work)];
  const pieces = workedPieces(work);
  const steps = pieces.map(({ step }) => step).sort();
  const lastStep = steps[steps.length - 1] ?? null;
  // Only a step with work in it is marked.
  const orLast = (step) => (steps.includes(STEP.compute) ? step : lastStep);
  const gap = measureGap(typed, exact, work === solution.work && !solution.unit);
  const unexplained = { fact: gap.fact, sum: null, advice: null, step: null };

  const slip = likeliest(slips, typed, exact);
  if (slip) {
    const step = stepOf(slip);
    return {
      fact: gap.fact,
      ...explain(slip, typed, pieces, solution),
      step: step === STEP.formula ? orLast(step) : step,
    };
  }
  if (gap.zeros > 0) {
    return { ...unexplained, advice: zeroAdvice(gap, pieces), step: orLast(STEP.compute) };
  }
  if (typed.eq(exact.round(decimalPlaces(typed))) || typed.eq(exact.prec(2))) {
    const advice = "You may have rounded too far. Keep more of the digits.";
    return { ...unexplained, advice, step: lastStep };
  }
  return unexplained;
}
