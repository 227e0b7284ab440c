// What help says to a reply. Null means that it is right.
import { Decimal } from "../decimal";
import { formatQuantity, formatUnitFact } from "../format";
import { isCorrect, isWithinTolerance } from "../grading";
import { MAX_DECIMALS } from "../limits";
import { changeUnit, UNITS } from "../units";
import { given, isOne, piece, valueOf, workedPieces } from "../work/pieces";
import { shortWayOf } from "../work/plan";
import { diagnosePiece } from "./diagnose";
import { slipsAlong } from "./slips";
import { lengthText, namesOf } from "./wording";

export const checkChoice = ({ choice }, operator) =>
  operator === choice.operator ? null : { fact: "Not quite.", advice: choice.reason };

/** Good work that this step does not ask for, each as [value, fact, advice]. */
function otherGoodWork(solution, { written, task }) {
  const { value, unit } = written.result;
  const inOtherUnits = (unit ? UNITS : []).map((other) => [
    changeUnit(value, unit, other),
    `That is the right length, in ${other}.`,
    `This step asks for it in ${unit}: ${formatUnitFact(other, unit)}.`,
  ]);

  const { from, to, factor, partner } = shortWayOf(solution);
  const thisStep = task.sum ? `This step comes first: ${task.sum}` : "The reading comes first.";
  const pieces = workedPieces(solution.work);
  const ahead = [
    !isOne(from) && [valueOf(factor), `That counts the ${namesOf(solution).lot}s.`],
    !solution.unit && [
      changeUnit(solution.exact, to.unit, partner.unit),
      `That is what ${lengthText(from)} stands for, in ${partner.unit}. N is that length in ${to.unit}.`,
    ],
    ...pieces
      .slice(pieces.indexOf(written.piece) + 1)
      .map((later) => [valueOf(later), "That is right for a later step."]),
  ];
  return [...inOtherUnits, ...ahead.filter(Boolean).map((work) => [...work, thisStep])];
}

function slipIn(solution, { written, task }, value) {
  const [left, right] = [written.left, written.right].map((part) => given(part.value, part.unit));
  const work = piece({ ...written.piece, left, right });
  const diagnosis = diagnosePiece(work, slipsAlong({ ...solution, work }), value);
  const retry = task.sum ? `Try this sum: ${task.sum}` : task.lead;
  return { ...diagnosis, advice: diagnosis.advice ?? retry };
}

/**
 * Gives a diagnosis, which always has advice. A reply that is right for something else is
 * `isGoodWork`. If that is the question itself, `answer` is { value, text }, ready to submit.
 */
export function checkReply(solution, stage, value) {
  const typed = Decimal(value);
  if (isWithinTolerance(typed, stage.written.result.value)) return null;

  const { unit } = solution;
  const answer = typed.round(MAX_DECIMALS);
  if (isCorrect(solution, answer)) {
    return {
      isGoodWork: true,
      fact: unit ? `That is the answer itself, in ${unit}.` : "That is N, the answer itself.",
      advice: "Submit it, or finish this step.",
      answer: { value: answer.toNumber(), text: formatQuantity(answer, unit) },
    };
  }
  const [, fact, advice] =
    otherGoodWork(solution, stage).find(([other]) => isWithinTolerance(typed, other)) ?? [];
  return fact ? { isGoodWork: true, fact, advice } : slipIn(solution, stage, value);
}
