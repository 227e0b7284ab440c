import { Decimal } from "../decimal";
import { CM_PER_UNIT, unitFactor } from "../units";

// Work is a tree. Its leaves are the numbers that a question gives. Each piece joins two
// amounts with an operator and is an amount itself. An amount is kept as dividend and
// divisor, so that nothing is ever worked from a rounded quotient.

const ONE = Decimal(1);

const OPERATIONS = {
  "×": (a, b) => [a.dividend.times(b.dividend), a.divisor.times(b.divisor)],
  "÷": (a, b) => [a.dividend.times(b.divisor), a.divisor.times(b.dividend)],
  "−": (a, b) => [
    a.dividend.times(b.divisor).minus(b.dividend.times(a.divisor)),
    a.divisor.times(b.divisor),
  ],
};

export const given = (value, unit = null) => ({ dividend: Decimal(value), divisor: ONE, unit });

/** fields are { kind, step, left, operator, right, unit }, where unit is the result's. */
export function piece(fields) {
  const [dividend, divisor] = OPERATIONS[fields.operator](fields.left, fields.right);
  return { ...fields, dividend, divisor };
}

export function convert(amount, unit, step) {
  if (amount.unit === unit) return amount;
  return piece({
    kind: "convert",
    step,
    left: amount,
    operator: CM_PER_UNIT[amount.unit] > CM_PER_UNIT[unit] ? "×" : "÷",
    right: given(unitFactor(amount.unit, unit)),
    unit,
  });
}

export const valueOf = ({ dividend, divisor }) => dividend.div(divisor);

export const isPiece = (amount) => Boolean(amount.operator);

export const isOne = ({ dividend, divisor }) => dividend.eq(divisor);

export const isEqual = (a, b) => a.dividend.times(b.divisor).eq(b.dividend.times(a.divisor));

/** Every piece under an amount, in the order in which they are worked. */
export const piecesOf = (amount) =>
  isPiece(amount) ? [...piecesOf(amount.left), ...piecesOf(amount.right), amount] : [];

export const conversionIn = (amount) => piecesOf(amount).find(({ kind }) => kind === "convert");

/** Nobody multiplies or divides by 1. A reading or a change of unit is always work. */
export const isIdle = ({ kind, left, operator, right }) =>
  kind !== "read" && kind !== "convert" && (isOne(right) || (operator === "×" && isOne(left)));

/** The pieces that a pupil really has to work. */
export const workedPieces = (amount) => piecesOf(amount).filter((part) => !isIdle(part));

/** The same work, with each piece passed through change. */
export function rework(amount, change) {
  if (!isPiece(amount)) return amount;
  const [left, right] = [rework(amount.left, change), rework(amount.right, change)];
  const isSame = left === amount.left && right === amount.right;
  return change(isSame ? amount : piece({ ...amount, left, right }), amount);
}
