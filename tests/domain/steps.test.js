import * as fc from "fast-check";
import { solve, solveQuestion } from "@/domain/solve";
import { numberLine } from "@/domain/teaching/numberLine";
import { workingSteps } from "@/domain/teaching/steps";
import { anyCustomQuestion, anyProblem } from "../support/arbitraries";
import {
  expectedAnswer,
  fraction,
  inCm,
  isEqual,
  over,
  times,
  toFloat,
} from "../support/fractions";
import { bank, customQuestion } from "../support/records";

const linesOf = (solution) =>
  workingSteps(solution).map(({ lines }) => lines.map(({ text }) => text.replace(/\u202F/g, "")));

const QUANTITY = String.raw`(\d[\d.]*)(?: (mm|cm|km|m)\b)?`;
const EQUATION = new RegExp(`${QUANTITY}(?: ([×÷]) ${QUANTITY})? ([=≈]) ${QUANTITY}`, "g");

/** With ≈, the sides may differ by the last printed place or by a six-digit rounding. */
function holds(left, sign, printed, unitInCm = [1n, 1n]) {
  const right = times(fraction(printed), unitInCm);
  if (sign === "=") return isEqual(left, right);
  const lastPlace = 10 ** -(printed.split(".")[1]?.length ?? 0) * toFloat(unitInCm);
  return Math.abs(toFloat(left) - toFloat(right)) <= lastPlace * 0.51 + toFloat(right) * 1e-5;
}

function falseEquations(text) {
  return [...text.matchAll(EQUATION)].filter(([, a, aUnit, operator, b, bUnit, sign, c, cUnit]) => {
    const left = operator
      ? (operator === "×" ? times : over)(inCm(a, aUnit), inCm(b, bUnit))
      : inCm(a, aUnit);
    return !holds(left, sign, c, inCm(1, aUnit ? cUnit : "cm"));
  });
}

function expectTrueWorking(solution) {
  const steps = linesOf(solution);
  // Steps 3 and 4 share a left side, so together they make one equation.
  const [, sum] = steps[2][0].split(" = ");
  const computed = sum + steps[3][0].match(/ [=≈] .*/)[0];
  expect(computed.match(EQUATION)).toEqual([computed]);
  expect([...steps.flat(), computed].flatMap(falseEquations)).toEqual([]);

  const last = steps[4].join(" ");
  const answer = [...last.matchAll(/\d[\d.]*/g)].pop()[0];
  const sign = last.includes("≈") ? "≈" : "=";
  expect(holds(expectedAnswer(solution.problem), sign, answer)).toBe(true);
  expect(steps.flat().join(" ")).not.toMatch(/\de[+-]?\d|NaN|undefined|\.\d*0\b/);
}

test("the checker catches a false equation", () => {
  const wrong = ["1 km = 1000 cm", "3 × 5 = 16 km", "10 cm ÷ 3 = 3.33333 cm", "10 ÷ 3 ≈ 3.4"];
  expect(wrong.flatMap(falseEquations)).toHaveLength(4);
});

test("3 cm at 1:50000, in km", () => {
  const solution = solveQuestion(customQuestion());
  expect(workingSteps(solution).map(({ title }) => title)).toEqual([
    "Unify the units",
    "Write the formula",
    "Substitute the values",
    "Compute",
    "Convert to the answer unit",
  ]);
  expect(linesOf(solution)).toEqual([
    ["The map distance is already in cm: 3 cm."],
    [
      "real distance = map distance × N",
      "The ground is 50000 times larger than the map, so multiply.",
    ],
    ["real distance = 3 cm × 50000"],
    ["real distance = 150000 cm"],
    ["1 km = 100000 cm, so 150000 ÷ 100000 = 1.5 km"],
  ]);
});

test("a scale is written as a ratio with no unit", () => {
  const lastStep = linesOf(solveQuestion(customQuestion({ type: "findScale" })))[4].join(" ");
  expect(lastStep).toMatch(/1:50000.*no unit/);
});

test("every printed equation is true", () => {
  bank.map(solveQuestion).forEach(expectTrueWorking);
  fc.assert(fc.property(anyCustomQuestion.map(solveQuestion), expectTrueWorking));
  fc.assert(fc.property(anyProblem.map(solve), expectTrueWorking), { numRuns: 1500 });
});

test("step 1 holds only the given distances and their conversion to cm", () => {
  fc.assert(
    fc.property(anyProblem, (problem) => {
      const map = [problem.mapValue, problem.mapUnit];
      const real = [problem.realValue, problem.realUnit];
      const given = { findReal: [map], findMap: [real], findScale: [map, real] }[problem.type];
      const allowed = [
        ...[1, 10, 100, 100000].map(fraction),
        ...given.flatMap(([value, unit]) => [fraction(value), inCm(value, unit)]),
      ];
      const printed = linesOf(solve(problem))[0]
        .join(" ")
        .match(/\d+(\.\d+)?/g);
      expect(printed.filter((n) => !allowed.some((ok) => isEqual(ok, fraction(n))))).toEqual([]);
    }),
  );
});

test("step 1 turns a scale in words or on a bar into 1:N", () => {
  const keyed = bank.filter(({ scaleKey, type }) => scaleKey && type !== "findScale");
  expect(keyed.length).toBeGreaterThan(20);
  for (const question of keyed) {
    expect(linesOf(solveQuestion(question))[0].join(" ")).toContain(
      `the scale is 1:${question.scaleDenominator}`,
    );
  }
});

test.each([
  [3, ["1 cm", "3 cm"], ["0.5 km", "1.5 km"], [1 / 3, 1]],
  [0.4, ["0.4 cm", "1 cm"], ["0.2 km", "0.5 km"], [0.4, 1]],
  [1, ["1 cm"], ["0.5 km"], [1]],
])("the number line for %d cm at 1:50000", (mapValue, map, ground, positions) => {
  const { marks, description } = numberLine(solveQuestion(customQuestion({ mapValue })));
  expect(marks.map((mark) => mark.map)).toEqual(map);
  expect(marks.map((mark) => mark.ground)).toEqual(ground);
  expect(marks.map((mark) => mark.position)).toEqual(positions);
  expect(description).toMatch(/^1 cm on the map stands for 0.5 km on the ground/);
});
