import * as fc from "fast-check";
import { deriveScale } from "@/domain/converter";
import { formatAnswer, solve, solveQuestion } from "@/domain/solve";
import { numberLine } from "@/domain/teaching/numberLine";
import { workingSteps } from "@/domain/teaching/steps";
import { meaningOf } from "@/domain/teaching/wording";
import { anyProblem } from "../support/arbitraries";
import { expectedAnswer, fraction, toFloat } from "../support/fractions";
import {
  equationsIn,
  evaluate,
  falseEquations,
  numbersIn,
  plain,
  roundsTo,
} from "../support/printed";
import { banked, distances, exercise, forEveryQuestion, linesOf } from "../support/questions";

const workingOf = (question) => {
  const solution = solveQuestion(question);
  return [plain(meaningOf(solution)), ...linesOf(solution).map((lines) => lines.join(" | "))];
};

function expectTrueWorking(solution) {
  const lines = linesOf(solution);
  const all = [meaningOf(solution), ...lines.flat()];
  expect(all.flatMap(falseEquations)).toEqual([]);
  expect(all.join(" ")).not.toMatch(/\de[+-]?\d|NaN|undefined|null|\.\d*0\b/);
  expect(all.join(" | ")).not.toMatch(/[×÷] 1( [a-z]+)? [=≈]|(^|[|=] )1( [a-z]+)? ×/);

  // The answer is the true value rounded, and so is the last figure worked out before it.
  const shown = solution.shown.toFixed();
  const roundsToAnswer = (value) => roundsTo(value, solution.shown.toFixed(solution.places));
  expect(roundsToAnswer(expectedAnswer(solution.problem))).toBe(true);
  const ending = [...lines[3], ...lines[4]].join(" ");
  expect(String(numbersIn(ending).pop())).toBe(String(Number(shown)));
  const worked = [...lines[3], ...lines[4]].filter((line) => /[×÷]|^[^≈]+ = /.test(line)).pop();
  expect(roundsToAnswer(fraction(worked.match(/[\d.]+(?=[a-z ]*$)/)[0]))).toBe(true);

  // Step 3 sets up what step 4 works out.
  const substituted = lines[2][0].split(" = ")[1];
  if (substituted) {
    const computed = numbersIn(lines[3].join(" ")).pop();
    expect(toFloat(evaluate(substituted)) / computed).toBeCloseTo(1, 4);
  }
}

test("the checker finds every equation, and catches a false one", () => {
  expect(equationsIn("1 km = 1000 m = 100000 cm")).toHaveLength(2);
  const wrong = [
    "1 km = 1000 m = 1000 cm",
    "3 × 5 = 16 km",
    "10 cm ÷ 3 = 3.33333 cm",
    "10 ÷ 3 ≈ 3.34",
    "3 cm × 5 = 15 km",
  ];
  expect(wrong.flatMap(falseEquations)).toHaveLength(5);
});

test("the five titles", () => {
  expect(workingSteps(solveQuestion(banked("b-r1"))).map(({ title }) => title)).toEqual([
    "Unify the units",
    "Write the formula",
    "Substitute the values",
    "Compute",
    "Convert to the answer unit",
  ]);
});

test("a ratio", () => {
  expect(workingOf(banked("b-r1"))).toEqual([
    "1:50000 means that 1 cm on the map is 50000 cm on the ground, which is 0.5 km. Call 50000 N.",
    "The map distance is already in cm: 3 cm.",
    "real distance = map distance × N | The ground is larger than the map, so multiply.",
    "real distance = 3 cm × 50000",
    "3 cm × 50000 = 150000 cm | Drop the end zeros, multiply, then move the point four places right.",
    "1 km = 1000 m = 100000 cm, so | 150000 ÷ 100000 = 1.5 km | Move the point five places left.",
  ]);
});

test("a scale in words is used as it stands", () => {
  expect(workingOf(banked("b-r49"))).toEqual([
    "Each cm on the map is 5 km on the ground.",
    "The units already match the scale’s.",
    "real distance = number of cm × 5 km | Each cm is 5 km on the ground, so multiply.",
    "real distance = 7 × 5 km",
    "7 × 5 km = 35 km",
    "Already in km.",
  ]);
});

test.each([
  ["b-r60", "7 ÷ 2 = 3.5 segments | 3.5 × 5 km = 17.5 km"],
  ["b-m50", "3.5 × 2 cm = 7 cm"],
  ["b-s43", "2400 mm ÷ 24 mm = 100"],
])("%s computes %s", (id, computed) => {
  expect(workingOf(banked(id))[4]).toBe(computed);
});

