import { accuracyPercent, findWeakTypes, tallyAttempts } from "@/domain/statistics";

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
