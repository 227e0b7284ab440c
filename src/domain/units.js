import { Decimal } from "./decimal";

export const CM_PER_UNIT = { mm: 0.1, cm: 1, m: 100, km: 100000 };

export const UNITS = Object.keys(CM_PER_UNIT);

export const toCm = (value, unit) => Decimal(value).times(CM_PER_UNIT[unit]);

export const fromCm = (cm, unit) => Decimal(cm).div(CM_PER_UNIT[unit]);
