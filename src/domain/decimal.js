import { Big } from "big.js";

export const Decimal = Big();

// The smallest quotient the limits allow is 1e-20, which leaves 30 digits.
Decimal.DP = 50;

export const decimalPlaces = (value) => Math.max(0, value.c.length - value.e - 1);
