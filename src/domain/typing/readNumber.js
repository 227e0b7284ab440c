import { decimalPlaces } from "../decimal";
import { formatForTyping, formatNumber, formatQuantity } from "../format";
import { MAX_DECIMALS, MAX_NUMBER_LENGTH, MAX_SCALE, MAX_STEP_LENGTH, MAX_VALUE } from "../limits";
import { possibleValues, valuesAfterMissingColon } from "./digits";
import { normalise } from "./normalise";
import { UNIT_SPELLINGS, withoutOpening, wordingError } from "./words";

// A refused text is only half typed if something that may come next would mend it.
const WHAT_MAY_COME_NEXT = {
  "a digit, after 0. or 1:": ["1"],
  "the rest of a group of three, after 50 0 or 1,000,": ["00", "000"],
  "the rest of a lakh, after 10 0 or 10,00,0": ["0 000", "00 000", "0,000", "0.000"],
  "the rest of “1 to 1” or “1 in 1”, after its t or i": ["o1", "n1"],
};

const TINY = 0.001;

const refuse = (message) => ({ status: "refused", message });

/** No answer is this small, unless a unit or an operation is wrong. Rounding would not help. */
const isTinyAnswer = (value, { limits }) => limits === "answer" && value.lt(TINY);

function limitError(value, field) {
  const { limits } = field;
  if (value.eq(0)) return "The number must be greater than 0.";
  if (limits === "none") return null;
  const largest = limits === "wholeScale" ? MAX_SCALE : MAX_VALUE;
  const hint = limits === "answer" ? " Check the units, and whether you need × or ÷." : "";
  if (value.gt(largest)) return `The number can be at most ${formatNumber(largest)}.${hint}`;
  if (limits === "wholeScale" && decimalPlaces(value) > 0) {
    return "A scale needs a whole number, 1 or more.";
  }
  if (decimalPlaces(value) <= MAX_DECIMALS) return null;
  return `Use at most ${MAX_DECIMALS} decimal places.${isTinyAnswer(value, field) ? hint : ""}`;
}

const valuesOf = (digits, field) => [
  ...(field.unit ? [] : valuesAfterMissingColon(digits)),
  ...possibleValues(digits, field),
];

function offer(message, values, field) {
  const choices = values.map((value) => {
    const text = formatForTyping(value, field.getDecimalMark());
    // A leading zero settles that the mark in a scale is a decimal mark.
    const isDoubtful = valuesOf(text, field).some((other) => !other.eq(value));
    return { label: formatQuantity(value, field.unit), text: isDoubtful ? `0${text}` : text };
  });
  return { status: "ambiguous", message, choices };
}

function read(typed, field) {
  const { unit = null } = field;
  const normal = normalise(typed);
  if (!normal) return { status: "blank" };
  const { text, hasColon } = withoutOpening(normal, unit);

  const [, sign, digits, suffix] = text.match(/^(-? ?)([\d.,٫' ]*)(.*)$/);
  const wrongWords = wordingError({ text, digits, suffix }, unit);
  if (wrongWords) return refuse(wrongWords);
  if (sign.includes("-")) return refuse("The number must be greater than 0.");

  const plain = possibleValues(digits, field);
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
  if (error && !limitError(rounded, field) && !isTinyAnswer(value, field)) {
    return offer(error, [rounded], field);
  }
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
  return [...Object.values(WHAT_MAY_COME_NEXT).flat(), ...unitEndings].some(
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
