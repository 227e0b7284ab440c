import * as fc from "fast-check";
import { solveQuestion } from "@/domain/solve";
import { diagnose } from "@/domain/teaching/diagnose";
import { reviewAnswer } from "@/domain/teaching/review";
import { anyCustomQuestion, anyValue } from "../support/arbitraries";
import { customQuestion } from "../support/records";

const explain = (fields, given) => diagnose(solveQuestion(customQuestion(fields)), given);

test.each([
  ["findReal", 150000, 5, /forgotten to change cm to km/],
  ["findMap", 0.00003, 1, /forgotten to change km to cm/],
  ["findScale", 0.5, 1, /forgotten to change km to cm/],
  ["findReal", 150, 5, /1 km as 1000 cm/],
  ["findMap", 0.03, 1, /1 km as 1000 cm/],
  ["findScale", 500, 1, /1 km as 1000 cm/],
  ["findReal", 1500, 5, /metres/],
  ["findMap", 0.003, 1, /metres/],
  ["findScale", 50, 1, /metres/],
  ["findReal", 15, 4, /gained a zero/],
  ["findMap", 30, 4, /gained a zero/],
  ["findScale", 5000, 4, /lost a zero/],
  ["findReal", 0.015, 4, /lost 2 zeros/],
  ["findReal", 0.00006, 2, /divided instead of multiplying/],
  ["findMap", 75000, 2, /multiplied instead of dividing/],
  ["findScale", 450000, 2, /multiplied/],
  ["findMap", 0.333, 2, /upside down/],
  ["findMap", 0.33, 2, /upside down/],
  ["findScale", 0.00002, 2, /upside down/],
  ["findScale", 2, 2, /upside down/],
  ["findReal", 0.5, 4, /stopped halfway/],
  ["findScale", 150000, 4, /stopped halfway/],
  ["findReal", 2, 5, /rounded too far/],
])("3 cm, 1:50000, 1.5 km: %s answered %d marks step %d", (type, given, step, cause) => {
  expect(explain({ type }, given)).toMatchObject({ step, cause: expect.stringMatching(cause) });
});

test.each([
  ["findReal", 15, 1],
  ["findMap", 3, 5],
  ["findScale", 5000, 1],
])("30 mm taken as cm: %s answered %d marks step %d", (type, given, step) => {
  expect(explain({ type, mapValue: 30, mapUnit: "mm" }, given)).toMatchObject({
    step,
    cause: expect.stringMatching(/mm as cm/),
  });
});

test.each([
  [150, "Your answer is 100 times too large."],
  [0.15, "Your answer is 10 times too small."],
  [15.02, "Your answer is about 10 times too large."],
  [0.5, "Your answer is 3 times too small."],
  [1.7, "Your answer is too large."],
])("%d for 1.5: %s", (given, fact) => {
  expect(explain({}, given).fact).toBe(fact);
});

test.each([1.7, 7, 42, 0.9])("no cause is invented for %d", (given) => {
  expect(explain({}, given)).toMatchObject({ cause: null, step: null });
});

test("where slips collide, the units decide", () => {
  expect(
    explain({ type: "findScale", mapValue: 10, mapUnit: "mm", realValue: 0.5 }, 5000).step,
  ).toBe(1);
  expect(explain({ type: "findMap", mapValue: 10, realValue: 5 }, 0.1).cause).toMatch(/1000 cm/);
});

test("a bar's segment read as 1 cm points at step 1", () => {
  const scaleKey = { mapValue: 2, mapUnit: "cm", realValue: 1, realUnit: "km" };
  expect(explain({ scaleKey }, 3)).toMatchObject({ step: 1, cause: expect.stringMatching(/2 cm/) });
});

const MM = { mm: 1, cm: 10, m: 1000, km: 1000000 };
const UNIT_PAIRS = Object.keys(MM)
  .flatMap((mapUnit) => Object.keys(MM).map((realUnit) => [mapUnit, realUnit]))
  .filter(([mapUnit, realUnit]) => mapUnit !== realUnit);

test.each(UNIT_PAIRS)("%s and %s never converted is named in every type", (mapUnit, realUnit) => {
  const realValue = (7 * 300 * MM[mapUnit]) / MM[realUnit];
  const question = { scaleDenominator: 300, mapValue: 7, mapUnit, realValue, realUnit };
  const slips = [
    explain({ ...question, type: "findReal" }, 2100),
    explain({ ...question, type: "findMap" }, realValue / 300),
    explain({ ...question, type: "findScale" }, realValue / 7),
  ];
  const steps = realUnit === "cm" ? [1, 5, 1] : [5, 1, 1];
  expect(slips.map(({ step }) => step)).toEqual(steps);
  for (const { cause } of slips) expect(cause).toMatch(/forgotten|mm as cm/);
});

test("any wrong answer gets a true fact, and a step only with a cause", () => {
  fc.assert(
    fc.property(anyCustomQuestion, anyValue, (question, given) => {
      const { correct, diagnosis, solution } = reviewAnswer(question, given);
      fc.pre(!correct);
      expect(diagnosis.fact).toContain(solution.exact.lt(given) ? "too large" : "too small");
      expect(diagnosis.step === null).toBe(diagnosis.cause === null);
    }),
  );
});
