import { formatNumber } from "../format";
import { isOne, isPiece, valueOf } from "../work/pieces";

const isPlainOne = (amount) => !isPiece(amount) && isOne(amount);

/** The work as a pupil would key it into a calculator, without any "÷ 1" or "− 0". */
function simplified(amount) {
  if (!isPiece(amount)) return amount;
  const [left, right] = [simplified(amount.left), simplified(amount.right)];
  if (amount.operator === "−") return right.dividend.eq(0) ? left : amount;
  if (isPlainOne(right)) return left;
  return amount.operator === "×" && isPlainOne(left) ? right : { ...amount, left, right };
}

function write(amount) {
  if (!isPiece(amount)) return [formatNumber(valueOf(amount))];
  const { left, operator, right } = amount;
  const bracketed = (part) =>
    write(part).map(
      (term, index, { length }) =>
        (index === 0 ? "(" : "") + term + (index === length - 1 ? ")" : ""),
    );
  return [
    ...(left.operator === "−" ? bracketed(left) : write(left)),
    operator,
    ...(isPiece(right) ? bracketed(right) : write(right)),
  ];
}

/** The numbers and operators of the whole sum, in order. It holds no figure worked on the way. */
export const termsOf = (work) => write(simplified(work));
