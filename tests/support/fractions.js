// Exact arithmetic on BigInt fractions, to check the app's figures without its decimal library.

export function fraction(value) {
  const [digits, exponent = "0"] = String(value).replace(/\s/g, "").split("e");
  const [whole, decimals = ""] = digits.split(".");
  const shift = Number(exponent) - decimals.length;
  const power = 10n ** BigInt(Math.abs(shift));
  return shift < 0 ? [BigInt(whole + decimals), power] : [BigInt(whole + decimals) * power, 1n];
}

export const times = ([a, b], [c, d]) => [a * c, b * d];
export const over = ([a, b], [c, d]) => [a * d, b * c];
export const minus = ([a, b], [c, d]) => [a * d - c * b, b * d];
export const isEqual = ([a, b], [c, d]) => a * d === c * b;
export const toFloat = ([a, b]) => Number(a) / Number(b);

const CM = { mm: [1n, 10n], cm: [1n, 1n], m: [100n, 1n], km: [100000n, 1n] };

export const inCm = (value, unit = "cm") => times(fraction(value), CM[unit]);

export function expectedAnswer(question) {
  const map = inCm(question.mapValue, question.mapUnit);
  const real = inCm(question.realValue, question.realUnit);
  const key = question.scaleKey;
  const scale = key
    ? over(inCm(key.realValue, key.realUnit), inCm(key.mapValue, key.mapUnit))
    : fraction(question.scaleDenominator);
  if (question.type === "findScale") return over(real, map);
  const cm = question.type === "findMap" ? over(real, scale) : times(map, scale);
  return over(cm, CM[question.answerUnit]);
}
