import { Decimal, runsOn } from "../decimal";
import { convert, given, isOne, piece, valueOf } from "./pieces";

export const STEP = { unify: 1, formula: 2, substitute: 3, compute: 4, finish: 5 };

const compute = (kind, left, operator, right, unit) =>
  piece({ kind, step: STEP.compute, left, operator, right, unit });

/** A length on the map, which may have to be read off a ruler. */
function mapLength({ mapValue, mapUnit }, ruler) {
  if (!ruler) return given(mapValue, mapUnit);
  return piece({
    kind: "read",
    step: STEP.unify,
    left: given(Decimal(ruler.start).plus(mapValue)),
    operator: "−",
    right: given(ruler.start),
    unit: mapUnit,
  });
}

const groundLength = ({ realValue, realUnit }) => given(realValue, realUnit);

export const compare = (real, map) =>
  compute("compare", convert(real, map.unit, STEP.unify), "÷", map, null);

/** The units change once at most, and never after a division that may not end. */
export function byRatio({ type, answerUnit }, known, n) {
  return type === "findReal"
    ? convert(compute("enlarge", known, "×", n, known.unit), answerUnit, STEP.finish)
    : compute("shrink", convert(known, answerUnit, STEP.unify), "÷", n, answerUnit);
}

/** Counts how often the scale's length fits in the known one, and repeats its partner. */
function byKey({ answerUnit }, known, from, to) {
  const unified = convert(known, from.unit, STEP.unify);
  const count = compute("count", unified, "÷", from, isOne(to) ? to.unit : null);
  const result = runsOn(valueOf(count))
    ? compute("count", compute("repeat", unified, "×", to, to.unit), "÷", from, to.unit)
    : compute("repeat", count, "×", to, to.unit);
  return convert(result, answerUnit, STEP.finish);
}

/**
 * The route that a teacher would take with the question as it is printed. It reads only
 * what the question shows, and `work` is the tree that ends in the answer.
 *
 * - "compare": `known` is the real distance, and `map` the map distance.
 * - "ratio": `known` is the given distance, and `n` the number after 1:.
 * - "key": a scale in words or on a bar. `from` is on the side of `known`, `to` on the other.
 */
export function planWork(problem) {
  const { type, scaleKey, picture } = problem;
  const rulerOn = (part) => (picture?.ruler?.along === part ? picture.ruler : null);
  if (type === "findScale") {
    const [known, map] = [groundLength(problem), mapLength(problem, picture?.ruler)];
    return { route: "compare", known, map, work: compare(known, map) };
  }

  const isFromMap = type === "findReal";
  const known = isFromMap ? mapLength(problem, rulerOn("route")) : groundLength(problem);
  if (!scaleKey) {
    const n = given(problem.scaleDenominator);
    return { route: "ratio", known, n, work: byRatio(problem, known, n) };
  }
  const key = [mapLength(scaleKey, rulerOn("bar")), groundLength(scaleKey)];
  const [from, to] = isFromMap ? key : key.reverse();
  return { route: "key", known, from, to, work: byKey(problem, known, from, to) };
}
