import { Decimal } from "../decimal";

const UNGROUPED = /^\d*$/;
const GROUPED_IN_THREES = /^[1-9]\d{0,2}([ ',.])\d{3}(\1\d{3})*$/;
const GROUPED_IN_LAKHS = /^[1-9]\d?([ ',.])(\d{2}\1)+\d{3}$/;
const FRACTION = /^(\d*|(\d{3} )+\d{1,3})$/;
const DECIMAL_OR_GROUPED = /^[1-9]\d{0,2}[.,]\d{3}$/;
// Nobody ends a scale's decimals with a zero, so the mark is probably a misplaced group.
const LOOSELY_GROUPED_SCALE = /^[1-9]\d*[.,]\d*0$/;
const LONG_QUOTIENT = /^[1-9]\d{0,2}([.,])\d{3,}$/;
const LOOSELY_GROUPED_DISTANCE = /^[1-9]\d*([.,])(\d{3}|0{4,})$/;
// A decimal keypad has no colon, so 1.25000 may stand for 1:25000.
const RATIO_WITHOUT_COLON = /^1[., ]([1-9][\d ,.']+)$/;

const digitsOf = (text) => text.replace(/\D/g, "");

/** The last mark is the decimal mark, unless it is also used earlier for grouping. */
function splitAtDecimalMark(text) {
  const mark = text.match(/[.,٫]/g)?.pop();
  const parts = mark ? text.split(mark) : [];
  return parts.length === 2 ? parts : [text, ""];
}

function asDecimal(text) {
  const [whole, fraction] = splitAtDecimalMark(text);
  const isWellFormed =
    [UNGROUPED, GROUPED_IN_THREES, GROUPED_IN_LAKHS].some((form) => form.test(whole)) &&
    FRACTION.test(fraction);
  return isWellFormed ? [Decimal(`0${digitsOf(whole)}.${digitsOf(fraction)}0`)] : [];
}

const asGrouped = (text) => Decimal(digitsOf(text));

const tidy = (text) => text.trim().replace(/ ?([.,٫']) ?/g, "$1");

function scaleValues(text, { limits, getDecimalMark }) {
  const both = () => [...asDecimal(text), asGrouped(text)];
  const isWellGrouped = DECIMAL_OR_GROUPED.test(text);
  if (LOOSELY_GROUPED_SCALE.test(text)) return isWellGrouped ? [asGrouped(text)] : both();

  // Only in a drill does a scale have decimals: those of a division that did not end.
  const mark = limits === "answer" && text.match(LONG_QUOTIENT)?.[1];
  const isOwnMark = mark && mark === getDecimalMark();
  if (isWellGrouped) return isOwnMark ? both() : [asGrouped(text)];
  return mark && (mark === "," || !isOwnMark) ? both() : asDecimal(text);
}

/** Every value that digits and marks can mean in a field: none if malformed, two if ambiguous. */
export function possibleValues(digitsAndMarks, field) {
  const text = tidy(digitsAndMarks);
  if (!field.unit) return scaleValues(text, field);
  const mark = text.match(LOOSELY_GROUPED_DISTANCE)?.[1];
  const mayBeGrouped = mark && mark !== field.getDecimalMark();
  return [...asDecimal(text), ...(mayBeGrouped ? [asGrouped(text)] : [])];
}

/** The N of a scale whose first mark may stand for the colon. A well-grouped number has none. */
export function valuesAfterMissingColon(digitsAndMarks) {
  const text = tidy(digitsAndMarks);
  const rest = text.match(RATIO_WITHOUT_COLON)?.[1];
  if (!rest || GROUPED_IN_THREES.test(text) || GROUPED_IN_LAKHS.test(text)) return [];
  return scaleValues(rest, {}).filter((value) => value.mod(1).eq(0));
}
