import { formatQuantity, formatUnitFact } from "../format";
import { ladderBetween } from "../units";
import { isOne } from "../work/pieces";
import { STEP } from "../work/plan";
import { lengthText, mapUnitOf, namesOf, numberText, OPERATOR_VERBS, reasonFor } from "./wording";

const UNIT_WORDS = { cm: "cm", m: "metres" };

export const factOf = ({ left, unit }) => `${formatUnitFact(left.unit, unit)}.`;

const UNIT_ADVICE = {
  unconverted: ({ piece }) =>
    piece.step === STEP.finish
      ? `That is in ${piece.left.unit}, but the answer is wanted in ${piece.unit}. ${factOf(piece)}`
      : `The ${lengthText(piece.left)} was not changed to ${piece.unit}. ${factOf(piece)}`,
  stoppedShort: ({ piece, unit }) =>
    `That stops at ${UNIT_WORDS[unit]}. Go on to ${piece.unit}: ` +
    factOf(piece.step === STEP.finish ? { ...piece, left: { unit } } : piece),
  mmAsCm: ({ piece }) => `That takes the mm as cm. ${factOf(piece)}`,
  wrongFactor({ piece, taken }) {
    const one = formatQuantity(1, ladderBetween(piece.left.unit, piece.unit)[0]);
    return `That takes ${one} as ${formatQuantity(...taken)}, but ${factOf(piece)}`;
  },
  convertedBackwards: ({ piece }) =>
    `To change ${piece.left.unit} to ${piece.unit}, ${OPERATOR_VERBS[piece.operator]}. ${factOf(piece)}`,
};

function leftOutAdvice({ piece }, solution) {
  const { kind, left, right } = piece;
  const { lot } = namesOf(solution);
  if (kind === "count" && !isOne(solution.to)) {
    const one = formatQuantity(1, right.unit);
    return `That reads the scale as if it were for ${one}. ${reasonFor(kind, solution)}`;
  }
  const done =
    kind === "repeat" && !isOne(solution.from) && left.kind === "count"
      ? `counts the ${lot}s`
      : "changes the unit";
  return `That only ${done}. ${reasonFor(kind, solution)}`;
}

function scaleAloneAdvice({ piece }, solution) {
  const { route, from } = solution;
  const one = route === "key" ? lengthText(from) : formatQuantity(1, mapUnitOf(solution));
  const { known } = namesOf(solution);
  return route === "key" && piece.left.kind !== "count"
    ? `That leaves out the ${known}.`
    : `That is what just ${one} stands for. It leaves out the ${known}.`;
}

const rightOperation = ({ piece }, solution) => reasonFor(piece.kind, solution);

const SUM_ADVICE = {
  wrongOperation: rightOperation,
  dividedBackwards: rightOperation,
  upsideDown({ piece }, solution) {
    const divisor = piece.kind === "compare" ? "the map distance" : numberText(piece.right);
    return `That division is upside down. Divide by ${divisor}.`;
  },
  swapped: (_, solution) =>
    `That uses the scale the wrong way round. ${reasonFor("count", solution)} ${reasonFor("repeat", solution)}`,
  leftOut: leftOutAdvice,
  scaleAlone: scaleAloneAdvice,
  endMark: ({ piece }) =>
    `That reads only the end mark. The first mark is ${numberText(piece.right)}, so take ${numberText(piece.right)} away.`,
};

/** The advice that follows the pupil's own sum. */
export function adviceFor(slip, solution) {
  if (!slip.isByWayOfRatio)
    return (UNIT_ADVICE[slip.fault] ?? SUM_ADVICE[slip.fault])(slip, solution);
  const wrong = UNIT_ADVICE[slip.fault]?.(slip) ?? "That swaps the map and the ground.";
  return `${wrong} This scale can be used as it stands, without 1:N.`;
}

/** What to do first, for a pupil who has done nothing yet. */
export function firstMove(pieces, solution) {
  const sum = pieces.find(({ step }) => step === STEP.compute);
  const conversion = pieces.find(({ kind }) => kind === "convert");
  if (sum) return reasonFor(sum.kind, solution);
  return conversion
    ? `Change ${conversion.left.unit} to ${conversion.unit}: ${factOf(conversion)}`
    : "";
}
