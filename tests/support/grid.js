import { exercise } from "./questions";

// The small, round numbers of textbooks. Their coincidences are where faults hide.
const LENGTHS = [0.5, 1, 2, 3, 5, 10];
const RATIOS = [1, 2, 10, 50, 100, 1000, 50000, 100000, 2000000];
const KEYS = [
  [1, 1],
  [1, 5],
  [2, 1],
  [2, 2],
  [2, 6],
  [3, 10],
  [5, 100],
];

// A unit on the map, and one on the ground.
const UNIT_PAIRS = ["mm mm", "mm m", "mm km", "cm cm", "cm m", "cm km", "m km", "mm cm"].map(
  (pair) => pair.split(" "),
);
// The units of a scale in words, then of the question: the same, or another on either side.
const KEY_UNITS = [
  "cm km cm km",
  "cm m cm m",
  "cm cm cm cm",
  "cm m cm km",
  "cm km cm m",
  "cm km mm km",
  "mm m cm km",
].map((units) => units.split(" "));

const bothTypes = (scale, mapUnit, realUnit) =>
  LENGTHS.flatMap((length) => [
    exercise(scale, `${length} ${mapUnit}`, realUnit),
    exercise(scale, mapUnit, `${length} ${realUnit}`),
  ]).filter(Boolean);

/** A fraction works as a ratio does, and a bar as words do, so they take turns. */
const everyOtherAs = (scaleGivenAs, questions) =>
  questions.map((question, index) => (index % 4 < 2 ? question : { ...question, scaleGivenAs }));

/** Every question that the editor accepts from these numbers and units. */
export const grid = () => [
  ...UNIT_PAIRS.flatMap(([map, real]) => [
    ...everyOtherAs(
      "fraction",
      RATIOS.flatMap((n) => bothTypes(n, map, real)),
    ),
    ...LENGTHS.flatMap((length) =>
      [...LENGTHS, 100].map((distance) =>
        exercise(null, `${length} ${map}`, `${distance} ${real}`),
      ),
    ).filter(Boolean),
  ]),
  ...KEY_UNITS.flatMap(([keyMap, keyReal, map, real]) =>
    everyOtherAs(
      "bar",
      KEYS.flatMap(([a, b]) => bothTypes([`${a} ${keyMap}`, `${b} ${keyReal}`], map, real)),
    ),
  ),
];
