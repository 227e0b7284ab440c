import { Decimal } from "./decimal";

export const CM_PER_UNIT = { mm: 0.1, cm: 1, m: 100, km: 100000 };

/** Smallest first. */
export const UNITS = Object.keys(CM_PER_UNIT);

export const changeUnit = (value, from, to) =>
  Decimal(value).times(CM_PER_UNIT[from]).div(CM_PER_UNIT[to]);

/** Both units and those between them, largest first. */
export function ladderBetween(one, other) {
  const places = [UNITS.indexOf(one), UNITS.indexOf(other)];
  return UNITS.slice(Math.min(...places), Math.max(...places) + 1).reverse();
}

/** How many of the smaller unit make one of the larger. */
export function unitFactor(one, other) {
  const ratio = CM_PER_UNIT[one] / CM_PER_UNIT[other];
  return Math.round(Math.max(ratio, 1 / ratio));
}
