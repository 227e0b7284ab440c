import { JOURNAL_KEY } from "./storageKeys";

// A lock can reach another tab before the writes made under it do, so it is kept a little longer.
const HANDOVER_MS = 100;

let releaseLock = null;
let handover;

export function watchOtherTabs(onWrite) {
  const listener = ({ key }) => key === JOURNAL_KEY && onWrite();
  window.addEventListener("storage", listener);
  return () => window.removeEventListener("storage", listener);
}

/** Resolves with the function that releases the lock. */
const takeLock = () =>
  new Promise((resolve, reject) => {
    const hold = () => new Promise((release) => resolve(release));
    navigator.locks.request(JOURNAL_KEY, hold).catch(reject);
  });

/** Runs a task while no other tab writes. One call at a time. */
export async function whileOtherTabsWait(task) {
  // A page on plain http has no locks.
  if (!navigator.locks) return task();
  clearTimeout(handover);
  releaseLock ??= await takeLock();
  try {
    return await task();
  } finally {
    handover = setTimeout(() => {
      releaseLock();
      releaseLock = null;
    }, HANDOVER_MS);
  }
}
