import { decimalPlaces } from "../decimal";
import { formatForTyping, formatNumber, formatQuantity } from "../format";
import { MAX_DECIMALS, MAX_NUMBER_LENGTH, MAX_SCALE, MAX_STEP_LENGTH, MAX_VALUE } from "../limits";
import { possibleValues, valuesAfterMissingColon } from "./digits";
import { normalise } from "./normalise";
import { UNIT_SPELLINGS, withoutOpening, wordingError } from "./words";

// A refused text is only half typed if one of these endings would mend it.
const ENDINGS = ["1", "00", "000", "0 000", "00 000", "0,000", "0.000", "o1", "n1"];

const TINY = 0.001;

const refuse = (message) => ({ status: "refused", message });

const DECIMALS_MESSAGE = `Use at most ${MAX_DECIMALS} decimal places.`;

function limitError(value, { limits = "value" }) {
  if (value.eq(0)) return "The number must be greater than 0.";
  if (limits === "none") return null;
  const largest = limits === "wholeScale" ? MAX_SCALE : MAX_VALUE;
  // No answer is this far out, unless it comes from the wrong operation.
  const hint = limits === "answer" ? " Check whether you need × or ÷." : "";
  if (value.gt(largest)) return `The number can be at most ${formatNumber(largest)}.${hint}`;
  if (limits === "wholeScale" && decimalPlaces(value) > 0) {
    return "A scale needs a whole number, 1 or more.";
  }
  if (decimalPlaces(value) <= MAX_DECIMALS) return null;
  return DECIMALS_MESSAGE + (value.lt(TINY) ? hint : "");
}

function offer(message, values, field) {
  const choices = values.map((value) => {
    const text = formatForTyping(value, field.getDecimalMark());
    // A leading zero settles that the mark in a scale is a decimal mark.
    const isDoubtful = !field.unit && value.gte(1) && value.lt(1000) && decimalPlaces(value) > 1;
    return { label: formatQuantity(value, field.unit), text: isDoubtful ? `0${text}` : text };
  });
  return { status: "ambiguous", message, choices };
}

function read(typed, field) {
  const { unit = null, getDecimalMark } = field;
  const normal = normalise(typed);
  if (!normal) return { status: "blank" };
  const { text, hasColon } = withoutOpening(normal, unit);

  const [, sign, digits, suffix] = text.match(/^(-? ?)([\d.,٫' ]*)(.*)$/);
  const wrongWords = wordingError({ text, digits, suffix }, unit);
  if (wrongWords) return refuse(wrongWords);
  if (sign.includes("-")) return refuse("The number must be greater than 0.");

  const plain = possibleValues(digits, { isScale: !unit, getDecimalMark });
  const afterColon = unit || hasColon ? [] : valuesAfterMissingColon(digits);
  const values = [...afterColon, ...plain];
  if (values.length === 0) {
    return refuse("Check the marks and spaces. Use one decimal mark, and group digits in threes.");
  }
  const allowed = values.filter((value) => !limitError(value, field));
  const isInDoubt = values.length > 1 || afterColon.length > 0;
  if (isInDoubt && allowed.length > 0) {
    const message =
      allowed.length === 1
        ? "Do you mean this?"
        : `That can be read ${allowed.length === 2 ? "two" : "several"} ways. Which do you mean?`;
    return offer(message, allowed, field);
  }

  const [value] = plain.length > 0 ? plain : values;
  const error = limitError(value, field);
  const rounded = value.round(MAX_DECIMALS);
  if (error?.startsWith(DECIMALS_MESSAGE) && rounded.gt(0)) return offer(error, [rounded], field);
  if (error) return refuse(error);
  return {
    status: "read",
    value: value.toNumber(),
    readAs: typed.trim() === value.toFixed() ? null : formatQuantity(value, unit),
  };
}

function isHalfTyped(typed, field) {
  const letters = normalise(typed).match(/[a-z]+$/)?.[0];
  const unitEndings = (UNIT_SPELLINGS[field.unit] ?? [])
    .filter((spelling) => letters && spelling.startsWith(letters))
    .map((spelling) => spelling.slice(letters.length));
  return [...ENDINGS, ...unitEndings].some(
    (ending) => read(typed + ending, field).status !== "refused",
  );
}

/** 50,00 is on its way to 50,000. */
const isHalfGrouped = (typed, field) =>
  ["0", "00"].some((ending) => read(typed + ending, field).status === "read");

/**
 * Reads what was typed into a number field.
 *
 * field.unit is null for a scale. field.getDecimalMark gives the device's own mark. It is
 * slow at first, and rarely needed. field.limits is "value" (the default), "answer" (the
 * same, in a drill), "wholeScale" (the limits of N) or "none" (a step of the help).
 *
 * The status is "blank", "read" (value, readAs), "ambiguous" (message, choices, halfTyped)
 * or "refused" (message, halfTyped).
 */
export function readNumber(typed, field) {
  const longest = field.limits === "none" ? MAX_STEP_LENGTH : MAX_NUMBER_LENGTH;
  if (typed.length > longest) {
    return { ...refuse(`That is too long. Use at most ${longest} characters.`), halfTyped: false };
  }
  const reading = read(typed, field);
  const isUnfinished = { refused: isHalfTyped, ambiguous: isHalfGrouped }[reading.status];
  return isUnfinished ? { ...reading, halfTyped: isUnfinished(typed, field) } : reading;
}
