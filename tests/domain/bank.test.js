import { createHash } from "node:crypto";
import { isCorrect } from "@/domain/grading";
import { formatAnswer, solveQuestion } from "@/domain/solve";
import { readNumber } from "@/domain/typing/readNumber";
import { expectedAnswer, fraction, inCm, isEqual, over, toFloat } from "../support/fractions";
import { answerOf, bank } from "../support/records";

const RELEASED = {
  count: 300,
  sha256: "7751cd66b2a8125e0f9f52c03f14b1b7942ffe52c8a40571cf70fa4711c611a9",
};
const ROUNDING = [
  " Round to the nearest whole number.",
  " Round to one decimal place.",
  " Round to two decimal places.",
];
const TYPES = ["findScale", "findMap", "findReal"];

const casesOf = (questions) => questions.map((question) => [question.id, question]);
const ofType = (type) => bank.filter((question) => question.type === type);
const mapCm = ({ mapValue, mapUnit }) => toFloat(inCm(mapValue, mapUnit));
const isRounded = ({ answerDecimals }) => answerDecimals !== undefined;

const scaleOf = ({ mapValue, mapUnit, realValue, realUnit }) =>
  over(inCm(realValue, realUnit), inCm(mapValue, mapUnit));

const distancesOf = ({ mapValue, mapUnit, realValue, realUnit }) => [
  `${mapValue} ${mapUnit}`,
  `${realValue} ${realUnit}`,
];

/** The numbers that the prompt must print: every given, less those that a map shows. */
function givensOf(question) {
  const { type, picture, scaleKey, scaleGivenAs, scaleDenominator } = question;
  const [map, real] = distancesOf(question);
  if (picture) {
    const needsReal = type === "findMap" || (type === "findScale" && scaleGivenAs !== "bar");
    return needsReal ? [real] : [];
  }
  if (type === "findScale") return [map, real];
  const mark = scaleGivenAs === "fraction" ? "/" : ":";
  const scale = scaleKey ? distancesOf(scaleKey) : [`1${mark}${scaleDenominator}`];
  return [...scale, type === "findMap" ? real : map];
}

const numbersIn = (prompt) =>
  prompt.replace(/\u202F/g, "").match(/\d([\d.:/]*\d)?( [mck]?m\b)?/g) ?? [];

test.each(casesOf(bank))("%s is sound", (id, question) => {
  const { type, prompt, answerUnit, scaleDenominator, scaleKey, scaleGivenAs } = question;
  expect(id).toMatch(new RegExp(`^b-${type[4].toLowerCase()}\\d+$`));
  expect(question.source).toBe("bank");

  expect(numbersIn(prompt).sort()).toEqual(givensOf(question).sort());
  expect(prompt).not.toMatch(/(?<!1[:/])\d{5}|\d{6}|1\/N/);
  const ending =
    (type === "findScale" ? "" : `, in ${answerUnit}?`) + (ROUNDING[question.answerDecimals] ?? "");
  expect(prompt.slice(prompt.length - ending.length)).toBe(ending);

  const needsKey = scaleGivenAs === "bar" || (scaleGivenAs === "words" && type !== "findScale");
  expect(Boolean(scaleKey)).toBe(needsKey);
  if (scaleKey) {
    // A real distance needs rounding only where N itself does not end.
    const isWhole = !(type === "findReal" && isRounded(question));
    expect(isEqual(scaleOf(scaleKey), fraction(scaleDenominator))).toBe(isWhole);
    expect(Math.round(toFloat(scaleOf(scaleKey)))).toBe(scaleDenominator);
  }
  expect(isEqual(scaleOf(question), fraction(scaleDenominator))).toBe(!isRounded(question));
  expect(mapCm(question)).toBeLessThanOrEqual(25);

  const solution = solveQuestion(question);
  const shown = formatAnswer(solution).replace(/^≈\s/, "");
  const { value } = readNumber(shown, { unit: solution.unit, getDecimalMark: () => "." });
  expect(value).toBe(answerOf(question));
  expect(String(value)).toMatch(/^\d+(\.\d\d?)?$/);
  expect(isCorrect(solution, value)).toBe(true);
});

test.each(casesOf(bank.filter(isRounded)))(
  "%s needs its rounding, and survives it",
  (_, question) => {
    const [dividend, divisor] = expectedAnswer(question);
    const exact = toFloat([dividend, divisor]);
    expect((dividend * 10n ** 6n) % divisor).not.toBe(0n);
    expect(answerOf(question)).toBe(Number(exact.toFixed(question.answerDecimals)));
    expect(Math.abs(answerOf(question) / exact - 1)).toBeLessThan(0.005);
  },
);

test.each(TYPES)("%s is well stocked", (type) => {
  const questions = ofType(type);
  const distinct = (pick) => new Set(questions.flatMap(pick)).size;
  const count = (matches) => questions.filter(matches).length;
  expect(questions.length).toBeGreaterThanOrEqual(84);
  expect(count(({ picture }) => picture)).toBeGreaterThanOrEqual(12);
  expect(count(isRounded)).toBeGreaterThanOrEqual(2);
  expect(count((question) => mapCm(question) < 1)).toBeGreaterThanOrEqual(2);
  expect(distinct(({ mapUnit, realUnit }) => [mapUnit, realUnit])).toBe(4);
  // A scale is answered after "1:", so Find scale never asks for a fraction.
  expect(distinct(({ scaleGivenAs }) => scaleGivenAs)).toBe(type === "findScale" ? 3 : 4);
  expect(distinct((question) => `${question.scaleDenominator} ${mapCm(question)}`)).toBe(
    questions.length,
  );
});

test.each([
  ["1 cm for some km, as a ratio", "findScale", (q) => mapCm(q) === 1 && q.realUnit === "km"],
  ["what 1 cm stands for", "findReal", (q) => mapCm(q) === 1],
  ["a map distance to round", "findMap", isRounded],
])("several questions ask for %s", (_, type, matches) => {
  expect(ofType(type).filter(matches).length).toBeGreaterThanOrEqual(4);
});

test("ids and prompts are unique, and 3 cm at 1:50000 is there", () => {
  expect(new Set(bank.flatMap(({ id, prompt }) => [id, prompt])).size).toBe(bank.length * 2);
  expect(bank).toContainEqual(
    expect.objectContaining({ type: "findReal", mapValue: 3, realValue: 1.5, answerUnit: "km" }),
  );
});

test("released questions keep their numbers, since stored mistakes refer to them", () => {
  const fields = "id type scaleDenominator mapValue mapUnit realValue realUnit answerUnit scaleKey";
  const numbers = bank
    .slice(0, RELEASED.count)
    .map((question) => fields.split(" ").map((field) => question[field]));
  expect(createHash("sha256").update(JSON.stringify(numbers)).digest("hex")).toBe(RELEASED.sha256);
});
