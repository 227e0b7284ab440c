// A slip is some work with things done wrong in it: { route, faults, work }. Its route is the
// solution, or the solution with another way to the same answer.
import { decimalPlaces } from "../decimal";
import { formatQuantity } from "../format";
import { given, rework, valueOf, workedPieces } from "../work/pieces";
import { byKey, byRatio, compare, shortWayOf, STEP } from "../work/plan";
import { CONVERSION_FAULTS, faultsOf, SUM_FAULTS } from "./faults";
import { stated } from "./slipSum";
import { lengthText } from "./wording";

function slipOf(route, faults) {
  const work = rework(route.work, (part, original) => {
    const found = faults.find(({ piece }) => piece === original);
    return found ? found.fault.instead(part, found.way) : part;
  });
  return { route, faults, work };
}

/** Each fault alone. A pupil may also turn both sums round, and may change no unit at all. */
export function slipsAlong(route) {
  const pieces = workedPieces(route.work);
  const all = pieces.flatMap((part) => faultsOf(part, route));
  const everywhere = (fault) => all.filter((found) => found.fault === fault);
  const several = (faults) => (faults.length > 1 ? [faults] : []);
  // Of two that give one number, the later piece's is likelier, and a misreading least likely.
  const rank = ({ piece }) => (piece.kind === "read" ? -1 : pieces.indexOf(piece));
  const alone = [...all].sort((a, b) => rank(b) - rank(a)).map((found) => [found]);
  const swapped = several(everywhere(SUM_FAULTS.wrongOperation));
  const unconverted = everywhere(CONVERSION_FAULTS.unconverted);
  const inSums = [[], ...alone.filter(([{ piece }]) => piece.step === STEP.compute), ...swapped];
  const alsoUnconverted = inSums.flatMap((faults) => several([...faults, ...unconverted]));
  return (
    [...alone, ...swapped, ...(unconverted.length > 0 ? alsoUnconverted : [])]
      .map((faults) => slipOf(route, faults))
      // With no work left in it, the number is only a copy.
      .filter(({ work }) => workedPieces(work).length > 0)
  );
}

/** A length as a bare number. Its reading off a ruler is the main route's business. */
const settled = (amount) => given(valueOf(amount), amount.unit);

/** The number line's way, where it has the scale in another unit than the steps do. */
function shortWay(solution) {
  const line = shortWayOf(solution);
  const side = (name, otherName) => {
    if (line[name] === solution[name]) return settled(line[name]);
    const same = solution[solution.route === "ratio" ? otherName : name];
    return stated(line[name], `${lengthText(same)} is ${lengthText(line[name])}`);
  };
  if (line.from === solution.from && line.to === solution.to) return [];
  const key = { from: side("from", "to"), to: side("to", "from"), unified: settled(line.own) };
  const work = byKey(key, solution.unit);
  return [{ ...solution, ...key, route: "short", work, aside: "The steps show another way." }];
}

/** By way of 1:N, for a scale in words or on a bar whose N is whole. */
function longWay(solution) {
  const { route, isFromMap, known, from, to, unit } = solution;
  if (route !== "key") return [];
  const ratio = isFromMap ? compare(to, from) : compare(from, to);
  if (decimalPlaces(valueOf(ratio)) > 0) return [];
  const n = stated(ratio, `the scale is ${formatQuantity(valueOf(ratio))}`);
  const work = byRatio({ isFromMap, known: settled(known), n }, unit);
  const one = given(1, known.unit);
  return [
    { ...solution, route: "ratio", n, from: one, work, aside: "The steps show a shorter way." },
  ];
}

/** The steps' route. A pupil counts first, even where the steps divide last. */
export const mainRoute = (solution) =>
  solution.route === "key" ? { ...solution, work: byKey(solution, solution.unit) } : solution;

/** Every known slip. A route that the steps do not show has an `aside` that says so. */
export function slipsOf(solution) {
  const others = solution.unit ? [...shortWay(solution), ...longWay(solution)] : [];
  return [mainRoute(solution), ...others].flatMap(slipsAlong);
}
