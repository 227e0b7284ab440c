import { isCorrect } from "@/domain/grading";
import { solveQuestion } from "@/domain/solve";
import { guideAt, planGuide } from "@/domain/teaching/guide";
import { numberLine } from "@/domain/teaching/numberLine";
import { checkChoice, checkReply } from "@/domain/teaching/replies";
import { readNumber } from "@/domain/typing/readNumber";
import { fraction, isEqual, toFloat } from "../support/fractions";
import { grid } from "../support/grid";
import { evaluate, numbersIn, plain } from "../support/printed";
import { followTip, keyIn, readRuler, workOut, workPicture } from "../support/pupil";
import { bank } from "../support/records";

const QUESTIONS = { "bank question": bank, "question of the grid": grid() };

/** Types a number as an answer. Offered its readings, the pupil taps the one that was meant. */
function isAccepted(solution, value) {
  const read = (text) =>
    readNumber(text, { unit: solution.unit, limits: "answer", getDecimalMark: () => "." });
  const reading = read(String(value));
  const values = reading.choices?.map(({ text }) => read(text).value) ?? [reading.value];
  return values.includes(value) && isCorrect(solution, value);
}

const isTipTrue = ({ sum, tip }) => !tip || isEqual(followTip(sum, tip), evaluate(sum));

/** The pupil tries Multiply, does as told, and then expects to be asked for that very sum. */
function isChoiceKept(plan, count) {
  const { current } = guideAt(plan, count);
  const told = checkChoice(current, "×")?.advice.match(/(multiply|divide)\.$/i)[1];
  const operator = /divide/i.test(told) ? "÷" : "×";
  const { sum } = guideAt(plan, count + 1).current?.task ?? plan.ending;
  const numbers = numbersIn(current.choice.question).slice(-2);
  return (
    !checkChoice(current, operator) &&
    sum.includes(operator) &&
    String(numbersIn(sum)) === String(numbers)
  );
}

/** With no sum to do, the answer is the other length of the scale, or the known one. */
function spotAnswer(question, { ending }) {
  const [known] = numbersIn(ending.sum);
  const { type, scaleKey: key, scaleDenominator, realValue, realUnit, mapUnit } = question;
  if (type === "findScale") return workOut({ sum: `${realValue} ${realUnit} = ? ${mapUnit}` });
  const pair = key ? [key.mapValue, key.realValue] : [1, scaleDenominator];
  const [from, to] = type === "findReal" ? pair : pair.reverse();
  return fraction(from === 1 && to === 1 ? known : to);
}

/** Where the pupil was told that they were wrong. */
function blameIn(question) {
  const plan = planGuide(solveQuestion(question));
  const { solution, ending } = plan;
  const blame = [];
  const pictured = workPicture(numberLine(solution, { hidesAnswer: true }).description);
  const fromPicture = pictured && keyIn(pictured, question.prompt);
  if (pictured && !isAccepted(solution, fromPicture)) blame.push("the picture’s ?");

  for (let count = 0; guideAt(plan, count).current; count += 1) {
    const { current, isReading } = guideAt(plan, count);
    if (current.choice) {
      if (!isChoiceKept(plan, count)) blame.push(current.choice.question);
      continue;
    }
    const reply = toFloat(isReading ? readRuler(question) : workOut(current.task));
    if (checkReply(solution, current, reply) || !isTipTrue(current.task))
      blame.push(current.task.label);
    const early = pictured && checkReply(solution, current, fromPicture);
    if (early && !isAccepted(solution, early.answer?.value))
      blame.push("the picture’s ?, in a step");
  }

  const last = /on the (map|ground)/.test(ending.sum)
    ? spotAnswer(question, plan)
    : workOut(ending);
  if (!isAccepted(solution, keyIn(last, ending.lead)) || !isTipTrue(ending)) blame.push(ending.sum);
  return blame.map((place) => plain(`${question.prompt} → ${place}`));
}

test.each(Object.keys(QUESTIONS))(
  "a pupil who follows help, its tips or the picture is right on every %s",
  (name) => {
    expect(QUESTIONS[name].length).toBeGreaterThan(250);
    expect(QUESTIONS[name].flatMap(blameIn)).toEqual([]);
  },
);
