import { Decimal, decimalPlaces } from "../decimal";
import { formatNumber } from "../format";
import { isWithinTolerance } from "../grading";
import { MAX_DECIMALS } from "../limits";
import { valueOf, workedPieces } from "../work/pieces";
import { STEP } from "../work/plan";
import { adviceFor, directionsFor } from "./advice";
import { mainRoute, slipsOf } from "./slips";
import { writeSum } from "./slipSum";
import { factOf, namesOf, sentences } from "./wording";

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

/** Of the slips that give the typed number, an exact one wins, then the shortest sum, then the fewest faults. */
function likeliestSlip(slips, typed, exact) {
  const shortest = (gives, sign) =>
    slips
      .filter(({ work }) => gives(work, typed) && !isWithinTolerance(valueOf(work), exact))
      .map((slip) => ({ slip, sign, ...writeSum(slip.work) }))
      .sort((a, b) => a.length - b.length || a.slip.faults.length - b.slip.faults.length)[0];
  const found = shortest(givesExactly, "=") ?? shortest(givesOnceRounded, "≈");
  if (!found) return null;

  const { slip, sign, premise, sum, length } = found;
  const stepsOf = ({ fault, piece }) => [...(fault.isMethod ? [STEP.formula] : []), piece.step];
  return {
    ...(length > 1 && { premise, sum: `${sum} ${sign}\u00A0${formatNumber(typed)}` }),
    advice: adviceFor(slip),
    steps: slip.route.aside ? [] : slip.faults.flatMap(stepsOf),
  };
}

function copiedNumber(solution, typed, pieces) {
  const steps = pieces.map(({ step }) => step);
  const { route, known, map, n, from, to } = solution;
  const ofScale = route === "key" ? [from, to] : [n];
  const [, name] =
    [
      [known, `the ${namesOf(solution).known}`],
      [map, "the map distance"],
      ...ofScale.map((amount) => [amount, "a number from the scale"]),
    ].find(([amount]) => amount && givesExactly(amount, typed)) ?? [];
  if (!name) return null;
  return {
    advice: `It looks like you copied ${name}. ${directionsFor(mainRoute(solution))}`,
    steps: steps.includes(STEP.compute) ? [STEP.formula, ...steps] : [...steps].reverse(),
  };
}

/** How far the number is out, and the power of ten that it is out by, if any. */
function measureGap(typed, exact, isScale) {
  const isTooLarge = typed.gt(exact);
  const ratio = isTooLarge ? typed.div(exact) : exact.div(typed);
  const power = Decimal(10).pow(ratio.prec(1).e);
  const zeros = isWithinTolerance(ratio, power) ? power.e : 0;
  const size = zeros ? `${power.eq(ratio) ? "" : "about "}${formatNumber(power)} times ` : "";
  // 1:5000 is a larger scale than 1:50000, so a scale is never called large or small.
  const fact = isScale
    ? `The number after 1: should be ${size}${isTooLarge ? "lower" : "higher"}.`
    : `Your answer is ${size}too ${isTooLarge ? "large" : "small"}.`;
  return { fact, zeros, isTooLarge };
}

/** The last resorts, which have no sum. `open` are the pieces that may be at fault. */
function lostDigits(typed, exact, { zeros, isTooLarge }, open) {
  const last = open[open.length - 1];
  if (zeros > 0) {
    const count = zeros === 1 ? "a zero" : `${zeros} zeros`;
    const conversion = open.find(({ kind }) => kind === "convert");
    return {
      advice: sentences(
        `You may have ${isTooLarge ? "gained" : "lost"} ${count}, or moved the decimal point.`,
        conversion && factOf(conversion),
      ),
      steps: [(conversion ?? last)?.step],
    };
  }
  const isRounded = typed.eq(exact.round(decimalPlaces(typed))) || typed.eq(exact.prec(2));
  const advice = "You may have rounded too far. Keep more of the digits.";
  return isRounded ? { advice, steps: [last?.step] } : null;
}

/** The first of the cause's `steps` that help has not checked is the one to mark. */
const diagnosisOf = ({ fact }, cause, helpStep) => ({
  fact,
  premise: cause?.premise ?? null,
  sum: cause?.sum ?? null,
  advice: cause?.advice ?? null,
  step: cause?.steps.find((step) => step >= helpStep) ?? null,
});

/**
 * Explains a wrong answer as { fact, premise, sum, advice, step }. All but the fact are null
 * where nothing known gives that number. Help has checked the steps before `helpStep`.
 */
export function diagnose(solution, value, helpStep = STEP.unify) {
  const { exact, work, unit } = solution;
  const typed = Decimal(value);
  const pieces = workedPieces(work).sort((a, b) => a.step - b.step);
  const gap = measureGap(typed, exact, !unit);
  const open = pieces.filter(({ step }) => step >= helpStep);
  const cause =
    copiedNumber(solution, typed, pieces) ??
    likeliestSlip(slipsOf(solution), typed, exact) ??
    lostDigits(typed, exact, gap, open);
  return diagnosisOf(gap, cause, helpStep);
}

/** The same for a wrong result of one piece, given that piece's slips. */
export function diagnosePiece(part, slips, value) {
  const [typed, exact] = [Decimal(value), valueOf(part)];
  const gap = measureGap(typed, exact, false);
  const cause = likeliestSlip(slips, typed, exact) ?? lostDigits(typed, exact, gap, [part]);
  return diagnosisOf(gap, cause, Infinity);
}
