const PREFIX = "mapscale:v1:";

export const SETTINGS_KEY = `${PREFIX}settings`;
export const JOURNAL_KEY = `${PREFIX}journal`;

export const pageKey = (list, index) => `${PREFIX}${list}${index === 0 ? "" : `:${index}`}`;

/** How many pages a list has, going by its highest key. */
export function countPages(list, keys) {
  const pattern = new RegExp(`^${pageKey(list, 0)}(?::([1-9]\\d{0,3}))?$`);
  return keys
    .map((key) => pattern.exec(key))
    .filter(Boolean)
    .reduce((count, [, index = 0]) => Math.max(count, Number(index) + 1), 0);
}

export const damagedKey = (key, copy) => `${PREFIX}damaged:${key.slice(PREFIX.length)}:${copy}`;
