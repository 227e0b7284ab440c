import { Big } from "big.js";

export const Decimal = Big();

// The smallest quotient the limits allow is about 1e-21, which leaves some 30 digits.
Decimal.DP = 50;

// Any value within the input limits has at most 15 digits.
const MOST_EXACT_DIGITS = 15;

export const decimalPlaces = (value) => Math.max(0, value.c.length - value.e - 1);

/** True of a value, such as a third, that is too long to print in full. */
export const runsOn = (value) => value.c.length > MOST_EXACT_DIGITS;
