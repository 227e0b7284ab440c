// Help: the five steps as questions, cut short before the answer.
import { formatNumber, formatUnitFact } from "../format";
import { ladderBetween, unitFactor } from "../units";
import { isEqual, isOne } from "../work/pieces";
import { shortWayOf, STEP } from "../work/plan";
import { workingSteps } from "./steps";
import {
  figureText,
  lengthText,
  meaningOf,
  namesOf,
  placesText,
  reasonFor,
  resultUnit,
  segmentText,
  sentences,
  sumText,
} from "./wording";
import { zerosTip } from "./zeros";

export const CHOICES = { "×": "Multiply", "÷": "Divide" };

const NUMBERLESS_MEANING = "A scale says what a length on the map stands for on the ground.";

/** Changing just 1 km has no sum of its own, and its usual fact would give the result away. */
function conversionTask(written) {
  const { left, operator, result } = written;
  const label = `${figureText(left)} = ?\u00A0${result.unit}`;
  if (!(left.value.eq(1) && operator === "×")) {
    const lead = `${formatUnitFact(left.unit, result.unit)}.`;
    return { lead, tip: zerosTip(written), label, sum: `${sumText(written)} = ?` };
  }
  const ladder = ladderBetween(left.unit, result.unit);
  const rungs = ladder.slice(1).map((unit, index) => [ladder[index], unit]);
  if (rungs.length === 1) return { label, sum: label };
  return {
    lead: `${rungs.map((rung) => formatUnitFact(...rung)).join(", and ")}.`,
    label,
    sum: `${rungs.map((rung) => unitFactor(...rung)).join(" × ")} = ?`,
  };
}

function readingTask(solution) {
  const { ruler, problem } = solution;
  const { from, to } = problem.picture;
  const ends = ruler.isOnBar
    ? `${segmentText(solution)} Read the ruler at both ends of the red one.`
    : `Read the ruler at ${from} and at ${to}.`;
  return {
    lead: sentences(ends, ruler.start > 0 && "Take the first mark from the second."),
    label: `How long is ${namesOf(solution).measured} on the ruler?`,
  };
}

/** How a piece is put to the pupil: a lead, a tip, the label of its field, and the sum itself. */
function taskOf(written, solution) {
  if (written.kind === "convert") return conversionTask(written);
  if (written.kind === "read") return readingTask(solution);
  const sum = `${sumText(written)} = ?`;
  return { tip: zerosTip(written), label: sum, sum };
}

/** Step 2's question, which is about the first sum. */
function choiceOf(solution, [{ kind, left, operator, right, result }, next]) {
  const { wanted, lot } = namesOf(solution);
  const aim = () => {
    if (next?.kind === "count")
      return `You will divide by ${formatNumber(next.right.value)} last. First`;
    if (kind === "compare") return `To find ${wanted}`;
    return result.unit ? `To find the ${wanted}` : `To count the ${lot}s`;
  };
  return {
    question: `${aim()}, do you multiply or divide ${formatNumber(left.value)} by ${formatNumber(right.value)}?`,
    operator,
    reason: reasonFor(kind, solution),
  };
}

/** Where no piece gives the answer, the question does, and the pupil has only to spot it. */
function sumlessEnding(solution) {
  const { known, map, unit } = solution;
  const { here, there } = namesOf(solution);
  const sum = unit
    ? `${lengthText(known)} ${here} = ?\u00A0${unit} ${there}`
    : `${lengthText(map)} on the map = ?\u00A0${map.unit} on the ground`;
  return { lead: "No sum is needed. You already have the number.", sum };
}

function endingOf(last, laterStages, solution) {
  const { map, unit, places, shown, exact } = solution;
  const { lead, tip, sum } = last ? taskOf(last.written, solution) : sumlessEnding(solution);
  const isScaleByConversion = last?.number === STEP.unify && !unit;
  return {
    number: last?.number,
    title: last?.title,
    lead: sentences(
      isScaleByConversion &&
        `N is the real distance in ${map.unit}, as the map distance is ${lengthText(map)}.`,
      laterStages.some(({ written }) => written) &&
        "Here the later sums cancel out, so this one gives the answer.",
      lead,
      !shown.eq(exact) && `Round to ${placesText(places)}.`,
    ),
    tip,
    sum,
  };
}

/**
 * The steps as a list of stages that stops short of the answer. A stage is a part of a step,
 * with a `choice` or a `task` if it must be asked. `ending` is the sum left for the pupil.
 */
export function planGuide(solution) {
  const all = workingSteps(solution).flatMap(({ number, title, parts }) =>
    parts.map((part) => ({ ...part, number, title })),
  );
  const sums = all.map(({ written }) => written).filter((sum) => sum?.step === STEP.compute);
  // That is the last piece of work, unless an earlier one would give the answer away.
  const end = all.findIndex(
    ({ written }) => written && written.kind !== "read" && isEqual(written.piece, solution.work),
  );
  const last = all[end];
  const before = last ? all.slice(0, end) : all.filter(({ number }) => number === STEP.unify);
  const stages = before.map((stage) => ({
    ...stage,
    task: stage.written && {
      ...taskOf(stage.written, solution),
      unit: resultUnit(stage.written, solution),
    },
    choice: stage.number === STEP.formula && sums.length > 0 ? choiceOf(solution, sums) : null,
  }));

  const isAnswerInScale = !last && solution.unit && isOne(shortWayOf(solution).factor);
  return {
    solution,
    meaning: isAnswerInScale ? NUMBERLESS_MEANING : meaningOf(solution, { hidesAnswer: true }),
    stages,
    ending: endingOf(last, last ? all.slice(end + 1) : [], solution),
  };
}

/**
 * The guide after so many replies: the steps written so far, and the stage being asked, if any.
 * `heading` is that of what comes next, unless its step has begun. `helpStep` is its number.
 */
export function guideAt({ solution, stages, ending }, replyCount) {
  const current = stages.filter(({ task, choice }) => task || choice)[replyCount];
  const done = stages.slice(0, current ? stages.indexOf(current) : stages.length);
  const steps = done
    .filter((stage, place) => stage.number !== done[place - 1]?.number)
    .map(({ number, title }) => ({
      number,
      title,
      parts: done.filter((stage) => stage.number === number),
    }));
  const { number, title } = current ?? ending;
  return {
    steps,
    current,
    heading: number && !steps.some((step) => step.number === number) ? { number, title } : null,
    helpStep: number ?? STEP.formula,
    isReading: current?.written?.kind === "read",
    // The meaning and the number line come first, or straight after a reading.
    isOpening: replyCount <= (solution.ruler ? 1 : 0),
  };
}
