import { isObject, isValidEdit, isValidRecord, isValidSetting } from "./shapes";

// Each parser gives { value, damaged }: what can be used, and whether anything could not.

const MOST_CUTS_TRIED = 8;

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** The records that precede the tear in a list that was cut short. */
function recordsBeforeTear(text) {
  let end = text.length;
  for (let tries = 0; tries < MOST_CUTS_TRIED && end > 0; tries += 1) {
    end = text.lastIndexOf("}", end - 1);
    const records = parseJson(`${text.slice(0, end + 1)}]`);
    if (Array.isArray(records)) return records;
  }
  return [];
}

export function parsePage(list, text) {
  const parsed = parseJson(text);
  const isList = Array.isArray(parsed);
  const records = isList ? parsed : recordsBeforeTear(text);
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
