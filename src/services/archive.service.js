import { applyEdits, NO_RECORDS, overruleEdits } from "@/domain/records/edits";
import { cutRecords } from "@/domain/records/parse";
import { LIST_NAMES } from "@/domain/records/shapes";
import { loadRecords } from "./loadRecords.service";
import { damagedKey, JOURNAL_KEY, pageKey, SETTINGS_KEY } from "./storageKeys";

function changedValues(before, after) {
  const pages = LIST_NAMES.filter((list) => after[list] !== before[list]).flatMap((list) =>
    after[list].flatMap((page, index) =>
      page === before[list][index] ? [] : [[pageKey(list, index), page]],
    ),
  );
  return after.settings === before.settings ? pages : [...pages, [SETTINGS_KEY, after.settings]];
}

/**
 * The only writer of stored records. A change ({ id, edits }) goes into the journal in
 * one write and then into its pages, so a kill leaves it wholly there or wholly absent.
 * Call read, repair and settle before write, and never two calls at once.
 */
export function createArchive(storage) {
  let stored = null;
  let lastJournalledId = null;

  const currentRecords = () => applyEdits(stored.records, stored.journal.edits);
  const damageAt = (key) => stored.damaged.find((damage) => damage.key === key);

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

  /** A damaged page that has no copy yet must lose the deleted records and nothing else. */
  async function shrink(key, page) {
    const damage = damageAt(key);
    if (!damage) return set(key, page);
    const deleted = damage.usable.filter((record) => !page.includes(record));
    const text = cutRecords(damage.text, deleted);
    await storage.set(key, text);
    Object.assign(damage, { text, usable: page });
  }

  /** Finishes the change in the journal. */
  async function settle() {
    const { id, edits } = stored.journal;
    if (edits.length === 0) return;
    const records = currentRecords();
    for (const [key, value] of changedValues(stored.records, records)) await set(key, value);
    stored.records = records;
    // The id stays behind: it tells another browser tab that its copy is out of date.
    await set(JOURNAL_KEY, { id, edits: [] });
  }

  return {
    settle,

    /** Gives { records, earlier, damaged }, or null if nobody else has written since. */
    async read() {
      const journalText = await storage.get(JOURNAL_KEY);
      if (stored?.journalText === journalText) return null;
      const earlier = stored ? currentRecords() : NO_RECORDS;
      stored = await loadRecords(storage, journalText);
      return { records: currentRecords(), earlier, damaged: stored.damaged };
    },

    /** Copies damaged values aside, then replaces them. True if there were any. */
    async repair() {
      const { damaged } = stored;
      for (const damage of damaged) {
        if (damage.text !== null) await keepAside(damage);
        await set(damage.key, damage.usable);
        stored.damaged = stored.damaged.slice(1);
      }
      return damaged.length > 0;
    },

    async write(change) {
      if (change.id === lastJournalledId) return;
      await set(JOURNAL_KEY, change);
      lastJournalledId = change.id;
      await settle();
    },

    /** Stores a deletion with no room to spare: it skips the journal, and no value grows. */
    async erase({ id, edits }) {
      // A write that failed part-way has left some pages ahead of the copy in memory.
      stored = await loadRecords(storage, stored.journalText);
      const before = stored.records;
      for (const edit of edits) {
        const records = applyEdits(stored.records, [edit]);
        for (const [key, page] of changedValues(stored.records, records)) await shrink(key, page);
        stored.records = records;
      }
      const waiting = overruleEdits(stored.journal.edits, edits);
      const isChanged = waiting.length > 0 || changedValues(before, stored.records).length > 0;
      if (isChanged && !damageAt(JOURNAL_KEY)) await set(JOURNAL_KEY, { id, edits: waiting });
    },
  };
}
