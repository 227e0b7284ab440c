// A slip is the work with one thing done wrong: { work, fault, piece }, where piece is the
// one that was mishandled. advice.js has the words for each fault.
import { ladderBetween, unitFactor, UNITS } from "../units";
import {
  convert,
  given,
  isIdle,
  isPiece,
  piece,
  piecesOf,
  rework,
  valueOf,
  workedPieces,
} from "../work/pieces";
import { byRatio, compare, STEP } from "../work/plan";
import { mapUnitOf, namesOf } from "./wording";

const OPPOSITES = { "×": "÷", "÷": "×" };

const flipped = (part) => piece({ ...part, operator: OPPOSITES[part.operator] });

/** Between km and mm a pupil may go by way of cm, and take 1 km as 1000 cm or 100 cm. */
function wrongKmOnTheWayToMm(part) {
  if (ladderBetween(part.left.unit, part.unit).length < UNITS.length) return [];
  return [unitFactor("km", "m"), unitFactor("m", "cm")].map((factor) => ({
    fault: "wrongFactor",
    taken: [factor, "cm"],
    instead: piece({
      ...part,
      left: piece({ ...part, right: given(factor) }),
      right: given(unitFactor("cm", "mm")),
    }),
  }));
}

function conversionFaults(part) {
  const [from, to] = [part.left.unit, part.unit];
  const ladder = ladderBetween(from, to);
  const withFactor = (...units) => piece({ ...part, right: given(unitFactor(...units)) });
  return [
    { fault: "unconverted", instead: part.left },
    ...ladder.slice(1, -1).flatMap((unit) => [
      { fault: "stoppedShort", unit, instead: withFactor(from, unit) },
      from === "mm" && unit === "cm"
        ? { fault: "mmAsCm", instead: withFactor(unit, to) }
        : {
            fault: "wrongFactor",
            taken: [unitFactor(unit, to), ladder[ladder.length - 1]],
            instead: withFactor(unit, to),
          },
    ]),
    ...wrongKmOnTheWayToMm(part),
    { fault: "convertedBackwards", instead: flipped(part) },
  ];
}

function sumFaults(part) {
  const { left, operator, right } = part;
  return [
    { fault: "wrongOperation", instead: flipped(part) },
    {
      fault: operator === "×" ? "dividedBackwards" : "upsideDown",
      instead: piece({ ...part, left: right, operator: "÷", right: left }),
    },
    { fault: "leftOut", instead: left },
    ...(operator === "×" ? [{ fault: "scaleAlone", instead: right }] : []),
  ];
}

function faultsOf(part) {
  if (part.kind === "convert") return conversionFaults(part);
  if (part.kind === "read") return [{ fault: "endMark", instead: part.left }];
  return isIdle(part) ? [] : sumFaults(part);
}

const unconverted = (work) => rework(work, (part) => (part.kind === "convert" ? part.left : part));

/** Every slip in a tree of work. Someone with the wrong method may or may not change units. */
export function slipsIn(work) {
  return piecesOf(work).flatMap((target) =>
    faultsOf(target).flatMap(({ instead, ...fault }) => {
      const wrong = rework(work, (part, original) => (original === target ? instead : part));
      const slip = { ...fault, piece: target, work: wrong };
      return target.step === STEP.compute ? [slip, { ...slip, work: unconverted(wrong) }] : [slip];
    }),
  );
}

/** The short way with a ratio: first find what 1 cm stands for, in the ground's unit. */
function shortWaySlips(solution) {
  const { problem, known, n, work } = solution;
  const isFromMap = problem.type === "findReal";
  const groundUnit = isFromMap ? problem.answerUnit : known.unit;
  const perUnit = convert({ ...n, unit: mapUnitOf(solution) }, groundUnit);
  const target = piecesOf(work).find(({ step }) => step === STEP.compute);
  if (!isPiece(perUnit) || isIdle(target)) return [];
  return [
    {
      fault: "wrongOperation",
      piece: target,
      work: flipped({ ...target, left: known, right: perUnit }),
    },
    { fault: "scaleAlone", piece: target, work: perUnit },
  ];
}

function keySlips({ problem, known, from, to, work }) {
  const [map, real] = problem.type === "findReal" ? [from, to] : [to, from];
  const byWayOfRatio = slipsIn(byRatio(problem, known, compare(real, map)))
    .filter(({ fault, piece }) => piece.kind === "convert" || fault === "wrongOperation")
    .filter(({ piece }) => piece.kind !== "compare")
    .map((slip) => ({ ...slip, isByWayOfRatio: true }));
  const sums = workedPieces(work).filter(({ step }) => step === STEP.compute);
  if (sums.length < 2) return byWayOfRatio;
  const swapped = rework(work, (part, original) =>
    sums.includes(original) ? flipped(part) : part,
  );
  return [{ fault: "swapped", piece: sums[0], work: swapped }, ...byWayOfRatio];
}

function copies(solution) {
  const { known, map, n, from, to } = solution;
  const fromScale = [n, from, to].map((work) => [work, "a number from the scale"]);
  return [[known, `the ${namesOf(solution).known}`], [map, "the map distance"], ...fromScale]
    .filter(([amount]) => amount)
    .map(([amount, what]) => ({ fault: "copied", what, work: given(valueOf(amount)) }));
}

const OTHER_ROUTE = { ratio: shortWaySlips, key: keySlips, compare: () => [] };

/** What each known slip gives for this question, along its own route and the other one. */
export const slipsOf = (solution) => [
  ...copies(solution),
  ...slipsIn(solution.work),
  ...OTHER_ROUTE[solution.route](solution),
];
