import { applyEdits } from "@/domain/records/edits";
import { LIST_NAMES } from "@/domain/records/shapes";
import { loadRecords } from "./loadRecords.service";
import { damagedKey, JOURNAL_KEY, pageKey, SETTINGS_KEY } from "./storageKeys";

function changedValues(before, after) {
  const pages = LIST_NAMES.flatMap((list) =>
    after[list].flatMap((page, index) =>
      page === before[list][index] ? [] : [[pageKey(list, index), page]],
    ),
  );
  return after.settings === before.settings ? pages : [...pages, [SETTINGS_KEY, after.settings]];
}

/**
 * The only writer of stored records. A change ({ id, edits }) goes into the journal in
 * one write and then into its pages, so a kill leaves it wholly there or wholly absent.
 * Call read before write, and never two calls at once.
 */
export function createArchive(storage) {
  let stored = null;
  let lastJournalledId = null;

  async function set(key, value) {
    const text = JSON.stringify(value);
    await storage.set(key, text);
    if (key === JOURNAL_KEY) Object.assign(stored, { journal: value, journalText: text });
  }

  async function keepAside({ key, text }, copy = 1) {
    const kept = await storage.get(damagedKey(key, copy));
    if (kept === null) await storage.set(damagedKey(key, copy), text);
    else if (kept !== text) await keepAside({ key, text }, copy + 1);
  }

  /** Sets damaged values aside and finishes the change in the journal. */
  async function settle() {
    while (stored.damaged.length > 0) {
      const [damage] = stored.damaged;
      await keepAside(damage);
      await set(damage.key, damage.usable);
      stored.damaged.shift();
    }
    const { id, edits } = stored.journal;
    if (edits.length === 0) return;
    const records = applyEdits(stored.records, edits);
    for (const [key, value] of changedValues(stored.records, records)) await set(key, value);
    stored.records = records;
    // The id stays behind: it tells another browser tab that its copy is out of date.
    await set(JOURNAL_KEY, { id, edits: [] });
  }

  return {
    settle,

    /** Gives { records, isDamaged }, or null if nobody else has written since the last call. */
    async read() {
      const journalText = await storage.get(JOURNAL_KEY);
      if (stored?.journalText === journalText) return null;
      stored = await loadRecords(storage, journalText);
      return {
        records: applyEdits(stored.records, stored.journal.edits),
        isDamaged: stored.damaged.length > 0,
      };
    },

    async write(change) {
      await settle();
      if (change.id === lastJournalledId) return;
      await set(JOURNAL_KEY, change);
      lastJournalledId = change.id;
      await settle();
    },
  };
}
