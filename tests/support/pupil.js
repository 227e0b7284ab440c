// A pupil who only obeys. It reads printed text, and has arithmetic of its own.
import { describeMap } from "@/domain/map/describe";
import { fraction, inCm, minus, over, times, toFloat } from "./fractions";
import { evaluate, numbersIn, plain } from "./printed";

const NUMBER = String.raw`(\d+(?:\.\d+)?)`;
const UNIT = "(mm|cm|km|m)\\b";
const find = (text, pattern) =>
  plain(text)
    .match(new RegExp(pattern.replaceAll("#", NUMBER).replaceAll("@", UNIT)))
    ?.slice(1);

const changed = (value, from, to) => times(value, over(inCm(1, from), inCm(1, to)));

/** Keys a value in, rounded as the text asks, or else to the six decimals that a field takes. */
export function keyIn([top, bottom], text = "") {
  const [asked] = find(text, "Round to (the nearest whole|\\d|one|two)") ?? [6];
  const places = Number({ "the nearest whole": 0, one: 1, two: 2 }[asked] ?? asked);
  return Number(`${(2n * top * 10n ** BigInt(places) + bottom) / (2n * bottom)}e-${places}`);
}

export function readRuler(question) {
  const [start, end] = find(describeMap(question, ""), "at the # cm mark.* at the # cm mark");
  return minus(fraction(end), fraction(start));
}

/** Works a help's "3 × 5 km = ?", or its "2 km = ? m" from the facts in its lead. */
export function workOut({ label, sum = label, lead }) {
  const asked = label ?? sum;
  if (/[×÷]/.test(asked)) return evaluate(asked);
  const [value, from, to] = find(asked, "^# @ = \\? @$") ?? [];
  if (value) return changed(fraction(value), from, to);
  throw new Error(`Nothing to work out in “${lead} ${asked}”.`);
}

const COUNTS = "no one two three four five six seven eight nine ten eleven twelve".split(" ");

/** Does a sum in the way that its tip says. */
export function followTip(sum, tip) {
  const [left, operator, right] = find(sum, "^#[ a-z]*([×÷]) #");
  const count = (word) => (COUNTS.includes(word) ? COUNTS.indexOf(word) : Number(word));
  const [crossed] = find(tip, "^Cross off (\\w+) zero") ?? [];
  if (crossed) {
    const cut = (number) => number.replace(new RegExp(`0{${count(crossed)}}$`), "x").split("x");
    const [a, b] = [cut(left), cut(right)];
    return a.length + b.length === 4 ? evaluate(`${a[0]} ${operator} ${b[0]}`) : null;
  }
  const [places, side] = find(tip, "ove the point (\\w+) places? (left|right)");
  const bare = (number) => (number.includes(".") ? number : number.replace(/0+$/, ""));
  const [verb] = find(tip, "^Drop the end zeros, (\\w+)") ?? [];
  const start = verb ? `${bare(left)} ${verb === "divide" ? "÷" : "×"} ${bare(right)}` : left;
  return evaluate(`${start} ${side === "left" ? "÷" : "×"} 1${"0".repeat(count(places))}`);
}

/** The "?" of a number line, from its text: what makes both pairs alike, in the unit beside it. */
export function workPicture(description) {
  const [unit] = find(description, "\\? @");
  const lengths = (text) =>
    [...plain(text).matchAll(/(\?|[\d.]+) (mm|cm|km|m)\b/g)].map(([, value, own]) =>
      value === "?" ? null : inCm(value, own),
    );
  const drawn = lengths(description);
  if (drawn.length < 4) {
    // One pair alone leaves nothing to work, unless the length stands beside it in another unit.
    return drawn[2] ? changed(drawn[2], "cm", unit) : null;
  }
  // With the unknown first, a ÷ b = c ÷ d.
  const at = drawn.indexOf(null);
  const [beside, across, opposite] = [at ^ 1, at ^ 2, at ^ 3].map((index) => drawn[index]);
  return changed(over(times(beside, across), opposite), "cm", unit);
}

// Mending. A sum is a list of [operator, number]. Where one number stands in it twice, the pupil
// knows which was meant, so a mend gives every way to make it.

const termsOf = (sum) =>
  [...`× ${plain(sum).split(/ [=≈]/)[0]}`.matchAll(/([×÷]) ([\d.]+)/g)].map(([, sign, number]) => [
    sign,
    fraction(number),
  ]);

const valueOf = (terms) =>
  terms.reduce((value, [sign, number]) => (sign === "×" ? times : over)(value, number), [1n, 1n]);

const is = (value, number) => toFloat(value) === Number(number);
const SIGNS = { multiply: "×", divide: "÷", Divide: "÷" };

