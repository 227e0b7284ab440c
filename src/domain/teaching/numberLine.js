import { runsOn } from "../decimal";
import { formatNumber, formatQuantity, formatResult } from "../format";
import { changeUnit } from "../units";
import { isOne, valueOf } from "../work/pieces";
import { shortWayOf } from "../work/plan";
import { lengthText } from "./wording";

const MOST_TICKS = 30;
const ROUNDED_FACTOR_DIGITS = 3;

function factorText(factor) {
  const digits = Math.max(ROUNDED_FACTOR_DIGITS, factor.e + 1);
  return runsOn(factor)
    ? `× about ${formatNumber(factor.prec(digits))}`
    : `×\u00A0${formatNumber(factor)}`;
}

/** The labels of `to` and `partner`, one of which is the answer. */
function wantedSide({ route, exact, shown }, { to, partner, factor }, hidesAnswer) {
  const answer = hidesAnswer ? `?\u00A0${to.unit}` : formatResult(exact, to.unit, shown);
  if (route !== "compare") return [lengthText(to), answer];

  // N is in the map's unit. Beside it goes the same length in the ground's.
  const isOwn = isOne(factor);
  const ground = isOwn ? valueOf(partner) : changeUnit(shown, to.unit, partner.unit);
  const hasAside = to.unit !== partner.unit && (isOwn || !hidesAnswer);
  const n = hasAside ? `${answer} (${formatQuantity(ground, partner.unit)})` : answer;
  return [n, isOwn ? n : lengthText(partner)];
}

const sentence = ({ map, ground }) => `${map} on the map stands for ${ground} on the ground`;

/**
 * The double number line: the scale's pair of lengths, the question's own pair and the
 * factor between them. Positions run from 0 to 1. Where the two pairs are one, there is no `base`.
 */
export function numberLine(solution, { hidesAnswer = false } = {}) {
  const line = shortWayOf(solution);
  const [to, partner] = wantedSide(solution, line, hidesAnswer);
  const pair = (here, there) =>
    line.isFromMap ? { map: here, ground: there } : { map: there, ground: here };
  const [base, own] = [pair(lengthText(line.from), to), pair(lengthText(line.own), partner)];
  if (isOne(line.factor)) {
    return { own: { ...own, position: 1 }, ticks: [], description: `${sentence(own)}.` };
  }

  // From a length of 1, the factor is a number that the question gives.
  const hidesFactor = hidesAnswer && !isOne(line.from);
  const factor = valueOf(line.factor);
  const times = hidesFactor ? "×\u00A0?" : factorText(factor);
  const longest = Math.max(1, factor.toNumber());
  // Ticks can be counted, which would give a hidden factor away.
  const tickCount = hidesFactor || longest > MOST_TICKS ? 0 : Math.floor(longest);
  return {
    base: { ...base, position: 1 / longest },
    own: { ...own, position: factor.toNumber() / longest },
    times,
    ticks: Array.from({ length: tickCount }, (_, index) => (index + 1) / longest),
    description: `${sentence(base)}. Both ${times}: ${sentence(own)}.`,
  };
}
