// One map, for the page that explains scale.
const MAP = { scaleDenominator: 200000, mapUnit: "cm", realUnit: "km" };

export const EXAMPLE_BAR = {
  scaleGivenAs: "bar",
  scaleKey: { mapValue: 1, mapUnit: "cm", realValue: 2, realUnit: "km" },
};

export const EXAMPLES = [
  {
    ...MAP,
    type: "findReal",
    mapValue: 3,
    answerUnit: "km",
    prompt: "A road is 3 cm long on a 1:200\u202F000 map. How long is the real road, in km?",
  },
  {
    ...MAP,
    type: "findMap",
    realValue: 10,
    answerUnit: "cm",
    prompt: "A lake is 10 km long. How long is it on a 1:200\u202F000 map, in cm?",
  },
  {
    ...MAP,
    type: "findScale",
    mapValue: 4,
    realValue: 8,
    prompt: "A walk of 8 km is 4 cm long on a map. What is the scale of the map?",
  },
];
