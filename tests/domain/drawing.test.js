import * as fc from "fast-check";
import { drawAlike, drawQuestions, shuffled } from "@/domain/drawing";
import { levelOf } from "@/domain/levels";
import { banked, exercise } from "../support/questions";
import { seedMathRandom } from "../support/random";
import { bank } from "../support/records";

const never = () => 0;
const isRising = (values) => values.every((value, index) => value >= (values[index - 1] ?? 0));

test("a session takes the least answered, then the nearest in level, easier ones first", () => {
  const ofOneType = bank.filter(({ type }) => type === "findMap");
  fc.assert(
    fc.property(fc.subarray(ofOneType), fc.nat(25), fc.nat(), (pool, length, seed) => {
      seedMathRandom(seed);
      const ranks = new Map(pool.map((question) => [question, Math.floor(Math.random() * 9)]));
      const ranksOf = (questions) => questions.map((question) => ranks.get(question)).sort();
      const drawn = drawQuestions(pool, length, {
        timesAnswered: (question) => Math.floor(ranks.get(question) / 3),
        levelGap: (question) => ranks.get(question) % 3,
      });
      expect(new Set(drawn).size).toBe(Math.min(length, pool.length));
      expect(ranksOf(drawn)).toEqual(ranksOf(pool).slice(0, length));
      expect(isRising(drawn.map(levelOf))).toBe(true);
    }),
    { numRuns: 100 },
  );
});

test("Mixed holds a type that has been answered more than the others", () => {
  const timesAnswered = ({ type }) => (type === "findMap" ? 1 : 0);
  const drawn = drawQuestions(bank, 10, { timesAnswered, levelGap: never });
  expect(drawn.filter(timesAnswered)).toHaveLength(1);
});

test.each([
  ["drawn", (pool) => drawQuestions(pool, 1, { timesAnswered: never, levelGap: never })],
  ["shuffled", shuffled],
])("among equals, every question is as likely to be %s first", (_, draw) => {
  seedMathRandom(3);
  const pool = bank.slice(0, 4);
  const firsts = [0, 0, 0, 0];
  for (let count = 0; count < 8000; count += 1) firsts[pool.indexOf(draw(pool)[0])] += 1;
  expect(Math.max(...firsts) - Math.min(...firsts)).toBeLessThan(200);
});

test.each([
  ["b-r1", { scaleGivenAs: "ratio", scaleDenominator: 50000, realUnit: "km" }],
  ["b-r51", { scaleKey: { mapValue: 2, realValue: 1, realUnit: "km" } }],
  ["b-m50", { scaleKey: { mapValue: 2, realValue: 1, realUnit: "km" } }],
  ["b-s42", { mapUnit: "cm", realUnit: "cm" }],
])("one like %s has %j", (id, traits) => {
  expect(drawAlike(banked(id), bank, never)).toMatchObject(traits);
});

test("one like a parent’s question has its units and the nearest scale, unless that is answered", () => {
  const own = exercise(90, "5.5 cm", "m");
  expect(drawAlike(own, bank, never).id).toBe("b-r32");
  expect(drawAlike(own, bank, ({ id }) => (id === "b-r32" ? 1 : 0)).id).toBe("b-r31");
});