const append = (sign, value) => (terms) => [[...terms, [sign, value]]];
const changeUnits = (from, to) => append("×", changed([1n, 1n], from, to));
const replace = (number, value) => (terms) =>
  terms.flatMap(([sign, own], index) =>
    is(own, number) ? [terms.with(index, [sign, value])] : [],
  );

/** Puts the operator where the other one stands beside the number. */
const putOperator = (sign, number) => (terms) =>
  terms.flatMap(([own, value], index) =>
    index > 0 && own !== sign && (is(value, number) || is(terms[index - 1][1], number))
      ? [terms.with(index, [sign, value])]
      : [],
  );

const turnOver = (divisor) => (terms) =>
  is(terms[0][1], divisor) ? [[["×", terms[1][1]], ["÷", terms[0][1]], ...terms.slice(2)]] : [];

/** The operations that the advice asks for, each as [verb, number]. */
function operationsIn(advice, question) {
  const mapDistance = () => (question.picture ? toFloat(readRuler(question)) : question.mapValue);
  const reasons = {
    "(?:larger|smaller) than the \\w+, so (\\w+)": ([verb]) => [verb, question.scaleDenominator],
    "map distance fits into the real distance, so (\\w+)": ([verb]) => [verb, mapDistance()],
    "Every # @ on the \\w+ is 1 @ on the \\w+, so (\\w+)": (found) => [found[3], found[0]],
    "How many \\w+ of # @ fit into [^?]+\\? (\\w+)": (found) => [found[2], found[0]],
    "Each \\w+ is # @ on the \\w+, so (\\w+)": (found) => [found[2], found[0]],
    "is # times that length, so (\\w+)": ([number, verb]) => [verb, number],
  };
  return Object.entries(reasons).flatMap(([pattern, read]) =>
    find(advice, pattern) ? [read(find(advice, pattern))] : [],
  );
}

function mendsIn(advice, question) {
  const isLeftOut = /That (only|leaves out|reads the scale as if|is what just)/.test(advice);
  const reread = ([number]) => replace(number, readRuler(question));
  const named = {
    "upside down\\. Divide by #": ([divisor]) => turnOver(divisor),
    "The # @ was not changed to @": ([, from, to]) => changeUnits(from, to),
    "in @\\. Change it to @": ([from, to]) => changeUnits(from, to),
    "stops at (metres|cm)\\. Go on to @": ([at, to]) => changeUnits(at === "cm" ? at : "m", to),
    "takes the mm as cm": () => changeUnits("mm", "cm"),
    "takes 1 km as # cm\\. .*= # cm": ([wrong, right]) => replace(wrong, fraction(right)),
    "To change @ to @, (\\w+)\\. .*= # \\w+\\.$": ([, , verb, n]) => putOperator(SIGNS[verb], n),
    "end mark\\. .*take # away": ([start]) =>
      reread([toFloat(readRuler(question)) + Number(start)]),
    "# cm is the whole bar": reread,
    "reads (?:the route|one segment) as # cm": reread,
  };
  return [
    ...operationsIn(advice, question).map(([verb, number]) =>
      isLeftOut ? append(SIGNS[verb], fraction(number)) : putOperator(SIGNS[verb], number),
    ),
    ...Object.entries(named).flatMap(([pattern, mend]) =>
      find(advice, pattern) ? [mend(find(advice, pattern))] : [],
    ),
  ];
}

function followDirections(directions) {
  const moves = plain(directions).matchAll(
    /(multiply|divide) by ([\d.]*\d)|change (\w+) to (\w+)/g,
  );
  return [...moves].reduce(
    (value, [, verb, number, from, to]) =>
      verb ? (verb === "divide" ? over : times)(value, fraction(number)) : changed(value, from, to),
    fraction(find(directions, "Take #")[0]),
  );
}

/** What the pupil can get by doing just what a diagnosis says. Null if it asks for no change. */
export function mend(question, typed, { fact, sum, advice }) {
  if (!advice || /rounded too far/.test(advice)) return null;
  if (/The steps show/.test(advice)) return [fraction(numbersIn(advice).pop())];
  if (/you copied/.test(advice)) return /Take/.test(advice) ? [followDirections(advice)] : null;
  const [power, side] = find(fact, "# times (?:too )?(\\w+)") ?? [];
  if (/zero/.test(advice)) {
    return [(/large|lower/.test(side) ? over : times)(fraction(typed), fraction(power))];
  }
  return mendsIn(advice, question)
    .reduce((ways, change) => ways.flatMap(change), [termsOf(sum ?? String(typed))])
    .map(valueOf);
}
