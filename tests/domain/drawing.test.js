import * as fc from "fast-check";
import { difficultyOf, drawAlike, drawQuestions, shuffled } from "@/domain/drawing";
import { banked, exercise } from "../support/questions";
import { seededRandom } from "../support/random";
import { answerOf, bank } from "../support/records";

const never = () => 0;

test("a session takes the least answered, without repeats, easier ones first", () => {
  fc.assert(
    fc.property(fc.subarray(bank), fc.nat(25), fc.nat(), (pool, length, seed) => {
      const random = seededRandom(seed);
      const counts = new Map(pool.map(({ id }) => [id, Math.floor(random() * 4)]));
      const countsOf = (questions) => questions.map(({ id }) => counts.get(id)).sort();
      const drawn = drawQuestions(pool, length, (id) => counts.get(id), random);
      expect(new Set(drawn).size).toBe(Math.min(length, pool.length));
      expect(countsOf(drawn)).toEqual(countsOf(pool).slice(0, length));
      const difficulties = drawn.map(difficultyOf);
      expect(difficulties).toEqual([...difficulties].sort((a, b) => a - b));
    }),
    { numRuns: 100 },
  );
});

test("one sum is easier than two, and rounding is harder still", () => {
  const inOrder = [banked("b-r49"), banked("b-r1"), banked("b-r5"), exercise(90, "cm", "23 m")];
  const difficulties = inOrder.map(difficultyOf);
  expect(difficulties.slice(1).every((value, index) => value > difficulties[index])).toBe(true);
});

test.each([
  ["drawn", (pool, random) => drawQuestions(pool, 1, never, random)],
  ["shuffled", shuffled],
])("among equals, every question is as likely to be %s first", (_, draw) => {
  const [pool, random] = [bank.slice(0, 4), seededRandom(3)];
  const firsts = [0, 0, 0, 0];
  for (let count = 0; count < 8000; count += 1) firsts[pool.indexOf(draw(pool, random)[0])] += 1;
  expect(Math.max(...firsts) - Math.min(...firsts)).toBeLessThan(200);
});

test("one like it has the same type and form, and another answer", () => {
  for (const question of bank) {
    const alike = drawAlike(question, bank, never, seededRandom(1));
    expect([alike.type, alike.scaleGivenAs]).toEqual([question.type, question.scaleGivenAs]);
    expect(answerOf(alike)).not.toBe(answerOf(question));
  }
});

test("one like it keeps the units, and is the least answered of its kind", () => {
  const timesAnswered = (id) => (id === "b-r35" ? 1 : 2);
  expect(drawAlike(exercise(90, "5 cm", "m"), bank, timesAnswered).id).toBe("b-r35");
});
