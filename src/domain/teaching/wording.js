// The words for a plan and its pieces, which the steps, the slips and the help all share.
import { formatNumber, formatQuantity, formatUnitFact } from "../format";
import { isOne, valueOf } from "../work/pieces";
import { shortWayOf } from "../work/plan";

export const OPERATOR_VERBS = { "×": "multiply", "÷": "divide" };

export const lengthText = (amount) => formatQuantity(valueOf(amount), amount.unit);
export const numberText = (amount) => formatNumber(valueOf(amount));

export const figureText = ({ value, unit }) =>
  unit ? formatQuantity(value, unit) : formatNumber(value);

export const sentences = (...texts) => texts.filter(Boolean).join(" ");

/** The fact that a conversion needs. */
export const factOf = ({ left, unit }) => `${formatUnitFact(left.unit, unit)}.`;

/** The names of what is given and what is wanted, and of where each lies. */
export function namesOf({ route, isFromMap, ruler, problem }) {
  const [map, real] = [
    { name: "map distance", place: "on the map" },
    { name: "real distance", place: "on the ground" },
  ];
  const [known, wanted] = isFromMap ? [map, real] : [real, map];
  return {
    known: known.name,
    wanted: route === "compare" ? "N" : wanted.name,
    here: known.place,
    there: wanted.place,
    lot: problem.scaleGivenAs === "bar" ? "segment" : "lot",
    measured: ruler?.isOnBar ? "one segment" : "the route",
  };
}

export const segmentText = ({ problem: { scaleKey } }) =>
  `A segment is one block of the bar, such as from 0 to ${formatQuantity(scaleKey.realValue, scaleKey.realUnit)}.`;

function keyMeaning(solution, aside = "") {
  const { from, to } = solution;
  const { here, there } = namesOf(solution);
  const each = isOne(from) ? `Each ${from.unit}` : `Every ${lengthText(from)}`;
  return `${each}${aside} ${here} is ${lengthText(to)} ${there}`;
}

/** It also gives the scale in the number line's units, unless help finds the answer among them. */
export function meaningOf(solution, { hidesAnswer = false } = {}) {
  const { route, isFromMap, n, map, problem } = solution;
  if (route === "compare") {
    return `A scale of 1:N means that ${formatQuantity(1, map.unit)} on the map is N\u00A0${map.unit} on the ground. Find N.`;
  }
  const line = shortWayOf(solution);
  const joins = (side) => line[side] !== solution[side] && !(hidesAnswer && isOne(line.factor));
  const whichIs = (side) => (joins(side) ? `, which is ${lengthText(line[side])}` : "");
  if (route === "key") {
    const aside = joins("from") ? ` (${lengthText(line.from)})` : "";
    return `${keyMeaning(solution, aside)}${whichIs("to")}.`;
  }
  const [mapSide, groundSide] = isFromMap ? ["from", "to"] : ["to", "from"];
  const ratio = formatQuantity(valueOf(n));
  const printed = problem.scaleGivenAs === "fraction" ? ratio.replace(":", "/") : ratio;
  return (
    `${printed} means that ${lengthText(solution[mapSide])} on the map is ` +
    `${lengthText(solution[groundSide])} on the ground${whichIs(groundSide)}. Call ${numberText(n)}\u00A0N.`
  );
}

/** Why a piece of the kind is a multiplication or a division. */
export function reasonFor(kind, solution) {
  const { route, known, from, to } = solution;
  const { there, lot } = namesOf(solution);
  switch (kind) {
    case "enlarge":
      return "The ground is larger than the map, so multiply.";
    case "shrink":
      return "The map is smaller than the ground, so divide.";
    case "compare":
      return "N is how many times the map distance fits into the real distance, so divide.";
    case "count":
      return route === "key" && isOne(to)
        ? `${keyMeaning(solution)}, so divide.`
        : `How many ${lot}s of ${lengthText(from)} fit into ${lengthText(known)}? Divide.`;
    default:
      return `Each ${isOne(from) ? from.unit : lot} is ${lengthText(to)} ${there}, so multiply.`;
  }
}

/** A written piece without its result. Lengths that are only being counted lose their unit. */
export function sumText({ kind, left, operator, right }) {
  const keepsLeftUnit = ["enlarge", "shrink", "compare"].includes(kind);
  return [
    keepsLeftUnit ? figureText(left) : formatNumber(left.value),
    operator,
    kind === "count" ? formatNumber(right.value) : figureText(right),
  ].join(" ");
}

/** What a written piece's result is a number of. */
export const resultUnit = ({ kind, result }, solution) =>
  result.unit ?? (kind === "count" ? `${namesOf(solution).lot}s` : null);

export function equationText(written, solution) {
  const { value, isExact } = written.result;
  const unit = resultUnit(written, solution);
  const result = figureText({ value, unit: value.eq(1) ? unit?.replace(/s$/, "") : unit });
  return `${sumText(written)} ${isExact ? "=" : "≈"}\u00A0${result}`;
}

export const placesText = (places) =>
  places === 0 ? "the nearest whole number" : `${places} decimal place${places === 1 ? "" : "s"}`;
