const PREFIX = "mapscale:v1:";

export const SETTINGS_KEY = `${PREFIX}settings`;
export const JOURNAL_KEY = `${PREFIX}journal`;

export const pageKey = (list, index) => `${PREFIX}${list}${index === 0 ? "" : `:${index}`}`;

export const damagedKey = (key, copy) => `${PREFIX}damaged:${key.slice(PREFIX.length)}:${copy}`;
