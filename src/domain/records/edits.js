import { LIST_NAMES, LISTS } from "./shapes";

// Each list is an array of pages, in memory as in storage. An edit replaces one page
// and shares the rest, so a changed page is found by identity.
export const NO_RECORDS = {
  ...Object.fromEntries(LIST_NAMES.map((list) => [list, []])),
  settings: {},
};

export const putRecord = (list, record) => ({ list, put: record });
export const removeRecord = (list, id) => ({ list, remove: id });
export const changeSettings = (settings) => ({ settings });

function editPages(pages, { list, put, remove }, editCount) {
  const { idField, pageSize, appendOnly } = LISTS[list];
  const id = put ? put[idField] : remove;
  const isTarget = (record) => record[idField] === id;
  const withPage = (index, page) => [...pages.slice(0, index), page, ...pages.slice(index + 1)];
  const last = pages.length - 1;

  // A replayed change has at most a page for each edit, so a long history is not searched.
  const earliest = appendOnly ? Math.max(pages.length - editCount, 0) : 0;
  for (let index = last; index >= earliest; index -= 1) {
    const page = pages[index];
    if (!page.some(isTarget)) continue;
    return withPage(
      index,
      put
        ? page.map((record) => (isTarget(record) ? put : record))
        : page.filter((record) => !isTarget(record)),
    );
  }
  if (!put) return pages;
  return pages[last]?.length < pageSize ? withPage(last, [...pages[last], put]) : [...pages, [put]];
}

/** Applying the latest edits a second time changes nothing, which makes a replay safe. */
export const applyEdits = (records, edits) =>
  edits.reduce(
    (result, edit) =>
      edit.settings
        ? { ...result, settings: { ...result.settings, ...edit.settings } }
        : { ...result, [edit.list]: editPages(result[edit.list], edit, edits.length) },
    records,
  );

export const isDeletion = (edits) => edits.every((edit) => "remove" in edit);

/** Earlier edits as they must be once a deletion has gone ahead: none brings a record back. */
export const overruleEdits = (edits, removals) =>
  edits.map(
    (edit) =>
      removals.find(
        ({ list, remove }) => list === edit.list && remove === edit.put?.[LISTS[list].idField],
      ) ?? edit,
  );

const findMistake = (records, id) =>
  records.mistakes.flat().find(({ questionId }) => questionId === id);

/** Edits made on earlier records, with the wrong answers that another tab has stored since. */
export const rebaseEdits = (edits, earlier, records) =>
  edits.map((edit) => {
    if (edit.list !== "mistakes" || !edit.put) return edit;
    const [before, theirs] = [earlier, records].map((at) => findMistake(at, edit.put.questionId));
    const added = (theirs?.wrongCount ?? 0) - (before?.wrongCount ?? 0);
    if (added <= 0) return edit;
    return putRecord("mistakes", {
      ...edit.put,
      wrongCount: edit.put.wrongCount + added,
      lastWrongAnswer: edit.put.lastWrongAnswer ?? theirs.lastWrongAnswer,
    });
  });
