import { isCorrect } from "@/domain/grading";
import { solveQuestion } from "@/domain/solve";
import { guideAt, planGuide } from "@/domain/teaching/guide";
import { numberLine } from "@/domain/teaching/numberLine";
import { checkChoice, checkReply } from "@/domain/teaching/replies";
import { readNumber } from "@/domain/typing/readNumber";
import { toFloat } from "../support/fractions";
import { evaluate, falseEquations, numbersIn, plain } from "../support/printed";
import { banked, exercise, forEveryQuestion, linesOf, linesOfSteps } from "../support/questions";
import { bank } from "../support/records";

/** Follows the help to its end. Gives all that was on screen on the way, and the replies. */
function follow(question, reply) {
  const plan = planGuide(solveQuestion(question));
  const texts = [plan.meaning];
  for (let count = 0; ; count += 1) {
    const { steps, current, heading } = guideAt(plan, count);
    const line = numberLine(plan.solution, { hidesAnswer: true });
    expect(steps.map(({ number }) => number)).not.toContain(heading?.number);
    texts.push(...linesOfSteps(steps).flat());
    if (!current) {
      texts.push(plan.ending.lead, plan.ending.tip ?? "", plan.ending.sum);
      return { ...plan, texts: texts.map(plain), line, replyCount: count };
    }
    texts.push(current.choice?.question ?? `${current.task.lead ?? ""} ${current.task.label}`);
    reply?.(current, plan.solution);
  }
}

/** Replies from what is on screen, as a pupil with a calculator would. */
function replyRightly(stage, solution) {
  if (stage.choice) {
    const rightOnes = ["×", "÷"].filter((operator) => !checkChoice(stage, operator));
    expect(rightOnes).toHaveLength(1);
    expect(stage.lines[0].text).toContain(rightOnes[0]);
    return;
  }
  const { sum, unit } = stage.task;
  const own = stage.written.result.value;
  if (/[×÷]/.test(sum)) expect(toFloat(evaluate(sum)) / own.toNumber()).toBeCloseTo(1, 4);
  const { value } = readNumber(own.toFixed(), { unit, limits: "none", getDecimalMark: () => "." });
  expect(checkReply(solution, stage, value)).toBeNull();
  expect(checkReply(solution, stage, value * 1.37).advice).toEqual(expect.any(String));
}

const UNIT_FACTS = [1, 10, 100, 1000, 100000, 1000000];

function expectHelpful(question, reply) {
  const { solution, texts, line, ending } = follow(question, reply);
  expect(texts.flatMap(falseEquations)).toEqual([]);
  expect(texts.join(" ")).not.toMatch(/undefined|null|NaN|false/);

  const sum = plain(ending.sum);
  const answer = solution.shown.toNumber();
  const { mapValue, realValue, scaleKey: key, scaleDenominator, type, picture } = question;
  const givens = [
    type !== "findMap" && mapValue,
    type !== "findReal" && realValue,
    ...(type === "findScale" ? [] : [key?.mapValue, key?.realValue, !key && scaleDenominator]),
  ];
  if (/[×÷]/.test(sum)) {
    expect(isCorrect(solution, toFloat(evaluate(sum)).toFixed(solution.places))).toBe(true);
  } else {
    const rounded = [...givens.filter(Boolean), ...UNIT_FACTS].map(
      (n) => +n.toFixed(solution.places),
    );
    expect(rounded).toContain(answer);
  }

  // The answer's number may show only where the question, or a unit's size, has it already.
  const start = picture?.ruler?.start;
  const marks = start === undefined ? [] : [start, start + mapValue, start + key?.mapValue];
  if (![...givens, ...marks, ...UNIT_FACTS].includes(answer)) {
    const shown = texts.join(" ").replace(/\d decimal place/, "");
    expect(numbersIn(`${shown} ${line.times ?? ""}`)).not.toContain(answer);
  }
  const unknown = {
    findReal: line.own.ground,
    findMap: line.own.map,
    findScale: line.base?.ground,
  };
  const unit = type === "findScale" ? question.mapUnit : question.answerUnit;
  expect(plain(unknown[type] ?? line.own.ground)).toMatch(new RegExp(`^\\? ${unit}\\b`));
  // Ticks can be counted.
  if (line.times?.includes("?")) expect(line.ticks).toEqual([]);
}

test.each([
  ["right replies", replyRightly],
  ["Show me throughout", null],
])("with %s, help ends in a sum that gives the answer, and never shows it", (_, reply) => {
  forEveryQuestion((question) => expectHelpful(question, reply));
});

