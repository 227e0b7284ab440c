// Reads sums back out of printed text, and works them in exact fractions.
import { fraction, inCm, isEqual, minus, over, times, toFloat } from "./fractions";

/** Without digit groups, and with ordinary spaces. */
export const plain = (text) => text.replace(/\u202F/g, "").replace(/\s/g, " ");

export const numbersIn = (text) => (plain(text).match(/\d+(\.\d+)?/g) ?? []).map(Number);

const OPERATIONS = { "×": times, "÷": over, "−": minus };

/** The value of a sum such as "(7 − 2) cm × 50 000", from left to right. Units are passed over. */
export function evaluate(sum) {
  const tokens = plain(sum).match(/\d+(\.\d+)?|[×÷−()]/g);
  const term = (token) => (token === "(" ? chain() : fraction(token));
  function chain() {
    let value = term(tokens.shift());
    for (let next = tokens.shift(); next && next !== ")"; next = tokens.shift()) {
      value = OPERATIONS[next](value, term(tokens.shift()));
    }
    return value;
  }
  return chain();
}

/** Whether a value, rounded at the last place of a printed figure, gives that figure. */
export function roundsTo([top, bottom], printed) {
  const [figure, power] = fraction(printed);
  return (2n * top * power + bottom) / (2n * bottom) === figure;
}

const TERM = String.raw`\d+(?:\.\d+)?(?: (?:mm|cm|km|m)\b)?`;
const EQUATION = new RegExp(
  `(${TERM}(?: [×÷−] ${TERM})*) ([=≈]) (?=(${TERM})(?!\\.?\\d|:| [×÷]| [mck]?m\\b))`,
  "g",
);

function holds(left, sign, right) {
  const [figure, unit] = right.split(" ");
  const units = new Set([...(left.match(/[a-z]+/g) ?? []), unit].filter(Boolean));
  if (sign === "=" && !/[×÷−]/.test(left)) {
    return isEqual(inCm(...left.split(" ")), inCm(figure, unit));
  }
  const value = evaluate(left);
  if (units.size > 1) return false;
  if (sign === "=") return isEqual(value, fraction(figure));
  return roundsTo(value, figure) && Math.abs(figure / toFloat(value) - 1) <= 0.00501;
}

export const equationsIn = (text) => [...plain(text).matchAll(EQUATION)];

export const falseEquations = (text) =>
  equationsIn(text)
    .filter(([, left, sign, right]) => !holds(left, sign, right))
    .map(([, ...parts]) => parts.join(" "));
