import { format } from "date-fns/format";
import { Decimal, decimalPlaces, runsOn } from "./decimal";
import { ladderBetween, unitFactor } from "./units";

const NARROW_NO_BREAK_SPACE = "\u202F";
const NO_BREAK_SPACE = "\u00A0";
export const ROUNDED_DIGITS = 6;

/** The decimal places that a value gets on screen: all of them, unless it runs on. */
export const printedPlaces = (value) =>
  runsOn(value) ? Math.max(ROUNDED_DIGITS - value.e - 1, 0) : decimalPlaces(value);

function group(value, longestPlain) {
  const [whole, fraction] = Decimal(value).toFixed().split(".");
  const grouped =
    whole.length > longestPlain ? whole.replace(/\B(?=(\d{3})+$)/g, NARROW_NO_BREAK_SPACE) : whole;
  return fraction ? `${grouped}.${fraction}` : grouped;
}

export const formatNumber = (value) => group(value, 4);

/** A distance, or the scale 1:value where there is no unit. */
export const formatQuantity = (value, unit) =>
  unit ? formatNumber(value) + NO_BREAK_SPACE + unit : `1:${group(value, 5)}`;

/** Like formatQuantity, with ≈ in front where the figure shown is not the value. */
export const formatResult = (value, unit, shown = value.round(printedPlaces(value))) =>
  (shown.eq(value) ? "" : `≈${NO_BREAK_SPACE}`) + formatQuantity(shown, unit);

/** Keeps each number in a stored text on the same line as its unit. */
export const joinUnits = (text) => text.replace(/(\d|\bin) (?=[mck]?m\b)/g, `$1${NO_BREAK_SPACE}`);

/** A value as text for a number field, which reads it back unchanged on this device. */
export const formatForTyping = (value, decimalMark) =>
  Decimal(value).toFixed().replace(".", decimalMark);

/** From the larger unit down, rung by rung: 1 km = 1000 m = 100 000 cm. */
export function formatUnitFact(one, other) {
  const ladder = ladderBetween(one, other);
  return ladder.map((unit) => formatQuantity(unitFactor(ladder[0], unit), unit)).join(" = ");
}

export const pluralise = (count, noun) => `${formatNumber(count)} ${noun}${count === 1 ? "" : "s"}`;

export function formatTimeTaken(ms) {
  const seconds = Math.round(ms / 1000);
  return seconds < 60 ? `${seconds} s` : `${Math.floor(seconds / 60)} min ${seconds % 60} s`;
}

export const formatDay = (isoTime) => format(isoTime, "d MMM yyyy");

export const formatDayAndTime = (isoTime) => format(isoTime, "d MMM yyyy, HH:mm");
