import { Decimal } from "../decimal";

const UNGROUPED = /^\d*$/;
const GROUPED_IN_THREES = /^[1-9]\d{0,2}([ ',.])\d{3}(\1\d{3})*$/;
const GROUPED_IN_LAKHS = /^[1-9]\d?([ ',.])(\d{2}\1)+\d{3}$/;
const FRACTION = /^(\d*|(\d{3} )+\d{1,3})$/;
const DECIMAL_OR_GROUPED = /^[1-9]\d{0,2}([.,])\d{3}$/;
const LOOSELY_GROUPED = /^[1-9]\d{3,5}[.,]000$/;

const digitsOf = (text) => text.replace(/\D/g, "");

/** The last mark is the decimal mark, unless it is also used earlier for grouping. */
function splitAtDecimalMark(text) {
  const mark = text.match(/[.,٫]/g)?.pop();
  const parts = mark ? text.split(mark) : [];
  return parts.length === 2 ? parts : [text, ""];
}

/** Every value that digits and marks can mean: none if malformed, two if ambiguous. */
export function possibleValues(digitsAndMarks, { isScale, getDecimalMark }) {
  const text = digitsAndMarks.trim().replace(/ ?([.,٫']) ?/g, "$1");
  const [whole, fraction] = splitAtDecimalMark(text);
  const isWellFormed =
    [UNGROUPED, GROUPED_IN_THREES, GROUPED_IN_LAKHS].some((form) => form.test(whole)) &&
    FRACTION.test(fraction);
  if (!isWellFormed) return [];

  const asDecimal = Decimal(`0${digitsOf(whole)}.${digitsOf(fraction)}0`);
  const asGrouped = Decimal(digitsOf(text));
  const doubtfulMark = text.match(DECIMAL_OR_GROUPED)?.[1];
  if (doubtfulMark && isScale) return [asGrouped];
  const isAmbiguous = isScale
    ? LOOSELY_GROUPED.test(text)
    : doubtfulMark && doubtfulMark !== getDecimalMark();
  return isAmbiguous ? [asDecimal, asGrouped] : [asDecimal];
}
