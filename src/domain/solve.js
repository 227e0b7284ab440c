import { formatResult, printedPlaces } from "./format";
import { isWithinTolerance } from "./grading";
import { MAX_DECIMALS } from "./limits";
import { unitOfAnswer } from "./questionTypes";
import { valueOf } from "./work/pieces";
import { planWork } from "./work/plan";

function solveTo(problem, placesOf) {
  const plan = planWork(problem);
  const unit = unitOfAnswer(problem);
  const exact = valueOf(plan.work);
  const places = placesOf(exact, unit);
  return { ...plan, problem, unit, exact, places, shown: exact.round(places) };
}

/** A scale is a whole number, unless that would misstate it: 1:1.5 is not about 1:2. */
const scalePlaces = (exact) => (isWithinTolerance(exact.round(), exact) ? 0 : 2);

/**
 * The one calculation behind the grade, the steps, the slips, the help and the converter:
 * a plan, with its `exact` answer and the one `shown`, to so many decimal `places`.
 */
export const solve = (problem) =>
  solveTo(problem, (exact, unit) => (unit ? printedPlaces(exact) : scalePlaces(exact)));

/** As solve, but the answer shown is one that a pupil is asked, and allowed, to type. */
export const solveQuestion = (question) =>
  solveTo(question, (exact, unit) =>
    unit ? (question.answerDecimals ?? Math.min(printedPlaces(exact), MAX_DECIMALS)) : 0,
  );

export const formatAnswer = ({ exact, unit, shown }) => formatResult(exact, unit, shown);
