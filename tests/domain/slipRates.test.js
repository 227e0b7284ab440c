import { reviewAnswer } from "@/domain/teaching/review";
import { seededRandom } from "../support/random";
import { answerOf, bank } from "../support/records";

const CM = { mm: 0.1, cm: 1, m: 100, km: 100000 };

/** What a pupil would type after each slip, worked forwards in floats, with its step. */
function simulatedSlips(question) {
  const { type, scaleDenominator: n, mapValue: map, mapUnit, realValue: real, realUnit } = question;
  const work = (cm) =>
    ({
      findReal: (map * cm[mapUnit] * n) / cm[realUnit],
      findMap: (real * cm[realUnit]) / n / cm[mapUnit],
      findScale: (real * cm[realUnit]) / (map * cm[mapUnit]),
    })[type];
  const [mapCm, realCm, answer] = [map * CM[mapUnit], real * CM[realUnit], work(CM)];
  const realStep = type === "findReal" ? 5 : 1;
  const mapStep = type === "findMap" ? 5 : 1;
  const methodSlips = {
    findReal: [
      [map / n, 2],
      [n / CM[realUnit], 4],
    ],
    findMap: [
      [real * n, 2],
      [n / realCm, 2],
    ],
    findScale: [
      [realCm * mapCm, 2],
      [mapCm / realCm, 2],
      [map / real, 2],
      [realCm, 4],
    ],
  };
  return [
    [work({ mm: 1, cm: 1, m: 1, km: 1 }), realUnit === "cm" ? mapStep : realStep],
    [work({ ...CM, km: 1000 }), realStep],
    [work({ ...CM, km: 100 }), realStep],
    [work({ ...CM, mm: 1 }), mapStep],
    [answer * 10, 4],
    [answer / 10, 4],
    [Math.round(answer), 5],
    ...methodSlips[type],
  ];
}

/** Diagnoses of the values that can be typed and are wrong, each with its expected step. */
const diagnoseAll = (valuesOf) =>
  bank.flatMap((question) =>
    valuesOf(question)
      .map(([value, step]) => [Number(value.toFixed(6)), step])
      .filter(([value]) => value > 0 && value <= 1e9)
      .map(([value, expectedStep]) => ({ ...reviewAnswer(question, value), expectedStep }))
      .filter(({ correct }) => !correct),
  );

// The snapshots hold the figures that docs/rules.md reports.
test("at least 95% of simulated slips get the right step", () => {
  const all = diagnoseAll(simulatedSlips);
  const right = all.filter(({ diagnosis, expectedStep }) => diagnosis.step === expectedStep);
  expect(right.length / all.length).toBeGreaterThanOrEqual(0.95);
  expect([right.length, all.length]).toMatchInlineSnapshot(`
[
  1391,
  1421,
]
`);
});

test("under 2% of random wrong answers are given a cause", () => {
  const random = seededRandom(7);
  const guessers = {
    far: (answer) => Number((answer * 10 ** (random() * 6 - 3)).toPrecision(3)),
    near: (answer) => Number((answer * 2 ** (random() * 2 - 1)).toPrecision(3)),
    whole: () => Math.ceil(random() * 1000),
  };
  const counts = Object.entries(guessers).map(([name, guess]) => {
    const all = diagnoseAll((question) =>
      Array.from({ length: 25 }, () => [guess(answerOf(question))]),
    );
    const explained = all.filter(({ diagnosis }) => diagnosis.cause);
    expect(explained.length / all.length).toBeLessThan(0.02);
    return `${name}: ${explained.length} of ${all.length}`;
  });
  expect(counts).toMatchInlineSnapshot(`
[
  "far: 26 of 4749",
  "near: 13 of 4765",
  "whole: 34 of 4799",
]
`);
});
