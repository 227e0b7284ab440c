import * as fc from "fast-check";
import { composeFromScale, composeQuestion } from "@/domain/customQuestion";
import { workingSteps } from "@/domain/teaching/steps";
import { anyCustomQuestion } from "./arbitraries";
import { plain } from "./printed";
import { bank } from "./records";

export const banked = (id) => bank.find((question) => question.id === id);

function distance(side, text) {
  const [value, unit] = text.split(" ");
  return unit
    ? { [`${side}Value`]: Number(value), [`${side}Unit`]: unit }
    : { [`${side}Unit`]: value };
}

export const distances = (map, real) => ({ ...distance("map", map), ...distance("real", real) });

/**
 * A parent's question. The scale is N, or a pair such as ["2 cm", "1 km"], or null to find it.
 * Of the unknown distance only the unit is given.
 */
export function exercise(scale, map, real) {
  if (!scale) return composeQuestion({ type: "findScale", ...distances(map, real) }).fields;
  return composeFromScale({
    type: map.includes(" ") ? "findReal" : "findMap",
    ...distances(map, real),
    ...(Array.isArray(scale) ? { scaleKey: distances(...scale) } : { scaleDenominator: scale }),
  }).fields;
}

export const linesOfSteps = (steps) =>
  steps.map(({ parts }) => parts.flatMap(({ lines }) => lines.map(({ text }) => plain(text))));

export const linesOf = (solution) => linesOfSteps(workingSteps(solution));

/** Runs a check on the whole bank, and on random custom questions in every scale form. */
export function forEveryQuestion(check, numRuns = 1500) {
  for (const question of bank) check(question);
  fc.assert(
    fc.property(anyCustomQuestion, (question) => void check(question)),
    { numRuns },
  );
}
