// The words for a plan and its pieces, which the steps, the slips and the help all share.
import { formatNumber, formatQuantity } from "../format";
import { isOne, valueOf } from "../work/pieces";

export const OPERATOR_VERBS = { "×": "multiply", "÷": "divide" };

export const lengthText = (amount) => formatQuantity(valueOf(amount), amount.unit);
export const numberText = (amount) => formatNumber(valueOf(amount));

export const figureText = ({ value, unit }) =>
  unit ? formatQuantity(value, unit) : formatNumber(value);

/** The names of what is given and what is wanted, and of where each lies. */
export function namesOf({ problem: { type, scaleGivenAs } }) {
  const [map, real] = [
    { name: "map distance", place: "on the map" },
    { name: "real distance", place: "on the ground" },
  ];
  const [known, wanted] = type === "findReal" ? [map, real] : [real, map];
  return {
    known: known.name,
    wanted: type === "findScale" ? "N" : wanted.name,
    here: known.place,
    there: wanted.place,
    lot: scaleGivenAs === "bar" ? "segment" : "lot",
  };
}

/** The unit in which a ratio is read: that of the length on the map. */
export const mapUnitOf = ({ problem: { type, mapUnit, answerUnit } }) =>
  type === "findMap" ? answerUnit : mapUnit;

function keyMeaning(solution) {
  const { from, to } = solution;
  const { here, there } = namesOf(solution);
  return isOne(from)
    ? `Each ${from.unit} ${here} is ${lengthText(to)} ${there}`
    : `Every ${lengthText(from)} ${here} is ${lengthText(to)} ${there}`;
}

export function meaningOf(solution) {
  const { route, n, problem } = solution;
  const unit = mapUnitOf(solution);
  const one = formatQuantity(1, unit);
  if (route === "compare") {
    return `A scale of 1:N means that ${one} on the map is N\u00A0${unit} on the ground. Find N.`;
  }
  if (route === "key") {
    const { realValue, realUnit } = problem.scaleKey;
    return problem.picture?.ruler?.along === "bar"
      ? `Each segment of the bar is ${formatQuantity(realValue, realUnit)} on the ground.`
      : `${keyMeaning(solution)}.`;
  }
  const ratio = formatQuantity(valueOf(n));
  const printed = problem.scaleGivenAs === "fraction" ? ratio.replace(":", "/") : ratio;
  const ground = formatQuantity(valueOf(n), unit);
  return `${printed} means that ${one} on the map is ${ground} on the ground. The number ${numberText(n)} is called N.`;
}

/** Why a piece of the kind is a multiplication or a division. */
export function reasonFor(kind, solution) {
  const { from, to } = solution;
  const { there, lot } = namesOf(solution);
  switch (kind) {
    case "enlarge":
      return "The ground is larger than the map, so multiply.";
    case "shrink":
      return "The map is smaller than the ground, so divide.";
    case "compare":
      return "N is how many times the map distance fits into the real distance, so divide.";
    case "count":
      return isOne(to)
        ? `${keyMeaning(solution)}, so divide.`
        : `To count the ${lot}s of ${lengthText(from)}, divide.`;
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
