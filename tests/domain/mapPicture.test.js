import { SCENES } from "@/components/map/scenes";
import { describeMap } from "@/domain/map/describe";
import { routeBetween, UNITS_PER_CM } from "@/domain/map/geometry";
import { bank, spaced } from "../support/records";

const drawn = bank.filter(({ picture }) => picture);

function rulerPlaceFor({ type, scaleGivenAs }) {
  if (type === "findReal") return "route";
  if (scaleGivenAs === "bar") return "bar";
  return type === "findScale" ? "route" : undefined;
}

test.each(drawn.map((question) => [question.id, question]))("%s fits its scene", (_, question) => {
  const { picture, scaleKey, mapValue, mapUnit } = question;
  const { places } = SCENES[picture.scene];
  expect(picture.ruler?.along).toBe(rulerPlaceFor(question));
  expect(question.scaleGivenAs).not.toBe("fraction");
  for (const measured of [question, scaleKey ?? question]) {
    expect([measured.mapUnit, measured.mapValue % 0.5]).toEqual(["cm", 0]);
  }
  expect((picture.ruler?.start ?? 0) % 1).toBe(0);

  const { length, tilt } = routeBetween(places[picture.from], places[picture.to]);
  if (question.type === "findScale" && scaleKey) {
    const { realValue, realUnit } = question;
    expect({ mapValue, mapUnit, realValue, realUnit }).toEqual(scaleKey);
  } else {
    // Any more, and a marker would leave the feature that it names.
    expect(Math.abs(length / UNITS_PER_CM - mapValue)).toBeLessThanOrEqual(0.25);
    expect(Math.abs(tilt)).toBeLessThan(15);
  }
});

test("a few rulers do not start at 0, on routes and on bars", () => {
  const shifted = drawn.map(({ picture }) => picture.ruler).filter((ruler) => ruler?.start > 0);
  expect(shifted.length).toBeGreaterThanOrEqual(4);
  expect(new Set(shifted.map(({ along }) => along))).toEqual(new Set(["route", "bar"]));
});

test.each([
  [
    "b-s81",
    "Library and Hospital. A ruler lies between them, with Library at the 2 cm mark and Hospital at the 7.5 cm mark.",
  ],
  [
    "b-s86",
    "School and Park. The bar scale’s first segment runs from 0 to 100 m. On a ruler, it starts at the 1 cm mark and ends at the 3.5 cm mark.",
  ],
  ["b-m77", "Village and Beach. The key says: Scale 1:50000."],
  ["b-m78", "Farm and Lighthouse. The key says: 1 cm represents 400 m."],
  [
    "b-r78",
    "Village and Lighthouse. A ruler lies between them, with Village at the 0 cm mark and Lighthouse at the 7.5 cm mark. The bar scale’s first segment runs from 0 to 1 km and is labelled 2 cm.",
  ],
])("the text for %s gives the readings and no working", (id, readings) => {
  const question = drawn.find((candidate) => candidate.id === id);
  expect(spaced(describeMap(question, "A map"))).toBe(`A map, with two places marked: ${readings}`);
});
