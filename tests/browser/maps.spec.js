const { bank, spaced } = require("../support/records");
const { expect, test } = require("./app");
const { drillOn } = require("./tour");

/** Runs in the page: where each part of the map lies on screen, in pixels. */
function surveyMap(map) {
  const all = (testId) => [...map.querySelectorAll(`[data-testid=${testId}]`)];
  const onScreen = (element, { x, y }) => {
    const point = new DOMPoint(x, y).matrixTransform(element.getScreenCTM());
    return { x: point.x, y: point.y };
  };
  const centre = (element) => {
    const { x, y, width, height } = element.getBBox();
    return onScreen(element, { x: x + width / 2, y: y + height / 2 });
  };
  const boxOf = (element) => element.getBoundingClientRect().toJSON();
  const labels = (elements) =>
    elements.map((element) => {
      const { a, b } = element.getScreenCTM();
      const size = parseFloat(getComputedStyle(element).fontSize) * Math.hypot(a, b);
      return { text: element.textContent, size, box: boxOf(element), ...centre(element) };
    });
  const [route] = all("map-route");
  const [ticks] = all("ruler-ticks");
  return {
    frame: boxOf(map),
    texts: labels([...map.querySelectorAll("text:not([data-testid=name-halo])")]),
    names: labels(all("place-name")),
    rulerNumbers: labels(all("ruler-number")),
    barNumbers: labels(all("bar-number")),
    written: labels([...all("legend-text"), ...all("segment-length")]).map(({ text }) => text),
    legend: all("map-legend").map(boxOf)[0],
    segments: all("bar-segment").map(boxOf),
    places: all("map-place").map(centre),
    routeEnds:
      route && [0, route.getTotalLength()].map((at) => onScreen(route, route.getPointAtLength(at))),
    ticks: [...(ticks?.getAttribute("d").matchAll(/M(\S+) ([\d.]+)/g) ?? [])].map(([, x, y]) =>
      onScreen(ticks, { x: Number(x), y: Number(y) }),
    ),
  };
}

const gap = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);
const tidy = (value) => Math.round(value * 20) / 20 + 0;
const overlaps = (a, b) =>
  Math.min(a.right, b.right) > Math.max(a.left, b.left) &&
  Math.min(a.bottom, b.bottom) > Math.max(a.top, b.top);
const holds = (outer, { left, right, top, bottom }) =>
  left >= outer.left && right <= outer.right && top >= outer.top && bottom <= outer.bottom;

/** Reads a point off the ruler as a pupil would: by the numbers printed on it. */
function readRuler({ rulerNumbers }, point) {
  const [first, last] = [rulerNumbers[0], rulerNumbers.at(-1)];
  const along = (point.x - first.x) * (last.x - first.x) + (point.y - first.y) * (last.y - first.y);
  return tidy(Number(first.text) + (along / gap(first, last) ** 2) * (last.text - first.text));
}

const boundariesOf = (segments) => [
  { x: segments[0].left, y: segments[0].bottom },
  ...segments.map(({ right, bottom }) => ({ x: right, y: bottom })),
];

function expectTrueRuler(map, { picture: { ruler }, mapValue, scaleKey }) {
  expect(map.ticks.map((tick) => readRuler(map, tick))).toEqual(map.ticks.map((_, at) => at / 2));
  const numbers = map.rulerNumbers.map(({ text }) => Number(text));
  expect(map.rulerNumbers.map((number) => readRuler(map, number))).toEqual(numbers);

  const [ends, length] =
    ruler.along === "route"
      ? [map.places, mapValue]
      : [boundariesOf(map.segments).slice(0, 2), scaleKey.mapValue];
  const far = ruler.start + length;
  expect(ends.map((end) => readRuler(map, end))).toEqual([ruler.start, far]);
  expect(numbers).toEqual(expect.arrayContaining([ruler.start, Math.floor(far), Math.ceil(far)]));
  for (const end of ends) {
    expect(gap(end, map.ticks[readRuler(map, end) * 2])).toBeLessThan(10);
  }
}

