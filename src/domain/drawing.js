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

export function shuffled(items) {
  const left = [...items];
  return items.map(() => left.splice(Math.floor(Math.random() * left.length), 1)[0]);
}

function leastAnswered(questions, timesAnswered) {
  const fewest = Math.min(...questions.map(timesAnswered));
  return questions.filter((question) => timesAnswered(question) === fewest);
}

/** It stops at the first that will do, since a level takes time to work out. */
const nearest = (questions, levelGap, gap = 0) =>
  questions.find((question) => levelGap(question) === gap) ?? nearest(questions, levelGap, gap + 1);

/**
 * The least-answered questions, then those nearest the pupil's level, with the types in turn.
 * `timesAnswered` and `levelGap` each take a question.
 */
export function drawQuestions(pool, length, { timesAnswered, levelGap }) {
  const queues = shuffled(DRILL_TYPES).map((type) => ({
    left: shuffled(pool.filter((question) => question.type === type)),
    turns: 0,
  }));
  const drawn = [];
  while (drawn.length < Math.min(length, pool.length)) {
    const offers = queues
      .filter(({ left }) => left.length > 0)
      .map((queue) => ({ queue, due: leastAnswered(queue.left, timesAnswered) }));
    // Of equal types, the one with most left leads, so that none runs out early and has to repeat.
    const [{ queue, due }] = rankedBy(offers, ({ queue: { turns }, due }) => [
      turns > 0,
      timesAnswered(due[0]),
      turns,
      -due.length,
    ]);
    const question = nearest(due, levelGap);
    drawn.push(question);
    queue.left.splice(queue.left.indexOf(question), 1);
    queue.turns += 1;
  }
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
