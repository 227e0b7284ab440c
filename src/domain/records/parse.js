import { isObject, isValidEdit, isValidRecord, isValidSetting } from "./shapes";

// Each parser gives { value, damaged }: what can be used, and whether anything could not.

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function leadingObject(text) {
  for (const { index } of text.matchAll(/\}/g)) {
    const object = parseJson(text.slice(0, index + 1));
    if (object) return object;
  }
  return undefined;
}

/** Every object that is still whole in broken JSON. A record holds at most one other object. */
function wholeObjects(text) {
  const starts = Array.from(text.matchAll(/\{"\w/g), ({ index }) => index);
  return starts.map((start, position) => leadingObject(text.slice(start, starts[position + 2])));
}

/** A damaged page without these records. What is left loads as before. */
export const cutRecords = (text, records) =>
  records.reduce((rest, record) => rest.replace(JSON.stringify(record), ""), text);

export function parsePage(list, text) {
  const parsed = parseJson(text);
  const isList = Array.isArray(parsed);
  const records = isList ? parsed : wholeObjects(text);
  const value = records.filter((record) => isValidRecord(list, record));
  return { value, damaged: !isList || value.length < records.length };
}

export function parseSettings(text) {
  const parsed = parseJson(text);
  if (!isObject(parsed)) return { value: {}, damaged: true };
  const entries = Object.entries(parsed);
  const valid = entries.filter(isValidSetting);
  return { value: Object.fromEntries(valid), damaged: valid.length < entries.length };
}

export function parseJournal(text) {
  const parsed = parseJson(text);
  const isValid = Array.isArray(parsed?.edits) && parsed.edits.every(isValidEdit);
  return { value: isValid ? parsed : { edits: [] }, damaged: !isValid };
}
