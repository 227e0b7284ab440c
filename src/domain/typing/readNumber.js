import { decimalPlaces } from "../decimal";
import { formatForTyping, formatNumber, formatQuantity } from "../format";
import { MAX_DECIMALS, MAX_NUMBER_LENGTH, MAX_SCALE, MAX_VALUE } from "../limits";
import { possibleValues } from "./digits";
import { normalise } from "./normalise";

const spellings = (symbol, prefix) => [
  symbol,
  ...["metre", "meter", "metres", "meters"].map((word) => prefix + word),
];

const UNIT_SPELLINGS = {
  mm: spellings("mm", "milli"),
  cm: [...spellings("cm", "centi"), "cms"],
  m: spellings("m", ""),
  km: [...spellings("km", "kilo"), "kms"],
};

// A refused text is only half typed if one of these endings would mend it.
const ENDINGS = ["1", "00", "000", "0 000", "00 000", "0,000", "0.000", "o1", "n1"];

const refuse = (message) => ({ status: "refused", message });

function ratioError(text, unit) {
  if (!/[:/]/.test(text)) return null;
  if (!unit) return "A scale starts with 1: and has one number after it. Type that number.";
  return text.includes(":")
    ? `That looks like a scale. Type a distance in ${unit}.`
    : `Type a distance in ${unit} as a decimal, not as a fraction.`;
}

function suffixError(suffix, unit) {
  if (!suffix) return null;
  const word = suffix.replace(/\.$/, "");
  const typedUnit = Object.keys(UNIT_SPELLINGS).find((key) => UNIT_SPELLINGS[key].includes(word));
  if (typedUnit === unit) return null;
  if (typedUnit) {
    return unit
      ? `Give this in ${unit}, not in ${typedUnit}.`
      : `A scale has no unit. Leave out “${word}”.`;
  }
  if (/^(e[+-]?\d|[x×*] ?10 ?\^|\^|[²³⁴-⁹])/.test(suffix)) {
    return "Write the number out in full, without a power.";
  }
  return `“${suffix}” is not part of a number. Use digits only${unit ? `, in ${unit}` : ""}.`;
}

function limitError(value, { isNegative, wholeScale }) {
  if (isNegative || value.eq(0)) return "The number must be greater than 0.";
  const largest = wholeScale ? MAX_SCALE : MAX_VALUE;
  if (value.gt(largest)) return `The number can be at most ${formatNumber(largest)}.`;
  if (wholeScale && decimalPlaces(value) > 0) return "A scale needs a whole number, 1 or more.";
  if (decimalPlaces(value) > MAX_DECIMALS) return `Use at most ${MAX_DECIMALS} decimal places.`;
  return null;
}

function read(typed, { unit = null, wholeScale, getDecimalMark }) {
  let text = normalise(typed);
  if (!text) return { status: "blank" };
  text = text.replace(/^[=≈~+] ?/, "");
  if (!unit) text = text.replace(/^(1 ?(:|\/|to|in)|:) ?/, "");

  const [, sign, digits, suffix] = text.match(/^(-? ?)([\d.,٫' ]*)(.*)$/);
  const wordingError =
    ratioError(text, unit) ??
    (/\d/.test(digits) ? suffixError(suffix, unit) : "That is not a number. Use digits.");
  if (wordingError) return refuse(wordingError);

  const values = possibleValues(digits, { isScale: !unit, getDecimalMark });
  if (values.length === 0) {
    return refuse("Check the marks and spaces. Use one decimal mark, and group digits in threes.");
  }
  const [value] = values;
  const error = limitError(value, { isNegative: sign.includes("-"), wholeScale });
  if (error) return refuse(error);

  if (values.length > 1) {
    const choices = values.map((choice) => ({
      label: formatQuantity(choice, unit),
      text: formatForTyping(choice, getDecimalMark()),
    }));
    return {
      status: "ambiguous",
      message: "That can be read two ways. Which do you mean?",
      choices,
    };
  }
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

/**
 * Reads what was typed into a number field.
 *
 * field.unit is null for a scale. field.wholeScale also holds it to the limits of N.
 * field.getDecimalMark gives the device's own mark. It is slow at first, and rarely needed.
 *
 * The status is "blank", "read" (value, readAs), "ambiguous" (message, choices)
 * or "refused" (message, halfTyped).
 */
export function readNumber(typed, field) {
  if (typed.length > MAX_NUMBER_LENGTH) {
    const message = `That is too long. Use at most ${MAX_NUMBER_LENGTH} characters.`;
    return { ...refuse(message), halfTyped: false };
  }
  const reading = read(typed, field);
  return reading.status === "refused"
    ? { ...reading, halfTyped: isHalfTyped(typed, field) }
    : reading;
}
