import * as fc from "fast-check";
import { composeFromScale, composeQuestion } from "@/domain/customQuestion";

/** Any value within the input limits, spread over all its sizes. */
export const anyValue = fc
  .tuple(fc.integer({ min: 1, max: 15 }), fc.integer({ min: 0, max: 6 }))
  .chain(([digits, decimals]) =>
    fc.bigInt(1n, 10n ** BigInt(digits)).map((whole) => Number(`${whole}e-${decimals}`)),
  )
  .filter((value) => value <= 1e9);

/** The numbers of a textbook, among which 1s and coincidences are common. */
const plainValue = fc.oneof(
  fc.constantFrom(1, 1, 2, 3, 4, 5, 10, 100, 250, 1000),
  fc.integer({ min: 1, max: 300 }).map((tenths) => tenths / 10),
);

export const anyUnit = fc.constantFrom("mm", "cm", "m", "km");

const anyScale = fc.oneof(
  fc.constantFrom(1, 90, 100, 25000, 30000, 50000, 100000),
  fc.integer({ min: 0, max: 8 }).chain((e) => fc.integer({ min: 1, max: 10 ** e })),
);

const anyType = fc.constantFrom("findScale", "findMap", "findReal");

const distancesOf = (value) => ({
  mapValue: value,
  mapUnit: anyUnit,
  realValue: value,
  realUnit: anyUnit,
});

const problemsOf = (value) =>
  fc.record({
    ...distancesOf(value),
    type: anyType,
    scaleDenominator: anyScale,
    scaleKey: fc.option(fc.record(distancesOf(value)), { nil: undefined, freq: 2 }),
    answerUnit: anyUnit,
  });

/** Unrelated numbers: a formula must ignore the one that it is asked for. */
export const anyProblem = fc.oneof(problemsOf(anyValue), problemsOf(plainValue));

function composed({ type, scaleDenominator, scaleKey, answerUnit: _, ...distances }, form) {
  if (type === "findScale" || form === "distances") {
    return composeQuestion({ type, ...distances }).fields;
  }
  const unknown = type === "findMap" ? "mapValue" : "realValue";
  const typed = { type, ...distances, [unknown]: undefined, scaleDenominator, scaleKey };
  const { fields } = composeFromScale(typed);
  return fields && form === "other"
    ? { ...fields, scaleGivenAs: scaleKey ? "bar" : "fraction" }
    : fields;
}

/** Any question that the editor accepts, also with its scale as a fraction or a bar. */
export const anyCustomQuestion = fc
  .tuple(anyProblem, fc.constantFrom("distances", "scale", "other"))
  .map(([problem, form]) => composed(problem, form))
  .filter(Boolean);
