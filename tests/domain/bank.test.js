import { isCorrect } from "@/domain/grading";
import { formatAnswer, solveQuestion } from "@/domain/solve";
import { workingSteps } from "@/domain/teaching/steps";
import { readNumber } from "@/domain/typing/readNumber";
import { fraction, inCm, isEqual, over, toFloat } from "../support/fractions";
import { answerOf, bank } from "../support/records";

const plain = (text) => text.replace(/\u202F/g, "");

const scaleOf = ({ mapValue, mapUnit, realValue, realUnit }) =>
  over(inCm(realValue, realUnit), inCm(mapValue, mapUnit));

const distancesOf = ({ mapValue, mapUnit, realValue, realUnit }) => [
  `${mapValue} ${mapUnit}`,
  `${realValue} ${realUnit}`,
];

function givensOf(question) {
  const [map, real] = distancesOf(question);
  if (question.type === "findScale") return [map, real];
  const mark = question.scaleGivenAs === "fraction" ? "/" : ":";
  const scale = question.scaleKey
    ? distancesOf(question.scaleKey)
    : [`1${mark}${question.scaleDenominator}`];
  return [...scale, question.type === "findMap" ? real : map];
}

test.each(bank.map((question) => [question.id, question]))("%s is sound", (id, question) => {
  const { type, prompt, answerUnit, scaleDenominator, scaleKey, scaleGivenAs } = question;
  expect(id).toMatch(/^b-/);
  expect(question.source).toBe("bank");

  const printed = plain(prompt.replace("1/N", "")).match(
    /\d[\d.:/]*\d( [mck]?m\b)?|\d( [mck]?m\b)?/g,
  );
  expect(printed.sort()).toEqual(givensOf(question).sort());
  if (type !== "findScale") expect(prompt).toMatch(new RegExp(`, in ${answerUnit}\\?$`));

  for (const distances of [question, scaleKey ?? question]) {
    expect(isEqual(scaleOf(distances), fraction(scaleDenominator))).toBe(true);
  }
  if (scaleGivenAs === "bar") expect(scaleKey).toBeDefined();
  expect(toFloat(inCm(question.mapValue, question.mapUnit))).toBeLessThanOrEqual(25);

  const solution = solveQuestion(question);
  const answer = formatAnswer(solution);
  const { value } = readNumber(answer, { unit: solution.unit, getDecimalMark: () => "." });
  expect(value).toBe(answerOf(question));
  expect(String(value)).toMatch(/^\d+(\.\d\d?)?$/);
  expect(isCorrect(solution, value)).toBe(true);

  const stepOne = workingSteps(solution)[0].lines.map(({ text }) => ` ${text}`);
  expect(stepOne.join("")).not.toContain(` ${answer}`);
});

test.each(["findScale", "findMap", "findReal"])("%s is well stocked", (type) => {
  const questions = bank.filter((question) => question.type === type);
  const distinct = (pick) => new Set(questions.flatMap(pick)).size;
  expect(questions.length).toBeGreaterThanOrEqual(60);
  expect(distinct(({ mapUnit, realUnit }) => [mapUnit, realUnit])).toBe(4);
  expect(distinct(({ scaleGivenAs }) => scaleGivenAs)).toBe(4);
  expect(distinct((q) => `${q.scaleDenominator} ${toFloat(inCm(q.mapValue, q.mapUnit))}`)).toBe(
    questions.length,
  );
});

test("ids and prompts are unique, and 3 cm at 1:50000 is there", () => {
  expect(new Set(bank.flatMap(({ id, prompt }) => [id, prompt])).size).toBe(bank.length * 2);
  expect(bank).toContainEqual(
    expect.objectContaining({ type: "findReal", mapValue: 3, realValue: 1.5, answerUnit: "km" }),
  );
});
