import { Decimal, runsOn } from "../decimal";
import { formatNumber, formatQuantity, formatResult } from "../format";
import { formatAnswer } from "../solve";
import { changeUnit } from "../units";
import { valueOf } from "../work/pieces";
import { mapUnitOf } from "./wording";

const MOST_TICKS = 30;
const ROUNDED_FACTOR_DIGITS = 3;

/** What the scale pairs, in the units of the question's own two lengths. */
function scalePair(solution, mapUnit, groundUnit) {
  const { route, n, exact, problem } = solution;
  if (route !== "key") {
    return [Decimal(1), changeUnit(route === "ratio" ? valueOf(n) : exact, mapUnit, groundUnit)];
  }
  const key = problem.scaleKey;
  return [
    changeUnit(key.mapValue, key.mapUnit, mapUnit),
    changeUnit(key.realValue, key.realUnit, groundUnit),
  ];
}

function factorText(factor) {
  const digits = Math.max(ROUNDED_FACTOR_DIGITS, factor.e + 1);
  return runsOn(factor)
    ? `× about ${formatNumber(factor.prec(digits))}`
    : `×\u00A0${formatNumber(factor)}`;
}

/**
 * The double number line: the scale's pair of lengths, the question's own pair and the
 * factor between them. Positions run from 0 to 1. Where the two pairs are one, there is no
 * `base`. Help hides the answer, and a ruler's reading until it has been made.
 */
export function numberLine(solution, { hidesAnswer = false, hidesReading = false } = {}) {
  const { problem, known, exact } = solution;
  const { type, picture } = problem;
  const mapUnit = mapUnitOf(solution);
  const groundUnit = type === "findReal" ? problem.answerUnit : problem.realUnit;
  const [baseMap, baseGround] = scalePair(solution, mapUnit, groundUnit);
  const ownMap = type === "findMap" ? exact : Decimal(problem.mapValue);
  const factor = type === "findMap" ? valueOf(known).div(baseGround) : ownMap.div(baseMap);

  const answer = hidesAnswer ? "?" : formatAnswer(solution);
  const measured = (value, isMeasured) =>
    hidesReading && isMeasured ? "?" : formatQuantity(value, mapUnit);
  const base = {
    map: measured(baseMap, type !== "findScale" && picture?.ruler?.along === "bar"),
    ground: hidesAnswer && type === "findScale" ? "?" : formatResult(baseGround, groundUnit),
  };
  const own = {
    map:
      type === "findMap"
        ? answer
        : measured(ownMap, type === "findScale" || picture?.ruler?.along === "route"),
    ground: type === "findReal" ? answer : formatResult(valueOf(known), groundUnit),
  };
  const sentence = ({ map, ground }) => `${map} on the map stands for ${ground} on the ground`;
  if (factor.eq(1)) {
    return { own: { ...own, position: 1 }, ticks: [], description: `${sentence(own)}.` };
  }

  const isFactorGiven = !hidesReading && factor.eq(type === "findMap" ? valueOf(known) : ownMap);
  const times = hidesAnswer && !isFactorGiven ? "×\u00A0?" : factorText(factor);
  const longest = Math.max(1, factor.toNumber());
  // Ticks can be counted, which would give a hidden factor away.
  const tickCount = longest > MOST_TICKS || times.endsWith("?") ? 0 : Math.floor(longest);
  return {
    base: { ...base, position: 1 / longest },
    own: { ...own, position: factor.toNumber() / longest },
    times,
    ticks: Array.from({ length: tickCount }, (_, index) => (index + 1) / longest),
    description: `${sentence(base)}. Both ${times}: ${sentence(own)}.`,
  };
}
