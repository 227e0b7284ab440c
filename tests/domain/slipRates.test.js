import { reviewAnswer } from "@/domain/teaching/review";
import { seededRandom } from "../support/random";
import { answerOf, bank } from "../support/records";

// What a pupil would type after each slip, with its step. It is worked forwards in floats,
// apart from the app's own code.

// A slip on the route that the steps do not show is explained with no step.
const OTHER_ROUTE = "other route";

const CM = { mm: 0.1, cm: 1, m: 100, km: 100000 };
const UNCHANGED = { mm: 1, cm: 1, m: 1, km: 1 };
const WRONG_UNITS = [UNCHANGED, { ...CM, km: 1000 }, { ...CM, km: 100 }, { ...CM, mm: 1 }];

/** Everything goes by way of cm and 1:N, with the given sizes for the units. */
function byWayOfCm({ type, scaleDenominator: n, mapValue, mapUnit, realValue, realUnit }, cm) {
  const [map, real] = [mapValue * cm[mapUnit], realValue * cm[realUnit]];
  return {
    findReal: (map * n) / cm[realUnit],
    findMap: real / n / cm[mapUnit],
    findScale: real / map,
  }[type];
}

function ratioSlips(question) {
  const { type, scaleDenominator: n, mapValue: map, mapUnit, realValue: real, realUnit } = question;
  const toMapUnit = CM[realUnit] / CM[mapUnit];
  const unitStep = type === "findReal" ? 5 : 1;
  // The short way starts from what one unit on the map stands for.
  const perUnit = n / toMapUnit;
  const method = {
    findReal: [
      [map / n, 2],
      [n / map, 2],
      [map / perUnit, OTHER_ROUTE],
      [perUnit, 4],
    ],
    findMap: [
      [real * n, 2],
      [n / (real * toMapUnit), 2],
      [real * perUnit, OTHER_ROUTE],
      [real * toMapUnit, 4],
    ],
    findScale: [
      [real * toMapUnit * map, 2],
      [map / (real * toMapUnit), 2],
      [map / real, 2],
      [real * toMapUnit, 4],
    ],
  }[type];
  // With 1 cm on the map there is no sum to get wrong.
  const hasSum = type === "findMap" || map !== 1;
  return [
    ...(mapUnit === realUnit ? [] : WRONG_UNITS.map((cm) => [byWayOfCm(question, cm), unitStep])),
    ...(hasSum ? [...method, [type === "findReal" ? map : real, 2]] : []),
    ...(hasSum
      ? [10, 0.1].map((factor) => [
          answerOf(question) * factor,
          mapUnit === realUnit ? 4 : unitStep,
        ])
      : []),
  ];
}

function keySlips(question) {
  const { type, scaleKey: key } = question;
  const [known, unknown] = type === "findReal" ? ["map", "real"] : ["real", "map"];
  const [from, to] = [key[`${known}Value`], key[`${unknown}Value`]];
  const first = CM[question[`${known}Unit`]] / CM[key[`${known}Unit`]];
  const last = CM[key[`${unknown}Unit`]] / CM[question.answerUnit];
  const length = question[`${known}Value`] * first;
  const answer = answerOf(question);
  const zeroStep = (first !== 1 && 1) || (last !== 1 && 5) || 4;
  if (length === from || (from === 1 && to === 1)) return [];
  return [
    [question[`${known}Value`], 2],
    [answer / first, 1],
    [answer / last, 5],
    [((length * from) / to) * last, 2],
    ...(from !== 1 && to !== 1
      ? [
          [length * to * last, 4],
          [(length / from) * last, 4],
        ]
      : []),
    // By way of 1:N.
    ...(first === 1 && last === 1
      ? WRONG_UNITS.map((cm) => [byWayOfCm(question, cm), OTHER_ROUTE])
      : []),
    ...[10, 0.1].map((factor) => [answer * factor, zeroStep]),
  ];
}

function simulatedSlips(question) {
  const { type, scaleKey, picture } = question;
  const { along, start } = picture?.ruler ?? {};
  const measured = along === "bar" ? scaleKey.mapValue : question.mapValue;
  const misreadings = along ? [measured + start, measured + 0.5, measured - 0.5] : [];
  const growsWithReading = (type === "findReal") === (along === "route") && type !== "findScale";
  return [
    ...(scaleKey && type !== "findScale" ? keySlips : ratioSlips)(question),
    ...misreadings.map((cm) => [
      answerOf(question) * (cm / measured) ** (growsWithReading ? 1 : -1),
      1,
    ]),
  ];
}

/** Diagnoses of the values that can be typed and are wrong, with the steps of all that give them. */
const diagnoseAll = (valuesOf) =>
  bank.flatMap((question) => {
    const slips = valuesOf(question)
      .map(([value, step]) => [Number(value.toFixed(6)), step])
      .filter(([value]) => value > 0 && value <= 1e9);
    return slips
      .map(([value, ownStep]) => ({
        ...reviewAnswer(question, value),
        ownStep,
        steps: slips.filter(([other]) => other === value).map(([, step]) => step),
      }))
      .filter(({ correct }) => !correct);
  });

// The snapshots hold the figures that docs/rules.md reports.
test("at least 98% of simulated slips get the right step", () => {
  const all = diagnoseAll(simulatedSlips);
  // Where two slips give one number, nothing can tell which was made, so either step is right.
  const stepOf = ({ step, advice }) => step ?? (advice && OTHER_ROUTE);
  const right = all.filter(({ diagnosis, steps }) => steps.includes(stepOf(diagnosis)));
  const own = all.filter(({ diagnosis, ownStep }) => stepOf(diagnosis) === ownStep);
  expect(right.length / all.length).toBeGreaterThanOrEqual(0.98);
  expect(`${right.length}, and ${own.length} strictly, of ${all.length}`).toMatchInlineSnapshot(
    `"2502, and 2457 strictly, of 2527"`,
  );
});

test("under 1% of random wrong answers are given a cause", () => {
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
    const explained = all.filter(({ diagnosis }) => diagnosis.advice);
    expect([name, explained.length / all.length < 0.01]).toEqual([name, true]);
    return `${name}: ${explained.length} of ${all.length}`;
  });
  expect(counts).toMatchInlineSnapshot(`
[
  "far: 47 of 7444",
  "near: 17 of 7442",
  "whole: 64 of 7496",
]
`);
});
