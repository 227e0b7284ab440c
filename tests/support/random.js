/** A small seeded generator, so that generated data is the same on every run. */
exports.seededRandom = (seed) => {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
};

/** Makes the app's own draws repeatable, for the rest of a test file. */
exports.seedMathRandom = (seed) => {
  Math.random = exports.seededRandom(seed);
};
