import * as fc from "fast-check";
import { solveQuestion } from "@/domain/solve";
import { reviewAnswer } from "@/domain/teaching/review";
import { slipsOf } from "@/domain/teaching/slips";
import { valueOf } from "@/domain/work/pieces";
import { anyCustomQuestion, anyValue } from "../support/arbitraries";
import { fraction, inCm, isEqual, times, toFloat } from "../support/fractions";
import { evaluate, falseEquations, numbersIn, plain } from "../support/printed";
import { banked, exercise, forEveryQuestion, linesOf } from "../support/questions";

const explain = (...answer) => reviewAnswer(...answer).diagnosis;

const RULER = { ruler: { along: "route", start: 2 } };
const QUESTIONS = {
  "36 km at 1:900 000": exercise(900000, "cm", "36 km"),
  "10 cm for 15 km": exercise(null, "10 cm", "15 km"),
  "1 cm for 2.5 km": exercise(null, "1 cm", "2.5 km"),
  "30 mm at 1:50000": exercise(50000, "30 mm", "km"),
  "a ruler from 2 to 5": { ...banked("b-r1"), picture: RULER },
};

test.each([
  ["b-r1", 150000, "3 × 50000 = 150000", /^That is in cm\. Change it to km: 1 km = /, 5],
  ["b-r1", 1500, "3 × 50000 ÷ 100 = 1500", /stops at metres.*: 1 km = 1000 m\.$/, 5],
  ["b-r1", 150, "3 × 50000 ÷ 1000 = 150", /takes 1 km as 1000 cm/, 5],
  ["b-r1", 0.00006, "3 ÷ 50000 = 0.00006", /so multiply.* Change it to km/, 2],
  ["b-r1", 16666.7, "50000 ÷ 3 ≈ 16666.7", /so multiply/, 2],
  ["b-r1", 6, "1 cm is 0.5 km, and 3 ÷ 0.5 = 6", /so multiply\. 3 × 0.5 = 1.5 km/, null],
  ["b-r1", 0.5, "50000 ÷ 100000 = 0.5", /just 1 cm stands for/, 4],
  [
    "b-r1",
    3,
    null,
    /copied the map distance\. Take 3 cm, multiply by 50000, then change cm to km/,
    2,
  ],
  ["b-r1", 15, null, /gained a zero.*1 km = 1000 m = 100000 cm/, 5],
  ["b-r1", 2, null, /rounded too far/, 5],
  ["b-r4", 7142.86, "50000 ÷ 7 ≈ 7142.86", /so multiply/, 2],
  ["b-r4", 7142.85, "50000 ÷ 7 ≈ 7142.85", /so multiply/, 2],
  ["b-m1", 75000, "1.5 × 50000 = 75000", /so divide/, 2],
  ["b-m1", 0.33, "1.5 km is 150000 cm, and 50000 ÷ 150000 ≈ 0.33", /upside down/, 2],
  ["b-s1", 2, "3 ÷ 1.5 = 2", /upside down/, 2],
  ["b-s1", 0.5, "1.5 ÷ 3 = 0.5", /1.5 km was not changed to cm/, 1],
  ["b-m50", 1.75, "3.5 ÷ 2 = 1.75", /^Each km is 2 cm on the map, so multiply\.$/, 2],
  ["b-m51", 1.125, "4.5 ÷ 4 = 1.125", /so multiply/, 2],
  ["b-m58", 2.25, "4.5 ÷ 2 = 2.25", /so multiply/, 2],
  ["b-r51", 10, "5 × 2 = 10", /so divide/, 2],
  ["b-r52", 44, "11 × 4 = 44", /so divide/, 2],
  ["b-r58", 26, "13 × 2 = 26", /so divide/, 2],
  ["b-m53", 0.013, "2.6 ÷ 200 = 0.013", /km was not changed to m\. 1 km = 1000 m\.$/, 1],
  ["b-r53", 1750, "7 × 250 = 1750", /is in m\. .* 1 km = 1000 m\.$/, 5],
  ["b-r53", 1750000, "7 × 250 × 1000 = 1750000", /m to km, divide/, 5],
  ["b-r60", 35, "7 × 5 = 35", /as if it were for 1 cm/, 4],
  ["b-r60", 2.8, "7 × 2 ÷ 5 = 2.8", /fit into 7 cm\? Divide\. .* so multiply\.$/, 2],
  ["b-r78", 4, "8 ÷ 2 = 4", /^That reads the route as 8 cm\. Read the ruler again/, 1],
  ["b-s84", 40000, "2 × 100000 ÷ 5 = 40000", /^5 cm is the whole bar\. A segment is one block/, 1],
  ["b-s2", 4, "8 ÷ 2 = 4", /upside down\. Divide by 8\. The 2 km was not changed to cm/, 2],
  ["b-s49", 100000, "1 × 100000 = 100000", /^That only changes km to cm\. N is how many/, 4],
  ["b-m64", 3.2, "500 m is 0.5 km, and 1.6 ÷ 0.5 = 3.2", /^That only counts the segments/, null],
  ["b-m88", 2.67, "40 ÷ 15 ≈ 2.67", /^That only counts the segments\..* so multiply\.$/, 4],
  [
    "b-m64",
    400,
    "1.6 × 500 ÷ 2 = 400",
    /Divide\. .* multiply\. The 1.6 km was not changed to m\. 1 km = 1000 m\.$/,
    2,
  ],
  [
    "b-m4",
    4,
    "1 cm is 0.5 km, and 8 × 0.5 = 4",
    /^How many lots of 0.5 km fit into 8 km\? Divide\. 8 ÷ 0.5 = 16 cm\./,
    null,
  ],
  [
    "b-m50",
    0.00007,
    "the scale is 1:50000, and 3.5 ÷ 50000 = 0.00007",
    /3.5 km is 350000 cm, and 350000 ÷ 50000 = 7 cm\. The steps show a shorter way\.$/,
    null,
  ],
  [
    "b-r60",
    1750000,
    "the scale is 1:250000, and 7 × 250000 = 1750000",
    /^That is in cm\. 1750000 cm is 17.5 km\. The steps show a shorter way\.$/,
    null,
  ],
  [
    "b-r49",
    0.000014,
    "the scale is 1:500000, and 7 ÷ 500000 = 0.000014",
    /so multiply.* 7 × 500000 = 3500000 cm, which is 35 km/,
    null,
  ],
  ["36 km at 1:900 000", 3600000, "36 × 100000 = 3600000", /only changes km to cm.*divide/, 4],
  ["10 cm for 15 km", 15, null, /copied the real distance/, 2],
  ["1 cm for 2.5 km", 25000, null, /lost a zero.*1 km = 1000 m = 100000 cm/, 1],
  ["30 mm at 1:50000", 15, "30 × 50000 ÷ 100000 = 15", /takes the mm as cm/, 5],
  ["a ruler from 2 to 5", 2.5, "5 × 50000 ÷ 100000 = 2.5", /only the end mark/, 1],
])("%s answered %d: %s", (name, typed, sum, advice, step) => {
  const found = explain(QUESTIONS[name] ?? banked(name), typed);
  const worked = [found.premise, found.sum].filter(Boolean).join(", and ");
  expect([found.sum && plain(worked), plain(found.advice), found.step]).toEqual([
    sum,
    expect.stringMatching(advice),
    step,
  ]);
});

