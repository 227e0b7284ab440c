// Which questions a session gets, and in what order.
import { difficultyOf, levelOf } from "./levels";
import { DRILL_TYPES, storedAnswerOf } from "./questionTypes";
import { workedPieces } from "./work/pieces";
import { planWork } from "./work/plan";

/** Lowest first. `ranksOf` gives a list, in which each rank breaks the ties of the one before. */
const rankedBy = (items, ranksOf) =>
  items
    .map((item) => ({ item, ranks: ranksOf(item) }))
    .sort((a, b) => a.ranks.reduce((order, rank, place) => order || rank - b.ranks[place], 0))
    .map(({ item }) => item);

export const shuffled = (items) => rankedBy(items, () => [Math.random()]);

/**
 * The least-answered questions, then those nearest the pupil's level, with the types in turn.
 * `timesAnswered` and `levelGap` each take a question.
 */
export function drawQuestions(pool, length, { timesAnswered, levelGap }) {
  const ranked = rankedBy(pool, (one) => [timesAnswered(one), levelGap(one), Math.random()]);
  const isDue = (question) => timesAnswered(question) === timesAnswered(ranked[0]);
  // The type with most left leads, so that none runs out early and has to repeat.
  const turns = rankedBy(
    DRILL_TYPES.map((type) => ranked.filter((question) => question.type === type)),
    (queue) => [-queue.filter(isDue).length, Math.random()],
  ).flatMap((queue) => queue.map((question, turn) => ({ question, turn })));
  const drawn = rankedBy(turns, ({ question, turn }) => [turn > 0, timesAnswered(question), turn])
    .slice(0, length)
    .map(({ question }) => question);
  // Using a scale comes before finding one.
  return rankedBy(drawn, (one) => [levelOf(one), one.type === "findScale", difficultyOf(one)]);
}

const operationsOf = (question) =>
  workedPieces(planWork(question).work)
    .filter(({ kind }) => kind !== "read")
    .map(({ kind, operator }) => kind + operator)
    .join();

/** The pool's nearest question of the same type with another answer, or undefined. */
export function drawAlike(model, pool, timesAnswered) {
  const [difficulty, operations] = [difficultyOf(model), operationsOf(model)];
  const candidates = pool.filter(
    (question) =>
      question.type === model.type && storedAnswerOf(question) !== storedAnswerOf(model),
  );
  return rankedBy(candidates, (question) => [
    Math.max(difficultyOf(question), difficulty),
    operationsOf(question) !== operations,
    timesAnswered(question),
    question.scaleGivenAs !== (model.scaleGivenAs ?? "ratio"),
    Boolean(question.picture) !== Boolean(model.picture),
    question.realUnit !== model.realUnit,
    question.mapUnit !== model.mapUnit,
    Math.abs(Math.log(question.scaleDenominator / model.scaleDenominator)),
    Math.random(),
  ])[0];
}
