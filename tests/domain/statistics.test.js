import * as fc from "fast-check";
import { drawQuestions } from "@/domain/session";
import { accuracyPercent, findWeakTypes, tallyAttempts } from "@/domain/statistics";
import { seededRandom } from "../support/random";

const score = ([correct, answered]) => ({ correct, answered });

test.each([
  [[16, 23], 69],
  [[7, 10], 70],
  [[2, 3], 67],
  [[999, 1000], 99],
  [[5, 5], 100],
  [[0, 0], 0],
])("%j is %d percent", (counts, percent) => {
  expect(accuracyPercent(score(counts))).toBe(percent);
});

test.each([
  ["7 of 10 and 0 of 4 are not weak", [7, 10], [0, 4], [16, 23], ["findReal"]],
  ["the two lowest, lowest first", [3, 5], [2, 5], [1, 5], ["findReal", "findMap"]],
  ["ties go to more attempts", [2, 5], [4, 10], [8, 20], ["findReal", "findMap"]],
  ["exact accuracy decides", [100, 299], [2, 6], [5, 5], ["findMap", "findScale"]],
])("weak types: %s", (_, scale, map, real, weak) => {
  const tally = { findScale: score(scale), findMap: score(map), findReal: score(real) };
  expect(findWeakTypes(tally).map(({ type }) => type)).toEqual(weak);
});

test("a reset time with no id scopes by date", () => {
  const attempts = ["2026-01-01", "2026-03-01"].map((answeredAt) => ({
    answeredAt,
    correct: true,
  }));
  expect(tallyAttempts(attempts, undefined, "2026-02-01").mixed.answered).toBe(1);
});

test("a session draws without repeats, and takes a short pool whole", () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat()), fc.nat(25), fc.nat(), (pool, length, seed) => {
      const drawn = drawQuestions(pool, length, seededRandom(seed));
      expect(new Set(drawn).size).toBe(Math.min(length, pool.length));
      expect(pool).toEqual(expect.arrayContaining(drawn));
    }),
  );
});

test("every question is as likely to come first", () => {
  const random = seededRandom(3);
  const firsts = [0, 0, 0, 0];
  for (let draw = 0; draw < 8000; draw += 1) firsts[drawQuestions([0, 1, 2, 3], 2, random)[0]] += 1;
  expect(Math.max(...firsts) - Math.min(...firsts)).toBeLessThan(200);
});