test.each([
  ["b-r1", 0.15, "Your answer is 10 times too small."],
  ["b-r1", 15.02, "Your answer is about 10 times too large."],
  ["b-r1", 1.7, "Your answer is too large."],
  ["b-r1", 4.5, "Your answer is too large."],
  ["b-s1", 5000, "The number after 1: should be 10 times higher."],
  ["b-s1", 60000, "The number after 1: should be lower."],
])("%s answered %d: %s", (id, typed, fact) => {
  expect(explain(banked(id), typed).fact).toBe(fact);
});

test.each([
  ["a zero, with no help", "b-m1", 30, undefined, 1, /a zero.* 1 km = /],
  ["a zero, in a conversion that help has yet to ask", "b-m1", 30, 1, 1, /a zero.* 1 km = /],
  ["a zero, once help has checked the conversion", "b-m1", 30, 4, 4, /decimal point\.$/],
  ["a zero in the last sum, which is a conversion", "b-r1", 15, 5, 5, /a zero.* 1 km = /],
  ["the wrong operation in the last sum", "b-s1", 450000, 4, 4, /so divide/],
  ["a slip in a step that help has checked", "b-m1", 0.00003, 4, null, /not changed to cm/],
])("%s", (_, id, typed, helpStep, step, advice) => {
  const found = explain(banked(id), typed, helpStep);
  expect([found.step, plain(found.advice)]).toEqual([step, expect.stringMatching(advice)]);
});

