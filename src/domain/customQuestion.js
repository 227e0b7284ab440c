import { deriveScale } from "./converter";
import { formatNumber, formatQuantity, formatResult } from "./format";
import { isCorrect } from "./grading";
import { MAX_VALUE } from "./limits";
import { solveQuestion } from "./solve";

const GRADED_FIELDS = ["type", "mapValue", "mapUnit", "realValue", "realUnit"];

const TYPED_ANSWER_FIELDS = {
  findScale: "scaleDenominator",
  findMap: "mapValue",
  findReal: "realValue",
};

function writePrompt({ type, scaleDenominator, mapValue, mapUnit, realValue, realUnit }) {
  const scale = formatQuantity(scaleDenominator);
  const map = formatQuantity(mapValue, mapUnit);
  const real = formatQuantity(realValue, realUnit);
  return {
    findScale: `A real distance of ${real} measures ${map} on a map. What is the scale of the map?`,
    findMap: `A map has a scale of ${scale}. How long is a real distance of ${real} on it, in ${mapUnit}?`,
    findReal: `A line on a ${scale} map measures ${map}. What is the real distance, in ${realUnit}?`,
  }[type];
}

/**
 * Gives { fields } of a question that drills fairly, or { error }. Either comes with the
 * derived scale, unless that is out of range.
 */
export function composeQuestion(typed) {
  const { solution: derived, error } = deriveScale(typed);
  if (error) return { error };

  const fields = {
    ...typed,
    source: "custom",
    scaleDenominator: derived.shown.toNumber(),
    answerUnit: { findScale: "cm", findMap: typed.mapUnit, findReal: typed.realUnit }[typed.type],
  };
  const solution = solveQuestion(fields);
  const answers = [fields[TYPED_ANSWER_FIELDS[fields.type]], solution.shown];
  if (!answers.every((answer) => isCorrect(solution, answer))) {
    return {
      derived,
      error:
        `These distances give ${formatResult(derived.exact)}. A scale needs a whole number, and ` +
        `rounding it to ${formatQuantity(derived.shown)} would mark the right answer wrong. ` +
        "Check the values and the units.",
    };
  }
  if (solution.shown.gt(MAX_VALUE)) {
    return {
      derived,
      error: `The answer would be over ${formatNumber(MAX_VALUE)}. Choose a larger unit for it.`,
    };
  }
  return { derived, fields: { ...fields, prompt: writePrompt(fields) } };
}

export const changesTheAnswer = (before, after) =>
  GRADED_FIELDS.some((field) => before[field] !== after[field]);
