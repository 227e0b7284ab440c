/** A small seeded generator, so that generated data is the same on every run. */
exports.seededRandom = (seed) => {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
};
