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

function editPages(pages, { list, put, remove }) {
  const { idField, pageSize, appendOnly } = LISTS[list];
  const id = put ? put[idField] : remove;
  const isTarget = (record) => record[idField] === id;
  const withPage = (index, page) => [...pages.slice(0, index), page, ...pages.slice(index + 1)];
  const last = pages.length - 1;

  // A replayed append can only be on the last page, so a long history is not searched.
  const earliest = appendOnly ? Math.max(last, 0) : 0;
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
        : { ...result, [edit.list]: editPages(result[edit.list], edit) },
    records,
  );
