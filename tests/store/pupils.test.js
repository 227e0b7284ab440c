// Simulated pupils, who practise through the real store.
import { difficultyOf, levelOf, TOP_LEVEL } from "@/domain/levels";
import { solveQuestion } from "@/domain/solve";
import { moveOnToAlike } from "@/store/drillActions";
import { resetStatistics } from "@/store/recordActions";
import { startPractice, startRedo } from "@/store/startActions";
import { memoryStorage } from "../support/memoryStorage";
import { numbersIn } from "../support/printed";
import { linesOf } from "../support/questions";
import { seedMathRandom } from "../support/random";
import { answerOf, bank, customQuestion, history, toStored } from "../support/records";
import { launchApp } from "./launchApp";

const DEFAULTS = { type: "mixed", source: "bank", length: 10 };
const always = () => true;

const workingOf = (question) => linesOf(solveQuestion(question));

const isDaunting = (question) =>
  /Round to/.test(question.prompt) ||
  numbersIn(workingOf(question).flat().join(" ")).some((number) => number >= 1e6);

/** Runs for each of so many seeds, on a new app. */
async function forNewPupils(count, run, records = {}) {
  for (let seed = 1; seed <= count; seed += 1) {
    seedMathRandom(seed);
    await run(await launchApp(memoryStorage(toStored(records))));
  }
}

async function play(app, isRight, start = startPractice(DEFAULTS)) {
  await app.run(start);
  const { questions } = app.drill();
  for (const question of questions) await app.answer(isRight(question));
  return questions;
}

test("a new pupil opens with a distance, and meets no million or rounding, even in a second session", () =>
  forNewPupils(40, async (app) => {
    const first = await play(app, () => Math.random() < 0.4);
    const retry = () =>
      startRedo(
        first.map(({ id }) => id),
        "mixed",
      );
    if (Math.random() < 0.5) for (const start of [retry(), retry()]) await play(app, always, start);
    const second = await play(app, always);
    expect(first[0].type).not.toBe("findScale");
    expect([...first, ...second].filter(isDaunting)).toEqual([]);
  }));

test("a pupil who is always right is at the top in the fourth session, until a reset", () =>
  forNewPupils(20, async (app) => {
    for (let count = 0; count < 3; count += 1) await play(app, always);
    expect((await play(app, always)).map(levelOf)).toEqual(Array(10).fill(TOP_LEVEL));
    await app.run(resetStatistics());
    expect((await play(app, always)).map(levelOf)).toEqual(Array(10).fill(0));
  }));

test("each type has a level of its own", () =>
  forNewPupils(3, async (app) => {
    await play(app, ({ type }) => type === "findMap");
    for (const question of await play(app, always)) {
      expect(levelOf(question)).toBe(question.type === "findMap" ? 1 : 0);
    }
  }));

test("a pupil who can do only easy questions gets more right than a blind draw would give", async () => {
  const isEasy = (question) => levelOf(question) === 0;
  const asked = [];
  await forNewPupils(20, async (app) => {
    for (let count = 0; count < 5; count += 1) asked.push(...(await play(app, isEasy)));
  });
  const rightOf50 = (questions) => (50 * questions.filter(isEasy).length) / questions.length;
  expect(rightOf50(asked)).toBeGreaterThan(1.9 * rightOf50(bank));
});

test.each([5, 10, 20])(
  "sessions of %d use the whole pool before any repeat, with all three types in each",
  (length) => {
    const customQuestions = ["a", "b", "c"].map((id) => customQuestion({ id }));
    const size = bank.length + customQuestions.length;
    async function exhaustThePool(app) {
      const asked = [];
      while (asked.length < size) {
        const start = startPractice({ ...DEFAULTS, source: "both", length });
        const questions = await play(app, () => Math.random() < 0.7, start);
        expect(new Set(questions.map(({ type }) => type)).size).toBe(3);
        asked.push(...questions);
        expect(new Set(asked.map(({ id }) => id)).size).toBe(Math.min(asked.length, size));
      }
    }
    return forNewPupils(2, exhaustThePool, { customQuestions });
  },
);

test("a parent’s hard questions reach a beginner under Both", () => {
  const hard = { scaleDenominator: 50000000, realValue: 1500 };
  const customQuestions = bank
    .slice(0, 90)
    .map(({ id }) => customQuestion({ ...hard, id: `own-${id}` }));
  async function playOnce(app) {
    const questions = await play(app, always, startPractice({ ...DEFAULTS, source: "both" }));
    expect(questions.map(({ source }) => source)).toContain("custom");
  }
  return forNewPupils(3, playOnce, { customQuestions });
});

test("answers on every page count, for what is new and for the level", () => {
  const maps = bank.filter(({ type }) => type === "findMap");
  const kept = [0, TOP_LEVEL].map((level) =>
    maps.filter((question) => levelOf(question) === level).slice(0, 5),
  );
  const answered = [
    ...maps.filter((question) => !kept.flat().includes(question)),
    ...bank.filter((question) => !maps.includes(question)),
  ];
  const attempts = history({ answers: answered.length }).attempts.map((attempt, index) => ({
    ...attempt,
    questionId: answered[index].id,
    type: answered[index].type,
    correct: true,
  }));
  async function playMaps(app) {
    const start = startPractice({ ...DEFAULTS, type: "findMap", length: 5 });
    expect(new Set(await play(app, always, start))).toEqual(new Set(kept[1]));
  }
  return forNewPupils(3, playMaps, { attempts });
});

async function followUp(app, id) {
  await app.run(startRedo([id], "mixed"));
  await app.grade(false);
  app.dispatch(moveOnToAlike());
  const alike = app.question();
  await app.answer(true);
  return alike;
}

test("the follow-up to any miss is never harder, and nearly always has the same operations", () =>
  forNewPupils(1, async (app) => {
    const operationsOf = (question) =>
      String(workingOf(question).map((step) => step.join().replace(/[^×÷]/g, "")));
    let sameCount = 0;
    for (const missed of bank) {
      const alike = await followUp(app, missed.id);
      expect(alike.type).toBe(missed.type);
      expect(answerOf(alike)).not.toBe(answerOf(missed));
      expect(difficultyOf(alike)).toBeLessThanOrEqual(difficultyOf(missed));
      expect(isDaunting(alike) && !isDaunting(missed)).toBe(false);
      if (operationsOf(alike) === operationsOf(missed)) sameCount += 1;
    }
    expect(sameCount / bank.length).toBeGreaterThanOrEqual(0.95);
  }));

test("a second miss of one question gets a new follow-up", () =>
  forNewPupils(5, async (app) => {
    expect(await followUp(app, "b-m56")).not.toBe(await followUp(app, "b-m56"));
  }));
