// Builders of SVG path data. Points are written as one string: "10,20 30,40".
import { FRAME } from "@/domain/map/geometry";

const parse = (points) => points.split(" ").map((point) => point.split(",").map(Number));
const between = (from, to, share = 0.5) =>
  from.map((value, axis) => Math.round((value + (to[axis] - value) * share) * 10) / 10);

function closedCurve(corners) {
  const bends = corners.map(
    (corner, index) => `Q${corner} ${between(corner, corners[(index + 1) % corners.length])}`,
  );
  return `M${between(corners[corners.length - 1], corners[0])}${bends.join("")}z`;
}

function openCurve([first, ...rest]) {
  const last = rest.length - 2;
  const bends = rest
    .slice(0, -1)
    .map(
      (corner, index) => `Q${corner} ${between(corner, rest[index + 1], index < last ? 0.5 : 1)}`,
    );
  return `M${first}${bends.join("")}`;
}

export const WHOLE_MAP = `M0 0H${FRAME.width}V${FRAME.height}H0z`;

/** Rounded patches of ground. */
export const areas = (...outlines) => outlines.map(parse).map(closedCurve).join("");

/** Winding lines, each through three points or more. */
export const lines = (...courses) => courses.map(parse).map(openCurve).join("");

/** Contour rings, from a hill's foot in to its top. */
export const hill = (foot, top) =>
  [0, 0.26, 0.52, 0.76]
    .map((share) => closedCurve(parse(foot).map((corner) => between(corner, parse(top)[0], share))))
    .join("");

/** One symbol, in relative path commands, repeated at each point. */
export const stamps = (symbol, points) =>
  parse(points)
    .map((point) => `M${point}${symbol}`)
    .join("");

export const disc = (r) => `m${-r} 0a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

export const CONIFER = "m0 -5l3.2 7h-2.6v2h-1.2v-2h-2.6z";
export const COTTAGE = "m-3 -1.5l5 -1l.8 3.8l-5 1z";
export const RIPPLE = "q2 -2.5 4 0t4 0t4 0";
