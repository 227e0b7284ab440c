import { conversionIn, given, isOne, isPiece, valueOf } from "../work/pieces";
import { lengthText, numberText } from "./wording";

/** A number that is not printed in the question, with the words that say where it comes from. */
export const stated = (amount, premise) => ({ ...given(valueOf(amount), amount.unit), premise });

export const statedConversion = (part) =>
  stated(part, `${lengthText(part.left)} is ${lengthText(part)}`);

/** Numbers and operators, from left to right. */
function chainOf(amount) {
  if (!isPiece(amount) || amount.kind === "read") return [amount];
  const { left, operator, right } = amount;
  if (!isPiece(right) && isOne(right)) return chainOf(left);
  // A change of unit on the right would need brackets, so it is stated first.
  const conversion = conversionIn(right);
  return [...chainOf(left), operator, conversion ? statedConversion(conversion) : right];
}

/**
 * Work as a child would write it, with no brackets and no "÷ 1". `premise` gives any number in
 * the `sum` that the question does not print.
 */
export function writeSum(work) {
  const chain = chainOf(work);
  const premises = chain.map(({ premise }) => premise).filter(Boolean);
  return {
    premise: premises.join(", ") || null,
    sum: chain.map((term) => (typeof term === "string" ? term : numberText(term))).join(" "),
    length: chain.length,
  };
}
