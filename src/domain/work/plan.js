import { runsOn } from "../decimal";
import { rulerOf } from "../map/ruler";
import { convert, given, isOne, piece, valueOf } from "./pieces";

export const STEP = { unify: 1, formula: 2, substitute: 3, compute: 4, finish: 5 };

const compute = (kind, left, operator, right, unit) =>
  piece({ kind, step: STEP.compute, left, operator, right, unit });

/** A length on the map, which may have to be read off a ruler. */
function mapLength({ mapValue, mapUnit }, ruler) {
  if (!ruler) return given(mapValue, mapUnit);
  const [left, right] = [given(ruler.end), given(ruler.start)];
  return piece({ kind: "read", step: STEP.unify, left, operator: "−", right, unit: mapUnit });
}

const groundLength = ({ realValue, realUnit }) => given(realValue, realUnit);

export const compare = (real, map) =>
  compute("compare", convert(real, map.unit, STEP.unify), "÷", map, null);

/** The units change once at most, and never after a division that may not end. */
export function byRatio({ isFromMap, known, n }, answerUnit) {
  return isFromMap
    ? convert(compute("enlarge", known, "×", n, known.unit), answerUnit, STEP.finish)
    : compute("shrink", convert(known, answerUnit, STEP.unify), "÷", n, answerUnit);
}

const count = ({ unified, from, to }) =>
  compute("count", unified, "÷", from, isOne(to) ? to.unit : null);

/** Counts how often the scale's length fits in the known one, and repeats its partner. */
export const byKey = (key, answerUnit) =>
  convert(compute("repeat", count(key), "×", key.to, key.to.unit), answerUnit, STEP.finish);

/** The same result, for a count that does not end. */
function byKeyDividingLast({ unified, from, to }, answerUnit) {
  const repeated = compute("repeat", unified, "×", to, to.unit);
  return convert(compute("count", repeated, "÷", from, to.unit), answerUnit, STEP.finish);
}

/**
 * The route that a teacher would take with the question as it is printed. It reads only what
 * the question shows. `known` is the given distance, and `work` the tree that ends in the answer.
 *
 * - "compare": `known` is the real distance, and `map` the map distance.
 * - "ratio": `n` is the number after 1:.
 * - "key": a scale in words or on a bar. `unified` is `known` in the scale's unit.
 *
 * Where the scale is given, it pairs `from`, on the side of `known`, with `to`.
 */
export function planWork(problem) {
  const { type, scaleKey, answerUnit } = problem;
  const ruler = rulerOf(problem);
  if (type === "findScale") {
    const [known, map] = [groundLength(problem), mapLength(problem, ruler)];
    return { route: "compare", ruler, known, map, work: compare(known, map) };
  }

  const isFromMap = type === "findReal";
  const known = isFromMap ? mapLength(problem, !ruler?.isOnBar && ruler) : groundLength(problem);
  const pairing = (map, ground) => {
    const [from, to] = isFromMap ? [map, ground] : [ground, map];
    return { ruler, isFromMap, known, from, to };
  };
  if (!scaleKey) {
    const unit = isFromMap ? known.unit : answerUnit;
    const n = given(problem.scaleDenominator);
    const plan = { ...pairing(given(1, unit), { ...n, unit }), route: "ratio", n };
    return { ...plan, work: byRatio(plan, answerUnit) };
  }
  const key = pairing(mapLength(scaleKey, ruler?.isOnBar && ruler), groundLength(scaleKey));
  const plan = { ...key, route: "key", unified: convert(known, key.from.unit, STEP.unify) };
  const order = runsOn(valueOf(count(plan))) ? byKeyDividingLast : byKey;
  return { ...plan, work: order(plan, answerUnit) };
}

/**
 * The short way, which the number line draws: `from` stands for `to` on the scale, and `factor`
 * times that, `own` stands for `partner`. Each side is in the unit of the question's own length.
 * In Find scale, `to` is N.
 */
export function shortWayOf({ route, isFromMap, known, map, from, to, work }) {
  if (route === "compare") {
    const [one, n] = [given(1, map.unit), { ...work, unit: map.unit }];
    return { isFromMap: true, from: one, to: n, factor: map, own: map, partner: known };
  }
  const scale = { from: convert(from, known.unit), to: convert(to, work.unit) };
  const factor = count({ ...scale, unified: known });
  return { ...scale, isFromMap, factor, own: known, partner: work };
}
