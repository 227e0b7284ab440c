import { changesTheGivens, composeFromScale, composeQuestion } from "@/domain/customQuestion";
import { searchQuestions } from "@/domain/feedback";
import { formatAnswer, solveQuestion } from "@/domain/solve";
import { plain } from "../support/printed";
import { distances, exercise, linesOf } from "../support/questions";
import { bank } from "../support/records";

test.each([
  [25000, "7.3 cm", "km", "1.825 km", /^A line on a 1:25000 map measures 7.3 cm\..* in km\?$/],
  [30000, "cm", "1 km", "≈ 3.33 cm", /1:30000.*in cm\? Round to 2 decimal places\.$/],
  [90, "cm", "23 m", "≈ 25.56 cm", /1:90\..*Round to 2 decimal places\.$/],
  [300000, "cm", "1 km", "≈ 0.333 cm", /Round to 3 decimal places\.$/],
  [["1 cm", "18 km"], "cm", "72 km", "4 cm", /^On a map, 1 cm represents 18 km\..*72 km/],
  [["7 mm", "9 m"], "161 mm", "m", "207 m", /^On a map, 7 mm represents 9 m\..*161 mm/],
])("%j, %s, %s goes in as printed and gives %s", (scale, map, real, answer, prompt) => {
  const question = exercise(scale, map, real);
  expect(plain(question.prompt)).toMatch(prompt);
  expect(plain(formatAnswer(solveQuestion(question)))).toBe(answer);
});

test("a scale in words is worked in words", () => {
  const question = exercise(["1 cm", "18 km"], "cm", "72 km");
  expect(linesOf(solveQuestion(question))[3]).toEqual(["72 ÷ 18 = 4 cm"]);
});

test.each([
  [{ scaleDenominator: 1e8, ...distances("km", "1 mm"), type: "findMap" }, /smaller unit/],
  [{ scaleDenominator: 1e8, ...distances("50 cm", "mm"), type: "findReal" }, /larger unit/],
  [
    { scaleKey: distances("2 km", "1 cm"), ...distances("5 cm", "km"), type: "findReal" },
    /out of range/,
  ],
])("a question that nobody could answer is refused: %j", (typed, cause) => {
  expect(composeFromScale(typed)).toEqual({ error: expect.stringMatching(cause) });
});

describe.each(["findScale", "findMap", "findReal"])("a %s question from both distances", (type) => {
  const compose = (map, real) => composeQuestion({ type, ...distances(map, real) });

  test("rounds the scale and hides the unknown", () => {
    const { fields } = compose("7 cm", "1 km");
    const shown = ["14286", "7 cm", "1 km"].map((given) => plain(fields.prompt).includes(given));
    expect(shown).toEqual([type !== "findScale", type !== "findMap", type !== "findReal"]);
    expect(fields.scaleDenominator).toBe(14286);
  });

  test("refuses values that the rounded scale would mark wrong", () => {
    expect(compose("2 cm", "3 cm").error).toMatch(/give 1:1.5.*rounding it to 1:2/);
  });
});

test("an answer too large to type is refused", () => {
  const typed = { type: "findReal", ...distances("70000 mm", "1000000000 mm") };
  expect(composeQuestion(typed).error).toMatch(/larger unit/);
});

const fromBoth = (map, real) =>
  composeQuestion({ type: "findReal", ...distances(map, real) }).fields;

test.each([
  [fromBoth("4 cm", "2 km"), exercise(50000, "4 cm", "km"), false],
  [fromBoth("4 cm", "2 km"), fromBoth("8 cm", "2 km"), true],
  [exercise(null, "4 cm", "2 km"), exercise(null, "4 cm", "2000 m"), true],
  [exercise(null, "4 cm", "2 km"), exercise(null, "4 cm", "3 km"), true],
  [exercise(50000, "4 cm", "km"), exercise(50000, "4 cm", "m"), true],
  [exercise(100000, "4 cm", "km"), exercise(100000, "cm", "4 km"), true],
])("edit %# changes what the pupil is given, or not", (before, after, changes) => {
  expect(changesTheGivens(before, after)).toBe(changes);
});

test.each(["500000 railway 9", "9 500000 railway", "railway 1:500 000 9", "9 500,000 RAILWAY"])(
  "the picker finds a question by %j",
  (search) => {
    expect(searchQuestions(bank, search).map(({ id }) => id)).toContain("b-r19");
  },
);

test("the order of the picker's words makes no difference", () => {
  expect(searchQuestions(bank, "3 500000")).toEqual(searchQuestions(bank, "500000 3"));
  expect(searchQuestions(bank, "3 500000").length).toBeGreaterThan(0);
});