test.each([1.7, 7, 42, 0.9])("no cause is invented for %d", (typed) => {
  expect(explain(banked("b-r1"), typed)).toMatchObject({ sum: null, advice: null, step: null });
});

const UNIT_FACTORS = [10, 100, 1000, 100000, 1000000];

function visibleNumbers({ type, scaleKey: key, picture, ...question }) {
  const { ruler } = picture ?? {};
  return [
    ...(type === "findMap" ? [] : [question.mapValue]),
    ...(type === "findReal" ? [] : [question.realValue]),
    ...(key ? [key.mapValue, key.realValue] : []),
    ...(key || type === "findScale" ? [] : [question.scaleDenominator]),
    // Any mark on a ruler may be misread.
    ...(ruler ? Array.from({ length: 20 }, (_, halves) => halves / 2) : []),
  ];
}

function expectHonest(question, typed) {
  const { diagnosis, solution } = reviewAnswer(question, typed);
  if (!diagnosis) return;
  const { fact, premise, sum, advice, step } = diagnosis;
  const isHigh = solution.exact.lt(typed);
  expect(fact).toMatch(
    solution.unit ? (isHigh ? /too large/ : /too small/) : isHigh ? /1: .* lower/ : /1: .* higher/,
  );
  if (!advice) {
    expect([sum, step]).toEqual([null, null]);
    return;
  }
  expect(advice).not.toMatch(/undefined|null|NaN/);
  expect(falseEquations(advice)).toEqual([]);

  const steps = linesOf(solution).map((lines) => lines.join(" "));
  const marked = steps[step - 1];
  if (step) {
    expect(marked).toMatch(/[×÷−]|\d [a-z]+ = \d|on the ruler/);
    if (step === 2 || step === 4) expect(steps[3]).toMatch(/[×÷]/);
  }
  const advised = { "×": /multiply/i, "÷": /divide/i };
  const isOtherRoute = /The steps show/.test(advice);
  if (isOtherRoute) expect(step).toBeNull();
  if (!sum) return;
  for (const [operator, verb] of Object.entries(advised)) {
    if (!verb.test(advice) || isOtherRoute) continue;
    // Changing a single km is written as its fact alone.
    expect(marked).toMatch(new RegExp(`${operator}|Change 1 [a-z]+ to`));
  }
  expect(sum).not.toMatch(/[()]/);
  for (const [, one, other] of plain(premise ?? "").matchAll(
    /([\d.]+ [a-z]+) is ([\d.]+ [a-z]+)/g,
  )) {
    const [first, second] = [one, other].map((length) => inCm(...length.split(" ")));
    const byScale = times(first, fraction(question.scaleDenominator));
    expect(isEqual(first, second) || isEqual(byScale, second)).toBe(true);
  }

  const [left, sign, result] = plain(sum).split(/ ([=≈]) /);
  const value = evaluate(left);
  expect(Number(result)).toBe(typed);
  expect(isEqual(value, fraction(result))).toBe(sign === "=");
  const lastPlace = 10 ** -(result.split(".")[1]?.length ?? 0);
  expect(Math.abs(toFloat(value) - typed)).toBeLessThan(lastPlace * 1.001);
  const allowed = [...visibleNumbers(question), ...UNIT_FACTORS, ...numbersIn(premise ?? "")];
  expect(numbersIn(left).filter((number) => !allowed.includes(number))).toEqual([]);

  // Nobody is told to do what their own sum of two numbers shows that they did.
  const [, operator] = left.match(/^[\d.]+ ([×÷]) [\d.]+$/) ?? [];
  if (operator && step === 2 && !/upside down/.test(advice)) {
    expect(advice).not.toMatch(advised[operator]);
  }
}

test("every slip's sum is true and visible, and its advice agrees with it and with its step", () => {
  forEveryQuestion((question) => {
    const solution = solveQuestion(question);
    const values = [
      ...slipsOf(solution).map(({ work }) => valueOf(work)),
      ...[10, 0.01].map((factor) => solution.exact.times(factor)),
      solution.exact.round(),
    ];
    const typed = values.flatMap((value) => [value.round(6), value.round(2)].map(Number));
    for (const value of new Set(typed))
      if (value > 0 && value <= 1e9) expectHonest(question, value);
  }, 500);
});

test("so is whatever is said of any other wrong answer", () => {
  fc.assert(fc.property(anyCustomQuestion, anyValue, expectHonest));
});
