import { colors } from "./index";

export const mapColors = {
  ink: colors.text,
  paper: colors.card,
  edge: colors.outline,
  route: "#BE123C",
  ruler: "#FEF3C7",
  rulerEdge: "#B7892B",
};

/** In the map's own units, which are pixels on the narrowest phone. */
export const mapText = { name: 13, figure: 12, halo: 3.5 };

export const MAP_MAX_WIDTH = 400;

const LAND = "#F4F1E1";
const WATER = "#A9D6EE";
const SHORE = "#5FA3CB";
const BUILDING = "#C9A995";
const ROAD_EDGE = "#A99C86";
const LEAF = "#5C9A5A";

const fill = (color, stroke, strokeWidth = 0.8) => ({ fill: color, stroke, strokeWidth });
const pen = (stroke, strokeWidth, strokeDasharray) => ({
  fill: "none",
  stroke,
  strokeWidth,
  strokeDasharray,
});

/** How each kind of feature is drawn: one pass over its outline for each entry. */
export const mapInks = {
  land: [fill(LAND)],
  sea: [fill(WATER)],
  coast: [pen("#C6E5F5", 14), fill(LAND, SHORE, 1)],
  water: [fill(WATER, SHORE, 1)],
  ripple: [pen("#EAF6FC", 1)],
  stream: [pen(SHORE, 1.4)],
  river: [pen(SHORE, 13), pen(WATER, 11)],
  sand: [fill("#F5DF9E")],
  grass: [fill("#DCEBC0")],
  wood: [fill("#B9DBA0")],
  upland: [fill("#E6D5AE")],
  contour: [pen("#D5B48A", 0.7)],
  peak: [fill("#A98A63", "#7D6344", 0.5)],
  conifer: [fill(LEAF)],
  tree: [fill("#8CC178", LEAF)],
  hedge: [{ ...pen(LEAF, 9, [0.1, 6]), strokeLinecap: "round" }, pen("#79B06B", 5)],
  soil: [fill("#B99873", "#8F7150")],
  crop: [{ ...pen("#4C8A48", 4, [0.1, 6]), strokeLinecap: "round" }],
  flower: [fill("#F2A1C0", colors.card, 0.6)],
  paving: [fill("#E4DED3", "#BDB4A4")],
  gravel: [pen("#C9BC9F", 11), pen("#F1E8D0", 9)],
  building: [fill(BUILDING, "#8E7160", 0.6)],
  roof: [fill("#D28F74", "#96573F")],
  // A broad broken line under a street leaves a row of houses on each side of it.
  houses: [pen("#DCC5B4", 24, [8, 2, 5, 2, 11, 3]), pen(LAND, 10)],
  street: [pen(ROAD_EDGE, 6.5), pen(colors.card, 5)],
  highStreet: [pen(ROAD_EDGE, 8), pen("#FBDD8B", 6.5)],
  lane: [pen(ROAD_EDGE, 3.2), pen(colors.card, 2)],
  road: [pen("#B98A3C", 3.6), pen("#FBD277", 2.2)],
  footpath: [pen("#7D6344", 0.9, [2.5, 2])],
  railway: [pen(colors.quiet, 3), pen(colors.card, 1.6, [5, 5])],
  wall: [pen("#7C7468", 2.2)],
  marking: [pen(colors.card, 1)],
};
