import { parseJournal, parsePage, parseSettings } from "@/domain/records/parse";
import { LIST_NAMES } from "@/domain/records/shapes";
import { countPages, JOURNAL_KEY, pageKey, SETTINGS_KEY } from "./storageKeys";

const readPageTexts = (storage, list, keys) =>
  Promise.all(
    Array.from({ length: countPages(list, keys) }, (_, index) => storage.get(pageKey(list, index))),
  );

/**
 * Reads everything and writes nothing. It rejects if any read fails.
 * damaged lists { key, text, usable }, where text is null for a page that is missing.
 */
export async function loadRecords(storage, journalText) {
  const damaged = [];
  const take = (key, text, parse) => {
    const parsed = parse(text);
    if (parsed.damaged) damaged.push({ key, text, usable: parsed.value });
    return parsed.value;
  };

  const keys = await storage.keys();
  const [settingsText, ...listTexts] = await Promise.all([
    storage.get(SETTINGS_KEY),
    ...LIST_NAMES.map((list) => readPageTexts(storage, list, keys)),
  ]);
  const records = { settings: take(SETTINGS_KEY, settingsText ?? "{}", parseSettings) };
  LIST_NAMES.forEach((list, position) => {
    records[list] = listTexts[position].map((text, index) =>
      take(pageKey(list, index), text, (page) => parsePage(list, page ?? "")),
    );
  });
  const journal = take(JOURNAL_KEY, journalText ?? '{"edits":[]}', parseJournal);
  return { records, journal, journalText, damaged };
}