function expectTrueBar(map, { scaleKey }, pixelsPerCm) {
  const boundaries = boundariesOf(map.segments);
  expect(map.barNumbers.map(({ text }) => parseFloat(text))).toEqual(
    boundaries.map((_, index) => index * scaleKey.realValue),
  );
  expect(spaced(map.barNumbers.at(-1).text).split(" ")[1]).toBe(scaleKey.realUnit);
  boundaries.forEach(({ x }, index) => {
    const { left, right } = map.barNumbers[index].box;
    expect(tidy((x - boundaries[0].x) / pixelsPerCm)).toBe(index * scaleKey.mapValue);
    expect(left < x && x < right).toBe(true);
  });
}

function writtenScaleOf({ type, scaleGivenAs, scaleDenominator, scaleKey: key }) {
  if (type === "findScale") return [];
  if (scaleGivenAs === "ratio") return [`Scale1:${scaleDenominator}`];
  if (scaleGivenAs === "bar") return type === "findReal" ? [`${key.mapValue}cm`] : [];
  return [`${key.mapValue}cmrepresents${key.realValue}${key.realUnit}`];
}

function expectLegible({ texts, frame, legend, places, rulerNumbers }, rulerAlong) {
  const faults = texts.flatMap(({ text, box, size }, index) => [
    size < 11.99 && `Small: ${text}`,
    !holds(frame, box) && `Outside the frame: ${text}`,
    legend && overlaps(legend, box) && !holds(legend, box) && `Across the key’s edge: ${text}`,
    ...texts.slice(index + 1).map((other) => overlaps(box, other.box) && `${text} / ${other.text}`),
  ]);
  expect(faults.filter(Boolean)).toEqual([]);
  if (!legend) return;
  expect(holds(frame, legend)).toBe(true);
  const uncovered = [...places, ...(rulerAlong === "route" ? rulerNumbers : [])];
  expect(Math.max(...uncovered.map(({ y }) => y)) + 6).toBeLessThan(legend.top);
}

test.describe("at 320 px", () => {
  test.use({ viewport: { width: 320, height: 568 } });

  for (const question of bank.filter(({ picture }) => picture)) {
    test(`${question.id} is drawn to its numbers, and legibly`, async ({ app, page }) => {
      const { id, type, picture, scaleGivenAs, mapValue } = question;
      await drillOn(app, question);
      await page.waitForTimeout(400);
      await page.screenshot({ path: `build/screenshots/maps/${id}.png` });
      const map = await app.id("map-picture").evaluate(surveyMap);

      expect(map.names.map(({ text }) => text)).toEqual([picture.from, picture.to]);
      expect(map.written.map((text) => text.replace(/\s/g, ""))).toEqual(writtenScaleOf(question));
      expect(map.ticks.length > 0).toBe(Boolean(picture.ruler));
      expect(map.segments.length > 0).toBe(scaleGivenAs === "bar");
      expectLegible(map, picture.ruler?.along);

      // Ruler, route and bar must all agree on one centimetre, the same on every map.
      const pixelsPerCm = (map.frame.width * 24) / 256;
      if (picture.ruler) {
        expectTrueRuler(map, question);
        expect(gap(map.ticks[0], map.ticks[2])).toBeCloseTo(pixelsPerCm, 1);
      }
      if (scaleGivenAs === "bar") expectTrueBar(map, question, pixelsPerCm);
      if (type !== "findScale" || scaleGivenAs !== "bar") {
        expect(tidy(gap(...map.routeEnds) / pixelsPerCm)).toBe(mapValue);
        map.routeEnds.forEach((end, index) =>
          expect(gap(end, map.places[index])).toBeLessThan(0.1),
        );
      }
    });
  }
});

test("a map keeps its shape and a modest width on a tablet", async ({ app, page }) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  await drillOn(
    app,
    bank.find(({ picture }) => picture),
  );
  const map = page.getByRole("img", { name: /two places marked/ });
  expect(await map.boundingBox()).toMatchObject({ width: 400, height: 300 });
});
