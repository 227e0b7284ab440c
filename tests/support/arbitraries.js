import * as fc from "fast-check";
import { composeQuestion } from "@/domain/customQuestion";

/** Any value within the input limits, spread over all its sizes. */
export const anyValue = fc
  .tuple(fc.integer({ min: 1, max: 15 }), fc.integer({ min: 0, max: 6 }))
  .chain(([digits, decimals]) =>
    fc.bigInt(1n, 10n ** BigInt(digits)).map((whole) => Number(`${whole}e-${decimals}`)),
  )
  .filter((value) => value <= 1e9);

export const anyUnit = fc.constantFrom("mm", "cm", "m", "km");

const anyScale = fc.integer({ min: 0, max: 8 }).chain((e) => fc.integer({ min: 1, max: 10 ** e }));

const anyType = fc.constantFrom("findScale", "findMap", "findReal");

const distances = { mapValue: anyValue, mapUnit: anyUnit, realValue: anyValue, realUnit: anyUnit };

/** Three unrelated numbers: a formula must ignore the one that it is asked for. */
export const anyProblem = fc.record({
  ...distances,
  type: anyType,
  scaleDenominator: anyScale,
  answerUnit: anyUnit,
});

/** Any question that the editor accepts. */
export const anyCustomQuestion = fc
  .record({ ...distances, type: anyType })
  .map((typed) => composeQuestion(typed).fields)
  .filter(Boolean);
