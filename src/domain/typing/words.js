// The words and signs that people type around a number.

const spellings = (symbol, prefix) => [
  symbol,
  ...["metre", "meter", "metres", "meters"].map((word) => prefix + word),
];

export const UNIT_SPELLINGS = {
  mm: spellings("mm", "milli"),
  cm: [...spellings("cm", "centi"), "cms"],
  m: spellings("m", ""),
  km: [...spellings("km", "kilo"), "kms"],
};

function ratioError(text, unit) {
  if (!/[:/]/.test(text)) return null;
  if (!unit) return "A scale starts with 1: and has one number after it. Type that number.";
  return text.includes(":")
    ? `That looks like a scale. Type a distance in ${unit}.`
    : `Type a distance in ${unit} as a decimal, not as a fraction.`;
}

const unitNamed = (word) =>
  Object.keys(UNIT_SPELLINGS).find((unit) => UNIT_SPELLINGS[unit].includes(word));

function suffixError(suffix, unit) {
  if (!suffix) return null;
  const word = suffix.replace(/\.$/, "");
  const typedUnit = unitNamed(word);
  if (typedUnit === unit || word === unit) return null;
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

/** The text without what people put before a number: "= 5", "N=50000", "1:50000", "km 1.5". */
export function withoutOpening(text, unit) {
  const bare = text.replace(/^((n|scale|answer) ?)?[=≈~+] ?/, "");
  const [, word, rest] = bare.match(/^([a-z]+) ?([\d.,].*)$/) ?? [];
  if (unitNamed(word)) return { text: `${rest} ${word}` };
  const n = unit ? bare : bare.replace(/^(1 ?(:|\/|to|in)|:) ?/, "");
  return { text: n, hasColon: n !== bare };
}

function notANumber(text) {
  const opening = text.match(/^([^\d]*[a-z][^\d]*)\d/)?.[1].trim();
  return opening ? `Leave out “${opening}”. Use digits only.` : "That is not a number. Use digits.";
}

/** What is wrong with the text around the digits, or null. */
export const wordingError = ({ text, digits, suffix }, unit) =>
  ratioError(text, unit) ?? (/\d/.test(digits) ? suffixError(suffix, unit) : notANumber(text));
