import { levelOf, pupilLevel } from "@/domain/levels";
import { banked } from "../support/questions";
import { bank } from "../support/records";

test.each([
  ["1 cm represents 2 km", "b-r75", 0],
  ["a garden plan", "b-s94", 0],
  ["150 000 ÷ 3", "b-s1", 1],
  ["a ruler on a garden plan", "b-s82", 1],
  ["180 000 000 ÷ 40 000 000", "b-m28", 2],
  ["one small sum, to be rounded", "b-m75", 2],
])("%s (%s) is at level %d", (_, id, level) => {
  expect(levelOf(banked(id))).toBe(level);
});

test.each(["findScale", "findMap", "findReal"])("%s has 20 questions at each level", (type) => {
  const levels = bank.filter((question) => question.type === type).map(levelOf);
  for (const level of [0, 1, 2]) {
    expect(levels.filter((own) => own === level).length).toBeGreaterThanOrEqual(20);
  }
});

// Each answer is right (+), wrong (-) or helped (h), on a question of that level or a custom one.
test.each([
  ["+0 +0", 0],
  ["+0 +0 +0", 1],
  ["+0 +0 -0 +0", 0],
  ["+0 +0 h0 +0", 0],
  ["+0 +0 +0 +0 +0 +0 +0", 1],
  ["+0 +0 +0 +1 +0 +2 +1", 2],
  ["+c +c +c +c +c +c +c +c +c", 2],
  ["+0 +0 +0 -1 -1", 0],
  ["+0 +0 +0 -1 +0 -1", 1],
  ["+0 +0 +0 h1 h1 h1", 1],
  ["+2 +2 +2 +2 +2 +2 -2 -2 -2 -2", 1],
  ["-0 -0 -0 +0 +0 +0", 1],
])("%s leaves a pupil at level %d", (answers, level) => {
  const attempts = answers.split(" ").map(([result, questionId]) => ({
    questionId,
    correct: result !== "-",
    helped: result === "h",
  }));
  const questions = new Map(["b-r75", "b-r1", "b-r29"].map((id, own) => [String(own), banked(id)]));
  expect(pupilLevel(attempts, questions)).toBe(level);
});
