import { OPERATOR_VERBS } from "./wording";

const MANY_ZEROS = 3;

// In words, so that no count can be taken for the answer.
const COUNTS = "no one two three four five six seven eight nine ten eleven twelve".split(" ");

const counted = (count, noun) => `${COUNTS[count] ?? count} ${noun}${count === 1 ? "" : "s"}`;

const endZeros = ({ value }) => Math.max(0, value.e - value.c.length + 1);

const movePoint = (places) =>
  `the point ${counted(Math.abs(places), "place")} ${places > 0 ? "right" : "left"}`;

/** How to do a written piece that has many zeros, or null. */
export function zerosTip({ left, operator, right }) {
  const [leftZeros, rightZeros] = [endZeros(left), endZeros(right)];
  if (Math.max(leftZeros, rightZeros) < MANY_ZEROS) return null;

  const shift = operator === "×" ? rightZeros : -rightZeros;
  if (right.value.eq(`1e${rightZeros}`)) return `Move ${movePoint(shift)}.`;
  const shared = Math.min(leftZeros, rightZeros);
  if (operator === "÷" && shared > 0) {
    return `Cross off ${counted(shared, "zero")} from the end of each number.`;
  }
  return `Drop the end zeros, ${OPERATOR_VERBS[operator]}, then move ${movePoint(leftZeros + shift)}.`;
}
