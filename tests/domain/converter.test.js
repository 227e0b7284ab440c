import { convertDistance, deriveScale, scaleInWords } from "@/domain/converter";
import { formatAnswer } from "@/domain/solve";
import { distances } from "../support/questions";
import { spaced } from "../support/records";

test.each([
  [50000, "map", 3, "cm", "1.5 km | 1 500 000 mm | 150 000 cm | 1500 m"],
  [50000, "real", 2.3, "km", "4.6 cm | 46 mm | 0.046 m | 0.000046 km"],
  [200, "map", 4, "cm", "8 m | 8000 mm | 800 cm | 0.008 km"],
  [30000, "real", 1, "km", "≈ 3.33333 cm | ≈ 33.3333 mm | ≈ 0.0333333 m | ≈ 0.0000333333 km"],
  [
    1e8,
    "real",
    0.000001,
    "mm",
    "0.000000000000001 cm | 0.00000000000001 mm | 0.00000000000000001 m | 0.00000000000000000001 km",
  ],
  [
    1e8,
    "map",
    1e9,
    "km",
    "100 000 000 000 000 000 km | 100 000 000 000 000 000 000 000 mm | " +
      "10 000 000 000 000 000 000 000 cm | 100 000 000 000 000 000 000 m",
  ],
])("1:%d with a %s distance of %d %s", (scaleDenominator, known, value, unit, printed) => {
  const { solution, alsoWrittenAs } = convertDistance({ scaleDenominator, known, value, unit });
  expect(spaced([formatAnswer(solution), ...alsoWrittenAs].join(" | "))).toBe(printed);
});

test.each([
  ["2 cm", "1 km", "1:50000", "1 cm represents 0.5 km (500 m)"],
  ["2 cm", "50 km", "1:2 500 000", "1 cm represents 25 km"],
  ["7 cm", "1 km", "≈ 1:14286", "1 cm represents ≈ 0.142857 km (≈ 142.857 m)"],
  ["2 cm", "3 cm", "1:1.5", "1 cm represents 0.000015 km (0.015 m)"],
  ["3 cm", "10 cm", "≈ 1:3.33", "1 cm represents ≈ 0.0000333333 km (≈ 0.0333333 m)"],
  ["3 mm", "0.3 cm", "1:1", "1 cm represents 0.00001 km (0.01 m)"],
  ["1 cm", "1000 km", "1:100 000 000", "1 cm represents 1000 km"],
])("%s for %s is %s", (map, real, ratio, words) => {
  const { solution } = deriveScale(distances(map, real));
  expect([spaced(formatAnswer(solution)), spaced(scaleInWords(solution))]).toEqual([ratio, words]);
});

test.each([
  ["2 km", "4 cm"],
  ["1.000001 cm", "1 cm"],
  ["1 cm", "1000.000001 km"],
])("%s for %s is out of range, before any rounding", (map, real) => {
  expect(deriveScale(distances(map, real)).error).toMatch(/^Scale out of range.*Check the units/);
});

test("a bar converts a distance with no rounded N", () => {
  const scaleKey = distances("7 mm", "9 m");
  const { solution } = convertDistance({ scaleKey, known: "map", value: 161, unit: "mm" });
  expect(spaced(formatAnswer(solution))).toBe("207 m");
});
