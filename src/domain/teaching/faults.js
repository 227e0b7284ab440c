// Each way in which one piece of work goes wrong, defined once:
//   ways(piece, route)    its variants for this piece. Without it, there is always one
//   instead(piece, way)   what the pupil worked in the piece's place
//   says(found)           what went wrong
//   fix(found)            the reminder that mends it
//   isMethod              it belongs to the formula, and not to the piece's own step
// `found` is { piece, way, route, slip }.
import { runsOn } from "../decimal";
import { formatQuantity, formatUnitFact } from "../format";
import { barValues } from "../map/legend";
import { ladderBetween, unitFactor } from "../units";
import { conversionIn, given, isIdle, isOne, piece, valueOf, workedPieces } from "../work/pieces";
import { STEP } from "../work/plan";
import {
  factOf,
  lengthText,
  namesOf,
  numberText,
  OPERATOR_VERBS,
  reasonFor,
  segmentText,
} from "./wording";

const OPPOSITES = { "×": "÷", "÷": "×" };
const UNIT_WORDS = { cm: "cm", m: "metres" };
const MISREADING_CM = 0.5;

const onlyIf = (applies) => (applies ? [null] : []);
const flipped = (part) => piece({ ...part, operator: OPPOSITES[part.operator] });
const ladderOf = (part) => ladderBetween(part.left.unit, part.unit);
const unitFact = (found) => factOf(found.piece);
const reason = (found) => reasonFor(found.piece.kind, found.route);

const withFactors = (part, ...factors) =>
  factors.reduce((left, factor) => piece({ ...part, left, right: given(factor) }), part.left);

const readAs = (part, length) => piece({ ...part, left: given(length), right: given(0) });

const READING_FAULTS = {
  endMark: {
    ways: (_, { ruler }) => onlyIf(ruler.start > 0),
    instead: (part) => readAs(part, valueOf(part.left)),
    says: () => "That reads only the end mark.",
    fix: ({ route: { ruler } }) => `The first mark is ${ruler.start}, so take ${ruler.start} away.`,
  },
  wholeBar: {
    ways: (part, { ruler, problem }) =>
      ruler.isOnBar ? [valueOf(part).times(barValues(problem.scaleKey).length - 1)] : [],
    instead: readAs,
    says: ({ piece, way }) => `${formatQuantity(way, piece.unit)} is the whole bar.`,
    fix: ({ route }) => `${segmentText(route)} Measure just that.`,
  },
  halfOut: {
    ways: (part) =>
      [MISREADING_CM, -MISREADING_CM].map((gap) => valueOf(part).plus(gap)).filter((cm) => cm > 0),
    instead: readAs,
    says: ({ piece, way, route }) =>
      `That reads ${namesOf(route).measured} as ${formatQuantity(way, piece.unit)}.`,
    fix: () => "Read the ruler again. Its short marks are half centimetres.",
  },
};

export const CONVERSION_FAULTS = {
  unconverted: {
    instead: (part) => part.left,
    says({ piece: { step, left, unit }, slip }) {
      if (step === STEP.unify) return `The ${lengthText(left)} was not changed to ${unit}.`;
      return slip.faults.length === 1
        ? `That is in ${left.unit}.`
        : `The result is then in ${left.unit}.`;
    },
    fix: ({ piece }) =>
      (piece.step === STEP.unify ? "" : `Change it to ${piece.unit}: `) + factOf(piece),
  },
  stoppedShort: {
    ways: (part) => ladderOf(part).slice(1, -1),
    instead: (part, unit) => withFactors(part, unitFactor(part.left.unit, unit)),
    says: ({ way }) => `That stops at ${UNIT_WORDS[way]}.`,
    fix: ({ piece, way }) => `Go on to ${piece.unit}: ${formatUnitFact(way, piece.unit)}.`,
  },
  mmAsCm: {
    ways: (part) => onlyIf(part.left.unit === "mm" && part.unit !== "cm"),
    instead: (part) => withFactors(part, unitFactor("cm", part.unit)),
    says: () => "That takes the mm as cm.",
    fix: unitFact,
  },
  shortKm: {
    ways: (part) => (ladderOf(part)[0] === "km" && ladderOf(part).length > 2 ? [1000, 100] : []),
    instead: (part, cm) =>
      withFactors(part, cm, ...(ladderOf(part).includes("mm") ? [unitFactor("cm", "mm")] : [])),
    says: ({ way }) => `That takes ${formatQuantity(1, "km")} as ${formatQuantity(way, "cm")}.`,
    fix: () => `In fact ${formatUnitFact("km", "cm")}.`,
  },
  convertedBackwards: {
    instead: flipped,
    says: ({ piece: { left, unit, operator } }) =>
      `To change ${left.unit} to ${unit}, ${OPERATOR_VERBS[operator]}.`,
    fix: unitFact,
  },
};

function whatWasDone({ piece, route, slip }) {
  const done = workedPieces(slip.work).filter(({ kind }) => kind !== "read");
  if (piece.kind === "count" && !isOne(route.to)) {
    return `That reads the scale as if it were for ${formatQuantity(1, piece.right.unit)}.`;
  }
  if (slip.work.kind === "count" && !isIdle(slip.work)) {
    return `That only counts the ${namesOf(route).lot}s.`;
  }
  return done.length === 1 && done[0].kind === "convert"
    ? `That only changes ${conversionIn(route.work).left.unit} to ${done[0].unit}.`
    : `That leaves out the ${numberText(piece.right)}.`;
}

export const SUM_FAULTS = {
  wrongOperation: { isMethod: true, instead: flipped, says: reason },
  backwards: {
    isMethod: true,
    ways: ({ left }) => onlyIf(!isOne(left) && (left.kind !== "count" || isIdle(left))),
    instead: (part) => piece({ ...part, left: part.right, operator: "÷", right: part.left }),
    says: (found) =>
      found.piece.operator === "×" ? reason(found) : "That division is upside down.",
    fix: ({ piece }) => piece.operator === "÷" && `Divide by ${numberText(piece.right)}.`,
  },
  leftOut: { instead: (part) => part.left, says: whatWasDone, fix: reason },
  scaleAlone: {
    ways: ({ operator, left }) => onlyIf(operator === "×" && !runsOn(valueOf(left))),
    instead: (part) => part.right,
    says: ({ route }) => `That is what just ${lengthText(route.from)} stands for.`,
    fix: ({ piece, route }) =>
      `${lengthText(route.known)} is ${numberText(piece.left)} times that length, so multiply.`,
  },
};

const FAULTS_BY_KIND = { read: READING_FAULTS, convert: CONVERSION_FAULTS };

/** All that can go wrong with a piece, each as { fault, piece, way }. */
export const faultsOf = (part, route) =>
  Object.values(FAULTS_BY_KIND[part.kind] ?? SUM_FAULTS).flatMap((fault) =>
    (fault.ways?.(part, route) ?? [null]).map((way) => ({ fault, piece: part, way })),
  );
