import { Decimal } from "./decimal";
import { formatResult, printable } from "./format";
import { MAX_DECIMALS } from "./limits";
import { unitOfAnswer } from "./questionTypes";
import { CM_PER_UNIT, toCm } from "./units";

// Each formula reads only the two numbers that its question shows. The answer is
// kept as dividend and divisor so that grading never meets a rounded quotient.
const FORMULAS = {
  findScale({ mapValue, mapUnit, realValue, realUnit }) {
    const mapCm = toCm(mapValue, mapUnit);
    const realCm = toCm(realValue, realUnit);
    return { mapCm, realCm, scale: realCm.div(mapCm), dividend: realCm, divisor: mapCm };
  },
  findMap({ scaleDenominator, realValue, realUnit, answerUnit }) {
    const scale = Decimal(scaleDenominator);
    const realCm = toCm(realValue, realUnit);
    const divisor = scale.times(CM_PER_UNIT[answerUnit]);
    return { mapCm: realCm.div(scale), realCm, scale, dividend: realCm, divisor };
  },
  findReal({ scaleDenominator, mapValue, mapUnit, answerUnit }) {
    const scale = Decimal(scaleDenominator);
    const mapCm = toCm(mapValue, mapUnit);
    const realCm = mapCm.times(scale);
    return { mapCm, realCm, scale, dividend: realCm, divisor: Decimal(CM_PER_UNIT[answerUnit]) };
  },
};

/** The one calculation behind the grade, the steps, the picture and the converter. */
export function solve(problem) {
  const quantities = FORMULAS[problem.type](problem);
  const unit = unitOfAnswer(problem);
  const exact = quantities.dividend.div(quantities.divisor);
  return { ...quantities, problem, unit, exact, shown: unit ? printable(exact) : exact.round() };
}

/** As solve, but the answer shown is one that a pupil is allowed to type. */
export function solveQuestion(question) {
  const solution = solve(question);
  return { ...solution, shown: solution.shown.round(question.answerDecimals ?? MAX_DECIMALS) };
}

export const formatAnswer = ({ exact, unit, shown }) => formatResult(exact, unit, shown);
