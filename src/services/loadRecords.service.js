import { parseJournal, parsePage, parseSettings } from "@/domain/records/parse";
import { LIST_NAMES } from "@/domain/records/shapes";
import { JOURNAL_KEY, pageKey, SETTINGS_KEY } from "./storageKeys";

const MOST_READS_AT_ONCE = 32;

/** Reads pages in growing batches until a whole batch is missing, so a gap hides nothing. */
async function readPageTexts(storage, list) {
  const texts = [];
  let batch;
  do {
    const length = Math.min(Math.max(texts.length, 2), MOST_READS_AT_ONCE);
    batch = await Promise.all(
      Array.from({ length }, (_, offset) => storage.get(pageKey(list, texts.length + offset))),
    );
    texts.push(...batch);
  } while (batch.some((text) => text !== null));
  return texts.slice(0, texts.findLastIndex((text) => text !== null) + 1);
}

/** Reads everything and writes nothing. It rejects if any read fails. */
export async function loadRecords(storage, journalText) {
  const damaged = [];
  const take = (key, text, parse, whenMissing) => {
    if (text === null) return whenMissing;
    const parsed = parse(text);
    if (parsed.damaged) damaged.push({ key, text, usable: parsed.value });
    return parsed.value;
  };

  const [settingsText, ...listTexts] = await Promise.all([
    storage.get(SETTINGS_KEY),
    ...LIST_NAMES.map((list) => readPageTexts(storage, list)),
  ]);
  const records = { settings: take(SETTINGS_KEY, settingsText, parseSettings, {}) };
  LIST_NAMES.forEach((list, position) => {
    records[list] = listTexts[position].map((text, index) =>
      take(pageKey(list, index), text, (page) => parsePage(list, page), []),
    );
  });
  const journal = take(JOURNAL_KEY, journalText, parseJournal, { edits: [] });
  return { records, journal, journalText, damaged };
}
