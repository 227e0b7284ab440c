// Which questions a session gets, and in what order.
import { decimalPlaces } from "./decimal";
import { storedAnswerOf } from "./questionTypes";
import { valueOf, workedPieces } from "./work/pieces";
import { planWork } from "./work/plan";

export function shuffled(items, random = Math.random) {
  const left = [...items];
  return items.map(() => left.splice(Math.floor(random() * left.length), 1)[0]);
}

/** Lowest first. Each rank is worked out once. */
const rankedBy = (questions, rankOf) =>
  questions
    .map((question) => ({ question, rank: rankOf(question) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ question }) => question);

/** timesAnswered gives the count for a question's id. Equals come in a random order. */
const leastAnswered = (pool, timesAnswered, random) =>
  rankedBy(pool, ({ id }) => timesAnswered(id) + random());

/** Each piece of work counts, and so do decimals in the given distance and rounding. */
export function difficultyOf(question) {
  const { work, known } = planWork(question);
  const pieceCount = workedPieces(work).length;
  const hasDecimals = decimalPlaces(valueOf(known)) > 0;
  const needsRounding = question.answerDecimals !== undefined;
  return 2 * pieceCount + (hasDecimals ? 1 : 0) + (needsRounding ? 3 : 0);
}

/** The least-answered questions of the pool, easier ones first. */
export function drawQuestions(pool, length, timesAnswered, random = Math.random) {
  return rankedBy(leastAnswered(pool, timesAnswered, random).slice(0, length), difficultyOf);
}

// What makes two questions alike, and how much it matters. Each outweighs all below it.
const TRAITS = [
  [16, ({ scaleGivenAs = "ratio" }) => scaleGivenAs],
  [8, ({ picture }) => Boolean(picture)],
  [4, ({ realUnit }) => realUnit],
  [2, ({ mapUnit }) => mapUnit],
  [1, ({ scaleKey, realUnit }) => (scaleKey?.realUnit ?? realUnit) === realUnit],
];

/** The pool's nearest question of the same type with another answer, or undefined. */
export function drawAlike(model, pool, timesAnswered, random = Math.random) {
  const likeness = (question) =>
    TRAITS.reduce((sum, [weight, trait]) => sum + (trait(question) === trait(model)) * weight, 0);
  const candidates = pool.filter(
    (question) =>
      question.type === model.type && storedAnswerOf(question) !== storedAnswerOf(model),
  );
  const best = Math.max(...candidates.map(likeness));
  const nearest = candidates.filter((question) => likeness(question) === best);
  return leastAnswered(nearest, timesAnswered, random)[0];
}