test("a scale is written as a ratio with no unit", () => {
  expect(workingOf(banked("b-s1"))[5]).toBe("The scale is 1:50000 | A scale has no unit.");
});

test("a figure has the digits that its rounding needs", () => {
  const lines = linesOf(deriveScale(distances("4.1 cm", "2 km")).solution).flat();
  expect(lines).toEqual(
    expect.arrayContaining(["200000 cm ÷ 4.1 cm ≈ 48780.49", "The scale is ≈ 1:48780"]),
  );
});

test("a count that does not end is never rounded on the way", () => {
  expect(workingOf(exercise(["3 cm", "12 km"], "7 cm", "km"))[4]).toMatch(
    /7 × 12 km = 84 km \| 84 ÷ 3 = 28 km$/,
  );
});

test("step 1 begins with the ruler's reading", () => {
  const picture = { ruler: { along: "route", start: 2 } };
  expect(workingOf({ ...banked("b-r1"), picture })[1]).toBe(
    "The route runs from 2 to 5 on the ruler, so | 5 − 2 = 3 cm",
  );
});

test("every printed equation is true, and each rounded figure rounds to the answer", () => {
  forEveryQuestion((question) => expectTrueWorking(solveQuestion(question)));
  fc.assert(fc.property(anyProblem.map(solve), expectTrueWorking), { numRuns: 1500 });
});

test("digits are grouped one way, and no unit can wrap away from its number", () => {
  forEveryQuestion((question) => {
    const solution = solveQuestion(question);
    const lines = workingSteps(solution).flatMap(({ parts }) =>
      parts.flatMap(({ lines }) => lines),
    );
    const text = [meaningOf(solution), ...lines.map(({ text }) => text)].join("\n");
    expect(text).not.toMatch(/\d [mck]?m\b|(?<![.\d]|1[:/])\d{5}/);
  }, 300);
});

describe("the number line", () => {
  const pairs = (question) => {
    const { base, own, times } = numberLine(solveQuestion(question));
    return plain([base?.map, base?.ground, times, own.map, own.ground].filter(Boolean).join(", "));
  };

  test.each([
    [banked("b-r1"), "1 cm, 0.5 km, × 3, 3 cm, 1.5 km"],
    [banked("b-r60"), "2 cm, 5 km, × 3.5, 7 cm, 17.5 km"],
    [banked("b-m53"), "1 cm, 0.2 km, × 13, 13 cm, 2.6 km"],
    [banked("b-s14"), "1 cm, 300000 cm (3 km), × 5, 5 cm, 15 km"],
    [exercise(null, "1 cm", "2 km"), "1 cm, 200000 cm (2 km)"],
    [exercise(50000, "0.4 cm", "km"), "1 cm, 0.5 km, × 0.4, 0.4 cm, 0.2 km"],
    [exercise(50000, "1 cm", "km"), "1 cm, 0.5 km"],
  ])("case %#", (question, expected) => expect(pairs(question)).toBe(expected));

  test("the meaning joins a ratio to the picture’s unit", () => {
    expect(workingOf(banked("b-m45"))[0]).toContain("2000000 cm on the ground, which is 20 km.");
  });

  test("draws only lengths that the question, the meaning or a step gives", () => {
    forEveryQuestion((question) => {
      const { base, own } = numberLine(solveQuestion(question));
      const printed = plain([question.prompt, ...workingOf(question)].join(" "));
      // Beside N goes the same length in the ground's unit, which explains itself.
      const drawn = [base?.map, own.map, own.ground, question.type !== "findScale" && base?.ground];
      const lengths = drawn
        .filter(Boolean)
        .map((label) => plain(label).match(/([\d.]+) ([a-z]+)\)?$/));
      const isPrinted = ([length, value, unit]) =>
        printed.includes(length.replace(")", "")) ||
        (value === "1" && printed.includes(`Each ${unit}`));
      expect([printed, lengths.filter((length) => !isPrinted(length))]).toEqual([printed, []]);
    }, 300);
  });

  test("has one factor that holds on both sides, and is drawn to scale", () => {
    forEveryQuestion((question) => {
      const solution = solveQuestion(question);
      const { base, own, times } = numberLine(solution);
      if (solution.unit) expect([own.map, own.ground]).toContain(formatAnswer(solution));
      if (!base) return;
      const [factor] = numbersIn(times);
      for (const side of ["map", "ground"]) {
        const [from, to] = [base, own].map((pair) => numbersIn(pair[side]).pop());
        expect(Math.abs((from * factor) / to - 1)).toBeLessThan(0.011);
      }
      expect(Math.abs(own.position / base.position / factor - 1)).toBeLessThan(0.006);
    }, 500);
  });
});