test.each([
  ["a ratio", banked("b-r1"), 2, "150000 ÷ 100000 = ?"],
  [
    "a count that rounds to the answer",
    exercise(["2 cm", "6 km"], "cm", "3 km"),
    2,
    "0.5 × 2 cm = ?",
  ],
  ["a count that is the answer", exercise(["10 mm", "2 km"], "cm", "3 km"), 1, "3 ÷ 2 = ?"],
  ["a count that does not end", banked("b-m88"), 3, "60 ÷ 15 = ?"],
  ["no conversion", banked("b-r49"), 1, "7 × 5 km = ?"],
  ["a conversion that is the answer", exercise(null, "1 cm", "5 km"), 0, "5 × 100000 = ?"],
  ["a single km", exercise(null, "1 cm", "1 km"), 0, "1000 × 100 = ?"],
  ["no arithmetic", banked("b-r57"), 0, "8.2 cm on the map = ? km on the ground"],
  [
    "a step beyond the limit on answers",
    exercise(1e8, "cm", "38000 km"),
    2,
    "3800000000 cm ÷ 100000000 = ?",
  ],
])("%s", (_, question, replyCount, sum) => {
  const help = follow(question, replyRightly);
  expect([help.replyCount, plain(help.ending.sum)]).toEqual([replyCount, sum]);
  expectHelpful(question);
});

test("no bank question takes more than four replies, the answer included", () => {
  expect(bank.filter((question) => follow(question).replyCount > 3).map(({ id }) => id)).toEqual(
    [],
  );
});

const guideOf = (id) => planGuide(solveQuestion(banked(id)));

test.each([
  ["b-m1", 0, 150, "slip", /^1.5 × 100 = 150 That takes 1 km as 100 cm/],
  ["b-m1", 0, 77, "slip", /Try this sum: 1.5 × 100000 = \?$/],
  ["b-s1", 0, 15000, "slip", /10 times too small/],
  ["b-s84", 0, 5, "slip", /5 cm is the whole bar\. A segment is one block of the bar/],
  ["b-r80", 0, 5.5, "slip", /only the end mark/],
  ["b-r78", 0, 8, "slip", /short marks are half centimetres/],
  ["b-m1", 0, 1500, "good", /^That is the right length, in m\. .* in cm: 1 m = 100 cm\.$/],
  ["b-s14", 0, 3, "good", /what 1 cm stands for, in km\. N is that length in cm/],
  ["b-m88", 2, 2.67, "good", /^That counts the segments\. .* 40 × 1.5 cm = \?$/],
  ["b-r1", 1, 1.5, "1.5 km", /^That is the answer itself, in km\./],
  ["b-s14", 0, 300000, "1:300000", /^That is N, the answer itself\./],
])("%s, after %d replies: %d", (id, count, value, kind, said) => {
  const plan = guideOf(id);
  const { fact, sum, advice, isGoodWork, answer } = checkReply(
    plan.solution,
    guideAt(plan, count).current,
    value,
  );
  expect(plain(`${sum ?? fact} ${advice}`)).toMatch(said);
  expect(plain(answer?.text ?? (isGoodWork ? "good" : "slip"))).toBe(kind);
});

test("the choice is about the next sum, and a wrong one is told why", () => {
  const choice = (id) => guideAt(guideOf(id), 1).current;
  expect(checkChoice(choice("b-m1"), "×").advice).toMatch(/smaller.*so divide/);
  expect(choice("b-m88").choice.question).toMatch(/divide by 15 last.* 40 by 1.5\?$/);
  expect(checkChoice(choice("b-m88"), "×")).toBeNull();
});

test("a sum with many zeros says how to do it", () => {
  expect(guideOf("b-m45").ending.tip).toBe("Cross off six zeros from the end of each number.");
  expect(guideOf("b-r1").ending.tip).toBe("Move the point five places left.");
  expect(guideOf("b-r49").ending.tip).toBeNull();
});

test("the meaning leaves out the length that is the answer", () => {
  const meaning = (question) => planGuide(solveQuestion(question)).meaning;
  expect(plain(meaning(exercise(50000, "2 cm", "km")))).toContain("which is 0.5 km");
  expect(meaning(exercise(50000, "1 cm", "km"))).not.toContain("0.5");
});

test("a question with a ruler begins with its reading, and names the two ends", () => {
  const measured = bank.filter(({ picture }) => picture?.ruler);
  expect(measured.length).toBeGreaterThan(20);
  for (const { id, picture } of measured) {
    const { steps, current, isReading } = guideAt(guideOf(id), 0);
    expect([id, steps, isReading]).toEqual([id, [], true]);
    expect(current.task.lead).toContain(
      picture.ruler.along === "bar"
        ? "A segment is one block"
        : `${picture.from} and at ${picture.to}`,
    );
    expect(linesOf(solveQuestion(banked(id)))[0][0]).toMatch(/runs from .* on the ruler/);
  }
});
