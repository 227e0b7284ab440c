import * as fc from "fast-check";
import { Decimal } from "@/domain/decimal";
import { isCorrect } from "@/domain/grading";
import { formatAnswer, solve, solveQuestion } from "@/domain/solve";
import { readNumber } from "@/domain/typing/readNumber";
import { changeUnit } from "@/domain/units";
import { anyCustomQuestion, anyProblem } from "../support/arbitraries";
import { expectedAnswer } from "../support/fractions";
import { customQuestion } from "../support/records";

test.each([
  ["findReal", 1.5, true],
  ["findReal", 1.4925, true],
  ["findReal", 1.5075, true],
  ["findReal", 1.492499, false],
  ["findReal", 1.507501, false],
  ["findMap", 2.985, true],
  ["findMap", 3.015001, false],
  ["findScale", 49750, true],
  ["findScale", 50250.4, true],
  ["findScale", 49749.5, true],
  ["findScale", 49749, false],
  ["findScale", 50250.5, false],
  ["findScale", 0.5, false],
])("3 cm, 1:50000, 1.5 km: %s answered %d is correct: %s", (type, given, correct) => {
  expect(isCorrect(solveQuestion(customQuestion({ type })), given)).toBe(correct);
});

test("the tolerance is exact at both edges", () => {
  fc.assert(
    fc.property(anyProblem, (problem) => {
      // The finest step that an answer of this type can take, far below a double's.
      const places = problem.type === "findScale" ? 0 : 40;
      const [top, bottom] = expectedAnswer(problem);
      const scaled = top * 10n ** BigInt(places);
      const highest = (scaled * 1005n) / (bottom * 1000n);
      const lowest = (scaled * 995n + bottom * 1000n - 1n) / (bottom * 1000n);
      const grade = (steps) => isCorrect(solve(problem), `${steps}e-${places}`);

      const inside = lowest <= highest;
      expect([lowest - 1n, lowest, highest, highest + 1n].map(grade)).toEqual([
        false,
        inside,
        inside,
        false,
      ]);
    }),
  );
});

test("the three formulas invert each other", () => {
  fc.assert(
    fc.property(anyProblem, ({ scaleDenominator, mapValue, mapUnit, realUnit }) => {
      const known = { scaleDenominator, mapValue, mapUnit, realUnit };
      const realValue = solve({ ...known, type: "findReal", answerUnit: realUnit }).exact;
      const map = solve({ ...known, realValue, type: "findMap", answerUnit: mapUnit }).exact;
      const scale = solve({ ...known, realValue, type: "findScale" }).exact;
      expect([map.toNumber(), scale.toNumber()]).toEqual([mapValue, scaleDenominator]);
    }),
  );
});

test("units convert without float error", () => {
  expect(changeUnit(2.3, "km", "cm").toFixed()).toBe("230000");
  expect(changeUnit(3, "mm", "cm").eq(Decimal("0.3"))).toBe(true);
  expect(changeUnit(0.7, "cm", "m").toFixed()).toBe("0.007");
});

test("the displayed answer to any custom question, typed back, is correct", () => {
  fc.assert(
    fc.property(anyCustomQuestion, (question) => {
      const solution = solveQuestion(question);
      const reading = readNumber(formatAnswer(solution), {
        unit: solution.unit,
        getDecimalMark: () => ".",
      });
      expect(isCorrect(solution, reading.value)).toBe(true);
    }),
    { numRuns: 1500 },
  );
});
