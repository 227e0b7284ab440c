/** A plain launch goes straight to Practice, and saves the render that index.js would take. */
export const redirectSystemPath = ({ path }) => (/^(\w+:)?\/*$/.test(path) ? "/practice" : path);
