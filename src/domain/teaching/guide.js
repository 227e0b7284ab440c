import { Decimal } from "../decimal";
import { formatNumber, formatQuantity, formatUnitFact } from "../format";
import { isWithinTolerance } from "../grading";
import { ladderBetween, unitFactor } from "../units";
import { given, isOne, piece } from "../work/pieces";
import { STEP } from "../work/plan";
import { diagnose } from "./diagnose";
import { slipsIn } from "./slips";
import { workingSteps } from "./steps";
import {
  figureText,
  lengthText,
  meaningOf,
  namesOf,
  placesText,
  reasonFor,
  resultUnit,
  sumText,
} from "./wording";

export const CHOICES = { "×": "Multiply", "÷": "Divide" };

const NUMBERLESS_MEANING = "A scale says what a length on the map stands for on the ground.";

/** Changing just 1 km has no sum of its own, and its usual fact would give the result away. */
function conversionTask(written) {
  const { left, operator, result } = written;
  const why = written.step === STEP.unify ? "The units must match. " : "";
  const equation = `${figureText(left)} = ?\u00A0${result.unit}`;
  if (!(left.value.eq(1) && operator === "×")) {
    const fact = `${why}${formatUnitFact(left.unit, result.unit)}.`;
    return { lead: fact, label: equation, sum: `${sumText(written)} = ?` };
  }
  const ladder = ladderBetween(left.unit, result.unit);
  const rungs = ladder.slice(1).map((unit, index) => [ladder[index], unit]);
  if (rungs.length === 1) return { lead: why.trim() || null, label: equation, sum: equation };
  return {
    lead: `${why}${rungs.map((rung) => formatUnitFact(...rung)).join(", and ")}.`,
    label: equation,
    sum: `${rungs.map((rung) => unitFactor(...rung)).join(" × ")} = ?`,
  };
}

/** How a piece is put to the pupil: a lead, the label of its field, and the sum itself. */
function taskOf(written, solution) {
  if (written.kind === "convert") return conversionTask(written);
  const sum = `${sumText(written)} = ?`;
  if (written.kind !== "read") return { lead: null, label: sum, sum };
  const what = solution.problem.picture.ruler.along === "bar" ? "one segment" : "the route";
  const lead = "Read the ruler at both ends, and take the first mark from the second.";
  return { lead, label: `How long is ${what} on the map?`, sum: null };
}

function choiceOf(solution, sums) {
  const { known, wanted, lot } = namesOf(solution);
  const { kind, operator, right } = sums.find((sum) => sum.kind === "count") ?? sums[0];
  const by = kind === "compare" ? "the map distance" : formatNumber(right.value);
  const aim =
    kind === "count" && !isOne(solution.to)
      ? `count the ${lot}s of ${lengthText(solution.from)}`
      : `find ${kind === "compare" ? wanted : `the ${wanted}`}`;
  return {
    question: `To ${aim}, do you multiply or divide the ${known} by ${by}?`,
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

/**
 * The steps as a list of stages that stops short of the answer. A stage is a part of a step,
 * with a `choice` or a `task` if it must be asked. `ending` is the sum left for the pupil.
 */
export function planGuide(solution) {
  const { places, shown, exact } = solution;
  const all = workingSteps(solution).flatMap(({ number, title, parts }) =>
    parts.map((part) => ({ ...part, number, title })),
  );
  const sums = all.map(({ written }) => written).filter((sum) => sum?.step === STEP.compute);
  const last = all.find(
    ({ written }) => written?.kind !== "read" && written?.result.value.round(places).eq(shown),
  );
  const before = last ? all.slice(0, all.indexOf(last)) : all.filter(({ number }) => number === 1);
  const stages = before.map((stage) => ({
    ...stage,
    task: stage.written && {
      ...taskOf(stage.written, solution),
      unit: resultUnit(stage.written, solution),
    },
    choice: stage.number === STEP.formula && sums.length > 0 ? choiceOf(solution, sums) : null,
  }));

  const { lead, sum } = last ? taskOf(last.written, solution) : sumlessEnding(solution);
  const isScaleByConversion = last?.number === STEP.unify && !solution.unit && isOne(solution.map);
  const leads = [
    isScaleByConversion &&
      `N is the real distance in ${solution.map.unit}, as the map distance is ${formatQuantity(1, solution.map.unit)}.`,
    lead,
    !shown.eq(exact) && `Round to ${placesText(places)}.`,
  ];
  return {
    solution,
    meaning: last ? meaningOf(solution) : NUMBERLESS_MEANING,
    stages,
    ending: {
      number: last?.number,
      title: last?.title,
      lead: leads.filter(Boolean).join(" "),
      sum,
    },
  };
}

/** The guide after so many replies: the steps written so far, and the stage being asked. */
export function guideAt({ stages }, replyCount) {
  const asked = stages.filter(({ task, choice }) => task || choice)[replyCount];
  const index = asked ? stages.indexOf(asked) : stages.length;
  const done = stages.slice(0, index);
  const steps = done
    .filter((stage, place) => stage.number !== done[place - 1]?.number)
    .map(({ number, title }) => ({
      number,
      title,
      parts: done.filter((stage) => stage.number === number),
    }));
  return {
    steps,
    current: asked && { ...asked, index },
    isReading: asked?.written?.kind === "read",
  };
}

/** Null for the right operator. Otherwise a diagnosis. */
export const checkChoice = ({ choice }, operator) =>
  operator === choice.operator ? null : { fact: "Not quite.", advice: choice.reason };

/** Null for a right reply to a stage's task. Otherwise a diagnosis, which always has advice. */
export function checkReply(solution, { written, task }, value) {
  if (isWithinTolerance(Decimal(value), written.result.value)) return null;
  const [left, right] = [written.left, written.right].map(({ value, unit }) => given(value, unit));
  const work = piece({ ...written, left, right, unit: written.result.unit });
  // The other slips of a sum are about its method, which step 2 has settled.
  const slips = slipsIn(work).filter(({ fault }) => !["leftOut", "scaleAlone"].includes(fault));
  const diagnosis = diagnose(solution, value, work, slips);
  const retry = task.sum ? `Try this sum: ${task.sum}` : "Look again at the marks on the ruler.";
  return { ...diagnosis, advice: diagnosis.advice ?? retry };
}
