import { formatDate } from "date-fns/format";
import { Decimal } from "./decimal";
import { CM_PER_UNIT } from "./units";

const NARROW_NO_BREAK_SPACE = "\u202F";
const LONGEST_PLAIN_WHOLE_PART = 5;
// Any value within the input limits has at most 15 digits, so it prints in full.
const MOST_EXACT_DIGITS = 15;
const ROUNDED_DIGITS = 6;

/** The figure that stands for a value on screen: itself, unless it runs on and on. */
export function printable(value) {
  const exact = Decimal(value);
  return exact.c.length <= MOST_EXACT_DIGITS
    ? exact
    : exact.prec(Math.max(ROUNDED_DIGITS, exact.e + 1));
}

export function formatNumber(value) {
  const [whole, fraction] = printable(value).toFixed().split(".");
  const grouped =
    whole.length > LONGEST_PLAIN_WHOLE_PART
      ? whole.replace(/\B(?=(\d{3})+$)/g, NARROW_NO_BREAK_SPACE)
      : whole;
  return fraction ? `${grouped}.${fraction}` : grouped;
}

/** A distance, or the scale 1:value where there is no unit. */
export const formatQuantity = (value, unit) =>
  unit ? `${formatNumber(value)} ${unit}` : `1:${formatNumber(value)}`;

/** Like formatQuantity, with ≈ in front where the figure shown is not the value. */
export const formatResult = (value, unit, shown = printable(value)) =>
  `${shown.eq(value) ? "" : "≈ "}${formatQuantity(shown, unit)}`;

/** A value as text for a number field, which reads it back unchanged on this device. */
export const formatForTyping = (value, decimalMark) =>
  Decimal(value).toFixed().replace(".", decimalMark);

export const formatUnitFact = (unit) =>
  unit === "mm" ? "1 cm = 10 mm" : `1 ${unit} = ${formatQuantity(CM_PER_UNIT[unit], "cm")}`;

export const pluralise = (count, noun) => `${formatNumber(count)} ${noun}${count === 1 ? "" : "s"}`;

export function formatTimeTaken(ms) {
  const seconds = Math.round(ms / 1000);
  return seconds < 60 ? `${seconds} s` : `${Math.floor(seconds / 60)} min ${seconds % 60} s`;
}

export const formatDay = (isoTime) => formatDate(isoTime, "d MMM yyyy");

export const formatDayAndTime = (isoTime) => formatDate(isoTime, "d MMM yyyy, HH:mm");
