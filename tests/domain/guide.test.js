import { isCorrect } from "@/domain/grading";
import { solveQuestion } from "@/domain/solve";
import { checkChoice, checkReply, guideAt, planGuide } from "@/domain/teaching/guide";
import { numberLine } from "@/domain/teaching/numberLine";
import { readNumber } from "@/domain/typing/readNumber";
import { toFloat } from "../support/fractions";
import { evaluate, falseEquations, numbersIn, plain } from "../support/printed";
import { banked, exercise, forEveryQuestion, linesOfSteps } from "../support/questions";
import { bank } from "../support/records";

/** Follows the help to its end. Gives all that was on screen on the way, and the replies. */
function follow(question, reply) {
  const plan = planGuide(solveQuestion(question));
  const texts = [plan.meaning];
  for (let count = 0; ; count += 1) {
    const { steps, current, isReading } = guideAt(plan, count);
    const line = numberLine(plan.solution, { hidesAnswer: true, hidesReading: isReading });
    texts.push(...linesOfSteps(steps).flat());
    if (!current) {
      texts.push(plan.ending.lead, plan.ending.sum);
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
  expect(unknown[type] ?? "?").toBe("?");
}

test.each([
  ["right replies", replyRightly],
  ["Show me throughout", null],
])("with %s, help ends in a sum that gives the answer, and never shows it", (_, reply) => {
  forEveryQuestion((question) => expectHelpful(question, reply));
});

test.each([
  ["a ratio", banked("b-r1"), 2, "150000 ÷ 100000 = ?"],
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

test("a wrong reply is explained by its own slip", () => {
  const plan = planGuide(solveQuestion(banked("b-m1")));
  const miss = (value) => checkReply(plan.solution, guideAt(plan, 0).current, value);
  expect(plain(miss(1500).sum)).toBe("1.5 × 1000 = 1500");
  expect(miss(1500).advice).toMatch(/stops at metres/);
  expect(plain(miss(77).advice)).toBe("Try this sum: 1.5 × 100000 = ?");
  expect(checkChoice(guideAt(plan, 1).current, "×").advice).toMatch(/smaller.*so divide/);
});
